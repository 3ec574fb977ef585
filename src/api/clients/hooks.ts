import { useMemo } from 'react';
import type { ClientDetail, ClientRead } from '../../http/generated';
import type { ListFilter } from '../definitions';
import { usePagedList, type PagedListState } from '../usePagedList';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { isMutationOf, usePendingMutations } from '../useSubmitMutation';
import { createClientMutation } from './mutations';
import { clientList, createClientQuery } from './queries';

export function usePendingClients(): ClientDetail[] {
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
        })),
    [mutations],
  );
}

export function useClients(filter: ListFilter): PagedListState<ClientRead> {
  return usePagedList(clientList, filter, usePendingClients());
}

export function useClient(clientId: string): QueryState<ClientDetail> {
  const pendingClient = usePendingClients().find(
    client => client.id === clientId,
  );
  const query = useStoreQuery(createClientQuery(clientId), !pendingClient);
  return { ...query, data: query.data ?? pendingClient };
}
