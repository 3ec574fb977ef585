import { randomUUID } from 'node:crypto';
import * as sdk from '../../src/http/generated';
import { getStoreDay } from './agenda';
import { connectApi, type Api } from './api';
import type { TestCompany } from './company';
import type { Phone } from './Phone';

/** Sells one service at the counter, as the user of `api`. */
export async function sellService(
  api: Api,
  unitPriceCents: number,
): Promise<sdk.SaleResult> {
  const item = {
    id: randomUUID(),
    kind: 'service' as const,
    description: 'Cleaning',
    qty: 1,
    unitPriceCents,
  };
  return (
    await sdk.createSale({ ...api, body: { id: randomUUID(), items: [item] } })
  ).data;
}

export async function sellServiceAsAttendant(
  company: TestCompany,
  unitPriceCents: number,
): Promise<sdk.SaleResult> {
  const api = await connectApi(company.attendant, company.storeId);
  return sellService(api, unitPriceCents);
}

/** Sets this month's goal for `userId`, or for the store. */
export async function setTestGoal(
  api: Api,
  targetCents: number,
  userId?: string,
): Promise<void> {
  await sdk.setGoal({
    ...api,
    body: {
      id: randomUUID(),
      month: getStoreDay().slice(0, 7),
      targetCents,
      userId,
    },
  });
}

export async function openReports(phone: Phone, tab = 'Goals'): Promise<void> {
  await phone.openModule('Goals and reports');
  await phone.openTab(tab);
}
