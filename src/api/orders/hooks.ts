import { useMemo } from 'react';
import { UNSYNCED_NUMBER } from '../../domain/orders';
import type {
  ActivityRead,
  OrderDetail,
  OrderSummary,
} from '../../http/generated';
import { useQueueEntries } from '../../offline/contexts';
import { useStoreCache } from '../StoreCache';
import { usePagedList, type PagedListState } from '../usePagedList';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { usePendingMutations } from '../useSubmitMutation';
import { applyPendingOrderMutations } from './pendingOrders';
import {
  createActivityQuery,
  createOrderCountQuery,
  createOrderQuery,
  orderList,
  type OrderFilter,
} from './queries';

/** An order with `isPending` shows changes that the server does not have yet. */
export type WithPending<Order> = Order & { isPending?: boolean };

function usePendingOrders(): Array<WithPending<OrderDetail>> {
  const mutations = usePendingMutations();
  const cache = useStoreCache();
  return useMemo(() => {
    const orders = applyPendingOrderMutations(mutations, orderId =>
      cache.getData(createOrderQuery(orderId)),
    );
    return [...orders.values()].map(order => ({ ...order, isPending: true }));
  }, [mutations, cache]);
}

export function useOrders(
  filter: OrderFilter,
  list = orderList,
): PagedListState<WithPending<OrderSummary>> {
  return usePagedList(list, filter, usePendingOrders());
}

export function useOrderCount(
  filter: OrderFilter,
  isEnabled = true,
): number | undefined {
  const count = useStoreQuery(createOrderCountQuery(filter), isEnabled).data
    ?.count;
  const newOrders = usePendingOrders().filter(
    order => order.number === UNSYNCED_NUMBER,
  );
  return count === undefined
    ? undefined
    : count + newOrders.filter(orderList.createPredicate(filter)).length;
}

/** False while the order exists only in the queue. A request about it would answer 404. */
export function useIsOrderOnServer(orderId: string): boolean {
  return !useQueueEntries().some(entry =>
    entry.writes.includes(`order:${orderId}`),
  );
}

export function useOrder(
  orderId: string,
): QueryState<WithPending<OrderDetail>> {
  const mutations = usePendingMutations();
  const isCreatePending = mutations.some(entry =>
    entry.writes.includes(`order:${orderId}`),
  );
  const query = useStoreQuery(createOrderQuery(orderId), !isCreatePending);
  const data = useMemo(() => {
    const pendingOrder = applyPendingOrderMutations(mutations, id =>
      id === orderId ? query.data : undefined,
    ).get(orderId);
    return pendingOrder ? { ...pendingOrder, isPending: true } : query.data;
  }, [mutations, orderId, query.data]);
  return { ...query, data };
}

export function useOrderActivity(orderId: string): ActivityRead[] {
  return (
    useStoreQuery(createActivityQuery(orderId), useIsOrderOnServer(orderId))
      .data ?? []
  );
}
