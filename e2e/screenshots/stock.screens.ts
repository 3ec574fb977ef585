import { getDemoLogin } from '../support/company';
import { addPart, startNewOrder } from '../support/orders';
import {
  countProduct,
  EAN_13,
  openProduct,
  openScanner,
  scanCode,
  startCount,
} from '../support/stock';
import { test } from '../support/test';

test('stock lists', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.openModule('Stock');
  await phone.captureScreen('stock-list');
  await phone.openTab('Low stock');
  await phone.captureScreen('stock-low');
  await phone.openTab('Services');
  await phone.captureScreen('stock-services');
  await phone.page.getByRole('button', { name: /\$/ }).last().click();
  await phone.captureScreen('stock-service-edit');
});

test('product', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await openProduct(phone, 'Drain pump');
  await phone.captureScreen('product');
  await phone.tap('Transfer');
  await phone.fill('Quantity', '40');
  await phone.captureScreen('product-transfer');
  await phone.tap('Close');
  await phone.confirm('Discard');
  await phone.waitForSheetToClose();
  await phone.tap('Edit product');
  await phone.captureScreen('product-edit');
  await phone.tap('Close');
  await phone.tap('See all');
  await phone.captureScreen('product-movements');
});

test('scanner', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await openScanner(phone);
  await scanCode(phone, '96385074');
  await phone.getText('No product found').waitFor();
  await phone.captureScreen('scan-unknown');
  await phone.tap('Close');
  await phone.setSwitches({ cameraPermission: 'denied' });
  await phone.tap('Scan a code');
  await phone.captureScreen('scan-denied');
});

test('part search', async ({ phone }) => {
  await phone.signIn(getDemoLogin('sam'));
  await startNewOrder(phone, 'Yusuf Demir');
  await phone.tap('Add part');
  await phone.search('d');
  await phone.getText('Compressor start relay').waitFor({ state: 'hidden' });
  await phone.captureScreen('items-part-search');
});

test('item editor', async ({ phone }) => {
  await phone.signIn(getDemoLogin('sam'));
  await startNewOrder(phone, 'Yusuf Demir');
  await addPart(phone, 'Drain pump');
  await phone.captureScreen('items-part');
  await phone.tap('Add service');
  await phone.captureScreen('items-price-list');
});

test('counts', async ({ phone }) => {
  await phone.signIn(getDemoLogin('diego'));
  await startCount(phone);
  await phone.captureScreen('count-empty');
  await countProduct(phone, 'Compressor start relay', '9');
  await phone.tap('Scan products');
  await scanCode(phone, EAN_13);
  await phone.captureScreen('count-scan');
  await phone.tap(/Type the quantity/);
  await phone.captureScreen('count-quantity');
  await phone.tap('Save quantity');
  await phone.getField('Counted quantity').waitFor({ state: 'hidden' });
  await phone.tap('Close');
  await phone.waitForSheetToClose();
  await phone.captureScreen('count-session');
  await phone.tap('Review differences');
  await phone.captureScreen('count-review');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.captureScreen('counts');
});

test('no products', async ({ phone, company }) => {
  await phone.signIn(company.manager);
  await phone.openModule('Stock');
  await phone.captureScreen('stock-empty');
});

test('stock in Portuguese, dark, 320 wide', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.setSwitches({ languageTag: 'pt-BR' });
  await phone.launch();
  await phone.openTab('Mais');
  await phone.tap('Estoque');
  await phone.waitForSheetToClose();
  await phone.captureScreen('stock-list-small');
  await phone.tap(/^Compressor/);
  await phone.captureScreen('product-small');
  await phone.launch();
  await phone.openTab('Mais');
  await phone.tap('Contagens');
  await phone.waitForSheetToClose();
  await phone.captureScreen('counts-small');
  await phone.tap('Nova contagem');
  await phone.tap('Ler produtos');
  await scanCode(phone, EAN_13);
  await phone.captureScreen('count-scan-small');
});
