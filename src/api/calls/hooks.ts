import { useMemo } from 'react';
import type {
  CallDetail,
  CallSummary,
  OrderSummary,
} from '../../http/generated';
import type { WithPending } from '../orders/hooks';
import { createOrderMutation } from '../orders/mutations';
import { useStoreCache } from '../StoreCache';
import { useCachedListItem } from '../useCachedListItem';
import { usePagedList, type PagedListState } from '../usePagedList';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { isMutationOf, usePendingMutations } from '../useSubmitMutation';
import {
  applyConversion,
  callList,
  createCallQuery,
  findCachedCall,
  type CallFilter,
} from './queries';

/** `contacts` and `quotes` are undefined while only the list's row is cached. */
export type CallRecord = WithPending<CallSummary> &
  Partial<Pick<CallDetail, 'contacts' | 'quotes'>>;

function useQueuedOrders(): OrderSummary[] {
  const mutations = usePendingMutations();
  return useMemo(
    () =>
      mutations
        .filter(entry => isMutationOf(entry, createOrderMutation))
        .map(entry => entry.payload.preview),
    [mutations],
  );
}

export function useCalls(
  filter: CallFilter,
): PagedListState<WithPending<CallSummary>> {
  const cache = useStoreCache();
  const orders = useQueuedOrders();
  const pendingCalls = useMemo(
    () =>
      orders.flatMap(order => {
        const call = order.callId && findCachedCall(order.callId, cache);
        return call
          ? [{ ...applyConversion(call, order), isPending: true }]
          : [];
      }),
    [orders, cache],
  );
  return usePagedList(callList, filter, pendingCalls);
}

export function useCall(callId: string): QueryState<CallRecord> {
  const query = useStoreQuery(createCallQuery(callId));
  const listItem = useCachedListItem(callList, callId, query);
  const order = useQueuedOrders().find(queued => queued.callId === callId);
  const call = query.data ?? listItem;
  return {
    ...query,
    data:
      call && order
        ? { ...applyConversion(call, order), isPending: true }
        : call,
  };
}
