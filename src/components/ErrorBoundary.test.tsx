import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../dev/fakes/api/records';
import { pressButton, renderSignedInApp } from '../../dev/testing/renderApp';

/** Opens an order whose detail cannot be rendered. */
async function crashOrderScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const order = buildOrder();
  const getOrder = () => ({ ...order, createdAt: 'not a date' });
  const app = await renderSignedInApp({
    orders: [order],
    routes: { getOrder },
  });
  await pressButton(/^#1/);
  await screen.findByText('Something went wrong');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('reports a rendering error with the user id', async () => {
  const { controls } = await crashOrderScreen();

  expect(controls.getRecords().crashReports).toMatchObject([
    { userId: 'user-1' },
  ]);
});

it('leads back to Home after a rendering error', async () => {
  await crashOrderScreen();

  await pressButton('Back to Home');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
