import { deduplicateById } from '../../domain/collections';
import { isOrderLate, UNSYNCED_NUMBER } from '../../domain/orders';
import { ACTIVE_STATUSES, isActiveStatus } from '../../domain/orderStatus';
import {
  buildSearchText,
  compareText,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import {
  countOrders,
  getOrder,
  listOrderActivity,
  listOrders,
  type ActivityRead,
  type ListOrdersData,
  type OrderCount,
  type OrderDetail,
  type OrderSummary,
} from '../../http/generated';
import type { ListDefinition, StoreQuery } from '../definitions';
import type { StoreCache } from '../StoreCache';

export type OrderFilter = Omit<
  NonNullable<ListOrdersData['query']>,
  'cursor' | 'limit' | 'sort'
>;

export const ACTIVE_ORDERS_FILTER: OrderFilter = { status: ACTIVE_STATUSES };

const MAX_PREFETCHED_ASSIGNED_COUNT = 100;
const PREFETCHED_DUE_NEXT_COUNT = 15;

const getSearchText = memoizeSearchText<OrderSummary>(({ client, equipment }) =>
  buildSearchText(
    [client.name, equipment.brand, equipment.model, equipment.type],
    [client.taxId, client.phone, equipment.serial],
  ),
);

function matchesAttention(
  order: OrderSummary,
  attention: OrderFilter['attention'],
): boolean {
  switch (attention) {
    case 'stalled':
      return order.stalled;
    case 'late':
      return isOrderLate(order, new Date());
    case 'unassigned':
      return order.technicianId === null && isActiveStatus(order.status);
    default:
      return true;
  }
}

function createOrderPredicate(
  filter: OrderFilter,
): (order: OrderSummary) => boolean {
  const terms = splitSearchTerms(filter.search ?? '');
  return order =>
    terms.every(
      term =>
        getSearchText(order).includes(term) || term === String(order.number),
    ) &&
    (!filter.status?.length || filter.status.includes(order.status)) &&
    (!filter.priority?.length || filter.priority.includes(order.priority)) &&
    (!filter.technicianId || filter.technicianId === order.technicianId) &&
    (!filter.clientId || filter.clientId === order.clientId) &&
    matchesAttention(order, filter.attention);
}

function getDueTime(order: OrderSummary): number {
  return order.dueAt === null
    ? Number.MAX_SAFE_INTEGER
    : Date.parse(order.dueAt);
}

/** By due date, undated last. */
export const orderList: ListDefinition<OrderSummary, OrderFilter> = {
  key: ['orders', 'list'],
  fetchPage: (request, query) => listOrders({ ...request, query }),
  createPredicate: createOrderPredicate,
  compareItems: (first, second) =>
    // An order that has not synced stays on top, where the user sees that it was saved.
    Number(second.number === UNSYNCED_NUMBER) -
      Number(first.number === UNSYNCED_NUMBER) ||
    getDueTime(first) - getDueTime(second) ||
    first.number - second.number ||
    compareText(first.id, second.id),
};

/** Newest first. */
export const orderHistoryList: ListDefinition<OrderSummary, OrderFilter> = {
  key: ['orders', 'history'],
  fetchPage: (request, query) =>
    listOrders({ ...request, query: { ...query, sort: 'newest' } }),
  createPredicate: createOrderPredicate,
  compareItems: (first, second) =>
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
};

export function createOrderQuery(orderId: string): StoreQuery<OrderDetail> {
  return {
    key: ['orders', 'detail', orderId],
    fetch: request => getOrder({ ...request, path: { order_id: orderId } }),
  };
}

export function createActivityQuery(
  orderId: string,
): StoreQuery<ActivityRead[]> {
  return {
    key: ['orders', 'activity', orderId],
    fetch: request =>
      listOrderActivity({ ...request, path: { order_id: orderId } }),
  };
}

export function createOrderCountQuery(
  query: OrderFilter,
): StoreQuery<OrderCount> {
  return {
    key: ['orders', 'count', query],
    fetch: request => countOrders({ ...request, query }),
  };
}

export function storeOrder(order: OrderDetail, cache: StoreCache): void {
  cache.setData(createOrderQuery(order.id), order);
  cache.storeListItem(orderList, order);
  cache.storeListItem(orderHistoryList, order);
}

/** Returns the orders that are cached in full: the user's active ones, and the store's due next. */
export async function fetchWorkingOrders(
  cache: StoreCache,
  userId: string,
): Promise<OrderSummary[]> {
  const pages = await Promise.all([
    cache.fetchData(
      createWorkingOrdersQuery(
        { technicianId: userId },
        MAX_PREFETCHED_ASSIGNED_COUNT,
      ),
    ),
    cache.fetchData(createWorkingOrdersQuery({}, PREFETCHED_DUE_NEXT_COUNT)),
  ]);
  return deduplicateById(pages.flatMap(page => page.items));
}

function createWorkingOrdersQuery(
  filter: OrderFilter,
  limit: number,
): StoreQuery<{ items: OrderSummary[] }> {
  const query = { ...ACTIVE_ORDERS_FILTER, ...filter, limit };
  return {
    key: ['orders', 'working', query],
    fetch: request => listOrders({ ...request, query }),
    isTransient: true,
  };
}
