import { connectApi, createTestOrder } from '../support/api';
import { getDemoLogin } from '../support/company';
import {
  drawSignature,
  expectDecodedImage,
  getPhotoTiles,
  logTestTime,
  openOrderTab,
  startTestStopwatch,
} from '../support/fieldWork';
import { addService, openOrder } from '../support/orders';
import { expect, test } from '../support/test';

test('photos', async ({ phone, api, company }) => {
  await createTestOrder(api);
  await phone.signIn(company.manager);
  await openOrderTab(phone, 1, 'Photos');
  await phone.captureScreen('photos-empty');
  await phone.tap('Camera');
  for (const photoCount of [1, 2, 3]) {
    await phone.tap('Take photo');
    await phone.getText(`${photoCount} photo`).waitFor();
  }
  await phone.captureScreen('photos-camera');
  await phone.tap('Done');
  await expect(
    phone.page.getByRole('button', { name: /^Photo: / }),
  ).toHaveCount(3);
  await getPhotoTiles(phone).nth(1).click();
  await phone.tap('Add caption');
  await phone.fill('Caption', 'Cracked drain hose, on arrival');
  await phone.captureScreen('photos-caption');
  await phone.tap('Save');
  await phone.waitForSheetToClose();
  await phone.captureScreen('photos-viewer');
  await phone.page.mouse.dblclick(195, 380);
  await phone.captureScreen('photos-viewer-zoomed');
  await phone.tap('Close');
  await expectDecodedImage(getPhotoTiles(phone).last());
  await phone.setSwitches({ isOffline: true, cameraPermission: 'denied' });
  await phone.tap('Gallery');
  await phone.captureScreen('photos-grid');
  await phone.tap('Camera');
  await phone.captureScreen('photos-camera-denied');
});

test('time', async ({ phone, api, company }) => {
  const order = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await createTestOrder(api, { technicianId: company.technician.id });
  const technicianApi = await connectApi(company.technician, company.storeId);
  await logTestTime(api, order.id, 50);
  await logTestTime(technicianApi, order.id, 95);
  await startTestStopwatch(technicianApi, order.id, 42);
  await phone.signIn(company.technician);
  await phone.getButton('Stop stopwatch').waitFor();
  await phone.captureScreen('time-home');
  await openOrderTab(phone, 2, 'Time');
  await phone.captureScreen('time-empty');
  await phone.tap('Log time');
  await phone.tap('Save');
  await phone.captureScreen('time-log-error');
  await phone.tap('Close');
  await phone.waitForSheetToClose();
  await phone.tap('Back');
  await openOrderTab(phone, 1, 'Time');
  await phone.captureScreen('time-running');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 692 });
  await phone.captureScreen('time-dark-narrow');
});

test('stopwatch over the limit', async ({ phone, api, company }) => {
  await startTestStopwatch(api, (await createTestOrder(api)).id, 15 * 60);
  await phone.signIn(company.owner);
  await phone.tap('Stop stopwatch');
  await phone.captureScreen('time-end');
});

test('signatures', async ({ phone, api, company }) => {
  await createTestOrder(api);
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);
  await phone.tap('Sign: Intake signature');
  await drawSignature(phone);
  await phone.captureScreen('signature-pad');
  await phone.tap('Save signature');
  await phone.waitForSheetToClose();
  await phone.openTab('Items');
  await addService(phone, 'Bench labor', '50');
  await phone.openTab('Summary');
  await phone.getText(/The total changed/).scrollIntoViewIfNeeded();
  await phone.captureScreen('signature-total-changed');
});

test('demo order in Portuguese, dark and narrow', async ({ phone }) => {
  await phone.signIn(getDemoLogin('diego'));
  await phone.setSwitches({ languageTag: 'pt-BR' });
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 692 });
  await phone.launch();
  await phone.page
    .getByRole('button', { name: /^#\d.*Pronta/ })
    .first()
    .click();
  await phone.openTab('Fotos');
  await phone.captureScreen('photos-narrow');
  await phone.openTab('Tempo');
  await phone.captureScreen('time-narrow');
  await phone.tap('Lançar tempo');
  await phone.captureScreen('time-log-narrow');
});
