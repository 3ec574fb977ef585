import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeRoutes } from '../dev/fakes/api/FakeApi';
import { buildClient, buildOrder } from '../dev/fakes/api/records';
import {
  buildAppointment,
  createAgendaRoutes,
} from '../dev/fakes/api/routes/agenda';
import { buildQuote, createQuoteRoutes } from '../dev/fakes/api/routes/quotes';
import { buildProduct } from '../dev/fakes/api/routes/stock';
import {
  enterText,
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

async function renderOrderList(routes?: FakeRoutes) {
  const app = await renderSignedInApp({
    orders: [buildOrder({ number: 1042 })],
    routes: {
      listClients: () => ({
        items: [buildClient({ name: 'Omar Haddad' })],
        nextCursor: null,
      }),
      ...routes,
    },
  });
  await openTab('Orders');
  await screen.findByText('#1042');
  return app;
}

/** Restarts the app with a server that accepts each request and never answers. */
async function restartWithSilentServer(routes?: FakeRoutes) {
  const app = await renderOrderList(routes);
  screen.unmount();
  app.api.adapter = () => new Promise(() => {});
  renderApp(app);
}

async function openModule(name: string) {
  await openTab('More');
  await pressButton(name);
}

describe('typing re-renders no list row', () => {
  it('in the search box of a list', async () => {
    await renderOrderList();
    const field = screen.getByRole('searchbox');

    expect(countRowRenders(field, 'bosch', '#1042')).toBe(0);
  });

  it('when the search runs and keeps the row', async () => {
    const { api } = await renderOrderList();
    api.isReachable = false;
    const previousProps = getRowProps('#1042');

    fireEvent.changeText(screen.getByRole('searchbox'), '1042');
    await screen.findByRole('button', { name: 'Status' });

    expect(getRowProps('#1042')).toBe(previousProps);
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

  it("in an order's fault, above its items", async () => {
    await renderOrderList();
    await pressButton('New order');
    await pressButton('Add service');
    await enterText('Description', 'Bench labor');
    await enterText('Unit price', '50');
    await pressButton('Add service');
    await screen.findByText('$50.00 each');
    const field = screen.getByLabelText('Reported fault');

    expect(countRowRenders(field, 'leaks', '$50.00 each')).toBe(0);
  });

  it("in a quote's discount, below its items", async () => {
    await renderSignedInApp({ routes: createQuoteRoutes([buildQuote()]) });
    await openModule('Quotes');
    await pressButton(/^#1/);
    await pressButton('Edit');
    const field = await screen.findByLabelText('Discount');

    expect(countRowRenders(field, '12.50', '$100.00 each')).toBe(0);
  });
});

describe('a cached screen renders before any response', () => {
  it('for Home', async () => {
    await restartWithSilentServer();

    expect(await screen.findByText('#1042')).toBeOnTheScreen();
  });

  it('for the client list, which was only prefetched', async () => {
    await restartWithSilentServer();

    await openTab('Clients');

    expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
  });

  it('for the agenda, which was only prefetched', async () => {
    const now = new Date().toISOString();
    const visit = buildAppointment({
      client: buildClient({ name: 'Tom Becker' }),
      startAt: now,
      endAt: now,
    });
    await restartWithSilentServer(createAgendaRoutes([visit]));

    await openTab('Agenda');

    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  });

  it('for the product list, which was only prefetched', async () => {
    await restartWithSilentServer({
      listProducts: () => ({ items: [buildProduct()], nextCursor: null }),
    });

    await openModule('Stock');

    expect(await screen.findByText('Drain pump')).toBeOnTheScreen();
  });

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

// e2e/benchmarks times the search. These tests bound its work, which does not vary by machine.
describe('an offline search in 5,000 products', () => {
  async function openCatalogOffline() {
    const items = Array.from({ length: 5000 }, (_item, index) =>
      buildProduct({ name: `${index % 2 ? 'Pump' : 'Belt'} ${1000 + index}` }),
    );
    const { api } = await renderOrderList({
      listProducts: () => ({ items, nextCursor: null }),
    });
    api.isReachable = false;
    await openModule('Stock');
    await screen.findByText('Belt 1000');
  }

  async function searchForPumps() {
    fireEvent.changeText(screen.getByRole('searchbox'), 'pump');
    await screen.findByText('Pump 1001');
  }

  afterEach(() => jest.restoreAllMocks());

  it('normalizes no product again', async () => {
    await openCatalogOffline();
    const normalize = jest.spyOn(String.prototype, 'normalize');

    await searchForPumps();

    expect(normalize.mock.contexts.filter(text => /Pump/.test(text))).toEqual(
      [],
    );
  });

  it('renders only the first rows of its 2,500 results', async () => {
    await openCatalogOffline();

    await searchForPumps();

    expect(screen.getAllByText(/^Pump /).length).toBeLessThan(50);
  });
});
