import { saveReport } from '../../src/http/generated';
import { createTestOrder } from '../support/api';
import { openOrderTab } from '../support/fieldWork';
import { queueReportOffline } from '../support/sync';
import { test } from '../support/test';

test('sync', async ({ phone, api, company }) => {
  const path = await queueReportOffline(phone, api, company);
  await phone.tap('Start repair');
  await phone.tap(/^Offline/);
  await phone.captureScreen('sync-offline');
  await saveReport({
    ...api,
    path,
    body: {
      text: 'Filter cleaned. Pump still noisy, needs replacing.',
      expectedText: '',
    },
  });
  await phone.setSwitches({ isOffline: false });
  await phone.getButton('Use my copy').waitFor();
  await phone.captureScreen('sync-conflict');
  await phone.tap('Use my copy');
  await phone.getText('Everything is synced').waitFor();
  await phone.captureScreen('sync-empty');
});

test('a refused photo', async ({ phone, api, company }) => {
  await createTestOrder(api, { technicianId: company.technician.id });
  await phone.signIn(company.technician);
  await openOrderTab(phone, 1, 'Photos');
  await phone.page.route('**/photos', route =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 403,
          contentType: 'application/problem+json',
          json: { title: 'Forbidden', status: 403, code: 'not_permitted' },
        })
      : route.continue(),
  );
  await phone.setSwitches({ isOffline: true });
  await phone.tap('Gallery');
  await phone.tap(/^Offline · \d/);
  await phone.setSwitches({ isOffline: false });
  await phone.getButton('Discard mine').waitFor();
  await phone.captureScreen('sync-refused-photo');
});
