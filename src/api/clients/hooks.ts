import { useMemo } from 'react';
import {
  findDuplicateClients,
  normalizeIdentifier,
  type IdentifierField,
} from '../../domain/clients';
import { deduplicateById } from '../../domain/collections';
import { isConnectionError } from '../../http/ApiError';
import type {
  ClientDetail,
  ClientRead,
  OrderEquipment,
  OrderSummary,
} from '../../http/generated';
import type { ListFilter } from '../definitions';
import { useOrders, type WithPending } from '../orders/hooks';
import { orderHistoryList, orderList } from '../orders/queries';
import { useStoreCache } from '../StoreCache';
import { useCachedListItem } from '../useCachedListItem';
import { usePagedList, type PagedListState } from '../usePagedList';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { isMutationOf, usePendingMutations } from '../useSubmitMutation';
import { createClientMutation } from './mutations';
import {
  clientList,
  createClientQuery,
  createDuplicatesQuery,
} from './queries';

export type ClientRecord = WithPending<ClientDetail> & {
  /** True while only the list's row is cached, which has no equipment. */
  isPartial?: boolean;
};

export function usePendingClients(): ClientRecord[] {
  const mutations = usePendingMutations();
  return useMemo(
    () =>
      mutations
        .filter(entry => isMutationOf(entry, createClientMutation))
        .map(({ payload, storeId, occurredAt }) => ({
          ...payload,
          storeId,
          createdAt: occurredAt,
          equipment: [],
          isPending: true,
        })),
    [mutations],
  );
}

function usePendingClient(clientId: string): ClientRecord | undefined {
  return usePendingClients().find(client => client.id === clientId);
}

export function useClients(
  filter: ListFilter,
): PagedListState<WithPending<ClientRead>> {
  return usePagedList(clientList, filter, usePendingClients());
}

export function useClient(clientId: string): QueryState<ClientRecord> {
  const pendingClient = usePendingClient(clientId);
  const query = useStoreQuery(createClientQuery(clientId), !pendingClient);
  const listItem = useCachedListItem(clientList, clientId, query);
  const partialClient = useMemo(
    () => listItem && { ...listItem, equipment: [], isPartial: true },
    [listItem],
  );
  return { ...query, data: query.data ?? pendingClient ?? partialClient };
}

/** Newest first. Offline it adds the client's orders that are cached for the Orders tab. */
export function useClientOrders(
  clientId: string,
): PagedListState<WithPending<OrderSummary>> {
  const cache = useStoreCache();
  const isClientPending = usePendingClient(clientId) !== undefined;
  const history = useOrders({ clientId }, orderHistoryList);
  const data = useMemo(() => {
    if (!isConnectionError(history.error)) {
      return history.data;
    }
    const orders = deduplicateById([
      ...cache
        .getListItems(orderList)
        .filter(orderList.createPredicate({ clientId })),
      ...(history.data ?? []),
    ]).sort(orderHistoryList.compareItems);
    // An empty cache does not mean that a synced client has no orders.
    return orders.length > 0 || isClientPending ? orders : undefined;
  }, [cache, clientId, isClientPending, history.data, history.error]);
  return { ...history, data };
}

/** The client's orders add what the cached record lacks offline, such as equipment still queued. */
export function useClientEquipment(clientId: string): OrderEquipment[] {
  const orders = useClientOrders(clientId).data ?? [];
  const recordEquipment = useClient(clientId).data?.equipment ?? [];
  return deduplicateById([
    ...orders.map(order => order.equipment),
    ...recordEquipment,
  ]);
}

/** Returns the other clients that have `value`. Until the server answers, it checks the cache. */
export function useDuplicateClients(
  field: IdentifierField,
  value: string,
  excludedId?: string,
): ClientRead[] {
  const cache = useStoreCache();
  const pendingClients = usePendingClients();
  const identifier = normalizeIdentifier(value);
  const { data: serverClients } = useStoreQuery(
    createDuplicatesQuery(field, identifier),
    identifier !== '',
  );
  return useMemo(() => {
    const candidates = deduplicateById<ClientRead>([
      ...(serverClients ?? cache.getListItems(clientList)),
      ...pendingClients,
    ]);
    return findDuplicateClients(candidates, field, identifier).filter(
      client => client.id !== excludedId,
    );
  }, [cache, serverClients, pendingClients, field, identifier, excludedId]);
}
