import {
  changeOrderStatus,
  getProduct,
  listFinanceEntries,
  listSales,
} from '../src/http/generated';
import { connectApi, createTestClient, createTestProduct } from './support/api';
import { openClient } from './support/clients';
import { createReadyOrder, createTestSale } from './support/finance';
import { addPart, addService, openOrder } from './support/orders';
import { expect, test } from './support/test';

test('a counter sale deducts its part and is settled at once', async ({
  phone,
  api,
  company,
}) => {
  const { id } = await createTestProduct(api, 5);
  await phone.signIn(company.manager);
  await phone.openModule('Sales');
  await phone.tap('New sale');
  await addPart(phone, 'Drain pump');

  await phone.tap('Complete sale');
  await phone.tap('Settle $30.00');
  await phone.waitForSheetToClose();

  expect((await listFinanceEntries(api)).data.items).toMatchObject([
    { source: 'sale', status: 'paid', paidCents: 3000 },
  ]);
  expect(
    (await getProduct({ ...api, path: { product_id: id } })).data.balances,
  ).toContainEqual(
    expect.objectContaining({ storeId: company.storeId, qty: 4 }),
  );
});

test('an attendant sells and is not offered Settle', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.attendant);
  await phone.openModule('Sales');
  await phone.tap('New sale');
  await addService(phone, 'Screen protector', '15');

  await phone.tap('Complete sale');

  await expect(phone.getButton(/^Sale #1.*Open/)).toBeVisible();
  await expect(phone.getButton(/^Settle/)).toBeHidden();
});

test('an attendant lists only own sales', async ({ phone, api, company }) => {
  await createTestSale(api, 9000);
  await createTestSale(
    await connectApi(company.attendant, company.storeId),
    1500,
  );
  await phone.signIn(company.attendant);

  await phone.openModule('Sales');

  await expect(phone.page.getByRole('button', { name: /Sale #/ })).toHaveText([
    /\$15\.00/,
  ]);
});

test('voiding a sale adds a negative sale to the list', async ({
  phone,
  api,
  company,
}) => {
  await createTestSale(api, 9000);
  await phone.signIn(company.manager);
  await phone.openModule('Sales');
  await phone.tap(/Sale #1/);

  await phone.tap('Void sale');
  await phone.fill('Reason', 'Returned');
  await phone.tap('Void sale');
  await phone.waitForSheetToClose();
  await expect(phone.getText(/Voided by Marta Souza.*Returned/s)).toBeVisible();
  await phone.tap('Back');

  await expect(phone.getButton(/−\$90\.00 Void$/)).toBeVisible();
  await expect(phone.getButton(/ \$90\.00 Voided$/)).toBeVisible();
});

test('a client record lists only the sales of that client', async ({
  phone,
  api,
  company,
}) => {
  await createTestSale(api, 9000, (await createTestClient(api)).id);
  await createTestSale(api, 1500);
  await phone.signIn(company.manager);
  await openClient(phone);

  await phone.openTab('Sales');

  await expect(phone.page.getByRole('button', { name: /Sale #/ })).toHaveText([
    /\$90\.00/,
  ]);
});

test('a technician opens an own sale from the commission, without its payments', async ({
  phone,
  api,
  company,
}) => {
  const { id } = await createReadyOrder(api, 16_000, company.technician.id);
  await changeOrderStatus({
    ...api,
    path: { order_id: id },
    body: {
      status: 'delivered',
      expectedStatus: 'ready',
      expectedTotalCents: 16_000,
    },
  });
  await phone.signIn(company.technician);
  await phone.openModule('Goals and reports');
  await phone.openTab('Commission');

  await phone.tap(/Sale #1/);

  await expect(phone.getText('Bench labor')).toBeVisible();
  await expect(phone.getText('Payments')).toBeHidden();
});

test('an order delivered offline is sold at the time of the delivery, not of the sync', async ({
  phone,
  api,
  company,
}) => {
  await createReadyOrder(api, 5000, company.technician.id);
  await phone.signIn(company.technician);
  await openOrder(phone, 1);
  await phone.getButton('Mark as delivered').waitFor();
  await phone.setSwitches({ isOffline: true });
  await phone.tap('Mark as delivered');
  await phone.confirm('Deliver');
  await phone.getButton('Status: Delivered').waitFor();
  const reconnectedAt = Date.now();

  await phone.setSwitches({ isOffline: false });

  await expect
    .poll(async () => (await listSales(api)).data.items)
    .toHaveLength(1);
  const [sale] = (await listSales(api)).data.items;
  expect(Date.parse(sale.at)).toBeLessThan(reconnectedAt);
});
