import { createTestOrder, createTestProduct } from './support/api';
import { addPart, openOrder, startNewOrder } from './support/orders';
import { EAN_13, scanCode, waitForCachedText } from './support/stock';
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
