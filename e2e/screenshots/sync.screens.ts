import { saveReport } from '../../src/http/generated';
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
