import { act, screen } from '@testing-library/react-native';
import { FakeProblem } from '../../../dev/fakes/api/FakeApi';
import { buildAccount } from '../../../dev/fakes/api/records';
import {
  buildProduct,
  createStockRoutes,
} from '../../../dev/fakes/api/routes/stock';
import { Table } from '../../../dev/fakes/api/Table';
import { createStandIns } from '../../../dev/fakes/platform';
import {
  enterText,
  openTab,
  pressButton,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';
import type { ProductRead } from '../../http/generated';

function createRoutes(product = buildProduct()) {
  const products = new Table<ProductRead>();
  products.insert(product);
  return createStockRoutes(products);
}

async function openStock(): Promise<void> {
  await openTab('More');
  await pressButton('Stock');
}

async function openScannerWithoutCamera() {
  const standIns = createStandIns();
  standIns.controls.setSwitches({ cameraPermission: 'denied' });
  const app = await renderSignedInApp({ routes: createRoutes() }, standIns);
  await openStock();
  await pressButton('Scan a code');
  return app;
}

it('links to the system settings when the camera is denied', async () => {
  const { controls } = await openScannerWithoutCamera();

  await pressButton('Open settings');

  expect(controls.getRecords().settingsOpenCount).toBe(1);
});

it('takes a typed SKU when the camera is denied', async () => {
  await openScannerWithoutCamera();

  await enterText('Or type the code', 'PMP-045');
  await pressButton('Use code');

  expect(await screen.findByText('Balance by store')).toBeOnTheScreen();
});

it('shows a failed lookup as an error, not as an unknown code', async () => {
  const { api, controls } = await renderSignedInApp();
  await openStock();
  await pressButton('Scan a code');
  await screen.findByTestId('scanner-view');
  api.routes.listProducts = () => {
    throw new FakeProblem(500, 'internal_error');
  };

  act(() => controls.setSwitches({ pendingBarcode: '96385074' }));

  expect(
    await screen.findByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
});

it('hides the stock actions from a role without products.edit', async () => {
  await renderSignedInApp({
    account: buildAccount('technician', []),
    routes: createRoutes(),
  });
  await openStock();

  await pressButton(/^Drain pump/);
  await screen.findByText('Balance by store');

  expect(screen.queryByRole('button', { name: 'Receive stock' })).toBeNull();
});
