import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/environment';
import * as sdk from '../../src/http/generated';
import type { Api } from './api';
import type { Phone } from './Phone';

export interface SharedDocument {
  fileName: string;
  html: string;
  /** What a reader sees, with each run of white space as one space. */
  text: string;
  imageCount: number;
  pageCount: number;
}

function getRecords(phone: Phone) {
  return phone.page.evaluate(() => window.standIns.getRecords());
}

/** Waits for a shared PDF and prints it, to `.local/screenshots/<captureName>.pdf` if that is given. */
export async function readSharedDocument(
  phone: Phone,
  captureName?: string,
): Promise<SharedDocument> {
  await expect
    .poll(async () => (await getRecords(phone)).sharedFiles.length)
    .toBe(1);
  const [{ fileName, html }] = (await getRecords(phone)).sharedFiles;
  await phone.page.evaluate(() => window.standIns.clearRecords());
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path:
      captureName &&
      path.join(ROOT_DIRECTORY, '.local/screenshots', `${captureName}.pdf`),
  });
  const text = (await page.locator('body').innerText()).replace(/\s+/g, ' ');
  const imageCount = await page.evaluate(
    () => [...document.images].filter(image => image.naturalWidth > 0).length,
  );
  await page.close();
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length;
  return { fileName, html, text, imageCount, pageCount };
}

/** Waits for a shared text and returns the URL in it. */
export async function readSharedUrl(phone: Phone): Promise<string> {
  await expect
    .poll(async () => (await getRecords(phone)).sharedTexts.length)
    .toBe(1);
  const [{ text }] = (await getRecords(phone)).sharedTexts;
  return /http\S+/.exec(text)![0];
}

export async function markOrderReady(
  api: Api,
  orderId: string,
  text = 'Replaced the drain pump.',
): Promise<void> {
  const request = { ...api, path: { order_id: orderId } };
  await sdk.changeOrderStatus({
    ...request,
    body: { status: 'in_repair', expectedStatus: 'open' },
  });
  await sdk.saveReport({ ...request, body: { text, expectedText: '' } });
  await sdk.lockReport({ ...request, body: { expectedText: text } });
  await sdk.changeOrderStatus({
    ...request,
    body: { status: 'ready', expectedStatus: 'in_repair' },
  });
}

export async function signTestOrder(
  api: Api,
  order: sdk.OrderDetail,
  kind: sdk.SignatureKind,
): Promise<void> {
  const stroke = Array.from(
    { length: 90 },
    (_point, index): [number, number] => [
      Math.round(30 + index * 3 + 18 * Math.cos(index / 2)),
      Math.round(90 + (45 - index / 3) * Math.sin(index / 2)),
    ],
  );
  await sdk.createSignature({
    ...api,
    body: {
      id: randomUUID(),
      kind,
      orderId: order.id,
      signerName: 'H. Park',
      totalCents: order.totalCents,
      width: 358,
      height: 180,
      strokes: [stroke],
    },
  });
}

// A PNG of one pixel.
const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export async function addTestPhoto(
  api: Api,
  orderId: string,
  caption: string,
): Promise<void> {
  await sdk.uploadPhoto({
    ...api,
    path: { order_id: orderId },
    body: {
      id: randomUUID(),
      caption,
      file: new File([PHOTO], 'photo.png', { type: 'image/png' }),
    },
  });
}
