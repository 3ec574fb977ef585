import { addDays } from '../src/domain/dates';
import {
  getFinanceEntry,
  listFinanceEntries,
  settleFinanceEntry,
  takeDeposit,
} from '../src/http/generated';
import { getStoreDay } from './support/agenda';
import { connectApi, createTestClient, createTestOrder } from './support/api';
import { openClient } from './support/clients';
import {
  buildPayment,
  createReadyOrder,
  createTestEntry,
  openEntry,
} from './support/finance';
import { openOrder } from './support/orders';
import { expect, test } from './support/test';

test('acceptance 8: settling 80.00 of 200.00 leaves 120.00, and 150.00 is rejected', async ({
  phone,
  api,
  company,
}) => {
  const { id } = await createTestEntry(api);
  await phone.signIn(company.manager);
  await openEntry(phone, /^Maintenance contract/);

  await phone.tap('Settle');
  await phone.fill('Amount', '80.00');
  await phone.chooseOption('Card');
  await phone.tap('Settle $80.00');
  await phone.waitForSheetToClose();

  await expect(phone.getText('Partial')).toBeVisible();
  await expect(phone.page.getByLabel('Remaining: $120.00')).toBeVisible();

  await phone.tap('Settle');
  await phone.fill('Amount', '150.00');
  await phone.tap('Settle $150.00');

  await expect(
    phone.getText('This is more than what remains to be paid.'),
  ).toBeVisible();
  expect(
    (await getFinanceEntry({ ...api, path: { entry_id: id } })).data,
  ).toMatchObject({
    status: 'partial',
    remainingCents: 12_000,
    settlements: [{ amountCents: 8000, method: 'card' }],
  });
});

test('a settlement offline says that it needs a connection and keeps the form', async ({
  phone,
  api,
  company,
}) => {
  await createTestEntry(api);
  await phone.signIn(company.manager);
  await openEntry(phone, /^Maintenance contract/);
  await phone.tap('Settle');
  await phone.fill('Amount', '80');
  await phone.setSwitches({ isOffline: true });

  await phone.tap('Settle $80.00');

  await expect(phone.getText(/A connection is needed/)).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('80');
});

test('a manual payable is split into installments that add up to the cent', async ({
  phone,
  api,
  company,
}) => {
  await phone.signIn(company.manager);
  await phone.openModule('Finance');
  await phone.openTab('Payables');
  await phone.tap('Add a payable');
  await phone.fill('Pay to', 'Parts supplier');
  await phone.fill('Description', 'Invoice 5521');
  await phone.fill('Total amount', '100');
  await phone.fill('Installments', '3');
  await expect(phone.getText('1 × $33.34 + 2 × $33.33')).toBeVisible();

  await phone.tap('Save entry');

  await expect(phone.getText('3 installments saved.')).toBeVisible();
  expect((await listFinanceEntries(api)).data.items).toMatchObject(
    [3334, 3333, 3333].map(amountCents => ({
      amountCents,
      kind: 'payable',
      counterparty: 'Parts supplier',
    })),
  );
});

test('a reversed payment stays in the history and is owed again', async ({
  phone,
  api,
  company,
}) => {
  const { id } = await createTestEntry(api);
  await settleFinanceEntry({
    ...api,
    path: { entry_id: id },
    body: buildPayment(8000),
  });
  await phone.signIn(company.manager);
  await openEntry(phone, /^Maintenance contract/);

  await phone.tap(/^Cash.*Reverse/);
  await phone.fill('Reason', 'Wrong client');
  await phone.tap('Reverse payment');

  await expect(
    phone.getText(/Reversed by Marta Souza.*Wrong client/s),
  ).toBeVisible();
  await expect(phone.page.getByLabel('Remaining: $200.00')).toBeVisible();
});

test('a voided entry leaves the list', async ({ phone, api, company }) => {
  await createTestEntry(api);
  await phone.signIn(company.manager);
  await openEntry(phone, /^Maintenance contract/);

  await phone.tap('Void entry');
  await phone.fill('Reason', 'Entered twice');
  await phone.tap('Void entry');
  await phone.waitForSheetToClose();
  await phone.tap('Back');

  await expect(phone.getText('Nothing to receive')).toBeVisible();
});

test('the status filter narrows the totals', async ({
  phone,
  api,
  company,
}) => {
  await createTestEntry(api);
  await createTestEntry(api, {
    amountCents: 4500,
    dueDate: addDays(getStoreDay(), -3),
  });
  await phone.signIn(company.manager);
  await phone.openModule('Finance');
  await phone.openTab('Receivables');
  await expect(phone.page.getByLabel('To receive: $245.00')).toBeVisible();

  await phone.tap(/^Status/);
  await phone.chooseOption('Overdue');

  await expect(phone.page.getByLabel('To receive: $45.00')).toBeVisible();
});

test('a calendar day lists what is due on it', async ({
  phone,
  api,
  company,
}) => {
  const dueDate = `${addDays(`${getStoreDay().slice(0, 7)}-01`, 35).slice(
    0,
    7,
  )}-15`;
  await createTestEntry(api, { kind: 'payable', description: 'Rent', dueDate });
  await phone.signIn(company.manager);
  await phone.openModule('Finance');

  await phone.tap('Next month');
  await phone.tap(/ 15, To pay \$200\.00$/);

  await expect(phone.getButton(/^Rent/)).toBeVisible();
});

test('an attendant views receivables, with no payables and no Settle', async ({
  phone,
  api,
  company,
}) => {
  await createTestEntry(api);
  await phone.signIn(company.attendant);
  await phone.openModule('Finance');

  await expect(phone.page.getByRole('tab')).toHaveText([
    'Calendar',
    'Receivables',
  ]);
  await expect(phone.getButton('New entry')).toBeHidden();
  await phone.tap(/^Maintenance contract/);
  await expect(phone.page.getByLabel('Remaining: $200.00')).toBeVisible();
  await expect(phone.getButton('Settle')).toBeHidden();
});

test('the consolidated view adds up the stores', async ({
  phone,
  api,
  company,
}) => {
  await createTestEntry(api);
  await createTestEntry(
    await connectApi(company.owner, company.secondStoreId),
    { amountCents: 5000 },
  );
  await phone.signIn(company.manager, 'Consolidated');

  await phone.openModule('Finance');

  await expect(
    phone.page.getByLabel(/^To receive in \w+: \$250\.00/),
  ).toBeVisible();
});

test('the consolidated view settles only after a switch to the store', async ({
  phone,
  api,
  company,
}) => {
  await createTestEntry(api);
  await phone.signIn(company.manager, 'Consolidated');
  await openEntry(phone, /^Maintenance contract.*Downtown/);
  await expect(phone.getButton('Switch to Downtown')).toBeVisible();
  await expect(phone.getButton('Settle')).toBeHidden();

  await phone.tap('Switch to Downtown');

  await expect(phone.getButton('Settle')).toBeVisible();
});

test('delivery offers Settle for what the deposit leaves', async ({
  phone,
  api,
  company,
}) => {
  await createReadyOrder(api, 16_000);
  await phone.signIn(company.manager);
  await openOrder(phone, 1);
  await phone.tap('Take a deposit');
  await phone.fill('Amount', '60');
  await phone.tap('Take $60.00');
  await phone.waitForSheetToClose();
  await phone.openTab('Items');

  await phone.tap('Mark as delivered');
  await phone.confirm('Deliver');

  await expect(phone.getButton('Settle $100.00')).toBeVisible();
});

test('a deposit on a cancelled order is refunded from the order', async ({
  phone,
  api,
  company,
}) => {
  const { id } = await createTestOrder(api);
  await takeDeposit({
    ...api,
    path: { order_id: id },
    body: buildPayment(6000),
  });
  await phone.signIn(company.manager);
  await openOrder(phone, 1);
  await phone.tap(/^Status/);
  await phone.tap(/^Cancelled/);
  await phone.confirm('Cancel order');

  await phone.tap('Pay refund');
  await phone.tap('Settle $60.00');

  await expect(phone.getButton(/^Refund.*Paid/)).toBeVisible();
});

test('a client record totals what that client paid and owes', async ({
  phone,
  api,
  company,
}) => {
  const { id } = await createTestEntry(api, {
    clientId: (await createTestClient(api)).id,
  });
  await settleFinanceEntry({
    ...api,
    path: { entry_id: id },
    body: buildPayment(8000),
  });
  await createTestEntry(api);
  await phone.signIn(company.attendant);
  await openClient(phone);

  await phone.openTab('Financial');

  await expect(phone.page.getByLabel('To receive: $120.00')).toBeVisible();
  await expect(phone.page.getByLabel('Received: $80.00')).toBeVisible();
});
