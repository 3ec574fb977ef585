import { randomUUID } from 'node:crypto';
import {
  createCall,
  editQuote,
  getCall,
  getOrder,
  listOrders,
  listQuotes,
} from '../src/http/generated';
import {
  createTestClient,
  createTestOrder,
  createTestProduct,
} from './support/api';
import { readSharedDocument } from './support/documents';
import { addPart, addService, openOrder } from './support/orders';
import {
  approveAndAccept,
  buildService,
  chooseMenuAction,
  createSentQuote,
  createTestQuote,
  fetchQuote,
  getDayFromToday,
  openQuote,
} from './support/quotes';
import { expect, test } from './support/test';

test('acceptance 7: a draft is sent, then refused, and Approve is unavailable', async ({
  phone,
  api,
  company,
}) => {
  const quote = await createTestQuote(api);
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);

  await phone.tap('Send');
  await expect(phone.getText(/^Sent$/)).toBeVisible();
  expect((await fetchQuote(api, quote)).status).toBe('sent');
  await phone.tap('Refuse');
  await phone.confirm('Refuse');

  await expect(phone.getText(/^Refused$/)).toBeVisible();
  await expect(phone.getButton('Approve')).toBeHidden();
  expect((await fetchQuote(api, quote)).status).toBe('refused');
});

test('1.5 × 10.03 is 15.05 in the app, the server and the PDF', async ({
  phone,
  api,
  company,
}) => {
  await createTestClient(api);
  await phone.signIn(company.attendant);
  await phone.openModule('Quotes');
  await phone.tap('New quote');
  await phone.tap('Choose a client');
  await phone.tap(/Helen Park/);
  await phone.waitForSheetToClose();
  await phone.tap('Add service');
  await phone.fill('Description', 'Bench labor');
  await phone.fill('Unit price', '10.03');
  await phone.fill('Quantity', '1.5');
  await phone.tap('Add service');
  await phone.waitForSheetToClose();
  await expect(phone.getText('$15.05')).toBeVisible();

  await phone.tap('Save quote');
  await phone.tap('Send');

  expect((await readSharedDocument(phone)).text).toContain(
    'Bench labor 1.5 $10.03 $15.05 Total $15.05',
  );
  expect((await listQuotes(api)).data.items).toMatchObject([
    { totalCents: 1505 },
  ]);
});

test('a discount above the items is refused beside its field', async ({
  phone,
  api,
  company,
}) => {
  await createTestQuote(api, { items: [buildService('Diagnosis', 10000)] });
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);
  await phone.tap('Edit');

  await phone.fill('Discount', '100.01');
  await phone.tap('Save quote');

  await expect(phone.getText('The discount cannot be more than')).toBeVisible();
});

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

test('a duplicate is a new draft with the same items and discount', async ({
  phone,
  api,
  company,
}) => {
  await createSentQuote(api, { discountCents: 3000 });
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);

  await chooseMenuAction(phone, 'Duplicate');
  await phone.tap('Save quote');

  await expect(phone.getText('Quote #2')).toBeVisible();
  expect((await listQuotes(api)).data.items).toMatchObject([
    { number: 2, status: 'draft', totalCents: 27000 },
    { number: 1, status: 'sent' },
  ]);
});

test('extending an expired quote makes it a draft', async ({
  phone,
  api,
  company,
}) => {
  await createTestQuote(api, { validUntil: getDayFromToday(-3) });
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);

  await phone.tap('Extend validity');
  await phone.tap('7 days');
  await phone.tap('Save quote');

  await expect(phone.getText(/^Draft$/)).toBeVisible();
  await expect(phone.getText('7 days left')).toBeVisible();
});

test('an edit shows a colleague’s version before it replaces it', async ({
  phone,
  api,
  company,
}) => {
  const quote = await createTestQuote(api);
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);
  await phone.tap('Edit');
  await phone.tap('One more: Boiler descaling');
  await editQuote({
    ...api,
    path: { quote_id: quote.id },
    body: {
      changes: { items: [buildService('New boiler', 90000)] },
      expected: { items: quote.items },
    },
  });

  await phone.tap('Save quote');
  await expect(
    phone.getText(/Someone changed this[^]*New boiler/),
  ).toBeVisible();
  await phone.tap('Save quote');

  await expect(phone.getButton('Send')).toBeVisible();
  expect((await fetchQuote(api, quote)).totalCents).toBe(60000);
});

test('a quote stays a draft when the share sheet is dismissed', async ({
  phone,
  api,
  company,
}) => {
  const quote = await createTestQuote(api);
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);
  await phone.setSwitches({ shareResult: 'dismissed' });

  await phone.tap('Send');
  await readSharedDocument(phone);

  await expect(phone.getButton('Send')).toBeEnabled();
  expect((await fetchQuote(api, quote)).status).toBe('draft');
});

test('Send needs a connection, and shares nothing without one', async ({
  phone,
  api,
  company,
}) => {
  await createTestQuote(api);
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);
  await phone.getButton('Send').waitFor();
  await phone.setSwitches({ isOffline: true });

  await phone.tap('Send');

  await expect(phone.getText('A connection is needed')).toBeVisible();
  expect(
    await phone.page.evaluate(() => window.standIns.getRecords().sharedFiles),
  ).toEqual([]);
});

test('a client’s name is literal in the PDF, and puts no slash in its file name', async ({
  phone,
  api,
  company,
}) => {
  const client = await createTestClient(api, { name: 'A&B <Peças> S/A' });
  await createTestQuote(api, { clientId: client.id });
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);

  await phone.tap('Send');

  expect(await readSharedDocument(phone)).toMatchObject({
    text: expect.stringContaining('A&B <Peças> S/A'),
    fileName: 'Quote 1 - A&B Peças S A.pdf',
  });
});

test('a status chip filters the list', async ({ phone, api, company }) => {
  await createTestQuote(api);
  await createSentQuote(api);
  await phone.signIn(company.attendant);
  await phone.openModule('Quotes');

  await phone.tap('Sent');

  await expect(phone.page.getByRole('button', { name: /^#\d/ })).toHaveText([
    /^#2.*Sent/,
  ]);
});

test('a technician only views', async ({ phone, api, company }) => {
  await createSentQuote(api);
  await phone.signIn(company.technician);

  await openQuote(phone, 1);

  await expect(phone.getText('Sent to the client')).toBeVisible();
  await expect(phone.getButton(/^(Approve|Refuse|More actions)$/)).toBeHidden();
});
