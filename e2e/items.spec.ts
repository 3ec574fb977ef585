import { randomUUID } from 'node:crypto';
import { listOrders } from '../src/http/generated';
import { createTestOrder, createTestProduct } from './support/api';
import { openOrderTab } from './support/fieldWork';
import { addPart } from './support/orders';
import { fetchBalance } from './support/stock';
import { expect, test as base } from './support/test';

/** The phone starts on the Items tab of an order that has 2 of the store's 3 drain pumps. */
const test = base.extend<{ fetchPumpBalance(): Promise<number | undefined> }>({
  fetchPumpBalance: [
    async ({ phone, api, company }, provide) => {
      const { id: productId } = await createTestProduct(api, 3);
      await createTestOrder(api, {
        technicianId: company.technician.id,
        items: [
          {
            id: randomUUID(),
            kind: 'part',
            productId,
            description: 'Drain pump',
            qty: 2,
            unitPriceCents: 3000,
          },
        ],
      });
      await phone.signIn(company.technician);
      await openOrderTab(phone, 1, 'Items');
      await provide(() => fetchBalance(api, productId, company.storeId));
    },
    { auto: true },
  ],
});

test('adding a part reserves it and raises the total', async ({
  phone,
  api,
  company,
}) => {
  const belt = await createTestProduct(api, 5, {
    name: 'Drive belt',
    priceCents: 1250,
  });

  await phone.tap('Add part');
  await phone.search('belt');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Drive belt' })
    .click();

  await expect(phone.getText('$72.50')).toBeVisible();
  await expect.poll(() => fetchBalance(api, belt.id, company.storeId)).toBe(4);
});

test('lowering a quantity returns the difference', async ({
  phone,
  fetchPumpBalance,
}) => {
  await phone.tap(/^Drain pump/);
  await phone.fill('Quantity', '0.5');
  await phone.tap('Save');

  await expect(phone.getText('$15.00')).toBeVisible();
  await expect.poll(fetchPumpBalance).toBe(2.5);
});

test('removing a part returns it to stock', async ({
  phone,
  fetchPumpBalance,
}) => {
  await phone.tap(/^Drain pump/);
  await phone.tap('Remove item');
  await phone.confirm('Remove item');

  await expect.poll(fetchPumpBalance).toBe(3);
});

test('a part above the balance flags the order and suggests awaiting it', async ({
  phone,
  api,
}) => {
  await addPart(phone, 'Drain pump');
  await phone.getText('$90.00').waitFor();
  await phone.tap('One more: Drain pump');

  await phone.tap('Await part');

  await expect
    .poll(async () => (await listOrders(api)).data.items)
    .toMatchObject([{ status: 'awaiting_part', hasShortage: true }]);
});

test('cancelling the order returns its parts', async ({
  phone,
  fetchPumpBalance,
}) => {
  await phone.openTab('Summary');
  await phone.tap('Status: Open');
  await phone.tap(/^Cancelled/);
  await phone.confirm('Cancel order');

  await expect.poll(fetchPumpBalance).toBe(3);
});

test('a part above the balance suggests awaiting it while offline', async ({
  phone,
}) => {
  await phone.getText('1 in stock').waitFor();
  await phone.setSwitches({ isOffline: true });

  await phone.tap(/^Drain pump/);
  await phone.fill('Quantity', '5');
  await phone.tap('Save');

  await expect(phone.getButton('Await part')).toBeVisible();
});
