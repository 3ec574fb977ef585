import { listOrders } from '../src/http/generated';
import { createTestClient } from './support/api';
import { createCoveredOrder, openClient, SERIAL } from './support/clients';
import { queryDatabase } from './support/company';
import { addService } from './support/orders';
import type { Phone } from './support/Phone';
import { approveAndAccept, createSentQuote, openQuote } from './support/quotes';
import { expect, test } from './support/test';

async function startOrderForWasher(phone: Phone): Promise<void> {
  await openClient(phone);
  await phone.getButton(/^Bosch Serie 6/).waitFor();
  await phone.tap('New order');
  await chooseWasher(phone);
}

async function chooseWasher(phone: Phone): Promise<void> {
  await phone.tap('Choose the equipment');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Bosch Serie 6/ })
    .click();
  await phone.waitForSheetToClose();
}

test('a warranty return links to the original order and has no charge', async ({
  phone,
  api,
  company,
}) => {
  const original = await createCoveredOrder(api);
  await phone.signIn(company.attendant);
  await startOrderForWasher(phone);
  await phone.fill('Reported fault', 'Same fault again');
  await addService(phone, 'Bench labor', '50');

  await phone.page.getByRole('checkbox', { name: 'Warranty return' }).click();
  await phone.tap('Save order');
  await phone.tap('Warranty return Original order #1');

  await expect(phone.getText(/^Order #1$/)).toBeVisible();
  expect((await listOrders(api)).data.items).toContainEqual(
    expect.objectContaining({ warrantyOrderId: original.id, totalCents: 0 }),
  );
});

test('scanning a known serial fills in the client and shows the warranty', async ({
  phone,
  api,
  company,
}) => {
  await createCoveredOrder(api);
  await phone.signIn(company.attendant);
  await phone.openTab('Orders');
  await phone.tap('New order');
  await phone.tap(/^Find by serial/);

  await phone.tap('Scan the serial');
  await phone.setSwitches({ pendingBarcode: SERIAL });
  await phone.tap(/^Bosch Serie 6 Helen Park/);
  await phone.waitForSheetToClose();

  await expect(phone.getButton(/^Helen Park 1 earlier order/)).toBeVisible();
  await expect(phone.getButton(/^#1 · Does not drain/)).toBeVisible();
  await expect(phone.getText(/^Under warranty until/)).toBeVisible();
});

test('a typed serial keeps its warranty under a new owner', async ({
  phone,
  api,
  company,
}) => {
  const original = await createCoveredOrder(api);
  const buyer = await createTestClient(api, { name: 'Omar Haddad' });
  await phone.signIn(company.attendant);
  await openClient(phone, 'Omar Haddad');
  await phone.tap('New order');
  await phone.tap('Choose the equipment');

  await phone.fill('Serial', 'wgg244 88213');
  await phone.tap(/^Bosch Serie 6 Helen Park/);
  await phone.waitForSheetToClose();
  await phone.page.getByRole('checkbox', { name: 'Warranty return' }).click();
  await phone.fill('Reported fault', 'Same fault again');
  await phone.tap('Save order');

  await expect
    .poll(
      async () =>
        (
          await listOrders({ ...api, query: { clientId: buyer.id } })
        ).data.items,
    )
    .toMatchObject([{ warrantyOrderId: original.id }]);
});

test('equipment past its warranty shows its repairs and offers no return', async ({
  phone,
  api,
  company,
}) => {
  const original = await createCoveredOrder(api);
  await queryDatabase(
    'UPDATE service_order SET warranty_until = current_date - 10 WHERE id = $1',
    [original.id],
  );
  await phone.signIn(company.attendant);

  await startOrderForWasher(phone);

  await expect(phone.getText('1 earlier repair')).toBeVisible();
  await expect(phone.page.getByRole('checkbox')).toBeHidden();
});

test('the order of an approved quote shows the warranty and offers no return', async ({
  phone,
  api,
  company,
}) => {
  const { clientId } = await createCoveredOrder(api);
  await createSentQuote(api, { clientId });
  await phone.signIn(company.attendant);
  await openClient(phone);
  await phone.getButton(/^Bosch Serie 6/).waitFor();
  await phone.tap('Back');
  await openQuote(phone, 1);
  await approveAndAccept(phone, 'Create order');

  await chooseWasher(phone);

  await expect(phone.getText(/^Under warranty until/)).toBeVisible();
  await expect(phone.page.getByRole('checkbox')).toBeHidden();
});

test('the items of a warranty return show no price', async ({
  phone,
  api,
  company,
}) => {
  await createCoveredOrder(api);
  await phone.signIn(company.attendant);
  await startOrderForWasher(phone);
  await addService(phone, 'Bench labor', '50');

  await phone.page.getByRole('checkbox', { name: 'Warranty return' }).click();

  await expect(phone.getButton('Bench labor No charge')).toBeVisible();
});
