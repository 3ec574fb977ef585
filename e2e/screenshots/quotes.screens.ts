import { createTestClient, createTestOrder } from '../support/api';
import { getDemoLogin } from '../support/company';
import { readSharedDocument } from '../support/documents';
import { openOrder } from '../support/orders';
import {
  buildService,
  chooseMenuAction,
  createSentQuote,
  createTestQuote,
  openQuote,
} from '../support/quotes';
import { test } from '../support/test';

test('quotes', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.openModule('Quotes');
  await phone.captureScreen('quotes-list');
  await phone.tap(/Harbor Café.*Sent/);
  await phone.captureScreen('quote-sent');
  await phone.tap('More actions');
  await phone.captureScreen('quote-menu');
  await phone.tap('Send the PDF again');
  await readSharedDocument(phone, 'quote');
  await chooseMenuAction(phone, 'Edit quote');
  await phone.captureScreen('quote-editor');
  await phone.tap('Close');
  await chooseMenuAction(phone, 'Client’s link');
  await phone.captureScreen('quote-link-none');
  await phone.tap('Share link');
  await phone.getButton('Revoke link').waitFor();
  await phone.captureScreen('quote-link');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/Elm Court Hotel.*Approved/);
  await phone.tap('Create order');
  await phone.captureScreen('quote-new-order');
});

test('the quotes of an order', async ({ phone, api, company }) => {
  const { id: sourceOrderId, clientId } = await createTestOrder(api);
  await createSentQuote(api, { sourceOrderId, clientId });
  await createTestQuote(api, {
    sourceOrderId,
    clientId,
    items: [
      buildService('Replace the drum bearings and the door seal', 128000),
      buildService('Collection and delivery', 4000),
    ],
  });
  await phone.signIn(company.attendant);
  await openOrder(phone, 1);
  await phone.getText(/^Quotes$/).evaluate(title => title.scrollIntoView());
  await phone.captureVariants('order-quotes');
});

test('quotes, empty', async ({ phone }) => {
  await phone.signIn(getDemoLogin('noah'), 'Main Street');
  await phone.openModule('Quotes');
  await phone.captureScreen('quotes-empty');
  await phone.tap('Create a quote');
  await phone.tap('Save quote');
  await phone.captureScreen('quote-errors');
});

test('a long quote, dark, narrow and in Portuguese', async ({
  phone,
  api,
  company,
}) => {
  const client = await createTestClient(api, {
    name: 'A&B <Peças> S/A Comércio e Manutenção de Máquinas',
    taxId: '12.ABC.345/01DE-35',
  });
  await createTestQuote(api, {
    clientId: client.id,
    discountCents: 125000,
    items: Array.from({ length: 60 }, (_item, index) =>
      buildService(
        `${index + 1}. ${'Overhaul of the group head and its gaskets. '.repeat(
          index % 7 === 0 ? 4 : 1,
        )}`,
        100300 * (index + 1),
        1.5,
      ),
    ),
  });
  await phone.signIn(company.attendant);
  await openQuote(phone, 1);
  await phone.tap('Send');
  await readSharedDocument(phone, 'quote-60-items');
  await phone.getButton('Approve').waitFor();
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.setSwitches({ languageTag: 'pt-BR' });
  await phone.launch();
  await phone.openTab('Mais');
  await phone.tap('Orçamentos');
  await phone.waitForSheetToClose();
  await phone.captureScreen('quotes-list-dark');
  await phone.tap(/^#1 /);
  await phone.captureScreen('quote-dark');
  await phone.tap('Aprovar');
  await phone.captureScreen('quote-approve-dark');
});
