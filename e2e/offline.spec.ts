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
