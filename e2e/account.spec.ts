import { receiveCode } from './support/inbox';
import { startNewOrder } from './support/orders';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

/** Sends the app to the background for `minutes` of the phone's clock. */
async function leaveApp({ page }: Phone, minutes: number) {
  await page.evaluate(elapsedMs => {
    const setVisibility = (value: string) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    const getRealTime = Date.now;
    setVisibility('hidden');
    Date.now = () => getRealTime() + elapsedMs;
    setVisibility('visible');
    Date.now = getRealTime;
  }, minutes * 60_000);
}

test('acceptance 11: a revoked device returns to Sign-in', async ({
  phone,
  secondPhone,
  company,
}) => {
  await secondPhone.signIn(company.manager);
  await phone.signIn(company.manager);
  await phone.openModule('Settings');
  await phone.tap('Connected devices');

  await phone.tap('Revoke Preview phone');
  await phone.confirm('Revoke');

  await expect(secondPhone.getButton('Sign in')).toBeVisible();
  await expect(phone.getText('This device')).toBeVisible();
});

test('the lock hides the app on launch', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.setSwitches({ biometricResult: 'cancelled' });

  await phone.launch();

  await expect(phone.getText('Fixlane is locked')).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
});

test('the password unlocks when biometrics fail', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.manager);
  await phone.setSwitches({ biometricResult: 'failed' });
  await phone.launch();

  await phone.tap('Use my password');
  await phone.fill('Password', company.manager.password);
  await phone.tap('Unlock with password');

  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('five minutes in the background lock an open sheet, and unlocking keeps its input', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.attendant);
  await startNewOrder(phone);
  await phone.tap('Add service');
  await phone.fill('Description', 'Half typed');
  await phone.setSwitches({ biometricResult: 'cancelled' });

  await leaveApp(phone, 5);
  await expect(phone.getField('Description')).toBeHidden();
  await phone.setSwitches({ biometricResult: 'success' });
  await phone.tap('Unlock');

  await expect(phone.getField('Description')).toHaveValue('Half typed');
});

test('the lock also hides an open date dialog', async ({ phone, company }) => {
  await phone.signIn(company.attendant);
  await phone.openTab('Orders');
  await phone.tap('New order');
  await phone.tap(/^Due/);
  await phone.getButton('Confirm').waitFor();
  await phone.setSwitches({ biometricResult: 'cancelled' });

  await leaveApp(phone, 5);

  await expect(phone.getButton('Unlock')).toBeVisible();
  await expect(phone.getButton('Confirm')).toBeHidden();
});

test('four minutes in the background do not lock', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.attendant);
  await phone.setSwitches({ biometricResult: 'cancelled' });

  await leaveApp(phone, 4);
  await phone.openTab('Orders');

  await expect(phone.getText('Fixlane is locked')).toBeHidden();
});

test('the lock can be turned off', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.openModule('Settings');
  await phone.page.getByRole('switch').click();
  await expect(phone.page.getByRole('switch')).not.toBeChecked();
  await phone.setSwitches({ biometricResult: 'cancelled' });

  await phone.launch();

  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a forgotten password is reset by mailed code', async ({
  phone,
  company,
}) => {
  const login = {
    email: company.technician.email,
    password: 'a brand new password',
  };
  await phone.launch();
  await phone.tap('Forgot password?');
  await phone.fill('Email', login.email);

  await phone.fill(
    'Code',
    await receiveCode(login.email, () => phone.tap('Send code')),
  );
  await phone.fill('New password', login.password);
  await phone.tap('Save password');
  await phone.getText(/Password changed/).waitFor();
  await phone.enterCredentials(login);

  await expect(phone.getText('Check your email')).toBeVisible();
});

test('a wrong current password is shown beside its field', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.manager);
  await phone.openModule('Settings');
  await phone.tap('Change password');

  await phone.fill('Current password', 'wrong password');
  await phone.fill('New password', 'a brand new password');
  await phone.tap('Save password');

  await expect(phone.getText('That password is not right.')).toBeVisible();
});

test('the chosen language survives a restart', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.openModule('Settings');
  await phone.tap(/^Language/);
  await phone.chooseOption('Português');

  await phone.launch();

  await expect(phone.page.getByRole('tab', { name: 'Início' })).toBeVisible();
});

test('a server error is reported with the user id and no search text', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.manager);
  await phone.openTab('Orders');
  await phone.page.route(/\/orders\?.*search/, route =>
    route.fulfill({ status: 500 }),
  );

  await phone.search('Helen Park');

  await expect
    .poll(() =>
      phone.page.evaluate(() => window.standIns.getRecords().crashReports[0]),
    )
    .toEqual({
      message: 'GET /api/orders answered 500',
      userId: company.manager.id,
    });
});
