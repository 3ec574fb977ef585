import { editProduct } from '../src/http/generated';
import { createTestProduct } from './support/api';
import { getBalanceBar, openProduct } from './support/stock';
import { expect, test } from './support/test';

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

test.describe('a manager on a product with 5 in stock', () => {
  test.beforeEach(async ({ phone, company, api }) => {
    await createTestProduct(api, 5);
    await phone.signIn(company.manager);
    await openProduct(phone, 'Drain pump');
  });

  test('receiving stock raises the balance and adds a movement', async ({
    phone,
  }) => {
    await phone.tap('Receive stock');
    await phone.fill('Quantity', '2.5');
    await phone.tap('Add to stock');

    await expect(getBalanceBar(phone, 'Downtown', 7.5)).toBeVisible();
    await expect(phone.getText('+2.5')).toBeVisible();
  });

  test('a transfer moves stock to the other store', async ({ phone }) => {
    await phone.tap('Transfer');
    await phone.fill('Quantity', '2');
    await phone.tap('Confirm transfer');

    await expect(getBalanceBar(phone, 'Downtown', 3)).toBeVisible();
    await expect(getBalanceBar(phone, 'Riverside', 2)).toBeVisible();
  });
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
