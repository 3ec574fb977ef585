import { useMemo } from 'react';
import { useAccount } from '../../auth/session';
import { changesBalance } from '../../domain/counts';
import type {
  CountSessionDetail,
  CountSessionSummary,
} from '../../http/generated';
import { usePagedList, type PagedListState } from '../usePagedList';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { isMutationOf, usePendingMutations } from '../useSubmitMutation';
import { submitCountMutation } from './mutations';
import { countList, createCountQuery } from './queries';

export type ListedCount = CountSessionSummary & { isPending?: boolean };
export type CountDetail = CountSessionDetail & { isPending?: boolean };

function usePendingCounts(): CountDetail[] {
  const mutations = usePendingMutations();
  const account = useAccount();
  return useMemo(
    () =>
      mutations
        .filter(entry => isMutationOf(entry, submitCountMutation))
        .map(({ payload: { id, lines }, storeId, occurredAt }) => ({
          id,
          storeId,
          userId: account.id,
          userName: account.name,
          submittedAt: occurredAt,
          lines,
          lineCount: lines.length,
          differenceCount: lines.filter(changesBalance).length,
          isPending: true,
        })),
    [mutations, account],
  );
}

export function useCounts(): PagedListState<ListedCount> {
  return usePagedList(countList, {}, usePendingCounts());
}

export function useCount(countId: string): QueryState<CountDetail> {
  const pendingCount = usePendingCounts().find(({ id }) => id === countId);
  const query = useStoreQuery(createCountQuery(countId), !pendingCount);
  return { ...query, data: pendingCount ?? query.data };
}
