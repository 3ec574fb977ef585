import { useMemo } from 'react';
import type { StoreQuery } from './definitions';
import { useIsOrderOnServer } from './orders/hooks';
import { applyRecordMutations, type RecordMutation } from './recordLists';
import { useStoreQuery, type QueryState } from './useStoreQuery';
import { usePendingMutations } from './useSubmitMutation';

/** Reads one of an order's lists, with the pending mutations of `definitions` applied over it. */
export function useOrderRecords<Item extends { orderId: string | null }>(
  orderId: string,
  query: StoreQuery<Item[]>,
  definitions: Array<RecordMutation<Item, unknown, unknown, unknown>>,
): QueryState<Item[]> {
  const isOnServer = useIsOrderOnServer(orderId);
  const state = useStoreQuery(query, isOnServer);
  const mutations = usePendingMutations();

  const data = useMemo(() => {
    const records = applyRecordMutations(
      state.data ?? [],
      mutations,
      definitions,
    ).filter(record => record.orderId === orderId);
    const isKnown =
      state.data !== undefined || !isOnServer || records.length > 0;
    return isKnown ? records : undefined;
  }, [state.data, mutations, definitions, orderId, isOnServer]);

  return { ...state, data };
}
