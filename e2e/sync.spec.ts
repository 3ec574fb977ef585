import {
  editOrder,
  getOrder,
  lockReport,
  saveReport,
} from '../src/http/generated';
import {
  LOCAL_REPORT,
  queueReportOffline,
  reconnectAndOpenSync,
} from './support/sync';
import { expect, test } from './support/test';

const OTHER_REPORT = { text: 'Filter cleaned.', expectedText: '' };

test('a conflict shows both versions', async ({ phone, api, company }) => {
  const path = await queueReportOffline(phone, api, company);
  await saveReport({ ...api, path, body: OTHER_REPORT });

  await reconnectAndOpenSync(phone);

  await expect(phone.getText(OTHER_REPORT.text)).toBeVisible();
  await expect(phone.getText(LOCAL_REPORT)).toBeVisible();
});

test('"Use my copy" overwrites the other version and releases the change that waited', async ({
  phone,
  api,
  company,
}) => {
  const path = await queueReportOffline(phone, api, company);
  await phone.tap('Start repair');
  await saveReport({ ...api, path, body: OTHER_REPORT });
  await reconnectAndOpenSync(phone);

  await phone.tap('Use my copy');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect((await getOrder({ ...api, path })).data).toMatchObject({
    status: 'in_repair',
    report: { text: LOCAL_REPORT },
  });
});

test("discarding keeps the server's version", async ({
  phone,
  api,
  company,
}) => {
  const path = await queueReportOffline(phone, api, company);
  await saveReport({ ...api, path, body: OTHER_REPORT });
  await reconnectAndOpenSync(phone);

  await phone.tap('Discard mine');
  await phone.confirm('Discard');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect((await getOrder({ ...api, path })).data.report.text).toBe(
    OTHER_REPORT.text,
  );
});

test("a report locked meanwhile leaves the technician's text readable", async ({
  phone,
  api,
  company,
}) => {
  const path = await queueReportOffline(phone, api, company);
  await saveReport({ ...api, path, body: OTHER_REPORT });
  await lockReport({ ...api, path, body: { expectedText: OTHER_REPORT.text } });

  await reconnectAndOpenSync(phone);

  await expect(phone.getText(LOCAL_REPORT)).toBeVisible();
  await expect(phone.getButton('Use my copy')).toBeHidden();
});

test("an order reassigned meanwhile leaves the technician's text readable", async ({
  phone,
  api,
  company,
}) => {
  const path = await queueReportOffline(phone, api, company);
  const body = {
    changes: { technicianId: company.secondTechnician.id },
    expected: { technicianId: company.technician.id },
  };
  await editOrder({ ...api, path, body });

  await reconnectAndOpenSync(phone);

  await expect(phone.getText(LOCAL_REPORT)).toBeVisible();
});

test('signing out says that a change waits, and it syncs after the next sign-in', async ({
  phone,
  api,
  company,
}) => {
  const path = await queueReportOffline(phone, api, company);
  await phone.tap('Back');
  await phone.openModule('Settings');
  await phone.tap('Sign out');
  await expect(phone.getText(/1 change has not synced/)).toBeVisible();
  await phone.confirm('Sign out');
  await phone.getButton('Sign in').waitFor();

  await phone.setSwitches({ isOffline: false });
  await phone.signIn(company.technician);

  await expect
    .poll(async () => (await getOrder({ ...api, path })).data.report.text)
    .toBe(LOCAL_REPORT);
});
