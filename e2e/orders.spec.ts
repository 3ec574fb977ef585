import { editOrder, getOrder, listOrders } from '../src/http/generated';
import { createTestOrder, createTestProduct } from './support/api';
import {
  addPart,
  addService,
  lockReport,
  openOrder,
  startNewOrder,
} from './support/orders';
import { fetchBalance } from './support/stock';
import { expect, test } from './support/test';

test('acceptance 1: a technician sees only the assigned order', async ({
  phone,
  api,
  company,
}) => {
  await createTestOrder(api, { fault: 'Not assigned' });
  await createTestOrder(api, {
    fault: 'Assigned',
    technicianId: company.technician.id,
  });
  await phone.signIn(company.technician);

  await phone.openTab('Orders');

  await expect(phone.page.getByRole('button', { name: /^#\d/ })).toHaveText([
    /^#2.*Assigned/,
  ]);
});

test('acceptance 2: two services and two parts total 160.00 in an open order', async ({
  phone,
  api,
  company,
}) => {
  await createTestProduct(api, 5, { name: 'Display', priceCents: 3000 });
  await phone.signIn(company.attendant);
  await startNewOrder(phone);

  await addService(phone, 'Diagnosis', '50.00');
  await addService(phone, 'Bench labor', '50');
  await addPart(phone, 'Display');
  await phone.tap('One more: Display');
  await phone.tap('Save order');

  await expect(phone.getButton('Status: Open')).toBeVisible();
  await expect(phone.getText('$160.00')).toBeVisible();
  expect((await listOrders(api)).data.items).toMatchObject([
    { totalCents: 16000, status: 'open' },
  ]);
});

test('acceptance 3: ready needs a locked report, which is then read-only', async ({
  phone,
  api,
  company,
}) => {
  await createTestOrder(api, { technicianId: company.technician.id });
  await phone.signIn(company.technician);
  await openOrder(phone, 1);
  await phone.tap('Start repair');

  await phone.tap('Mark as ready');
  await expect(phone.page.getByRole('alert')).toHaveText(
    'Lock the report before marking this order ready.',
  );
  await lockReport(phone, 'Replaced the pump.');
  await expect(phone.getText(/Locked by Diego Ruiz/)).toBeVisible();
  await phone.tap('Mark as ready');

  await expect(phone.getField('Technical report')).toBeHidden();
  await expect
    .poll(async () => (await listOrders(api)).data.items[0].status)
    .toBe('ready');
});

test('acceptance 12: an order created offline is pending, then gets its number', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.attendant);
  await phone.setSwitches({ isOffline: true });
  await startNewOrder(phone);
  await phone.tap('Save order');
  await phone.tap('Back');
  await expect(phone.getButton(/^New Omar Haddad Pending/)).toBeVisible();

  await phone.setSwitches({ isOffline: false });

  await expect(phone.getButton(/^#1 Omar Haddad Open/)).toBeVisible();
});

test('an order goes from open to delivered', async ({
  phone,
  api,
  company,
}) => {
  await phone.signIn(company.technician);
  await startNewOrder(phone);
  await addService(phone, 'Bench labor', '50');
  await phone.tap('Save order');

  await phone.tap('Start repair');
  await lockReport(phone, 'Replaced the display.');
  await expect(phone.getText(/Locked by/)).toBeVisible();
  await phone.tap('Mark as ready');
  await phone.tap('Mark as delivered');
  await phone.confirm('Deliver');

  await expect
    .poll(async () => (await listOrders(api)).data.items[0].status)
    .toBe('delivered');
});

test('a report draft survives a restart', async ({ phone, api, company }) => {
  await createTestOrder(api);
  await phone.signIn(company.manager);
  await openOrder(phone, 1);
  await phone.openTab('Report');
  await phone.fill('Technical report', 'Half a sentence');

  await phone.launch();
  await openOrder(phone, 1);
  await phone.openTab('Report');

  await expect(phone.getField('Technical report')).toHaveValue(
    'Half a sentence',
  );
});

test('leaving a changed form asks first and can keep the input', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.attendant);
  await startNewOrder(phone);

  await phone.tap('Close');
  await phone.confirm('Keep editing');

  await expect(phone.getField('Reported fault')).toHaveValue('Cracked screen');
});

test('an edit conflict shows the other version, and saving again replaces it', async ({
  phone,
  api,
  company,
}) => {
  const order = await createTestOrder(api);
  const path = { order_id: order.id };
  await phone.signIn(company.manager);
  await openOrder(phone, 1);
  await phone.tap('More actions');
  await phone.tap('Edit order');
  await phone.fill('Reported fault', 'Mine');
  await editOrder({
    ...api,
    path,
    body: { changes: { fault: 'Theirs' }, expected: { fault: order.fault } },
  });

  await phone.tap('Save changes');
  await expect(phone.getText('Reported fault: Theirs')).toBeVisible();
  await phone.tap('Save changes');

  await expect
    .poll(async () => (await getOrder({ ...api, path })).data.fault)
    .toBe('Mine');
});

test('the consolidated view shows an order read-only until its store is chosen', async ({
  phone,
  api,
  company,
}) => {
  await createTestOrder(api);
  await phone.signIn(company.manager, 'Consolidated');
  await openOrder(phone, 1);
  await expect(
    phone.getText('The consolidated view is read-only.'),
  ).toBeVisible();
  await expect(phone.getButton('Start repair')).toBeHidden();

  await phone.tap('Switch to Downtown');

  await expect(phone.getButton('Start repair')).toBeVisible();
});

test('a double tap on Save opens one order with one reservation', async ({
  phone,
  api,
  company,
}) => {
  const product = await createTestProduct(api, 5);
  await phone.signIn(company.attendant);
  await startNewOrder(phone);
  await addPart(phone, 'Drain pump');

  await phone.getButton('Save order').dblclick();

  await expect(phone.getText(/^Order #1$/)).toBeVisible();
  expect((await listOrders(api)).data.items).toHaveLength(1);
  expect(await fetchBalance(api, product.id, company.storeId)).toBe(4);
});

test('a part with a 120-character name keeps a usable quantity control at 320 wide', async ({
  phone,
  page,
  api,
  company,
}) => {
  const name = 'Drainpump-'.repeat(12);
  await createTestProduct(api, 5, { name, priceCents: 3000 });
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.signIn(company.attendant);
  await phone.openTab('Orders');
  await phone.tap('New order');
  await addPart(phone, name);

  await phone.tap(`One more: ${name}`);

  await expect(phone.getButton(`One more: ${name}`)).toBeInViewport({
    ratio: 1,
  });
  await expect(phone.getText('$60.00')).toBeVisible();
});
