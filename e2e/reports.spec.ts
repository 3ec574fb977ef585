import { getStoreDay } from './support/agenda';
import { connectApi } from './support/api';
import {
  openReports,
  sellService,
  sellServiceAsAttendant,
  setTestGoal,
} from './support/reports';
import { expect, test } from './support/test';

test('a new store goal shows the progress of the month’s sales', async ({
  phone,
  company,
  api,
}) => {
  await sellService(api, 25_000);
  await phone.signIn(company.manager);
  await openReports(phone);

  await phone.tap('Set a goal');
  await phone.fill('Sales target', '1000');
  await phone.tap('Save goal');

  await expect(phone.getText('25% of $1,000.00')).toBeVisible();
});

test('a user’s goal counts only that user’s sales', async ({
  phone,
  company,
  api,
}) => {
  await sellService(api, 90_000);
  await sellServiceAsAttendant(company, 10_000);
  await phone.signIn(company.manager);
  await openReports(phone);

  await phone.tap('Set a goal');
  await phone.page
    .getByRole('combobox', { name: 'Goal for' })
    .selectOption({ label: 'Sam Whitfield' });
  await phone.fill('Sales target', '500');
  await phone.tap('Save goal');

  await expect(
    phone.getButton(/Sam Whitfield.*20% of \$500\.00/),
  ).toBeVisible();
});

test('editing a goal replaces its target', async ({ phone, company, api }) => {
  await setTestGoal(api, 100_000);
  await phone.signIn(company.manager);
  await openReports(phone);

  await phone.tap('Edit the store’s goal');
  await phone.fill('Sales target', '2000');
  await phone.tap('Save goal');

  await expect(phone.getText('0% of $2,000.00')).toBeVisible();
  await expect(phone.getText('0% of $1,000.00')).toBeHidden();
});

test('a removed goal leaves the month empty', async ({
  phone,
  company,
  api,
}) => {
  await setTestGoal(api, 100_000);
  await phone.signIn(company.manager);
  await openReports(phone);

  await phone.tap('Edit the store’s goal');
  await phone.tap('Remove goal');
  await phone.confirm('Remove goal');

  await expect(phone.getText('No goal for this month')).toBeVisible();
});

test('the consolidated view adds up the stores’ goals', async ({
  phone,
  company,
  api,
}) => {
  await setTestGoal(api, 100_000);
  await setTestGoal(
    await connectApi(company.manager, company.secondStoreId),
    300_000,
  );
  await sellService(api, 100_000);
  await phone.signIn(company.owner, 'Consolidated');

  await openReports(phone);

  await expect(phone.getText('25% of $4,000.00')).toBeVisible();
  await expect(phone.getButton('Edit the store’s goal')).toBeHidden();
});

test('setting a goal in the consolidated view asks for a store', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.owner, 'Consolidated');
  await openReports(phone);

  await phone.tap('Set a goal');
  await phone.tap(/^Riverside/);
  await phone.fill('Sales target', '700');
  await phone.tap('Save goal');

  await expect(phone.getText('0% of $700.00')).toBeVisible();
  await expect(phone.getText(/^Riverside$/)).toBeVisible();
});

test('a technician sees only their own goal, and no sales report', async ({
  phone,
  company,
  api,
}) => {
  await setTestGoal(api, 900_000);
  await setTestGoal(api, 50_000, company.technician.id);
  await phone.signIn(company.technician);

  await openReports(phone);

  await expect(phone.getText('0% of $500.00')).toBeVisible();
  await expect(phone.getText('$9,000.00')).toBeHidden();
  await expect(phone.getButton('Set a goal')).toBeHidden();
  await expect(phone.page.getByRole('tab', { name: 'Sales' })).toBeHidden();
});

test.describe('with a sale by the owner and one by the attendant', () => {
  test.beforeEach(async ({ company, api }) => {
    await sellService(api, 30_000);
    await sellServiceAsAttendant(company, 10_000);
  });

  test('a seller’s row narrows the sales report to that seller', async ({
    phone,
    company,
  }) => {
    await phone.signIn(company.manager);
    await openReports(phone, 'Sales');
    await expect(phone.getText('Average ticket $200.00')).toBeVisible();

    await phone.tap(/Sam Whitfield/);

    await expect(phone.getText('Average ticket $100.00')).toBeVisible();
  });

  test('an attendant’s sales report holds only their own sales', async ({
    phone,
    company,
  }) => {
    await phone.signIn(company.attendant);

    await openReports(phone, 'Sales');

    await expect(phone.getText('Average ticket $100.00')).toBeVisible();
    await expect(phone.getText('By seller')).toBeHidden();
  });
});

test('a period that ends before it starts is refused', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.manager);
  await openReports(phone, 'Sales');
  await phone.tap('Other dates');
  await phone.tap(/^First day/);
  await phone.fill('YYYY-MM-DD', getStoreDay(2));
  await phone.tap('Confirm');

  await phone.tap('Show sales');

  await expect(phone.getText(/^Pick a last day/)).toBeVisible();
});

test('the commission lists its sales, and a row opens the sale', async ({
  phone,
  company,
  api,
}) => {
  await sellService(api, 99_900);
  await sellServiceAsAttendant(company, 24_000);
  await phone.signIn(company.attendant);
  await openReports(phone, 'Commission');
  await expect(phone.getText(/^\$12\.00$/)).toBeVisible();
  await expect(phone.getText('5% of $240.00 in sales')).toBeVisible();

  await phone.tap(/\$240\.00/);

  await expect(phone.getText('Cleaning')).toBeVisible();
});
