import {
  createCoveredOrder,
  createTestCall,
  openCall,
  openClient,
  SERIAL,
} from '../support/clients';
import { getDemoLogin } from '../support/company';
import { test } from '../support/test';

test('clients', async ({ phone }) => {
  await phone.signIn(getDemoLogin('sam'));
  await phone.openTab('Clients');
  await phone.captureScreen('clients-list');
  await phone.tap('New client');
  await phone.fill('Phone', '555 010 0142');
  await phone.getText('already has this phone').waitFor();
  await phone.captureScreen('client-duplicate');
  await phone.tap('Open');
  await phone.captureScreen('client-details');
  for (const tab of ['Orders', 'Calls', 'Sales', 'Financial']) {
    await phone.openTab(tab);
    await phone.captureScreen(`client-${tab.toLowerCase()}`);
  }
  await phone.tap('More actions');
  await phone.captureScreen('client-create-menu');
});

test('client search', async ({ phone }) => {
  await phone.signIn(getDemoLogin('sam'));
  await phone.openTab('Clients');
  await phone.getText('Helen Park').waitFor();
  await phone.search('ma');
  await phone.getText('Helen Park').waitFor({ state: 'hidden' });
  await phone.captureScreen('clients-search');
});

test('calls', async ({ phone }) => {
  await phone.signIn(getDemoLogin('sam'));
  await phone.openModule('Calls');
  await phone.captureScreen('calls-list');
  await phone.tap('New call');
  await phone.captureScreen('call-new');
  await phone.tap('Close');
  await phone.tap(/ Open \d contacts/);
  await phone.captureScreen('call-detail');
  await phone.tap('Add contact');
  await phone.captureScreen('call-add-contact');
  await phone.tap('Close');
  await phone.tap('Convert to order');
  await phone.captureScreen('call-convert');
});

test('warranty', async ({ phone, api, company }) => {
  await createCoveredOrder(api);
  await phone.signIn(company.attendant);
  await openClient(phone);
  await phone.tap(/^Bosch Serie 6/);
  await phone.captureScreen('equipment');
  await phone.launch();
  await phone.openTab('Orders');
  await phone.captureScreen('orders-scan-button');
  await phone.tap('New order');
  await phone.tap(/^Find by serial/);
  await phone.fill('Serial', SERIAL);
  await phone.getText('Already on record').waitFor();
  await phone.captureScreen('new-order-serial');
  await phone.tap(/^Bosch Serie 6 Helen Park/);
  await phone.page.getByRole('checkbox').click();
  await phone.fill('Reported fault', 'Same fault again');
  await phone.captureScreen('new-order-warranty');
  await phone.tap('Save order');
  await phone.getButton(/^Warranty return/).waitFor();
  await phone.captureScreen('order-warranty-return');
});

test('no clients and no calls', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.openTab('Clients');
  await phone.captureScreen('clients-empty');
  await phone.openModule('Calls');
  await phone.captureScreen('calls-empty');
});

test('dark, narrow and in Portuguese', async ({ phone, api, company }) => {
  const { clientId } = await createCoveredOrder(api);
  await createTestCall(api, {
    clientId,
    subject: 'Washer leaks from the door seal on every long cycle',
  });
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 700 });
  await phone.signIn(company.attendant);
  await openCall(phone);
  await phone.captureScreen('call-detail-dark');
  await phone.setSwitches({ languageTag: 'pt-BR' });
  await phone.launch();
  await phone.openTab('Clientes');
  await phone.tap(/^Helen Park/);
  await phone.captureScreen('client-details-dark-pt');
  await phone.openTab('Chamados');
  await phone.captureScreen('client-calls-dark-pt');
  await phone.tap(/^Washer leaks/);
  await phone.captureScreen('call-detail-dark-pt');
  await phone.tap('Adicionar contato');
  await phone.captureScreen('call-add-contact-dark-pt');
  await phone.tap('Fechar');
  await phone.tap('Converter em ordem');
  await phone.tap('Escolher equipamento');
  await phone.tap(/^Bosch Serie 6/);
  await phone.page.getByRole('checkbox').click();
  await phone.captureScreen('new-order-warranty-dark-pt');
});
