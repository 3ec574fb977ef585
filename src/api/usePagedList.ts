import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { rankPrefixMatches } from '../domain/search';
import type { ListDefinition, ListFilter } from './definitions';
import { useStoreCache } from './StoreCache';
import { useStableItems } from './useStableItems';
import type { QueryState } from './useStoreQuery';

export interface PagedListState<Item> extends QueryState<Item[]> {
  isLoadingMore: boolean;
  loadMore(): void;
}

const NO_ITEMS: never[] = [];

function sortItems<Item extends { id: string }, Filter extends ListFilter>(
  items: Item[],
  list: ListDefinition<Item, Filter>,
  { search }: Filter,
): Item[] {
  items.sort(list.compareItems);
  return search && list.getSearchText
    ? rankPrefixMatches(items, search, list.getSearchText)
    : items;
}

/**
 * Reads a list page by page, with `pendingItems` applied over it. Until the server has answered
 * for `filter`, and offline, it filters the records that are cached under any other filter.
 */
export function usePagedList<
  Item extends { id: string },
  Filter extends ListFilter,
>(
  list: ListDefinition<Item, Filter>,
  filter: Filter,
  pendingItems: Item[] = NO_ITEMS,
): PagedListState<Item> {
  const cache = useStoreCache();
  const query = useInfiniteQuery(cache.getListOptions(list, filter));
  const { data: pagedData, isError } = query;
  const stablePendingItems = useStableItems(pendingItems);
  // Callers pass a new object on each render; its hash changes only with its values.
  const filterJson = hashKey([filter]);

  const data = useMemo(() => {
    const [stableFilter] = JSON.parse(filterJson) as [Filter];
    const isMatch = list.createPredicate(stableFilter);
    const fetchedItems = pagedData?.pages.flatMap(page => page.items) ?? [];
    const isIncomplete =
      !pagedData || (isError && Boolean(pagedData.pages.at(-1)?.nextCursor));
    const cachedItems = isIncomplete ? cache.getListItems(list) : [];

    const itemsById = new Map(
      [...fetchedItems, ...cachedItems.filter(isMatch)].map(item => [
        item.id,
        item,
      ]),
    );
    for (const item of stablePendingItems) {
      if (isMatch(item)) {
        itemsById.set(item.id, item);
      } else {
        itemsById.delete(item.id);
      }
    }
    const isKnownEmpty =
      pagedData !== undefined || (isError && cachedItems.length > 0);
    return itemsById.size > 0 || isKnownEmpty
      ? sortItems([...itemsById.values()], list, stableFilter)
      : undefined;
  }, [cache, list, filterJson, pagedData, isError, stablePendingItems]);

  return {
    data,
    error: query.error,
    refetch: query.refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
