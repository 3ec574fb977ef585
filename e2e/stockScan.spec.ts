import { createOrderCode } from '../src/domain/orderCode';
import { createTestOrder, createTestProduct } from './support/api';
import {
  EAN_13,
  getBalanceBar,
  openScanner,
  scanCode,
  UPC_A,
  waitForCachedText,
} from './support/stock';
import { expect, test } from './support/test';

test('acceptance 10: a known barcode opens Product detail', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 5, { barcode: EAN_13 });
  await phone.signIn(company.attendant);
  await openScanner(phone);

  await scanCode(phone, UPC_A);

  await expect(
    phone.page.getByRole('heading', { name: 'Drain pump' }),
  ).toBeVisible();
  await expect(getBalanceBar(phone, 'Downtown', 5)).toBeVisible();
});

test('acceptance 10: an unknown barcode shows "No product found"', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.attendant);
  await openScanner(phone);

  await scanCode(phone, EAN_13);

  await expect(phone.getText('No product found')).toBeVisible();
  await expect(phone.getButton(/^Create a product/)).toBeHidden();
});

test('a manager creates a product from an unknown barcode', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.manager);
  await openScanner(phone);
  await scanCode(phone, EAN_13);

  await phone.tap(/^Create a product/);
  await phone.fill('Name', 'Door seal');
  await phone.fill('SKU', 'SEAL-1');
  await phone.fill('Price', '12.50');
  await phone.tap('Save product');

  await expect(
    phone.page.getByRole('heading', { name: 'Door seal' }),
  ).toBeVisible();
  await expect(phone.getText(EAN_13)).toBeVisible();
});

test('a scan finds a product offline after a restart', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 5, { barcode: EAN_13 });
  await phone.signIn(company.technician);
  await waitForCachedText(phone, EAN_13);
  await phone.setSwitches({ isOffline: true });
  await phone.launch();
  await openScanner(phone);

  await scanCode(phone, UPC_A);

  await expect(getBalanceBar(phone, 'Downtown', 5)).toBeVisible();
});

test("an order's label opens the order", async ({ phone, company, api }) => {
  const order = await createTestOrder(api);
  await phone.signIn(company.attendant);
  await openScanner(phone);

  await scanCode(phone, createOrderCode(order.id));

  await expect(phone.getText(`Order #${order.number}`)).toBeVisible();
});
