import { createTestOrder } from './support/api';
import {
  expectDecodedImage,
  fetchPhotos,
  getPhotoTiles,
  openOrderTab,
  takePhoto,
} from './support/fieldWork';
import { expect, test as base } from './support/test';

/** The technician's phone starts on the Photos tab of this order. */
const test = base.extend<{ orderId: string }>({
  orderId: [
    async ({ phone, api, company }, provide) => {
      const order = await createTestOrder(api, {
        technicianId: company.technician.id,
      });
      await phone.signIn(company.technician);
      await openOrderTab(phone, 1, 'Photos');
      await phone.getText('No photos yet').waitFor();
      await provide(order.id);
    },
    { auto: true },
  ],
});

test('a photo taken and captioned offline is uploaded once after a restart', async ({
  phone,
  api,
  orderId,
}) => {
  await phone.setSwitches({ isOffline: true });
  await takePhoto(phone);
  await getPhotoTiles(phone).click();
  await phone.tap('Add caption');
  await phone.fill('Caption', 'Cracked hose');
  await phone.tap('Save');
  await phone.waitForSheetToClose();

  await phone.launch();
  await phone.setSwitches({ isOffline: false });

  await expect
    .poll(() => fetchPhotos(api, orderId))
    .toMatchObject([{ caption: 'Cracked hose' }]);
});

test('a photo seen on another phone stays visible there offline', async ({
  phone,
  secondPhone,
  company,
}) => {
  await phone.tap('Gallery');
  await phone.getButton(/^Photo: /).waitFor();
  await secondPhone.signIn(company.manager);
  await openOrderTab(secondPhone, 1, 'Photos');
  await expectDecodedImage(getPhotoTiles(secondPhone));

  await secondPhone.setSwitches({ isOffline: true });
  await secondPhone.launch();
  await openOrderTab(secondPhone, 1, 'Photos');

  await expectDecodedImage(getPhotoTiles(secondPhone));
});

test('a running upload shows its progress and holds up no other change', async ({
  phone,
}) => {
  await phone.page.route('**/photos', route =>
    route.request().method() === 'POST' ? undefined : route.continue(),
  );
  await phone.tap('Gallery');
  await expect(
    phone.page.getByRole('progressbar', { name: 'Sending the photo' }),
  ).toBeVisible();

  const statusResponse = phone.page.waitForResponse('**/status');
  await phone.tap('Start repair');

  expect((await statusResponse).ok()).toBe(true);
});

test('the viewer deletes the photo that it shows', async ({
  phone,
  api,
  orderId,
}) => {
  await phone.tap('Gallery');
  await expect(getPhotoTiles(phone)).toHaveCount(1);
  await phone.tap('Gallery');
  await expect.poll(() => fetchPhotos(api, orderId)).toHaveLength(2);
  const [firstPhoto] = await fetchPhotos(api, orderId);
  await getPhotoTiles(phone).first().click();

  await phone.tap('Next photo');
  await phone.getText('2 of 2').waitFor();
  await phone.tap('Delete photo');
  await phone.confirm('Delete');

  await expect(phone.getText('1 of 1')).toBeVisible();
  await expect.poll(() => fetchPhotos(api, orderId)).toEqual([firstPhoto]);
});

test('a denied camera gives the reason and opens the system settings', async ({
  phone,
}) => {
  await phone.setSwitches({ cameraPermission: 'denied' });

  await phone.tap('Camera');
  await phone.tap('Open settings');

  await expect(phone.getText(/needs the camera to photograph/)).toBeVisible();
  expect(
    await phone.page.evaluate(
      () => window.standIns.getRecords().settingsOpenCount,
    ),
  ).toBe(1);
});
