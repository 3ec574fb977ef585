import { randomUUID } from 'node:crypto';
import { createSale, editOrder } from '../src/http/generated';
import {
  connectApi,
  createTestOrder,
  createTestProduct,
  type Api,
} from './support/api';
import { addPart, openOrder } from './support/orders';
import { expect, test } from './support/test';

function sellService(api: Api, unitPriceCents: number) {
  const items = [
    {
      id: randomUUID(),
      kind: 'service' as const,
      description: 'Cleaning',
      qty: 1,
      unitPriceCents,
    },
  ];
  return createSale({ ...api, body: { id: randomUUID(), items } });
}

test('a fresh company shows zeros and what to do first', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.owner);

  await expect(phone.getButton(/^Revenue today \$0\.00/)).toBeVisible();
  await expect(phone.getButton('Average ticket —')).toBeVisible();
  await expect(phone.getButton(/^Open your first order/)).toBeVisible();
});

test("a manager sees the store's revenue and average ticket", async ({
  phone,
  api,
  company,
}) => {
  await sellService(api, 10000);
  await sellService(api, 5000);

  await phone.signIn(company.manager);

  await expect(phone.getButton(/^Revenue today \$150\.00/)).toBeVisible();
  await expect(phone.getButton('Average ticket $75.00')).toBeVisible();
});

test('an attendant sees only own sales', async ({ phone, api, company }) => {
  await sellService(api, 10000);
  await sellService(await connectApi(company.attendant), 2000);

  await phone.signIn(company.attendant);

  await expect(phone.getButton(/^My sales today \$20\.00/)).toBeVisible();
});

test('locked orders opens the filtered list', async ({
  phone,
  api,
  company,
}) => {
  await createTestOrder(api, {
    fault: 'Stalled',
    occurredAt: new Date(Date.now() - 4 * 86_400_000).toISOString(),
  });
  await createTestOrder(api, { fault: 'Recent' });
  await phone.signIn(company.manager);

  await phone.tap('Locked orders 1');

  await expect(phone.page.getByRole('button', { name: /^#\d/ })).toHaveText([
    /^#1/,
  ]);
});

test('an order assigned on another phone appears, and leaves when it is reassigned', async ({
  phone,
  api,
  company,
}) => {
  await phone.signIn(company.technician);
  await phone.getText('No active orders').waitFor();

  const { id, technicianId } = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await expect(phone.getButton(/^#1 /)).toBeVisible();
  await editOrder({
    ...api,
    path: { order_id: id },
    body: { changes: { technicianId: null }, expected: { technicianId } },
  });

  await expect(phone.getButton(/^#1 /)).toBeHidden();
});

test('the inbox opens an assigned order', async ({ phone, api, company }) => {
  await createTestOrder(api, { technicianId: company.technician.id });
  await phone.signIn(company.technician);

  await phone.tap('Notifications, 1 unread');
  await phone.tap(/^Order #1 assigned to you/);

  await expect(phone.getButton('Start repair')).toBeVisible();
});

test("a technician's part raises the low-stock notification on a manager's phone", async ({
  phone,
  secondPhone,
  api,
  company,
}) => {
  await createTestProduct(api, 4, { minQty: 3 });
  await createTestOrder(api, { technicianId: company.technician.id });
  await secondPhone.signIn(company.manager);
  await phone.signIn(company.technician);
  await openOrder(phone, 1);
  await phone.openTab('Items');

  await addPart(phone, 'Drain pump');

  await expect
    .poll(() =>
      secondPhone.page.evaluate(
        () => window.standIns.getRecords().notifications,
      ),
    )
    .toMatchObject([
      {
        title: 'Low stock: Drain pump',
        body: '3 left at Downtown; the minimum is 3.',
      },
    ]);
});
