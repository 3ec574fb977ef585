import * as sdk from '../src/http/generated';
import {
  checkOut,
  createTestAppointment,
  fetchAppointment,
  openVisit,
} from './support/agenda';
import { createTestProduct } from './support/api';
import {
  fetchPhotos,
  fetchSignatures,
  fetchTimeEntries,
  giveSignature,
  takePhoto,
} from './support/fieldWork';
import { addPart, lockReport, startNewOrder } from './support/orders';
import { fetchBalance } from './support/stock';
import { expect, test } from './support/test';

const MINUTE_MS = 60_000;

test("a day of work offline reaches the server exactly once, with the phone's times", async ({
  phone,
  api,
  company,
}) => {
  test.slow();
  const { page } = phone;
  const product = await createTestProduct(api, 5);
  const visit = await createTestAppointment(api, company.technician.id);
  const productsResponse = page.waitForResponse(/\/products\?/);
  await phone.signIn(company.technician);
  await (await productsResponse).finished();
  await phone.getButton('Check in').waitFor();
  await phone.setSwitches({ isOffline: true });
  await phone.launch();

  // The server replaces future times, so the phone's day is played in the recent past.
  const dayStartMs = Date.now() - 120 * MINUTE_MS;
  const setElapsedMinutes = (minutes: number) =>
    page.clock.setSystemTime(dayStartMs + minutes * MINUTE_MS);
  const getElapsedMinutes = (instant: string | null) =>
    Math.floor((Date.parse(instant!) - dayStartMs) / MINUTE_MS);
  await openVisit(phone);
  await setElapsedMinutes(0);
  await phone.tap('Check in');
  await phone.getButton('Check out').waitFor();
  await phone.tap('Back');

  await startNewOrder(phone, 'Omar Haddad');
  await setElapsedMinutes(10);
  await phone.tap('Save order');
  await giveSignature(phone, 'Intake signature');
  await phone.tap('Start repair');
  await phone.openTab('Time');
  await setElapsedMinutes(20);
  await phone.tap('Start stopwatch');
  await phone.openTab('Items');
  await addPart(phone, 'Drain pump');
  await phone.openTab('Photos');
  await setElapsedMinutes(40);
  await takePhoto(phone);
  await phone.openTab('Time');
  await setElapsedMinutes(65);
  await phone.tap('Stop stopwatch');
  await setElapsedMinutes(70);
  await lockReport(phone, 'Replaced the pump.');
  await phone.getText(/Locked by/).waitFor();
  await phone.tap('Mark as ready');
  await phone.getButton('Mark as delivered').waitFor();
  await phone.tap('Back');

  await phone.openTab('Home');
  await setElapsedMinutes(90);
  await checkOut(phone);

  await page.clock.setSystemTime(Date.now());
  await phone.launch();
  await phone.setSwitches({ isOffline: false });

  await expect
    .poll(async () => (await fetchAppointment(api, visit.id)).outcome, {
      timeout: 30_000,
    })
    .toBe('done');
  const orders = (await sdk.listOrders(api)).data.items;
  expect(orders).toHaveLength(1);
  const { data: order } = await sdk.getOrder({
    ...api,
    path: { order_id: orders[0].id },
  });
  expect(order).toMatchObject({
    status: 'ready',
    client: { name: 'Omar Haddad' },
    items: [{ productId: product.id, qty: 1 }],
    report: { text: 'Replaced the pump.', locked: true },
  });
  expect(
    (await sdk.listClients({ ...api, query: { search: 'Omar' } })).data.items,
  ).toHaveLength(1);
  expect(await fetchBalance(api, product.id, company.storeId)).toBe(4);
  await expect.poll(() => fetchPhotos(api, order.id)).toHaveLength(1);
  const { checkInAt, checkOutAt } = await fetchAppointment(api, visit.id);
  const entries = await fetchTimeEntries(api, order.id);
  expect({
    checkIn: getElapsedMinutes(checkInAt),
    order: getElapsedMinutes(order.createdAt),
    signatures: (await fetchSignatures(api, order.id)).map(({ signedAt }) =>
      getElapsedMinutes(signedAt),
    ),
    entries: entries.map(({ startedAt, endedAt }) =>
      [startedAt, endedAt].map(getElapsedMinutes),
    ),
    photos: (await fetchPhotos(api, order.id)).map(({ takenAt }) =>
      getElapsedMinutes(takenAt),
    ),
    reportLock: getElapsedMinutes(order.report.lockedAt),
    checkOut: getElapsedMinutes(checkOutAt),
  }).toEqual({
    checkIn: 0,
    order: 10,
    signatures: [10],
    entries: [[20, 65]],
    photos: [40],
    reportLock: 70,
    checkOut: 90,
  });
});
