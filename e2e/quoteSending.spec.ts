import { createTestClient } from './support/api';
import { readSharedDocument } from './support/documents';
import { createTestQuote, fetchQuote, openQuote } from './support/quotes';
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
