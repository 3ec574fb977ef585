import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { invalidateResources } from './invalidation';

const LATENCY_MS = 3000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Shows a query whose response holds the server's version from the start of the request. */
function observeSlowQuery() {
  const queryClient = new QueryClient();
  const server = { version: 0, requestCount: 0 };
  const observer = new QueryObserver(queryClient, {
    queryKey: ['store-1', 'orders', 'list'],
    queryFn() {
      server.requestCount += 1;
      return new Promise(resolve =>
        setTimeout(resolve, LATENCY_MS, server.version),
      );
    },
  });
  observer.subscribe(() => {});
  function changeOrders() {
    server.version += 1;
    invalidateResources(queryClient, ['orders']);
  }
  return { observer, server, changeOrders };
}

it('shows a change that was made during the first fetch', async () => {
  const { observer, changeOrders } = observeSlowQuery();

  changeOrders();
  await jest.advanceTimersByTimeAsync(2 * LATENCY_MS);

  expect(observer.getCurrentResult().data).toBe(1);
});

it('keeps updating while changes come faster than responses', async () => {
  const { observer, changeOrders } = observeSlowQuery();

  for (let changeCount = 0; changeCount < 20; changeCount++) {
    changeOrders();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(observer.getCurrentResult().data).toBeGreaterThan(10);
});

it('repeats a running fetch once for any number of changes', async () => {
  const { server, changeOrders } = observeSlowQuery();

  changeOrders();
  changeOrders();
  changeOrders();
  await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);

  expect(server.requestCount).toBe(2);
});
