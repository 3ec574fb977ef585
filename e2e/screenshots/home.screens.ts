import { getDemoLogin } from '../support/company';
import { test } from '../support/test';

test('Home of a manager', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.captureScreen('home-manager');
  await phone.tap('Create');
  await phone.captureScreen('home-quick-add');
  await phone.tap('Close');
  await phone.openTab('More');
  await phone.captureScreen('more');
  await phone.tap('Close');
  await phone.tap(/^Notifications/);
  await phone.captureScreen('inbox');
});

for (const [name, firstName, store] of [
  ['attendant', 'sam', 'Downtown'],
  ['technician', 'diego', 'Downtown'],
  ['consolidated', 'olivia', 'Consolidated'],
  ['new-company', 'noah', 'Main Street'],
]) {
  test(`Home: ${name}`, async ({ phone }) => {
    await phone.signIn(getDemoLogin(firstName), store);
    await phone.captureScreen(`home-${name}`);
  });
}

test('Home in the dark, in Portuguese, at 320 wide', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 844 });
  await phone.setSwitches({ languageTag: 'pt-BR' });
  await phone.launch();
  await phone.getText('Precisa de atenção').waitFor();
  await phone.captureScreen('home-dark');
});
