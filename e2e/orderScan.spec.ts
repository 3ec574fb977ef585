import { createOrderCode } from '../src/domain/orderCode';
import { createTestOrder } from './support/api';
import { expect, test } from './support/test';

test('the scan button beside the Orders search opens a label’s order', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api);
  await phone.signIn(company.attendant);
  await phone.openTab('Orders');

  await phone.tap('Scan a label or barcode');
  await phone.setSwitches({ pendingBarcode: createOrderCode(order.id) });

  await expect(phone.getText(/^Order #1$/)).toBeVisible();
});
