import { randomUUID } from 'node:crypto';
import { createOrderCode } from '../src/domain/orderCode';
import { createServicePrice, editProduct } from '../src/http/generated';
import { createTestOrder, createTestProduct } from './support/api';
import { addPart, openOrder, startNewOrder } from './support/orders';
import {
  EAN_13,
  getBalanceBar,
  openProduct,
  openScanner,
  scanCode,
  UPC_A,
  waitForCachedText,
} from './support/stock';
import { expect, test } from './support/test';

test('acceptance 9: adding a part at its minimum shows the low-stock alert and a balance of 2', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 3, { minQty: 3 });
  const order = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await phone.signIn(company.technician);
  await openOrder(phone, order.number);
  await phone.openTab('Items');

  await addPart(phone, 'Drain pump');

  await expect(
    phone.getText(
      'Low stock: Drain pump. 2 left at Downtown; the minimum is 3.',
    ),
  ).toBeVisible();
  await expect(phone.getText('$30.00 each · 2 in stock')).toBeVisible();
});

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

test('the low-stock list has only the products at or below their minimum', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 3, { name: 'Belt', minQty: 3 });
  await createTestProduct(api, 4, { name: 'Hose', minQty: 3 });
  await phone.signIn(company.attendant);
  await phone.openModule('Stock');
  await phone.getButton(/^Hose/).waitFor();

  await phone.openTab('Low stock');

  await expect(phone.getButton(/^Hose/)).toBeHidden();
  await expect(phone.getButton(/^Belt/)).toBeVisible();
});

test('receiving stock raises the balance and adds a movement', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 5);
  await phone.signIn(company.manager);
  await openProduct(phone, 'Drain pump');

  await phone.tap('Receive stock');
  await phone.fill('Quantity', '2.5');
  await phone.tap('Add to stock');

  await expect(getBalanceBar(phone, 'Downtown', 7.5)).toBeVisible();
  await expect(phone.getText('+2.5')).toBeVisible();
});

test('a transfer moves stock to the other store', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 5);
  await phone.signIn(company.manager);
  await openProduct(phone, 'Drain pump');

  await phone.tap('Transfer');
  await phone.fill('Quantity', '2');
  await phone.tap('Confirm transfer');

  await expect(getBalanceBar(phone, 'Downtown', 3)).toBeVisible();
  await expect(getBalanceBar(phone, 'Riverside', 2)).toBeVisible();
});

test('receiving in the consolidated view first asks for the store', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 5);
  await phone.signIn(company.manager, 'Consolidated');
  await openProduct(phone, 'Drain pump');

  await phone.tap('Receive stock');
  await phone.tap(/^Riverside/);
  await phone.fill('Quantity', '4');
  await phone.tap('Add to stock');

  await expect(getBalanceBar(phone, 'Riverside', 4)).toBeVisible();
});

test('a duplicate SKU is refused beside its field', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 1, { name: 'Belt', sku: 'BLT-1' });
  await createTestProduct(api, 1);
  await phone.signIn(company.manager);
  await openProduct(phone, 'Drain pump');
  await phone.tap('Edit product');

  await phone.fill('SKU', 'BLT-1');
  await phone.tap('Save changes');

  await expect(phone.getText('This is already in use.')).toBeVisible();
});

test('a conflicting product edit overwrites only on the second save', async ({
  phone,
  company,
  api,
}) => {
  const product = await createTestProduct(api, 1);
  await phone.signIn(company.manager);
  await openProduct(phone, 'Drain pump');
  await phone.tap('Edit product');
  await phone.fill('Price', '35');
  await editProduct({
    ...api,
    path: { product_id: product.id },
    body: { changes: { priceCents: 3200 }, expected: { priceCents: 3000 } },
  });

  await phone.tap('Save changes');
  await expect(phone.getText(/Someone changed this[^]*\$32\.00/)).toBeVisible();
  await phone.tap('Save changes');

  await expect(phone.getText('$35.00')).toBeVisible();
});

test('a manager adds a service to the price list', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.manager);
  await phone.openModule('Stock');
  await phone.openTab('Services');

  await phone.tap('New service');
  await phone.fill('Name', 'Descaling');
  await phone.fill('Price', '120');
  await phone.tap('Save service');

  await expect(phone.getButton('Descaling $120.00')).toBeVisible();
});

test('a manager deletes a service from the price list', async ({
  phone,
  company,
  api,
}) => {
  await createServicePrice({
    ...api,
    body: { id: randomUUID(), name: 'Descaling', priceCents: 12000 },
  });
  await phone.signIn(company.manager);
  await phone.openModule('Stock');
  await phone.openTab('Services');

  await phone.tap(/^Descaling/);
  await phone.tap('Delete service');
  await phone.confirm('Delete');

  await expect(phone.getText('No service prices yet')).toBeVisible();
});

test('the item editor offers the price list offline', async ({
  phone,
  company,
  api,
}) => {
  await createServicePrice({
    ...api,
    body: { id: randomUUID(), name: 'Descaling', priceCents: 12000 },
  });
  await phone.signIn(company.attendant);
  await waitForCachedText(phone, 'Descaling');
  await phone.setSwitches({ isOffline: true });
  await startNewOrder(phone);

  await phone.tap('Add service');
  await phone.tap(/^Descaling/);
  await phone.tap('Add service');

  await expect(phone.getText('$120.00 each')).toBeVisible();
});

test('a new order shows the shortage of a scanned part before it is saved', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 1, { barcode: EAN_13 });
  await phone.signIn(company.attendant);
  await startNewOrder(phone);
  await phone.tap('Scan a part');
  await scanCode(phone, EAN_13);
  await expect(phone.getText('$30.00 each · 1 in stock')).toBeVisible();
  await expect(phone.getText('Not enough stock')).toBeHidden();

  await phone.tap('One more: Drain pump');

  await expect(phone.getText('Not enough stock')).toBeVisible();
});

test('parts added offline lower the balance and show the shortage', async ({
  phone,
  company,
  api,
}) => {
  await createTestProduct(api, 1, { barcode: EAN_13 });
  const order = await createTestOrder(api);
  await phone.signIn(company.attendant);
  await openOrder(phone, order.number);
  await phone.openTab('Items');
  await phone.getButton('Add part').waitFor();
  await waitForCachedText(phone, EAN_13);
  await phone.setSwitches({ isOffline: true });

  await addPart(phone, 'Drain pump');
  await phone.tap('One more: Drain pump');

  await expect(phone.getText('−1 in stock')).toBeVisible();
  await expect(phone.getText('Not enough stock')).toBeVisible();
});
