import { editQuote, listQuotes } from '../src/http/generated';
import { createTestClient } from './support/api';
import { readSharedDocument } from './support/documents';
import {
  buildService,
  chooseMenuAction,
  createSentQuote,
  createTestQuote,
  fetchQuote,
  getDayFromToday,
  openQuote,
} from './support/quotes';
import { expect, test } from './support/test';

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
