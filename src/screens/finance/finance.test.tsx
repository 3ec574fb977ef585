import { screen } from '@testing-library/react-native';
import { FakeProblem } from '../../../dev/fakes/api/FakeApi';
import { buildAccount, buildOrder } from '../../../dev/fakes/api/records';
import {
  openTab,
  pressButton,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';

function throwServerError(): never {
  throw new FakeProblem(500, 'internal_error');
}

it('offers a retry when the payments of an order fail to load', async () => {
  await renderSignedInApp({
    orders: [buildOrder()],
    routes: { getOrderPayments: throwServerError },
  });
  await openTab('Orders');

  await pressButton(/^#1/);

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

it('neither requests nor shows the payments of an order to a technician', async () => {
  const { api } = await renderSignedInApp({
    account: buildAccount('technician', ['counts.edit']),
    orders: [buildOrder()],
  });
  await openTab('Orders');

  await pressButton(/^#1/);
  await screen.findByRole('tab', { name: 'Summary' });

  expect(screen.queryByText('Payments')).not.toBeOnTheScreen();
  expect(api.countRequests('getOrderPayments')).toBe(0);
});
