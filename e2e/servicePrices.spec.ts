import { startNewOrder } from './support/orders';
import {
  createTestService,
  openServices,
  waitForCachedText,
} from './support/stock';
import { expect, test } from './support/test';

test('a manager adds a service to the price list', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.manager);
  await openServices(phone);

  await phone.tap('New service');
  await phone.fill('Name', 'Descaling');
  await phone.fill('Price', '120');
  await phone.tap('Save service');

  await expect(phone.getButton('Descaling $120.00')).toBeVisible();
});

test('a manager deletes a service from the price list', async ({
  phone,
  company,
  api,
}) => {
  await createTestService(api);
  await phone.signIn(company.manager);
  await openServices(phone);

  await phone.tap(/^Descaling/);
  await phone.tap('Delete service');
  await phone.confirm('Delete');

  await expect(phone.getText('No service prices yet')).toBeVisible();
});

test('the item editor offers the price list offline', async ({
  phone,
  company,
  api,
}) => {
  await createTestService(api);
  await phone.signIn(company.attendant);
  await waitForCachedText(phone, 'Descaling');
  await phone.setSwitches({ isOffline: true });
  await startNewOrder(phone);

  await phone.tap('Add service');
  await phone.tap(/^Descaling/);
  await phone.tap('Add service');

  await expect(phone.getText('$120.00 each')).toBeVisible();
});
