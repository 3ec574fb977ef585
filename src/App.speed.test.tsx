import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient, buildOrder } from '../dev/fakes/api/records';
import {
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../dev/testing/renderApp';

/** React gives a row's text a new props object each time that the row renders. */
function getRowProps(text: string): object {
  // Home, which comes first, lists the order too.
  return screen.getAllByText(text, { includeHiddenElements: true }).at(-1)!
    .props;
}

/** Types one character at a time, and counts those that rendered the row with `rowText`. */
function countRowRenders(
  field: ReturnType<typeof screen.getByRole>,
  text: string,
  rowText: string,
): number {
  return [...text].filter((_character, index) => {
    const previousProps = getRowProps(rowText);
    fireEvent.changeText(field, text.slice(0, index + 1));
    return getRowProps(rowText) !== previousProps;
  }).length;
}

async function renderOrderList() {
  const app = await renderSignedInApp({
    orders: [buildOrder({ number: 1042 })],
    routes: {
      listClients: () => ({
        items: [buildClient({ name: 'Omar Haddad' })],
        nextCursor: null,
      }),
    },
  });
  await openTab('Orders');
  await screen.findByText('#1042');
  return app;
}

/** Restarts the app with a server that accepts each request and never answers. */
async function restartWithSilentServer() {
  const app = await renderOrderList();
  screen.unmount();
  app.api.adapter = () => new Promise(() => {});
  renderApp(app);
}

describe('typing re-renders no list row', () => {
  it('in the search box of a list', async () => {
    await renderOrderList();
    const field = screen.getByRole('searchbox');

    expect(countRowRenders(field, 'bosch', '#1042')).toBe(0);
  });

  it('in the search box of a picker', async () => {
    await renderOrderList();
    await pressButton('New order');
    await pressButton('Choose a client');
    await screen.findByText('Omar Haddad');
    const field = screen.getAllByRole('searchbox').at(-1)!;

    expect(countRowRenders(field, 'omar', 'Omar Haddad')).toBe(0);
  });

  it('in a form above a list', async () => {
    await renderOrderList();
    await pressButton('New order');
    const field = await screen.findByLabelText('Reported fault');

    expect(countRowRenders(field, 'leaks', '#1042')).toBe(0);
  });
});

describe('a cached screen renders before any response', () => {
  it('for the order list', async () => {
    await restartWithSilentServer();

    await openTab('Orders');

    expect(await screen.findByText('#1042')).toBeOnTheScreen();
  });

  it('for a prefetched order that was never opened', async () => {
    await restartWithSilentServer();
    await openTab('Orders');

    await pressButton(/^#1042/);

    expect(
      await screen.findByRole('button', { name: 'Start repair' }),
    ).toBeOnTheScreen();
  });
});
