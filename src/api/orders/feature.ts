import { isActiveStatus } from '../../domain/orderStatus';
import type { Account } from '../../http/generated';
import type { OfflineFeature } from '../definitions';
import type { StoreCache } from '../StoreCache';
import {
  addItemMutation,
  editItemMutation,
  removeItemMutation,
} from './itemMutations';
import {
  changeStatusMutation,
  createOrderMutation,
  editOrderMutation,
} from './mutations';
import type { OrderMutation } from './orderMutation';
import {
  ACTIVE_ORDERS_FILTER,
  createActivityQuery,
  createOrderQuery,
  fetchWorkingOrders,
  orderHistoryList,
  orderList,
} from './queries';
import { lockReportMutation, saveReportMutation } from './reportMutations';

const MAX_CACHED_ORDER_COUNT = 1000;
// Each synced write stores its order's whole page again.
const CACHED_PAGE_SIZE = 100;

export const ORDER_MUTATIONS: Array<OrderMutation<unknown, unknown>> = [
  createOrderMutation,
  editOrderMutation,
  changeStatusMutation,
  addItemMutation,
  editItemMutation,
  removeItemMutation,
  saveReportMutation,
  lockReportMutation,
];

/** Also takes the orders that a technician no longer has out of the lists that were cached earlier. */
async function prefetchActiveOrders(
  cache: StoreCache,
  account: Account,
): Promise<void> {
  const lists = [orderList, orderHistoryList];
  // Read before the request, whose response can lack an order that syncs meanwhile.
  const missingIds = new Set(
    lists.flatMap(list => cache.getListItems(list)).map(({ id }) => id),
  );
  const activeOrders = await cache.prefetchList(
    orderList,
    ACTIVE_ORDERS_FILTER,
    MAX_CACHED_ORDER_COUNT,
    CACHED_PAGE_SIZE,
  );
  const isComplete = activeOrders.length < MAX_CACHED_ORDER_COUNT;
  if (isComplete && !account.permissions.includes('orders.viewAll')) {
    activeOrders.forEach(({ id }) => missingIds.delete(id));
    for (const list of lists) {
      cache.removeListItems(
        list,
        ({ id, status }) => isActiveStatus(status) && missingIds.has(id),
      );
    }
  }
}

export const ordersFeature: OfflineFeature = {
  mutations: ORDER_MUTATIONS,
  async prefetch(cache, account) {
    await prefetchActiveOrders(cache, account);
    // One order at a time, so that the screens' own requests are not held up.
    for (const { id } of await fetchWorkingOrders(cache, account.id)) {
      await Promise.all([
        cache.prefetchData(createOrderQuery(id)),
        cache.prefetchData(createActivityQuery(id)),
      ]);
    }
  },
};
