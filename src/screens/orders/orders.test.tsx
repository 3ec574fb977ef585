import { screen } from '@testing-library/react-native';
import { FakeProblem } from '../../../dev/fakes/api/FakeApi';
import { buildOrder } from '../../../dev/fakes/api/records';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';

it('guides the user when there are no orders', async () => {
  await renderSignedInApp();

  await openTab('Orders');

  expect(
    await screen.findByRole('button', { name: 'Open an order' }),
  ).toBeOnTheScreen();
});

it('offers a retry when the list fails to load', async () => {
  const listOrders = () => {
    throw new FakeProblem(500, 'internal_error');
  };
  await renderSignedInApp({ routes: { listOrders } });

  await openTab('Orders');

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

it('shows cached orders after a restart with no server', async () => {
  const app = await renderSignedInApp({
    orders: [buildOrder({ number: 1042 })],
  });
  await openTab('Orders');
  await screen.findByText('#1042');
  screen.unmount();
  app.api.isReachable = false;

  renderApp(app);
  await openTab('Orders');

  expect(await screen.findByText('#1042')).toBeOnTheScreen();
});

it('marks each missing field of a new order', async () => {
  await renderSignedInApp();
  await openTab('Orders');
  await pressButton('New order');

  await pressButton('Save order');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

it('keeps the report text when the server refuses it', async () => {
  const saveReport = () => {
    throw new FakeProblem(409, 'report_conflict');
  };
  await renderSignedInApp({ orders: [buildOrder()], routes: { saveReport } });
  await openTab('Orders');
  await pressButton(/^#1/);
  await openTab('Report');
  await enterText('Technical report', 'Replaced the pump.');

  await pressButton('Save');
  await screen.findByText('Someone else changed the report first.');

  expect(screen.getByLabelText('Technical report')).toHaveDisplayValue(
    'Replaced the pump.',
  );
});
