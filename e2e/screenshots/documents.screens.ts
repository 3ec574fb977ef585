import { listOrders, listPhotos } from '../../src/http/generated';
import { connectApi, createTestClient, createTestOrder } from '../support/api';
import { getDemoLogin } from '../support/company';
import {
  markOrderReady,
  readSharedDocument,
  signTestOrder,
} from '../support/documents';
import { openOrder } from '../support/orders';
import { buildService, chooseMenuAction } from '../support/quotes';
import { test } from '../support/test';

test('service report', async ({ phone }) => {
  const api = await connectApi(getDemoLogin('olivia'));
  const { items } = (
    await listOrders({ ...api, query: { status: ['in_repair', 'ready'] } })
  ).data;
  const photoCounts = await Promise.all(
    items.map(
      async ({ id }) =>
        (
          await listPhotos({ ...api, path: { order_id: id } })
        ).data.length,
    ),
  );
  const order = items[photoCounts.indexOf(Math.max(...photoCounts))];
  await phone.signIn(getDemoLogin('marta'));
  await phone.openTab('Orders');
  await phone.search(String(order.number));
  await phone.tap(new RegExp(`^#${order.number} `));
  await phone.tap('More actions');
  await phone.captureScreen('order-documents');
  await phone.tap(/^Service report/);
  await phone.tap('Select all');
  await phone.captureScreen('service-report');
  await phone.tap('Share PDF');
  await readSharedDocument(phone, 'service-report');
});

test('receipt, label and ready mail', async ({ phone, api, company }) => {
  const client = await createTestClient(api, {
    name: 'Fairhaven Public Library and Community Center',
    email: 'desk@example.com',
  });
  const order = await createTestOrder(api, {
    clientId: client.id,
    items: [buildService('Diagnosis', 4500)],
  });
  await signTestOrder(api, order, 'intake');
  await markOrderReady(api, order.id);
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);
  await phone.getButton('Send email').scrollIntoViewIfNeeded();
  await phone.captureScreen('ready-mail-offer');
  await chooseMenuAction(phone, 'Intake receipt');
  await readSharedDocument(phone, 'intake-receipt');
  await chooseMenuAction(phone, 'Label');
  await readSharedDocument(phone, 'label');
});
