import { expect, test } from './support/test';

test('a wrong password shows "Invalid credentials"', async ({
  phone,
  company,
}) => {
  await phone.launch();

  await phone.enterCredentials({
    ...company.manager,
    password: 'wrong password',
  });

  await expect(phone.getText('Invalid credentials')).toBeVisible();
});

test('the fifth failure shows the 15-minute lock', async ({
  phone,
  company,
}) => {
  await phone.launch();

  for (let attempt = 0; attempt < 5; attempt++) {
    const response = phone.page.waitForResponse('**/auth/login');
    await phone.enterCredentials({
      ...company.manager,
      password: 'wrong password',
    });
    await response;
  }

  await expect(phone.getText('Sign-in is locked for 15 minutes')).toBeVisible();
});

test('a restart with no connection opens the signed-in app', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.technician);
  await phone.setSwitches({ isOffline: true });

  await phone.launch();

  await expect(phone.getButton(/^Offline/)).toBeVisible();
});
