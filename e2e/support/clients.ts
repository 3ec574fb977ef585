import { randomUUID } from 'node:crypto';
import * as sdk from '../../src/http/generated';
import { createTestClient, createTestOrder, type Api } from './api';
import { markOrderReady } from './documents';
import type { Phone } from './Phone';

export const SERIAL = 'WGG244-88213';

export async function openClient(
  phone: Phone,
  name = 'Helen Park',
): Promise<void> {
  await phone.openTab('Clients');
  await phone.tap(new RegExp(`^${name}`));
}

export async function openCall(
  phone: Phone,
  subject = 'Washer leaks',
): Promise<void> {
  await phone.openModule('Calls');
  await phone.tap(new RegExp(`^${subject}`));
}

export async function enterNewEquipment(phone: Phone): Promise<void> {
  await phone.tap('Choose the equipment');
  await phone.fill('Type', 'Washer');
  await phone.tap('Use this equipment');
  await phone.waitForSheetToClose();
}

export async function createTestCall(
  api: Api,
  fields: Partial<sdk.CallCreate> = {},
): Promise<sdk.CallDetail> {
  const body: sdk.CallCreate = {
    id: randomUUID(),
    clientId: fields.clientId ?? (await createTestClient(api)).id,
    subject: 'Washer leaks',
    channel: 'phone',
    ...fields,
  };
  return (await sdk.createCall({ ...api, body })).data;
}

/** Delivers a repair of Helen Park's washer, which has `SERIAL`. */
export async function createCoveredOrder(api: Api): Promise<sdk.OrderResult> {
  const order = await createTestOrder(api, {
    equipment: {
      id: randomUUID(),
      type: 'Washer',
      brand: 'Bosch',
      model: 'Serie 6',
      serial: SERIAL,
    },
    items: [
      {
        id: randomUUID(),
        kind: 'service',
        description: 'Pump replacement',
        qty: 1,
        unitPriceCents: 12000,
      },
    ],
  });
  await markOrderReady(api, order.id);
  const { data } = await sdk.changeOrderStatus({
    ...api,
    path: { order_id: order.id },
    body: {
      status: 'delivered',
      expectedStatus: 'ready',
      expectedTotalCents: order.totalCents,
    },
  });
  return data;
}
