import * as sdk from '../src/http/generated';
import {
  checkOut,
  chooseOutcome,
  createTestAppointment,
  fetchAppointment,
  getStoreDay,
  getStoreInstant,
  openVisit,
  pickDateTime,
} from './support/agenda';
import { createTestClient, createTestOrder } from './support/api';
import { openOrder } from './support/orders';
import { expect, test } from './support/test';

test('acceptance 5: with location denied, a visit saves its times and is marked without location', async ({
  phone,
  company,
  api,
}) => {
  const { id } = await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.technician);
  await phone.setSwitches({ locationPermission: 'denied' });

  await openVisit(phone);
  await phone.tap('Check in');
  await checkOut(phone, 'Done', 'Pump replaced');

  await expect(phone.getText(/^Without location$/)).toBeVisible();
  await expect
    .poll(() => fetchAppointment(api, id))
    .toMatchObject({
      checkInAt: expect.any(String),
      checkOutAt: expect.any(String),
      checkInLat: null,
      checkInLng: null,
      withoutLocation: true,
      outcome: 'done',
      note: 'Pump replaced',
    });
});

test('a check-in from Home stores the coordinates', async ({
  phone,
  company,
  api,
}) => {
  const { id } = await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.technician);
  await phone.setSwitches({
    coordinates: { latitude: 40.5, longitude: -74.25 },
  });

  await phone.tap('Check in');

  await expect(phone.getText('Visit in progress')).toBeVisible();
  await expect
    .poll(() => fetchAppointment(api, id))
    .toMatchObject({
      checkInLat: 40.5,
      checkInLng: -74.25,
      withoutLocation: false,
    });
});

test('a check-out requires an outcome', async ({ phone, company, api }) => {
  await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.technician);
  await phone.tap('Check in');
  await phone.tap('Check out');

  await phone.tap('Finish visit');

  await expect(phone.getText('This is required.')).toBeVisible();
});

test('a visit rescheduled offline survives a restart and creates one new appointment', async ({
  phone,
  company,
  api,
}) => {
  await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.technician);
  await phone.getButton('Check in').waitFor();
  await phone.setSwitches({ isOffline: true });
  await openVisit(phone);
  await phone.tap('Check in');
  await phone.tap('Check out');
  await chooseOutcome(phone, 'Rescheduled');
  await pickDateTime(phone, 'New time', `${getStoreDay(1)} 10:00`);
  await phone.tap('Finish visit');
  await phone.getButton('Open the new visit').waitFor();

  await phone.launch();
  await expect(phone.getText(/Tomorrow, 10:00\sAM · Helen Park/)).toBeVisible();
  await phone.setSwitches({ isOffline: false });

  await expect
    .poll(async () =>
      (
        await sdk.listAppointments(api)
      ).data.items.map(({ outcome, startAt }) => [
        outcome,
        new Date(startAt).toISOString(),
      ]),
    )
    .toEqual([
      ['rescheduled', getStoreInstant(14)],
      [null, getStoreInstant(10, 1)],
    ]);
});

test('booking over another visit warns and still saves', async ({
  phone,
  company,
  api,
}) => {
  await createTestAppointment(api, company.technician.id);
  await createTestClient(api, { name: 'Omar Haddad' });
  await phone.signIn(company.attendant);
  await phone.openTab('Agenda');

  await phone.tap('Book a visit');
  await phone.tap('Choose a client');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Omar Haddad' })
    .click();
  await phone.waitForSheetToClose();
  await phone.tap(/^Technician: Choose/);
  await phone.chooseOption('Diego Ruiz');
  await phone.waitForSheetToClose();
  await pickDateTime(phone, 'Starts', `${getStoreDay()} 14:30`);
  await expect(phone.getText(/Overlaps with Helen Park, 2:00/)).toBeVisible();
  await phone.tap('Save visit');

  await expect(
    phone.getButton(/^2:30\sPM, Omar Haddad, .*Overlap/),
  ).toBeVisible();
});

test('a visit booked from an order is linked to it', async ({
  phone,
  company,
  api,
}) => {
  const order = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await phone.signIn(company.manager);
  await openOrder(phone, order.number);

  await phone.tap('Book a visit');
  await phone.tap('Save visit');

  await expect(phone.getButton(/Diego Ruiz · 1 h/)).toBeVisible();
  expect((await sdk.listAppointments(api)).data.items).toMatchObject([
    { orderId: order.id, userId: company.technician.id },
  ]);
});

test('a technician moves their own visit, which keeps its duration', async ({
  phone,
  company,
  api,
}) => {
  await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.technician);
  await openVisit(phone);

  await phone.tap('More actions');
  await phone.tap('Move visit');
  await pickDateTime(phone, 'Starts', `${getStoreDay()} 16:15`);
  await phone.tap('Save changes');

  await expect(phone.getText(/4:15\sPM – 5:15\sPM/)).toBeVisible();
});

test('a move shows a concurrent move before it overwrites it', async ({
  phone,
  company,
  api,
}) => {
  const { id, endAt } = await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.manager);
  await openVisit(phone);
  await phone.tap('More actions');
  await phone.tap('Move or edit visit');
  await pickDateTime(phone, 'Starts', `${getStoreDay()} 08:00`);
  await sdk.editAppointment({
    ...api,
    path: { appointment_id: id },
    body: { changes: { endAt: getStoreInstant(17) }, expected: { endAt } },
  });

  await phone.tap('Save changes');
  await expect(phone.getText(/Someone changed this.*3 h/s)).toBeVisible();
  await phone.tap('Save changes');

  await expect(phone.getText(/8:00\sAM – 9:00\sAM/)).toBeVisible();
});

test('a cancelled visit leaves the agenda', async ({ phone, company, api }) => {
  await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.manager);
  await openVisit(phone);

  await phone.tap('More actions');
  await phone.tap('Cancel visit');
  await phone.confirm('Cancel visit');
  await phone.getText(/^Cancelled$/).waitFor();
  await phone.tap('Back');

  await expect(phone.getText('No visits on this day')).toBeVisible();
});

test('the office filters the week by technician', async ({
  phone,
  company,
  api,
}) => {
  await createTestAppointment(api, company.technician.id);
  await createTestAppointment(api, company.secondTechnician.id);
  await phone.signIn(company.manager);
  await phone.openTab('Agenda');
  await phone.openTab('Week');
  await expect(phone.getText('Week · 2 visits')).toBeVisible();

  await phone.tap('Technician: All technicians');
  await phone.chooseOption('Lena Meyer');

  await expect(phone.getText('Week · 1 visit')).toBeVisible();
  await expect(phone.getButton(/Helen Park, .*Lena$/)).toBeVisible();
});
