import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/domain/dates';
import * as sdk from '../../src/http/generated';
import { createTestClient, type Api } from './api';
import type { Phone } from './Phone';

export function buildService(
  description: string,
  unitPriceCents: number,
  qty = 1,
): sdk.LineItem {
  return {
    id: randomUUID(),
    kind: 'service',
    description,
    qty,
    unitPriceCents,
  };
}

export function getDayFromToday(dayCount: number): string {
  return addDays(new Date().toISOString().slice(0, 10), dayCount);
}

export async function createTestQuote(
  api: Api,
  fields: Partial<sdk.QuoteCreate> = {},
): Promise<sdk.QuoteDetail> {
  const body = {
    id: randomUUID(),
    clientId: fields.clientId ?? (await createTestClient(api)).id,
    items: [buildService('Boiler descaling', 30000)],
    validUntil: getDayFromToday(10),
    ...fields,
  };
  return (await sdk.createQuote({ ...api, body })).data;
}

export async function createSentQuote(
  api: Api,
  fields: Partial<sdk.QuoteCreate> = {},
): Promise<sdk.QuoteDetail> {
  const { id } = await createTestQuote(api, fields);
  return (await sdk.sendQuote({ ...api, path: { quote_id: id } })).data;
}

export async function fetchQuote(
  api: Api,
  { id }: { id: string },
): Promise<sdk.QuoteDetail> {
  return (await sdk.getQuote({ ...api, path: { quote_id: id } })).data;
}

export async function openQuote(phone: Phone, number: number): Promise<void> {
  await phone.openModule('Quotes');
  await phone.tap(new RegExp(`^#${number} `));
}

/** `label` is the start of the action's name, which its description follows. */
export async function chooseMenuAction(
  phone: Phone,
  label: string,
): Promise<void> {
  await phone.tap('More actions');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .click();
  await phone.waitForSheetToClose();
}

/** Approves the open quote, and accepts the offer that follows. */
export async function approveAndAccept(
  phone: Phone,
  offerLabel: string,
): Promise<void> {
  await phone.tap('Approve');
  await phone.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Approve' })
    .click();
  await phone.confirm(offerLabel);
}
