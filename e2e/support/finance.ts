import { randomUUID } from 'node:crypto';
import * as sdk from '../../src/http/generated';
import { getStoreDay } from './agenda';
import { createTestOrder, type Api } from './api';
import { markOrderReady } from './documents';
import type { Phone } from './Phone';
import { buildService } from './quotes';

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
    dueDate: getStoreDay(),
    ...fields,
  };
  return (await sdk.createFinanceEntry({ ...api, body })).data;
}

export function buildPayment(amountCents: number): sdk.SettlementCreate {
  return { id: randomUUID(), amountCents, at: getStoreDay(), method: 'cash' };
}

export async function createTestSale(
  api: Api,
  totalCents: number,
  clientId?: string,
): Promise<sdk.SaleResult> {
  const body = {
    id: randomUUID(),
    clientId,
    items: [buildService('Bench labor', totalCents)],
  };
  return (await sdk.createSale({ ...api, body })).data;
}

export async function createReadyOrder(
  api: Api,
  totalCents: number,
  technicianId?: string,
): Promise<{ id: string }> {
  const order = await createTestOrder(api, {
    technicianId,
    items: [buildService('Bench labor', totalCents)],
  });
  await markOrderReady(api, order.id);
  return order;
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
