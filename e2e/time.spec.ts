import { connectApi, createTestOrder } from './support/api';
import {
  fetchTimeEntries,
  logTestTime,
  openOrderTab,
  startTestStopwatch,
} from './support/fieldWork';
import { expect, test } from './support/test';

test('acceptance 4: starting the stopwatch on order B stops and saves the one on order A', async ({
  phone,
  api,
  company,
}) => {
  const orderA = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  const orderB = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await phone.signIn(company.technician);
  await openOrderTab(phone, 1, 'Time');
  await phone.tap('Start stopwatch');
  await phone.getButton('Stop stopwatch').waitFor();
  await phone.tap('Back');

  await openOrderTab(phone, 2, 'Time');
  await phone.tap('Start stopwatch');

  await expect(phone.getText(/^Running since/)).toBeVisible();
  await expect
    .poll(() => fetchTimeEntries(api, orderB.id))
    .toMatchObject([{ endedAt: null }]);
  expect(await fetchTimeEntries(api, orderA.id)).toMatchObject([
    { endedAt: expect.any(String), minutes: 1 },
  ]);
});

test('a stopwatch started offline is still running on Home after a restart', async ({
  phone,
  api,
  company,
}) => {
  await createTestOrder(api, { technicianId: company.technician.id });
  await phone.signIn(company.technician);
  await openOrderTab(phone, 1, 'Time');
  await phone.setSwitches({ isOffline: true });
  await phone.tap('Start stopwatch');
  await phone.getButton('Stop stopwatch').waitFor();

  await phone.launch();

  await expect(phone.getButton(/^#1 · Bosch Serie 6 · since/)).toBeVisible();
});

test('a stopwatch left running overnight asks for its real end', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api);
  await startTestStopwatch(api, order.id, 15 * 60);
  await phone.signIn(company.owner);

  await phone.tap('Stop stopwatch');
  await phone.tap('Stop and log 1 h');

  await expect
    .poll(() => fetchTimeEntries(api, order.id))
    .toMatchObject([{ minutes: 60, needsReview: false }]);
});

test('a manual entry is added to the totals per person', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await logTestTime(api, order.id, 45);
  await phone.signIn(company.technician);
  await openOrderTab(phone, 1, 'Time');

  await phone.tap('Log time');
  await phone.fill('Hours', '1');
  await phone.fill('Minutes', '30');
  await phone.tap('Save');

  await expect(
    phone.page.getByRole('heading', { name: 'Time worked' }).locator('../..'),
  ).toHaveText(/2 h 15 min.*Diego Ruiz1 h 30 min.*Olivia Brandt45 min/);
});

test('a manual entry over 720 minutes is refused', async ({
  phone,
  api,
  company,
}) => {
  await createTestOrder(api);
  await phone.signIn(company.manager);
  await openOrderTab(phone, 1, 'Time');

  await phone.tap('Log time');
  await phone.fill('Minutes', '721');
  await phone.tap('Save');

  await expect(phone.getText('Enter from 1 minute to 12 hours.')).toBeVisible();
});

test("a manager corrects a technician's entry", async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await logTestTime(
    await connectApi(company.technician, company.storeId),
    order.id,
    45,
  );
  await phone.signIn(company.manager);
  await openOrderTab(phone, 1, 'Time');

  await phone.tap(/Diego Ruiz · Manual/);
  await phone.fill('Minutes', '20');
  await phone.tap('Save');

  await expect
    .poll(() => fetchTimeEntries(api, order.id))
    .toMatchObject([{ minutes: 20 }]);
});

test('an entry is deleted after a confirmation', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api);
  await logTestTime(api, order.id, 45);
  await phone.signIn(company.owner);
  await openOrderTab(phone, 1, 'Time');

  await phone.tap(/Olivia Brandt · Manual/);
  await phone.tap('Delete entry');
  await phone.confirm('Delete');

  await expect(phone.getText('No time logged')).toBeVisible();
  await expect.poll(() => fetchTimeEntries(api, order.id)).toEqual([]);
});

test('the entries of an order that was never opened are there after a cold launch offline', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await logTestTime(api, order.id, 45);
  await phone.signIn(company.technician);
  await phone.page.waitForFunction(() =>
    ['timeEntries', 'detail'].every(query =>
      Object.keys(localStorage).some(key =>
        key.includes(`"orders","${query}"`),
      ),
    ),
  );

  await phone.setSwitches({ isOffline: true });
  await phone.launch();
  await openOrderTab(phone, 1, 'Time');

  await expect(phone.getText('Olivia Brandt · Manual')).toBeVisible();
});
