import {
  getOrderPayments,
  listFinanceEntries,
  listSales,
} from '../src/http/generated';
import { createTestOrder } from './support/api';
import {
  createTestEntry,
  dropNextResponse,
  openEntry,
} from './support/finance';
import { addService, openOrder } from './support/orders';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function settleWithLostResponse(phone: Phone): Promise<void> {
  await openEntry(phone, /^Maintenance contract/);
  await dropNextResponse(phone, '/settlements');
  await phone.tap('Settle');
  await phone.fill('Amount', '80');
  await phone.tap('Settle $80.00');
  await expect(phone.getButton('Send again')).toBeVisible();
}

async function resendWrite(phone: Phone): Promise<void> {
  await phone.tap('Send again');
  await expect(phone.getText(/^Recorded: /)).toBeVisible();
}

test('a reopened Settle dialog takes no new payment until the lost one is resent', async ({
  phone,
  api,
  company,
}) => {
  await createTestEntry(api);
  await phone.signIn(company.manager);
  await settleWithLostResponse(phone);
  await phone.tap('Close');
  await phone.waitForSheetToClose();

  await phone.tap('Settle');

  await expect(
    phone.page.getByRole('dialog').getByText('Payment not confirmed'),
  ).toBeVisible();
  await expect(phone.getField('Amount')).toBeHidden();
});

test('a settlement resent after a restart is paid once', async ({
  phone,
  api,
  company,
}) => {
  await createTestEntry(api);
  await phone.signIn(company.manager);
  await settleWithLostResponse(phone);

  await phone.launch();
  await phone.openModule('Finance');
  await resendWrite(phone);

  expect((await listFinanceEntries(api)).data.items).toMatchObject([
    { paidCents: 8000 },
  ]);
  await expect(phone.getButton('Send again')).toBeHidden();
});

test('a resent deposit is taken once', async ({ phone, api, company }) => {
  const { id } = await createTestOrder(api);
  await phone.signIn(company.manager);
  await openOrder(phone, 1);
  await dropNextResponse(phone, '/deposits');
  await phone.tap('Take a deposit');
  await phone.fill('Amount', '60');
  await phone.tap('Take $60.00');

  await resendWrite(phone);

  expect(
    (await getOrderPayments({ ...api, path: { order_id: id } })).data.paidCents,
  ).toBe(6000);
});

test('a counter sale resent after a restart is recorded once', async ({
  phone,
  api,
  company,
}) => {
  await phone.signIn(company.attendant);
  await phone.openModule('Sales');
  await phone.tap('New sale');
  await addService(phone, 'Screen protector', '15');
  await dropNextResponse(phone, '/sales');
  await phone.tap('Complete sale');
  await expect(phone.getText('Sale not confirmed')).toBeVisible();

  await phone.launch();
  await phone.openModule('Sales');
  await phone.tap('New sale');
  await resendWrite(phone);

  await expect(
    phone.page.getByRole('heading', { name: 'Sale #1' }),
  ).toBeVisible();
  expect((await listSales(api)).data.items).toHaveLength(1);
});

test('a resent manual entry is created once', async ({
  phone,
  api,
  company,
}) => {
  await phone.signIn(company.manager);
  await phone.openModule('Finance');
  await phone.tap('New entry');
  await phone.fill('Description', 'Maintenance contract');
  await phone.fill('Total amount', '200');
  await dropNextResponse(phone, '/finance-entries');
  await phone.tap('Save entry');

  await resendWrite(phone);

  await expect(phone.page.getByLabel('Remaining: $200.00')).toBeVisible();
  expect((await listFinanceEntries(api)).data.items).toHaveLength(1);
});
