import {
  buildSearchText,
  compareText,
  matchesTerms,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import {
  getCall,
  listCalls,
  type CallDetail,
  type CallStatus,
  type CallSummary,
  type OrderSummary,
} from '../../http/generated';
import type { ListDefinition, ListFilter, StoreQuery } from '../definitions';
import type { StoreCache } from '../StoreCache';

export interface CallFilter extends ListFilter {
  status?: CallStatus[];
  clientId?: string;
}

const getSearchText = memoizeSearchText<CallSummary>(({ subject, client }) =>
  buildSearchText([subject, client.name], [client.taxId, client.phone]),
);

/** Newest first. */
export const callList: ListDefinition<CallSummary, CallFilter> = {
  key: ['calls', 'list'],
  fetchPage: (request, query) => listCalls({ ...request, query }),
  createPredicate({ search = '', status, clientId }) {
    const terms = splitSearchTerms(search);
    return call =>
      matchesTerms(getSearchText(call), terms) &&
      (!status?.length || status.includes(call.status)) &&
      (!clientId || clientId === call.clientId);
  },
  compareItems: (first, second) =>
    Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
    compareText(second.id, first.id),
};

export function createCallQuery(callId: string): StoreQuery<CallDetail> {
  return {
    key: ['calls', 'detail', callId],
    fetch: request => getCall({ ...request, path: { call_id: callId } }),
  };
}

export function storeCall(call: CallDetail, cache: StoreCache): void {
  cache.setData(createCallQuery(call.id), call);
  cache.storeListItem(callList, call);
}

export function findCachedCall(
  callId: string,
  cache: StoreCache,
): CallSummary | undefined {
  return (
    cache.getData(createCallQuery(callId)) ??
    cache.getListItems(callList).find(call => call.id === callId)
  );
}

export function applyConversion<Call extends CallSummary>(
  call: Call,
  order: OrderSummary,
): Call {
  return {
    ...call,
    status: 'converted',
    orderId: order.id,
    orderNumber: order.number,
  };
}

/** Marks the cached source call of `order` as converted, so that it never shows as open again. */
export function storeConversion(order: OrderSummary, cache: StoreCache): void {
  if (!order.callId) {
    return;
  }
  const query = createCallQuery(order.callId);
  const detail = cache.getData(query);
  if (detail) {
    cache.setData(query, applyConversion(detail, order));
  }
  const summary = findCachedCall(order.callId, cache);
  if (summary) {
    cache.storeListItem(callList, applyConversion(summary, order));
  }
}
