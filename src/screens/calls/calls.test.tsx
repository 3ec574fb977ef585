import { screen } from '@testing-library/react-native';
import { FakeProblem, type FakeRoutes } from '../../../dev/fakes/api/FakeApi';
import { buildClient } from '../../../dev/fakes/api/records';
import { buildCall } from '../../../dev/fakes/api/routes/clients';
import {
  openTab,
  pressButton,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';

const client = buildClient();
// A list row has neither contacts nor quotes.
const call = { ...buildCall(client), contacts: undefined, quotes: undefined };

async function openListedCall(getCall: FakeRoutes['getCall']): Promise<void> {
  await renderSignedInApp({
    routes: {
      listClients: () => ({ items: [client], nextCursor: null }),
      getClient: () => client,
      listCalls: () => ({ items: [call], nextCursor: null }),
      getCall,
    },
  });
  await openTab('Clients');
  await pressButton(/^Helen Park/);
  await openTab('Calls');
  await pressButton(/^Washer does not drain/);
}

it('still offers the conversion when the contact log fails to load', async () => {
  await openListedCall(() => {
    throw new FakeProblem(500, 'internal_error');
  });

  await screen.findByText('Could not load this');

  expect(
    screen.getByRole('button', { name: 'Convert to order' }),
  ).toBeOnTheScreen();
});

it('hides the cached row of a call that the server refuses', async () => {
  await openListedCall(() => {
    throw new FakeProblem(403, 'not_permitted');
  });

  await screen.findByText('Not permitted');

  expect(screen.queryByRole('button', { name: 'Convert to order' })).toBeNull();
});
