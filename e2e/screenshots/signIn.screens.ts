import { receiveCode } from '../support/inbox';
import { test } from '../support/test';

test('sign-in', async ({ phone, company }) => {
  await phone.launch();
  await phone.enterCredentials({
    email: 'nobody@example.com',
    password: 'wrong password',
  });
  await phone.getText(/Invalid credentials|locked/).waitFor();
  await phone.captureScreen('sign-in-error');
  const code = await receiveCode(company.manager.email, () =>
    phone.enterCredentials(company.manager),
  );
  await phone.fill('Code', code.slice(0, 4));
  await phone.captureScreen('sign-in-code');
  await phone.fill('Code', code);
  await phone.getText('Choose a store').waitFor();
  await phone.captureScreen('store-picker');
});
