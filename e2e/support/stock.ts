import { expect, type Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  createServicePrice,
  getProduct,
  type LineItem,
  type ProductRead,
} from '../../src/http/generated';
import type { Api } from './api';
import type { Phone } from './Phone';

export const EAN_13 = '0036000291452';
/** The same GTIN as `EAN_13`. */
export const UPC_A = '036000291452';

/** Shows `code` to the open scanner, and waits until that has read it. */
export async function scanCode(phone: Phone, code: string): Promise<void> {
  await phone.page.getByTestId('scanner-view').waitFor();
  await phone.setSwitches({ pendingBarcode: code });
  await expect
    .poll(() =>
      phone.page.evaluate(() => window.standIns.getSwitches().pendingBarcode),
    )
    .toBeNull();
}

export async function openScanner(phone: Phone): Promise<void> {
  await phone.openModule('Stock');
  await phone.tap('Scan a code');
}

export async function openProduct(phone: Phone, name: string): Promise<void> {
  await phone.openModule('Stock');
  await phone.tap(new RegExp(`^${name}`));
}

export async function createTestService(api: Api): Promise<void> {
  await createServicePrice({
    ...api,
    body: { id: randomUUID(), name: 'Descaling', priceCents: 12000 },
  });
}

export async function openServices(phone: Phone): Promise<void> {
  await phone.openModule('Stock');
  await phone.openTab('Services');
}

/** The bar of a store on Product detail. */
export function getBalanceBar(
  phone: Phone,
  storeName: string,
  qty: number,
): Locator {
  return phone.page.getByRole('progressbar', {
    name: `${storeName}: ${qty} in stock`,
  });
}

export async function startCount(phone: Phone): Promise<void> {
  await phone.openModule('Counts');
  await phone.tap('New count');
}

export async function countProduct(
  phone: Phone,
  name: string,
  counted: string,
): Promise<void> {
  await phone.tap('Search a product');
  await phone.page.getByRole('dialog').getByRole('button', { name }).click();
  await phone.fill('Counted quantity', counted);
  await phone.tap('Save quantity');
  await phone.waitForSheetToClose();
}

export async function submitCount(phone: Phone): Promise<void> {
  await phone.tap('Review differences');
  await phone.tap('Submit count');
  await phone.confirm('Submit count');
}

export function buildPart(product: ProductRead, qty: number): LineItem {
  return {
    id: randomUUID(),
    kind: 'part',
    productId: product.id,
    description: product.name,
    qty,
    unitPriceCents: product.priceCents,
  };
}

export async function fetchBalance(
  api: Api,
  productId: string,
  storeId: string,
): Promise<number | undefined> {
  const { data } = await getProduct({
    ...api,
    path: { product_id: productId },
  });
  return data.balances.find(balance => balance.storeId === storeId)?.qty;
}

/** Waits until the stored cache holds `text`, so that it is there offline and after a restart. */
export async function waitForCachedText(
  phone: Phone,
  text: string,
): Promise<void> {
  await phone.page.waitForFunction(
    expected =>
      Object.values(localStorage).some(value => value.includes(expected)),
    text,
  );
}
