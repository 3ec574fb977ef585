import type { OfflineFeature } from '../definitions';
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
  orderList,
} from './queries';
import { lockReportMutation, saveReportMutation } from './reportMutations';

const MAX_CACHED_ORDER_COUNT = 1000;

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

export const ordersFeature: OfflineFeature = {
  mutations: ORDER_MUTATIONS,
  async prefetch(cache, account) {
    await cache.prefetchList(
      orderList,
      ACTIVE_ORDERS_FILTER,
      MAX_CACHED_ORDER_COUNT,
    );
    // One order at a time, so that the screens' own requests are not held up.
    for (const { id } of await fetchWorkingOrders(cache, account.id)) {
      await Promise.all([
        cache.prefetchData(createOrderQuery(id)),
        cache.prefetchData(createActivityQuery(id)),
      ]);
    }
  },
};
