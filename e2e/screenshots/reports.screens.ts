import { getDemoLogin } from '../support/company';
import { openReports } from '../support/reports';
import { test } from '../support/test';

test('a manager’s reports', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await openReports(phone);
  await phone.captureScreen('reports-goals');
  await phone.tap('Set a goal');
  await phone.captureScreen('reports-goal-form');
  await phone.tap('Close');
  await phone.waitForSheetToClose();
  await phone.openTab('Sales');
  await phone.getText('By seller').waitFor();
  await phone.captureScreen('reports-sales');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 700 });
  await phone.tap('Last month');
  await phone.captureScreen('reports-sales-dark-narrow');
  await phone.openTab('Goals');
  await phone.captureScreen('reports-goals-dark-narrow');
});

test('a custom period', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await openReports(phone, 'Sales');
  await phone.tap('Other dates');
  await phone.getButton('Show sales').waitFor();
  await phone.captureVariants('reports-period');
});

test('consolidated goals', async ({ phone }) => {
  await phone.signIn(getDemoLogin('olivia'), 'Consolidated');
  await openReports(phone);
  await phone.captureScreen('reports-consolidated');
});

test('a technician’s commission', async ({ phone }) => {
  await phone.signIn(getDemoLogin('diego'));
  await openReports(phone, 'Commission');
  await phone.getText('Your commission').waitFor();
  await phone.captureScreen('reports-commission');
  await phone.setSwitches({ isOffline: true });
  await phone.tap('Previous month');
  await phone.getText('Not saved on this phone').waitFor();
  await phone.captureScreen('reports-offline');
});

test('no goals and no sales', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await openReports(phone);
  await phone.captureScreen('reports-goals-empty');
  await phone.openTab('Sales');
  await phone.getText('No sales in this period').waitFor();
  await phone.captureScreen('reports-sales-empty');
});
