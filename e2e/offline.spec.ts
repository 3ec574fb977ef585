import { editOrder } from '../src/http/generated';
import { createTestOrder } from './support/api';
import {
  listClients,
  listOrders,
  listTimeEntries,
} from '../src/http/generated';
import { startNewOrder } from './support/orders';
import { expect, test } from './support/test';

test('a client, its order and a stopwatch made offline sync once, linked, after a restart', async ({
  phone,
  api,
  company,
}) => {
  await phone.signIn(company.technician);
  await phone.setSwitches({ isOffline: true });
  await startNewOrder(phone, 'Omar Haddad');
  await phone.tap('Save order');
  await phone.openTab('Time');
  await phone.tap('Start stopwatch');
  await phone.getButton(/3 changes will sync later/).waitFor();

  await phone.launch();
  await phone.tap(/3 changes will sync later/);
  await phone.setSwitches({ isOffline: false });

  await expect(phone.getText('Everything is synced')).toBeVisible();
  const clients = (await listClients(api)).data.items;
  expect(clients).toMatchObject([{ name: 'Omar Haddad' }]);
  const orders = (await listOrders(api)).data.items;
  expect(orders).toMatchObject([{ clientId: clients[0].id }]);
  const path = { order_id: orders[0].id };
  expect((await listTimeEntries({ ...api, path })).data.items).toMatchObject([
    { userId: company.technician.id, endedAt: null },
  ]);
});

test('a reassigned order leaves a list that was cached earlier', async ({
  phone,
  api,
  company,
}) => {
  const { id, technicianId } = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  const getCachedLists = () =>
    phone.page.evaluate(() =>
      Object.entries(localStorage).filter(([key]) =>
        key.includes('"orders","list"'),
      ),
    );
  await phone.signIn(company.technician);
  await phone.openTab('Orders');
  await phone.tap(/^Status/);
  await phone.chooseOption('Open');
  await expect
    .poll(getCachedLists)
    .toContainEqual([
      expect.stringContaining('["open"]'),
      expect.stringContaining(id),
    ]);
  await phone.launch();

  await editOrder({
    ...api,
    path: { order_id: id },
    body: { changes: { technicianId: null }, expected: { technicianId } },
  });

  await expect
    .poll(async () => (await getCachedLists()).join())
    .not.toContain(id);
});
