import {
  closeCall,
  getCall,
  listCalls,
  listOrders,
} from '../src/http/generated';
import { createTestClient, createTestOrder } from './support/api';
import {
  createTestCall,
  enterNewEquipment,
  openCall,
  openClient,
} from './support/clients';
import { expect, test } from './support/test';

test('acceptance 6: converting a call links a new order and removes the convert button', async ({
  phone,
  api,
  company,
}) => {
  const call = await createTestCall(api);
  await phone.signIn(company.attendant);
  await openCall(phone);

  await phone.tap('Convert to order');
  await enterNewEquipment(phone);
  await phone.tap('Save order');
  await expect(phone.getButton('Opened from a call')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.getText(/^Converted$/)).toBeVisible();
  await expect(phone.getButton(/^Order #1/)).toBeVisible();
  await expect(phone.getButton('Convert to order')).toBeHidden();
  expect((await listOrders(api)).data.items).toMatchObject([
    { callId: call.id, clientId: call.clientId, fault: 'Washer leaks' },
  ]);
});

test('a call converted offline is pending, then links its numbered order', async ({
  phone,
  api,
  company,
}) => {
  await createTestCall(api);
  await phone.signIn(company.attendant);
  await openCall(phone);
  await phone.setSwitches({ isOffline: true });
  await phone.tap('Convert to order');
  await enterNewEquipment(phone);
  await phone.tap('Save order');
  await phone.tap('Opened from a call');
  await expect(phone.getText(/^Converted$/)).toBeVisible();
  await expect(phone.getButton('Convert to order')).toBeHidden();

  await phone.setSwitches({ isOffline: false });

  await expect(phone.getButton(/^Order #1/)).toBeVisible();
});

test('a call converted on another phone first names that order and creates none', async ({
  phone,
  api,
  company,
}) => {
  const call = await createTestCall(api);
  await phone.signIn(company.attendant);
  await openCall(phone);
  await phone.tap('Convert to order');
  await enterNewEquipment(phone);
  await createTestOrder(api, { clientId: call.clientId, callId: call.id });

  await phone.tap('Save order');

  await expect(
    phone.getText('This call was already converted to order #1.'),
  ).toBeVisible();
  expect((await listOrders(api)).data.items).toHaveLength(1);
});

test('a call registered from the client record keeps its client and channel', async ({
  phone,
  api,
  company,
}) => {
  const client = await createTestClient(api);
  await phone.signIn(company.attendant);
  await openClient(phone);
  await phone.tap('More actions');
  await phone.tap('New call');

  await phone.fill('Subject', 'Oven does not heat');
  await phone.chooseOption('Message');
  await phone.tap('Save call');

  await expect(phone.getButton('Convert to order')).toBeVisible();
  expect((await listCalls(api)).data.items).toMatchObject([
    { clientId: client.id, subject: 'Oven does not heat', channel: 'message' },
  ]);
});

test('an added contact shows in the log', async ({ phone, api, company }) => {
  await createTestCall(api);
  await phone.signIn(company.attendant);
  await openCall(phone);

  await phone.tap('Add contact');
  await phone.chooseOption('Email');
  await phone.fill('Note', 'Sent our opening hours');
  await phone.tap('Save contact');
  await phone.waitForSheetToClose();

  await expect(phone.getText('Sent our opening hours')).toBeVisible();
  await expect(phone.getText(/^Email · Sam/)).toBeVisible();
});

test('a closed call cannot be converted', async ({ phone, api, company }) => {
  const call = await createTestCall(api);
  await phone.signIn(company.attendant);
  await openCall(phone);

  await phone.tap('Close call');
  await phone.confirm('Close call');

  await expect(phone.getButton('Convert to order')).toBeHidden();
  expect(
    (await getCall({ ...api, path: { call_id: call.id } })).data.status,
  ).toBe('closed');
});

test('the Open filter hides closed calls', async ({ phone, api, company }) => {
  await createTestCall(api, { subject: 'Washer leaks' });
  const { id } = await createTestCall(api, { subject: 'Washer price' });
  await closeCall({ ...api, path: { call_id: id } });
  await phone.signIn(company.attendant);
  await phone.openModule('Calls');
  const rows = phone.page.getByRole('button', { name: /^Washer/ });
  await expect(rows).toHaveCount(2);

  await phone.tap('Open');

  await expect(rows).toHaveText([/^Washer leaks/]);
});

test('a quote started from a call has its client', async ({
  phone,
  api,
  company,
}) => {
  await createTestCall(api);
  await phone.signIn(company.attendant);
  await openCall(phone);

  await phone.tap('Create a quote');

  await expect(phone.getText('New quote')).toBeVisible();
  await expect(phone.getText('Helen Park')).toBeVisible();
});
