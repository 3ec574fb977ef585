import { screen } from '@testing-library/react-native';
import { FakeProblem } from '../../../dev/fakes/api/FakeApi';
import {
  buildQuote,
  createQuoteRoutes,
} from '../../../dev/fakes/api/routes/quotes';
import {
  openTab,
  pressButton,
  renderSignedInApp,
  type TestApp,
} from '../../../dev/testing/renderApp';
import type { QuoteDetail } from '../../http/generated';

async function openQuote(quote: QuoteDetail): Promise<TestApp> {
  const app = await renderSignedInApp({ routes: createQuoteRoutes([quote]) });
  await openTab('More');
  await pressButton('Quotes');
  await pressButton(/^#1/);
  await screen.findByText('Quote #1');
  return app;
}

it('shares nothing when the quote changed since it was shown', async () => {
  const quote = buildQuote();
  const app = await openQuote(quote);
  app.api.routes.getQuote = () => buildQuote({ ...quote, discountCents: 500 });

  await pressButton('Send');

  expect(await screen.findByText(/This quote changed/)).toBeOnTheScreen();
  expect(app.controls.getRecords().sharedFiles).toEqual([]);
});

it('marks a shared quote as sent on a retry, without sharing it again', async () => {
  const app = await openQuote(buildQuote());
  const { shareFile } = app.services.share;
  app.services.share.shareFile = file => {
    app.api.isReachable = false;
    return shareFile(file);
  };
  await pressButton('Send');
  await screen.findByText(/not marked as sent/);
  app.api.isReachable = true;

  await pressButton('Try again');

  expect(
    await screen.findByRole('button', { name: 'Approve' }),
  ).toBeOnTheScreen();
  expect(app.controls.getRecords().sharedFiles).toHaveLength(1);
});

it('says why the server refused a send', async () => {
  const app = await openQuote(buildQuote());
  app.api.routes.sendQuote = () => {
    throw new FakeProblem(409, 'quote_expired');
  };

  await pressButton('Send');

  expect(await screen.findByText(/This quote expired/)).toBeOnTheScreen();
});
