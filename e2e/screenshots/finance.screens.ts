import { takeDeposit } from '../../src/http/generated';
import { getDemoLogin } from '../support/company';
import {
  buildPayment,
  createReadyOrder,
  createTestEntry,
  dropNextResponse,
  openEntry,
} from '../support/finance';
import { addPart, openOrder } from '../support/orders';
import { sellService } from '../support/reports';
import { test } from '../support/test';

test('finance', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.openModule('Finance');
  await phone.captureScreen('finance-calendar');
  await phone.openTab('Payables');
  await phone.captureScreen('finance-payables');
  await phone.tap('New entry');
  await phone.fill('Total amount', '100');
  await phone.fill('Installments', '3');
  await phone.tap('Save entry');
  await phone.captureScreen('finance-new-entry');
  await phone.launch();
  await phone.openModule('Finance');
  await phone.openTab('Receivables');
  await phone.captureScreen('finance-receivables');
  await phone.tap(/ paid /);
  await phone.captureScreen('finance-entry');
  await phone.tap(/Reverse$/);
  await phone.captureVariants('finance-reversal');
  await phone.tap('Close');
  await phone.waitForSheetToClose();
  await phone.tap('Settle');
  await phone.fill('Amount', '20');
  await phone.captureScreen('finance-settle');
});

test('sales', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.openModule('Sales');
  await phone.captureScreen('sales-list');
  await phone.page
    .getByRole('button', { name: /Sale #/ })
    .first()
    .click();
  await phone.captureScreen('sale-detail');
  await phone.tap('Back');
  await phone.tap('New sale');
  await addPart(phone, 'Drain pump');
  await phone.captureScreen('new-sale');
});

test('voiding a sale', async ({ phone, api, company }) => {
  await sellService(api, 16_000);
  await phone.signIn(company.manager);
  await phone.openModule('Sales');
  await phone.tap(/Sale #/);
  await phone.tap('Void sale');
  await phone.captureVariants('sale-void');
});

test('order payments', async ({ phone, api, company }) => {
  const { id } = await createReadyOrder(api, 16_000);
  await takeDeposit({
    ...api,
    path: { order_id: id },
    body: buildPayment(6000),
  });
  await phone.signIn(company.manager);
  await openOrder(phone, 1);
  await phone
    .getButton(/^Deposit/)
    .evaluate(row => row.scrollIntoView({ block: 'center' }));
  await phone.captureScreen('order-payments');
});

test('no entries', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.openModule('Finance');
  await phone.openTab('Payables');
  await phone.captureScreen('finance-empty');
});

test('large amounts, dark and narrow', async ({ phone, api, company }) => {
  await createTestEntry(api, {
    description: 'Preventive maintenance contract for the whole building',
    amountCents: 123_456_789,
  });
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 700 });
  await phone.signIn(company.manager);
  await phone.openModule('Finance');
  await phone.captureScreen('finance-narrow-calendar');
  await phone.openTab('Receivables');
  await phone.captureScreen('finance-narrow-list');
  await phone.launch();
  await openEntry(phone, /^Preventive/);
  await phone.tap('Settle');
  await phone.captureScreen('finance-narrow-settle');
  await dropNextResponse(phone, '/settlements');
  await phone.tap(/^Settle \$/);
  await phone.getText('Payment not confirmed').waitFor();
  await phone.captureScreen('finance-unconfirmed');
});

test('Portuguese', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.setSwitches({ languageTag: 'pt-BR' });
  await phone.launch();
  await phone.openTab('Mais');
  await phone.tap('Financeiro');
  await phone.waitForSheetToClose();
  await phone.captureScreen('finance-pt-calendar');
  await phone.openTab('A receber');
  await phone.captureScreen('finance-pt-receivables');
  await phone.tap(/ pagos /);
  await phone.tap('Dar baixa');
  await phone.captureScreen('finance-pt-settle');
  await phone.launch();
  await phone.openTab('Clientes');
  await phone.tap(/^Helen Park/);
  await phone.openTab('Financeiro');
  await phone.captureScreen('finance-pt-client');
});
