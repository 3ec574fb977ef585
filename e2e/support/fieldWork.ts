import { expect, type Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { addMinutes } from '../../src/domain/dates';
import * as sdk from '../../src/http/generated';
import type { Api } from './api';
import { openOrder } from './orders';
import type { Phone } from './Phone';

export async function openOrderTab(
  phone: Phone,
  number: number,
  tab: string,
): Promise<void> {
  await openOrder(phone, number);
  await phone.openTab(tab);
}

export async function fetchPhotos(
  api: Api,
  orderId: string,
): Promise<sdk.PhotoRead[]> {
  return (await sdk.listPhotos({ ...api, path: { order_id: orderId } })).data;
}

export async function fetchTimeEntries(
  api: Api,
  orderId: string,
): Promise<sdk.TimeEntryRead[]> {
  return (await sdk.listTimeEntries({ ...api, path: { order_id: orderId } }))
    .data.items;
}

export async function fetchSignatures(
  api: Api,
  orderId: string,
): Promise<sdk.SignatureRead[]> {
  return (
    await sdk.listOrderSignatures({ ...api, path: { order_id: orderId } })
  ).data;
}

export async function startTestStopwatch(
  api: Api,
  orderId: string,
  elapsedMinutes: number,
): Promise<void> {
  const startedAt = addMinutes(new Date().toISOString(), -elapsedMinutes);
  await sdk.startStopwatch({
    ...api,
    body: { id: randomUUID(), orderId, startedAt },
  });
}

export async function logTestTime(
  api: Api,
  orderId: string,
  minutes: number,
): Promise<void> {
  await sdk.createTimeEntry({
    ...api,
    body: { id: randomUUID(), orderId, minutes },
  });
}

export function getPhotoTiles(phone: Phone): Locator {
  return phone.page.getByRole('button', { name: /^Photo[:,]/ });
}

/** Starts and ends on the Photos tab. */
export async function takePhoto(phone: Phone): Promise<void> {
  await phone.tap('Camera');
  await phone.tap('Take photo');
  await phone.getButton('Open the latest photo').waitFor();
  await phone.tap('Done');
}

export async function expectDecodedImage(container: Locator): Promise<void> {
  await expect
    .poll(() =>
      container
        .locator('img')
        .first()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}

export async function drawSignature(phone: Phone): Promise<void> {
  const { mouse } = phone.page;
  const pad = phone.page.getByRole('img', { name: 'Signature area' });
  // Hovering waits until the sheet has stopped moving.
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  await mouse.move(x + width * 0.2, y + height * 0.6);
  await mouse.down();
  for (let step = 1; step <= 20; step++) {
    await mouse.move(
      x + width * (0.2 + step * 0.03 + Math.cos(step * 1.3) * 0.05),
      y + height * (0.45 + Math.sin(step * 1.3) * (0.3 - step * 0.01)),
    );
  }
  await mouse.up();
}

/** `title` is that of the signature's card. */
export async function giveSignature(
  phone: Phone,
  title: string,
): Promise<void> {
  await phone.tap(`Sign: ${title}`);
  await drawSignature(phone);
  await phone.tap('Save signature');
  await phone.waitForSheetToClose();
}
