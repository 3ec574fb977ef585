import { createTestAppointment, openVisit } from './support/agenda';
import { createTestOrder } from './support/api';
import { fetchSignatures, giveSignature } from './support/fieldWork';
import { addService, lockReport, openOrder } from './support/orders';
import { expect, test } from './support/test';

test('an intake signature keeps the total shown, and the order says when it changes', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api);
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);
  await giveSignature(phone, 'Intake signature');

  await phone.openTab('Items');
  await addService(phone, 'Bench labor', '50');
  await phone.openTab('Summary');

  await expect(
    phone.getText('The total changed after signing, from $0.00 to $50.00.'),
  ).toBeVisible();
  await expect
    .poll(() => fetchSignatures(api, order.id))
    .toMatchObject([
      {
        kind: 'intake',
        signerName: 'Helen Park',
        totalCents: 0,
        totalChanged: true,
      },
    ]);
});

test('an empty pad is not saved', async ({ phone, api, company }) => {
  await createTestOrder(api);
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);

  await phone.tap('Sign: Intake signature');
  await phone.tap('Save signature');

  await expect(phone.getText('Sign in the box first.')).toBeVisible();
});

test('a delivery signature given offline syncs after a restart', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api);
  await phone.signIn(company.manager);
  await openOrder(phone, 1);
  await phone.tap('Start repair');
  await lockReport(phone, 'Replaced the pump.');
  await phone.getText(/Locked by/).waitFor();
  await phone.tap('Mark as ready');
  await phone.openTab('Summary');
  await phone.setSwitches({ isOffline: true });

  await giveSignature(phone, 'Delivery signature');
  await phone.launch();
  await phone.setSwitches({ isOffline: false });

  await expect
    .poll(() => fetchSignatures(api, order.id))
    .toMatchObject([{ kind: 'delivery' }]);
});

test('a check-out signature belongs to the visit and to its order', async ({
  phone,
  api,
  company,
}) => {
  const technicianId = company.technician.id;
  const order = await createTestOrder(api, { technicianId });
  const visit = await createTestAppointment(api, technicianId, {
    clientId: order.clientId,
    orderId: order.id,
  });
  await phone.signIn(company.technician);
  await openVisit(phone);
  await phone.tap('Check in');

  await giveSignature(phone, 'Visit signature');

  await expect
    .poll(() => fetchSignatures(api, order.id))
    .toMatchObject([{ kind: 'check_out', appointmentId: visit.id }]);
});
