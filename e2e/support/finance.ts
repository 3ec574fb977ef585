import { randomUUID } from 'node:crypto';
import { getLocalDay } from '../../src/domain/dates';
import * as sdk from '../../src/http/generated';
import { createTestOrder, type Api } from './api';
import type { Phone } from './Phone';

export function getStoreToday(): string {
  return getLocalDay(new Date(), 'America/New_York');
}

/** The default is a receivable of 200.00 that is due today. */
export async function createTestEntry(
  api: Api,
  fields: Partial<sdk.FinanceEntryCreate> = {},
): Promise<sdk.FinanceEntryRead> {
  const body: sdk.FinanceEntryCreate = {
    id: randomUUID(),
    kind: 'receivable',
    description: 'Maintenance contract',
    amountCents: 20_000,
    dueDate: getStoreToday(),
    ...fields,
  };
  return (await sdk.createFinanceEntry({ ...api, body })).data;
}

export function buildPayment(amountCents: number): sdk.SettlementCreate {
  return { id: randomUUID(), amountCents, at: getStoreToday(), method: 'cash' };
}

function buildService(unitPriceCents: number): sdk.LineItem {
  return {
    id: randomUUID(),
    kind: 'service',
    description: 'Bench labor',
    qty: 1,
    unitPriceCents,
  };
}

export async function createTestSale(
  api: Api,
  totalCents: number,
  clientId?: string,
): Promise<sdk.SaleResult> {
  const body = {
    id: randomUUID(),
    clientId,
    items: [buildService(totalCents)],
  };
  return (await sdk.createSale({ ...api, body })).data;
}

export async function createReadyOrder(
  api: Api,
  totalCents: number,
  technicianId?: string,
): Promise<sdk.OrderResult> {
  const order = await createTestOrder(api, {
    technicianId,
    items: [buildService(totalCents)],
  });
  const request = { ...api, path: { order_id: order.id } };
  await sdk.changeOrderStatus({
    ...request,
    body: { status: 'in_repair', expectedStatus: 'open' },
  });
  await sdk.saveReport({
    ...request,
    body: { text: 'Repaired.', expectedText: '' },
  });
  await sdk.lockReport({ ...request, body: { expectedText: 'Repaired.' } });
  return (
    await sdk.changeOrderStatus({
      ...request,
      body: { status: 'ready', expectedStatus: 'in_repair' },
    })
  ).data;
}

export async function openEntry(phone: Phone, name: RegExp): Promise<void> {
  await phone.openModule('Finance');
  await phone.openTab('Receivables');
  await phone.tap(name);
}

/** Lets the next POST to `pathSuffix` reach the server, and drops its response. */
export async function dropNextResponse(
  phone: Phone,
  pathSuffix: string,
): Promise<void> {
  let isDropped = false;
  await phone.page.route(`**${pathSuffix}`, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
