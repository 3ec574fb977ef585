import { useMemo } from 'react';
import { getProblem } from '../http/ApiError';
import type { ListDefinition, ListFilter } from './definitions';
import { useStoreCache } from './StoreCache';
import type { QueryState } from './useStoreQuery';

/**
 * Returns the cached list row of record `id` while its `detail` query has no data.
 * After a 403 or a 404 it returns undefined, so that the screen shows the refusal.
 */
export function useCachedListItem<
  Item extends { id: string },
  Filter extends ListFilter,
>(
  list: ListDefinition<Item, Filter>,
  id: string,
  detail: QueryState<unknown>,
): Item | undefined {
  const cache = useStoreCache();
  const status = getProblem(detail.error)?.status;
  const isNeeded =
    detail.data === undefined && status !== 403 && status !== 404;
  return useMemo(
    () =>
      isNeeded
        ? cache.getListItems(list).find(item => item.id === id)
        : undefined,
    [cache, list, id, isNeeded],
  );
}
