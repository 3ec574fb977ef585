import { getDemoLogin } from '../support/company';
import { test } from '../support/test';

test('settings and devices', async ({ phone, company }) => {
  await phone.signIn(getDemoLogin('olivia'));
  await phone.openModule('Settings');
  await phone.captureScreen('settings');
  await phone.tap('Change password');
  await phone.captureScreen('settings-password');
  await phone.tap('Close');
  await phone.tap('Connected devices');
  await phone.captureScreen('devices');
  await phone.setSwitches({ biometricResult: 'cancelled' });
  await phone.launch();
  await phone.tap('Use my password');
  await phone.captureScreen('lock');
  await phone.tap('Sign out');
  await phone.tap('Forgot password?');
  await phone.fill('Email', company.manager.email);
  await phone.captureScreen('forgot-password');
  await phone.tap('Send code');
  await phone.getField('Code').waitFor();
  await phone.captureScreen('reset-password');
});
