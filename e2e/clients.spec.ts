import { editClient, getClient, listClients } from '../src/http/generated';
import { createTestClient, createTestOrder } from './support/api';
import { openClient } from './support/clients';
import { expect, test } from './support/test';

test('search finds a client without accents, by tax ID and by phone', async ({
  phone,
  api,
  company,
}) => {
  await createTestClient(api, {
    name: 'João Reis',
    taxId: '12.ABC.345/01DE-35',
    phone: '(11) 98888-7777',
  });
  await createTestClient(api);
  await phone.signIn(company.attendant);
  await phone.openTab('Clients');
  const rows = phone.page.getByRole('button', { name: /^(João|Helen)/ });

  for (const text of ['joao', '12abc34501de35', '988887777']) {
    await phone.search('');
    await expect(rows).toHaveCount(2);
    await phone.search(text);
    await expect(rows).toHaveText([/João Reis/]);
  }
});

test('search lists the names that start with the text first', async ({
  phone,
  api,
  company,
}) => {
  for (const name of ['Adriana Reis', 'Ana Reis', 'Zoe Reis']) {
    await createTestClient(api, { name });
  }
  await phone.signIn(company.attendant);
  await phone.openTab('Clients');

  await phone.search('ana');

  await expect(
    phone.page.getByRole('button', { name: /^\w+ Reis/ }),
  ).toHaveText([/Ana Reis/, /Adriana Reis/]);
});

test('a duplicate phone warns and can still be saved', async ({
  phone,
  api,
  company,
}) => {
  await createTestClient(api);
  await phone.signIn(company.attendant);
  await phone.openTab('Clients');
  await phone.tap('New client');
  await phone.fill('Name', 'Tom Park');

  await phone.fill('Phone', '5550100142');
  await expect(
    phone.getText('Helen Park already has this phone.'),
  ).toBeVisible();
  await phone.tap('Save client');

  await expect(phone.getText(/^Client since/)).toBeVisible();
  await expect
    .poll(async () => (await listClients(api)).data.items)
    .toHaveLength(2);
});

test('offline, quick create offers the cached client that has the tax ID', async ({
  phone,
  api,
  company,
}) => {
  await createTestClient(api, { taxId: '47-2003815' });
  await phone.signIn(company.attendant);
  await phone.openTab('Clients');
  await expect(phone.getButton(/^Helen Park/)).toBeVisible();
  await phone.setSwitches({ isOffline: true });
  await phone.openTab('Orders');
  await phone.tap('New order');
  await phone.tap('Choose a client');
  await phone.tap('New client');

  await phone.fill('Tax ID', '472003815');
  await phone.tap('Use this client');
  await phone.waitForSheetToClose();

  await expect(phone.getButton(/^Helen Park.*Change$/)).toBeVisible();
});

test('offline, a record that was never opened shows its details and active orders', async ({
  phone,
  api,
  company,
}) => {
  await createTestOrder(api);
  await phone.signIn(company.attendant);
  await phone.openTab('Orders');
  await expect(phone.getButton(/^#1 /)).toBeVisible();
  await phone.openTab('Clients');
  await expect(phone.getButton(/^Helen Park/)).toBeVisible();
  await phone.setSwitches({ isOffline: true });

  await openClient(phone);

  await expect(phone.getText('240 Elm Avenue')).toBeVisible();
  await phone.openTab('Orders');
  await expect(phone.getButton(/^#1 /)).toBeVisible();
});

test('an edit conflict shows the other version, and saving again replaces it', async ({
  phone,
  api,
  company,
}) => {
  const client = await createTestClient(api);
  const path = { client_id: client.id };
  await phone.signIn(company.attendant);
  await openClient(phone);
  await phone.tap('Edit client');
  await phone.fill('Address', '9 Cedar Court');
  await editClient({
    ...api,
    path,
    body: {
      changes: { address: '18 Pier Street' },
      expected: { address: client.address },
    },
  });

  await phone.tap('Save changes');
  await expect(phone.getText('Address: 18 Pier Street')).toBeVisible();
  await phone.tap('Save changes');

  await expect(phone.getText('9 Cedar Court')).toBeVisible();
  expect((await getClient({ ...api, path })).data.address).toBe(
    '9 Cedar Court',
  );
});

test('equipment added to a record can be edited', async ({
  phone,
  api,
  company,
}) => {
  const client = await createTestClient(api);
  await phone.signIn(company.attendant);
  await openClient(phone);
  await phone.tap('Add equipment');
  await phone.fill('Type', 'Dryer');
  await phone.tap('Save equipment');
  await phone.waitForSheetToClose();

  await phone.tap(/^Dryer/);
  await phone.tap('Edit equipment');
  await phone.fill('Serial', 'DR-77');
  await phone.tap('Save changes');
  await phone.waitForSheetToClose();

  expect(
    (await getClient({ ...api, path: { client_id: client.id } })).data
      .equipment,
  ).toMatchObject([{ type: 'Dryer', serial: 'DR-77' }]);
});

test('a technician sees Details and only their own orders', async ({
  phone,
  api,
  company,
}) => {
  const { id: clientId } = await createTestClient(api);
  await createTestOrder(api, { clientId });
  await createTestOrder(api, { clientId, technicianId: company.technician.id });
  await phone.signIn(company.technician);

  await openClient(phone);

  await expect(phone.page.getByRole('tab')).toHaveText(['Details', 'Orders']);
  await expect(phone.getButton('Edit client')).toBeHidden();
  await phone.openTab('Orders');
  await expect(phone.page.getByRole('button', { name: /^#\d/ })).toHaveText([
    /^#2/,
  ]);
});

test('New order from a record has the client and counts their orders', async ({
  phone,
  api,
  company,
}) => {
  const { id: clientId } = await createTestClient(api);
  await createTestOrder(api, { clientId });
  await createTestOrder(api, { clientId });
  await phone.signIn(company.attendant);
  await openClient(phone);

  await phone.tap('New order');

  await expect(phone.getButton(/^Helen Park 2 earlier orders/)).toBeVisible();
});

test('an appointment started from a record has the client', async ({
  phone,
  api,
  company,
}) => {
  await createTestClient(api);
  await phone.signIn(company.attendant);
  await openClient(phone);
  await phone.tap('More actions');

  await phone.tap('New visit');

  await expect(phone.getButton(/^Helen Park.*Change$/)).toBeVisible();
});
