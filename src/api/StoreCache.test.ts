import { createFakeApi, type FakeApiOptions } from '../../dev/fakes/api';
import { FakeProblem } from '../../dev/fakes/api/FakeApi';
import {
  buildAccount,
  buildOrder,
  STORE_ID,
} from '../../dev/fakes/api/records';
import { createTestStorage } from '../../dev/testing/queue';
import { createApiClient } from '../http/apiClient';
import type { OrderSummary } from '../http/generated';
import { PersistentCache } from '../offline/PersistentCache';
import { ordersFeature } from './orders/feature';
import { createOrderQuery, orderList } from './orders/queries';
import { StoreCache } from './StoreCache';

function createCache(options?: FakeApiOptions) {
  const api = createFakeApi(options);
  const client = createApiClient({
    apiUrl: 'https://api.example.com',
    adapter: api.adapter,
    getLanguage: () => 'en',
    onAttempt() {},
  });
  const { queryClient } = new PersistentCache(createTestStorage(), 'user-1');
  const cache = new StoreCache(queryClient, client, STORE_ID);
  return { api, queryClient, cache };
}

it('prefetches the other orders when one answers 404', async () => {
  const [reassigned, assigned] = [buildOrder(), buildOrder()];
  const listOrders = () => ({
    items: [reassigned, assigned],
    nextCursor: null,
  });
  const { cache } = createCache({ orders: [assigned], routes: { listOrders } });

  await ordersFeature.prefetch!(cache, buildAccount());

  expect(cache.getData(createOrderQuery(assigned.id))).toEqual(assigned);
});

it('prefetches only the changed and the missing records after live events', async () => {
  const orders = [buildOrder(), buildOrder(), buildOrder()];
  const [unchanged, changed] = orders;
  const { api, cache } = createCache({ orders });
  cache.setData(createOrderQuery(unchanged.id), unchanged);
  cache.setData(createOrderQuery(changed.id), changed);
  await cache.invalidate(['orders']);

  await ordersFeature.prefetch!(
    cache.limitPrefetch([changed.id]),
    buildAccount(),
  );

  expect(api.countRequests('getOrder')).toBe(2);
});

it('stops a prefetch when the server is unavailable', async () => {
  const getOrder = () => {
    throw new FakeProblem(503, 'unavailable');
  };
  const { api, cache } = createCache({
    orders: [buildOrder(), buildOrder()],
    routes: { getOrder },
  });

  await expect(
    ordersFeature.prefetch!(cache, buildAccount()),
  ).rejects.toThrow();

  expect(api.countRequests('getOrder')).toBe(1);
});

it("keeps a write's result when an earlier read ends after it", async () => {
  const order = buildOrder({ status: 'open' });
  const { cache } = createCache({ orders: [order] });
  const query = createOrderQuery(order.id);
  const earlierRead = cache.fetchData(query);

  cache.setData(query, { ...order, status: 'in_repair' });
  await earlierRead;

  expect(cache.getData(query)?.status).toBe('in_repair');
});

it("does not let a write revive an old list's copies of other records", () => {
  const order = buildOrder({ status: 'open' });
  const { queryClient, cache } = createCache();
  const setList = (filter: object, item: object, updatedAt: number) =>
    queryClient.setQueryData(
      cache.getListOptions(orderList, filter).queryKey,
      { pages: [{ items: [item], nextCursor: null }], pageParams: [undefined] },
      { updatedAt },
    );
  setList({ status: ['open'] }, order, 1);
  setList({ status: ['ready'] }, { ...order, status: 'ready' }, 2);

  cache.storeListItem(orderList, buildOrder({ status: 'open' }));

  expect(cache.getListItems(orderList)).toContainEqual({
    ...order,
    status: 'ready',
  });
});

it('keeps the other records of a list identical when it stores one', () => {
  const [first, second] = [buildOrder(), buildOrder()];
  const { queryClient, cache } = createCache();
  queryClient.setQueryData(cache.getListOptions(orderList, {}).queryKey, {
    pages: [{ items: [first, second], nextCursor: null }],
    pageParams: [undefined],
  });

  cache.storeListItem(orderList, { ...first, status: 'in_repair' });

  expect(cache.getListItems(orderList)).toContain(second);
});

describe("a technician's prefetch", () => {
  const technician = buildAccount('technician', []);

  /** Caches `order` in the unfiltered list. The server has no order for the technician. */
  function createCacheWithRow(order: OrderSummary) {
    const { queryClient, cache } = createCache();
    const { queryKey } = cache.getListOptions(orderList, {});
    queryClient.setQueryData(queryKey, {
      pages: [{ items: [order], nextCursor: null }],
      pageParams: [undefined],
    });
    return { queryClient, queryKey, cache };
  }

  it('removes the row of a reassigned order from an older list', async () => {
    const { cache } = createCacheWithRow(buildOrder({ status: 'open' }));

    await ordersFeature.prefetch!(cache, technician);

    expect(cache.getListItems(orderList)).toEqual([]);
  });

  it('leaves that list due for a refetch', async () => {
    const { queryClient, queryKey, cache } = createCacheWithRow(buildOrder());

    await ordersFeature.prefetch!(cache, technician);

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });

  it('keeps the row of a delivered order', async () => {
    const order = buildOrder({ status: 'delivered' });
    const { cache } = createCacheWithRow(order);

    await ordersFeature.prefetch!(cache, technician);

    expect(cache.getListItems(orderList)).toEqual([order]);
  });

  it('keeps the row of an order that syncs meanwhile', async () => {
    const { cache } = createCacheWithRow(buildOrder());
    const newOrder = buildOrder();

    const prefetch = ordersFeature.prefetch!(cache, technician);
    cache.storeListItem(orderList, newOrder);
    await prefetch;

    expect(cache.getListItems(orderList)).toEqual([newOrder]);
  });
});
