import {
  chooseOutcome,
  createTestAppointment,
  getStoreDay,
  getStoreInstant,
  openVisit,
  pickDateTime,
} from '../support/agenda';
import { createTestClient, createTestOrder } from '../support/api';
import { getDemoLogin } from '../support/company';
import { test } from '../support/test';

test('a visit from check-in to check-out', async ({ phone, company, api }) => {
  const userId = company.technician.id;
  const order = await createTestOrder(api, { technicianId: userId });
  const client = await createTestClient(api, {
    name: 'Northside Dental and Orthodontic Associates',
    address: '77 Lake Road, Suite 1400',
  });
  await createTestAppointment(api, userId, {
    clientId: order.clientId,
    orderId: order.id,
    instructions: 'Ring at the side door. Parking is behind the building.',
  });
  await createTestAppointment(api, userId, {
    clientId: client.id,
    startAt: getStoreInstant(16),
  });
  await phone.signIn(company.technician);
  await phone.getButton('Check in').waitFor();
  await phone.captureScreen('agenda-next-visit');
  await phone.openTab('Agenda');
  await phone.captureScreen('agenda-day');
  await openVisit(phone);
  await phone.captureScreen('visit-scheduled');
  await phone.setSwitches({ isOffline: true });
  await phone.tap('Check in');
  await phone.tap('Check out');
  await chooseOutcome(phone, 'Rescheduled');
  await pickDateTime(phone, 'New time', `${getStoreDay()} 16:30`);
  await phone.fill('Note', 'The pump has to be ordered.');
  await phone.captureScreen('visit-check-out');
  await phone.tap('Finish visit');
  await phone.getButton('Open the new visit').waitFor();
  await phone.captureScreen('visit-finished');
  await phone.tap('Back');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 700 });
  await phone.captureScreen('agenda-dark-narrow');
});

test('moving a visit', async ({ phone, company, api }) => {
  await createTestAppointment(api, company.technician.id);
  await createTestAppointment(api, company.technician.id, {
    clientId: (await createTestClient(api, { name: 'Northside Dental' })).id,
    startAt: getStoreInstant(16),
  });
  await phone.signIn(company.technician);
  await openVisit(phone);
  await phone.tap('More actions');
  await phone.tap('Move visit');
  await pickDateTime(phone, 'Starts', `${getStoreDay()} 16:15`);
  await phone.getText(/Northside Dental, /).waitFor();
  await phone.captureVariants('visit-move');
});

test('editing a visit', async ({ phone, company, api }) => {
  await createTestAppointment(api, company.technician.id);
  await phone.signIn(company.manager);
  await openVisit(phone);
  await phone.tap('More actions');
  await phone.tap('Move or edit visit');
  await phone.getButton('Save changes').waitFor();
  await phone.captureVariants('visit-edit');
});

test('the office agenda', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.openTab('Agenda');
  await phone.openTab('Week');
  await phone.captureScreen('agenda-week');
  await phone.tap('Book a visit');
  await phone.tap('Save visit');
  await phone.captureScreen('visit-new-errors');
});

test('no visits', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.openTab('Agenda');
  await phone.captureScreen('agenda-empty');
});

test('the agenda in Portuguese', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.setSwitches({ languageTag: 'pt-BR' });
  await phone.page.setViewportSize({ width: 320, height: 700 });
  await phone.launch();
  await phone.openTab('Agenda');
  await phone.captureScreen('agenda-portuguese');
  await phone.tap(/^\d+:\d+, /);
  await phone.captureScreen('visit-portuguese');
});
