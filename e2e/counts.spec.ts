import { createTestOrder, createTestProduct } from './support/api';
import {
  buildPart,
  countProduct,
  EAN_13,
  fetchBalance,
  getBalanceBar,
  openProduct,
  scanCode,
  startCount,
  submitCount,
  waitForCachedText,
} from './support/stock';
import { expect, test } from './support/test';

test('scanning a product again adds one', async ({ phone, company, api }) => {
  await createTestProduct(api, 10, { barcode: EAN_13 });
  await phone.signIn(company.technician);
  await startCount(phone);
  await phone.tap('Scan products');

  await scanCode(phone, EAN_13);
  await phone.getButton('One more: Drain pump').waitFor();
  await scanCode(phone, EAN_13);
  await phone.tap('Close');
  await phone.tap('Review differences');

  await expect(phone.getText('Expected 10 · counted 2')).toBeVisible();
});

test('an open count survives a restart', async ({ phone, company, api }) => {
  await createTestProduct(api, 10);
  await phone.signIn(company.technician);
  await startCount(phone);
  await countProduct(phone, 'Drain pump', '9');

  await phone.launch();
  await phone.openModule('Counts');
  await phone.tap('Continue');

  await expect(phone.getButton(/^Drain pump.* 9$/)).toBeVisible();
});

test('a submitted count moves from the open session to the past counts', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 10);
  await phone.signIn(company.technician);
  await startCount(phone);
  await countProduct(phone, 'Drain pump', '9');

  await submitCount(phone);
  await phone.getText(/^Diego Ruiz · Today/).waitFor();
  await phone.tap('Back');

  await expect(
    phone.getButton(/1 difference Diego Ruiz · 1 product/),
  ).toBeVisible();
  await expect(phone.getText('Count in progress')).toBeHidden();
});

test('parts used between counting and submitting stay deducted', async ({
  phone,
  company,
  api,
}) => {
  const product = await createTestProduct(api, 10);
  await phone.signIn(company.technician);
  await startCount(phone);
  await countProduct(phone, 'Drain pump', '9');
  await createTestOrder(api, { items: [buildPart(product, 2)] });

  await submitCount(phone);

  await expect
    .poll(() => fetchBalance(api, product.id, company.storeId))
    .toBe(7);
});

test('a count submitted offline shows its balance at once and syncs later', async ({
  phone,
  company,
  api,
}) => {
  const product = await createTestProduct(api, 10, { barcode: EAN_13 });
  await phone.signIn(company.technician);
  await waitForCachedText(phone, EAN_13);
  await phone.setSwitches({ isOffline: true });
  await startCount(phone);
  await countProduct(phone, 'Drain pump', '8');
  await submitCount(phone);
  await phone.getText('Waiting to sync').waitFor();
  await phone.launch();
  await openProduct(phone, 'Drain pump');
  await expect(getBalanceBar(phone, 'Downtown', 8)).toBeVisible();

  await phone.setSwitches({ isOffline: false });

  await expect
    .poll(() => fetchBalance(api, product.id, company.storeId))
    .toBe(8);
});

test('a count queued in one store is applied to it after a switch to another', async ({
  phone,
  company,
  api,
}) => {
  const product = await createTestProduct(api, 10, { barcode: EAN_13 });
  await phone.signIn(company.technician);
  await waitForCachedText(phone, EAN_13);
  await phone.setSwitches({ isOffline: true });
  await startCount(phone);
  await countProduct(phone, 'Drain pump', '8');
  await submitCount(phone);
  await phone.getText('Waiting to sync').waitFor();
  await phone.launch();
  await phone.tap('Switch store: Downtown');
  await phone.chooseOption(/^Riverside/);
  await phone.getButton('Switch store: Riverside').waitFor();

  await phone.setSwitches({ isOffline: false });

  await expect
    .poll(() => fetchBalance(api, product.id, company.storeId))
    .toBe(8);
});
