import type { ListDefinition } from '../../api/definitions';
import type { EntryFilter } from '../../api/finance/queries';
import { useStoreCache } from '../../api/StoreCache';
import { usePagedList, type PagedListState } from '../../api/usePagedList';
import type { FinanceEntryRead } from '../../http/generated';

/** A list whose refresh also refetches the totals and the calendar above it. */
export function useFinanceEntries(
  list: ListDefinition<FinanceEntryRead, EntryFilter>,
  filter: EntryFilter,
): PagedListState<FinanceEntryRead> {
  const cache = useStoreCache();
  return {
    ...usePagedList(list, filter),
    refetch: () => cache.invalidate(['finance']),
  };
}
