import { randomUUID } from 'node:crypto';
import {
  createCall,
  getCall,
  getOrder,
  listOrders,
} from '../src/http/generated';
import {
  createTestClient,
  createTestOrder,
  createTestProduct,
} from './support/api';
import { addPart, addService, openOrder } from './support/orders';
import {
  approveAndAccept,
  buildService,
  chooseMenuAction,
  createSentQuote,
  openQuote,
} from './support/quotes';
import { expect, test } from './support/test';

test('a quote of 300.00 less 30.00 becomes an order of 270.00', async ({
  phone,
  api,
  company,
}) => {
  const quote = await createSentQuote(api, { discountCents: 3000 });
  await phone.signIn(company.manager);
  await openQuote(phone, 1);

  await approveAndAccept(phone, 'Create order');
  await phone.tap('Choose the equipment');
  await phone.fill('Type', 'Espresso machine');
  await phone.tap('Use this equipment');
  await phone.waitForSheetToClose();
  await phone.fill('Reported fault', 'Slow to heat');
  await phone.tap('Save order');

  await expect(phone.getButton('Status: Open')).toBeVisible();
  expect((await listOrders(api)).data.items).toMatchObject([
    { totalCents: 27000, quoteId: quote.id },
  ]);
  await phone.tap('Back');
  await expect(phone.getButton('Open order #1')).toBeVisible();
  await expect(phone.getButton('Create order')).toBeHidden();
});

test('a quote from a diagnosed order replaces the order’s items once approved', async ({
  phone,
  api,
  company,
}) => {
  await createTestProduct(api, 5);
  const order = await createTestOrder(api, {
    items: [buildService('Diagnosis', 5000)],
  });
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);
  await chooseMenuAction(phone, 'Create a quote');
  await addPart(phone, 'Drain pump');
  await phone.fill('Discount', '10');
  await phone.tap('Save quote');
  await phone.tap('Send');

  await approveAndAccept(phone, 'Replace items');

  await expect(
    phone.page.getByRole('heading', { name: 'Order #1' }),
  ).toBeVisible();
  const { data } = await getOrder({ ...api, path: { order_id: order.id } });
  expect(
    data.items.map(item => [item.description, item.unitPriceCents]),
  ).toEqual([
    ['Diagnosis', 5000],
    ['Drain pump', 3000],
    ['Discount (quote #1)', -1000],
  ]);
});

test('the order of a call’s quote starts with the call’s subject', async ({
  phone,
  api,
  company,
}) => {
  const client = await createTestClient(api);
  const { data: call } = await createCall({
    ...api,
    body: {
      id: randomUUID(),
      clientId: client.id,
      subject: 'Oven will not heat',
      channel: 'phone',
    },
  });
  await phone.signIn(company.attendant);
  await phone.openModule('Calls');
  await phone.tap(/Oven will not heat/);
  await phone.tap('Create a quote');
  await addService(phone, 'Heating element', '90');
  await phone.tap('Save quote');
  await phone.tap('Send');

  await approveAndAccept(phone, 'Create order');

  await expect(phone.getField('Reported fault')).toHaveValue(
    'Oven will not heat',
  );
  expect(
    (await getCall({ ...api, path: { call_id: call.id } })).data.quotes,
  ).toMatchObject([{ totalCents: 9000 }]);
});
