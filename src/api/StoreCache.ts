import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession, useStoreSelection } from '../auth/session';
import { removeById } from '../domain/collections';
import type { ApiClient } from '../http/apiClient';
import { useOfflineStore } from '../offline/contexts';
import {
  createStoreRequest,
  type ListDefinition,
  type ListFilter,
  type Page,
  type Resource,
  type StoreQuery,
  type StoreRequest,
} from './definitions';

const PAGE_SIZE = 50;
// 500 records stay far below the size limit of one storage entry.
const PREFETCH_PAGE_SIZE = 500;
const TRANSIENT_OPTIONS = { gcTime: 60_000, meta: { isTransient: true } };

type Cursor = string | undefined;
type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/** Marks the queries of `resources` stale in every store, and refetches the ones on screen. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: query => resources.includes(query.queryKey[1] as Resource),
  });
}

/** The cached data of one store. Every query key is `[storeId, resource, ...]`. */
export class StoreCache {
  private readonly request: StoreRequest;

  constructor(
    private readonly queryClient: QueryClient,
    client: ApiClient,
    readonly storeId: string,
  ) {
    this.request = createStoreRequest(client, storeId);
  }

  getQueryOptions<Data>(query: StoreQuery<Data>): UseQueryOptions<Data> {
    return queryOptions<Data>({
      queryKey: this.getKey(query.key),
      queryFn: async () => (await query.fetch(this.request)).data,
      ...(query.isTransient && TRANSIENT_OPTIONS),
    });
  }

  getListOptions<Item extends { id: string }, Filter extends ListFilter>(
    list: ListDefinition<Item, Filter>,
    filter: Filter,
  ): UseInfiniteQueryOptions<
    Page<Item>,
    Error,
    PagedData<Item>,
    QueryKey,
    Cursor
  > {
    return infiniteQueryOptions<
      Page<Item>,
      Error,
      PagedData<Item>,
      QueryKey,
      Cursor
    >({
      queryKey: this.getKey([...list.key, filter]),
      queryFn: async ({ pageParam }) =>
        (
          await list.fetchPage(this.request, {
            ...filter,
            cursor: pageParam,
            limit: PAGE_SIZE,
          })
        ).data,
      initialPageParam: undefined,
      getNextPageParam: page => page.nextCursor,
      ...(filter.search ? TRANSIENT_OPTIONS : {}),
    });
  }

  getData<Data>(query: StoreQuery<Data>): Data | undefined {
    return this.queryClient.getQueryData(this.getKey(query.key));
  }

  setData<Data>(query: StoreQuery<Data>, data: Data): void {
    this.replaceData(this.getKey(query.key), data);
  }

  /** Returns the cached data while it is fresh, else fetches it. */
  fetchData<Data>(query: StoreQuery<Data>): Promise<Data> {
    return this.queryClient.fetchQuery(this.getQueryOptions(query));
  }

  /** Returns the records of every cached page of `list`, whatever its filter; the newest copy wins. */
  getListItems<Item extends { id: string }, Filter extends ListFilter>(
    list: ListDefinition<Item, Filter>,
  ): Item[] {
    const queries = this.queryClient
      .getQueryCache()
      .findAll({ queryKey: this.getKey(list.key) });
    queries.sort(
      (first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt,
    );
    const itemsById = new Map<string, Item>();
    for (const query of queries) {
      const data = query.state.data as PagedData<Item> | undefined;
      data?.pages.forEach(page =>
        page.items.forEach(item => itemsById.set(item.id, item)),
      );
    }
    return [...itemsById.values()];
  }

  /** Puts `item` into each cached list whose filter it matches, and takes it out of the others. */
  storeListItem<Item extends { id: string }, Filter extends ListFilter>(
    list: ListDefinition<Item, Filter>,
    item: Item,
  ): void {
    const cachedLists = this.queryClient.getQueriesData<PagedData<Item>>({
      queryKey: this.getKey(list.key),
    });
    for (const [key, data] of cachedLists) {
      const [, , , filter, prefetchIndex] = key as [
        string,
        string,
        string,
        Filter,
        number?,
      ];
      const isListed = data?.pages.some(page =>
        page.items.some(({ id }) => id === item.id),
      );
      const isMatch = list.createPredicate(filter)(item);
      // A new record goes into the first prefetched page only.
      if (data && (isListed || (isMatch && !prefetchIndex))) {
        const pages = data.pages.map((page, index) => ({
          ...page,
          items: [
            ...removeById(page.items, item.id),
            ...(isMatch && index === 0 ? [item] : []),
          ],
        }));
        this.replaceData(key, { ...data, pages });
      }
    }
  }

  /** Caches up to `maxCount` records for offline use, one storage entry per page. */
  async prefetchList<Item extends { id: string }, Filter extends ListFilter>(
    list: ListDefinition<Item, Filter>,
    filter: Filter,
    maxCount: number,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: Cursor;
    let pageCount = 0;
    do {
      const { data: page } = await list.fetchPage(this.request, {
        ...filter,
        cursor,
        limit: PREFETCH_PAGE_SIZE,
      });
      this.replaceData(this.getKey([...list.key, filter, pageCount++]), {
        pages: [page],
        pageParams: [undefined],
      });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && items.length < maxCount);
    this.queryClient.removeQueries({
      queryKey: this.getKey([...list.key, filter]),
      predicate: query => Number(query.queryKey[4]) >= pageCount,
    });
    return items;
  }

  invalidate(resources: readonly Resource[]): Promise<void> {
    return invalidateResources(this.queryClient, resources);
  }

  private replaceData(queryKey: QueryKey, data: unknown): void {
    // A read that started before the write would overwrite it with older data.
    this.queryClient.cancelQueries({ queryKey, exact: true });
    this.queryClient.setQueryData(queryKey, data);
  }

  private getKey(key: readonly unknown[]): QueryKey {
    return [this.storeId, ...key];
  }
}

export function useStoreCache(): StoreCache {
  const { queryClient } = useOfflineStore().cache;
  const { client } = useSession();
  const { storeId } = useStoreSelection();
  return useMemo(
    () => new StoreCache(queryClient, client, storeId),
    [queryClient, client, storeId],
  );
}
