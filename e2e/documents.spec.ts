import { randomUUID } from 'node:crypto';
import { createOrderCode } from '../src/domain/orderCode';
import { createQrCodeShape } from '../src/documents/qrCode';
import { createTimeEntry } from '../src/http/generated';
import { createTestClient, createTestOrder } from './support/api';
import { queryDatabase } from './support/company';
import {
  addTestPhoto,
  markOrderReady,
  readSharedDocument,
  readSharedUrl,
  signTestOrder,
} from './support/documents';
import { receiveMail } from './support/inbox';
import { openOrder, startNewOrder } from './support/orders';
import {
  buildService,
  chooseMenuAction,
  createTestQuote,
  openQuote,
} from './support/quotes';
import { expect, test } from './support/test';

test('an order opened offline has an intake receipt at once', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.attendant);
  await phone.setSwitches({ isOffline: true });
  await startNewOrder(phone, 'Omar Haddad');
  await phone.tap('Save order');

  await chooseMenuAction(phone, 'Intake receipt');

  expect((await readSharedDocument(phone)).text).toMatch(
    /Number to follow.*Omar Haddad.*iPhone 15.*Cracked screen/,
  );
});

test('the service report is shared offline with items, hours, report, chosen photos and signature', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api, {
    items: [buildService('Bench labor', 5000, 2)],
  });
  await createTimeEntry({
    ...api,
    body: { id: randomUUID(), orderId: order.id, minutes: 95 },
  });
  await addTestPhoto(api, order.id, 'Worn pump');
  await addTestPhoto(api, order.id, 'Internal note');
  await markOrderReady(api, order.id, 'Replaced the pump.');
  await signTestOrder(api, order, 'delivery');
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);
  await chooseMenuAction(phone, 'Service report');
  const photo = phone.page.getByRole('checkbox', { name: 'Worn pump' });
  await expect(photo.locator('img')).toBeAttached();
  await expect(phone.getButton('Share PDF')).toBeEnabled();
  await phone.setSwitches({ isOffline: true });

  await photo.click();
  await phone.tap('Share PDF');

  const { text, imageCount } = await readSharedDocument(phone);
  expect(text).toMatch(
    /Replaced the pump\..*1 h 35 min.*Bench labor 2 \$50\.00 \$100\.00.*Worn pump.*H\. Park/,
  );
  expect(imageCount).toBe(1);
});

test('a document is in the company’s language, not the phone’s', async ({
  phone,
  api,
  company,
}) => {
  await queryDatabase(
    `UPDATE company SET locale = 'pt-BR', currency = 'BRL' FROM store WHERE store.company_id = company.id AND store.id = $1`,
    [company.storeId],
  );
  await createTestOrder(api, { items: [buildService('Diagnóstico', 154300)] });
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);

  await chooseMenuAction(phone, 'Intake receipt');

  expect((await readSharedDocument(phone)).text).toMatch(
    /Comprovante de entrada #1.*R\$ 1\.543,00/,
  );
});

test('a label with a long name is one page', async ({
  phone,
  api,
  company,
}) => {
  const client = await createTestClient(api, {
    name: 'Fairhaven Library '.repeat(10).trim(),
  });
  await createTestOrder(api, { clientId: client.id });
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);

  await chooseMenuAction(phone, 'Label');

  expect((await readSharedDocument(phone)).pageCount).toBe(1);
});

test('scanning a label’s code opens its order', async ({
  phone,
  api,
  company,
}) => {
  const code = createOrderCode((await createTestOrder(api)).id);
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);
  await chooseMenuAction(phone, 'Label');
  expect((await readSharedDocument(phone)).html).toContain(
    createQrCodeShape(code).path,
  );
  await phone.tap('Back');
  await phone.openModule('Stock');

  await phone.tap('Scan a code');
  await phone.setSwitches({ pendingBarcode: code });

  await expect(
    phone.page.getByRole('heading', { name: 'Order #1' }),
  ).toBeVisible();
});

test('a client approves in the browser, and the attendant’s phone shows it without a refresh', async ({
  phone,
  secondPhone,
  api,
  company,
}) => {
  await createTestQuote(api);
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);
  await chooseMenuAction(phone, 'Client’s link');
  await phone.tap('Share link');
  const url = await readSharedUrl(phone);
  await phone.getText('Quote marked as sent').waitFor();
  await phone.tap('Back');
  await phone.getButton('Approve').waitFor();

  await secondPhone.page.goto(url);
  await secondPhone.page.getByText('Approve', { exact: true }).click();
  await secondPhone.tap('Approve quote');

  await expect(phone.getText(/^Approved$/)).toBeVisible();
  await expect(phone.getText('The client, by link')).toBeVisible();
});

test('an order’s link opens until it is revoked', async ({
  phone,
  api,
  company,
  request,
}) => {
  await createTestOrder(api, { technicianId: company.technician.id });
  await phone.signIn(company.technician);
  await openOrder(phone, 1);
  await chooseMenuAction(phone, 'Client’s link');
  await phone.tap('Share link');
  const url = await readSharedUrl(phone);
  expect(await (await request.get(url)).text()).toContain('Bosch Serie 6');

  await phone.tap('Revoke link');
  await phone.confirm('Revoke link');

  await expect(phone.getText('No active link')).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});

test('a ready order offers the mail, and shows that it went out', async ({
  phone,
  api,
  company,
}) => {
  const email = `${randomUUID()}@example.com`;
  const client = await createTestClient(api, { email });
  await markOrderReady(
    api,
    (
      await createTestOrder(api, { clientId: client.id })
    ).id,
  );
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);

  const mail = await receiveMail(email, () => phone.tap('Send email'));

  expect(mail.text).toContain('/track/');
  await expect(phone.getText(`Emailed to ${email}`)).toBeVisible();
});
