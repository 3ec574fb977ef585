import { getDemoLogin } from '../support/company';
import { addPart, addService, startNewOrder } from '../support/orders';
import { test } from '../support/test';

test('orders list', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.openTab('Orders');
  await phone.captureScreen('orders-list');
  await phone.tap(/^Status/);
  await phone.captureScreen('orders-status-filter');
  await phone.chooseOption('Active');
  await phone.search('nothing like this');
  await phone.getText('No matches').waitFor();
  await phone.captureScreen('orders-no-match');
});

test('order detail', async ({ phone }) => {
  await phone.signIn(getDemoLogin('diego'));
  await phone.openTab('Orders');
  await phone.page
    .getByRole('button', { name: /In repair/ })
    .first()
    .click();
  await phone.captureScreen('order-summary');
  await phone.tap(/^Status/);
  await phone.captureScreen('order-status-changer');
  await phone.tap('Close');
  await phone.openTab('Items');
  await phone.captureScreen('order-items');
  await phone.openTab('Report');
  await phone.fill(
    'Technical report',
    'Replaced the drain pump. Ran two full cycles with no error.',
  );
  await phone.captureScreen('order-report');
  await phone.tap('Lock report');
  await phone.captureScreen('order-report-lock');
});

test('new order, offline', async ({ phone }) => {
  await phone.signIn(getDemoLogin('sam'));
  await phone.openTab('Orders');
  await phone.tap('New order');
  await phone.tap('Save order');
  await phone.captureScreen('new-order-errors');
  await phone.tap('Choose a client');
  await phone.captureScreen('new-order-client-picker');
  await phone.launch();
  await phone.setSwitches({ isOffline: true });
  await startNewOrder(phone, 'Yusuf Demir');
  await addService(phone, 'Bench labor', '50');
  await addPart(phone, 'Drain pump');
  await phone.captureScreen('new-order');
  await phone.tap('Save order');
  await phone.getButton('Start repair').waitFor();
  await phone.captureScreen('order-pending');
  await phone.tap('Back');
  await phone.captureScreen('orders-offline');
});

test('no orders', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.openTab('Orders');
  await phone.captureScreen('orders-empty');
});
