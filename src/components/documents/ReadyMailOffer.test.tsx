import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../../dev/fakes/api/records';
import { buildReadyMail } from '../../../dev/fakes/api/routes/documents';
import {
  openTab,
  pressButton,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';
import type { ReadyMailRead } from '../../http/generated';

async function openReadyOrder(mail: ReadyMailRead): Promise<void> {
  await renderSignedInApp({
    orders: [buildOrder({ status: 'ready', clientEmail: 'helen@example.com' })],
    routes: { getReadyMail: () => ({ mail }) },
  });
  await openTab('Orders');
  await pressButton(/^#1/);
}

it('says that a delayed mail is retried', async () => {
  await openReadyOrder(buildReadyMail({ attemptCount: 2 }));

  expect(await screen.findByText(/retried automatically/)).toBeOnTheScreen();
});

it('says that a mail failed', async () => {
  await openReadyOrder(buildReadyMail({ status: 'failed' }));

  expect(
    await screen.findByText('The email could not be sent'),
  ).toBeOnTheScreen();
});

it('offers the mail again after the client’s email changed', async () => {
  await openReadyOrder(
    buildReadyMail({
      status: 'sent',
      sentAt: new Date().toISOString(),
      recipient: 'old@example.com',
    }),
  );

  expect(
    await screen.findByRole('button', { name: 'Send email' }),
  ).toBeOnTheScreen();
});
