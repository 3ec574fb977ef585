import {
  hashKey,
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
import { removeById, upsertById } from '../domain/collections';
import { isRetryableError } from '../http/ApiError';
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
import { invalidateResources } from './invalidation';

const PAGE_SIZE = 50;
// 500 records stay far below the size limit of one storage entry.
const PREFETCH_PAGE_SIZE = 500;
const TRANSIENT_OPTIONS = { gcTime: 60_000, meta: { isTransient: true } };

type Cursor = string | undefined;
type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/** The cached data of one store. Every query key is `[storeId, resource, ...]`. */
export class StoreCache {
  private readonly request: StoreRequest;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly client: ApiClient,
    readonly storeId: string,
    private readonly changedIds?: ReadonlySet<unknown>,
  ) {
    this.request = createStoreRequest(client, storeId);
  }

  /** Returns the same cache, whose `prefetchData` skips cached queries with none of `ids` in their key. */
  limitPrefetch(ids: Iterable<string>): StoreCache {
    return new StoreCache(
      this.queryClient,
      this.client,
      this.storeId,
      new Set(ids),
    );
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

  /**
   * Caches one record of the working set. It rejects only if the next request would fail too, so
   * a record that was deleted or reassigned meanwhile does not end a loop over the others.
   */
  async prefetchData(query: StoreQuery<unknown>): Promise<void> {
    const isChanged = query.key.some(
      part => this.changedIds?.has(part) ?? true,
    );
    if (!isChanged && this.getData(query) !== undefined) {
      return;
    }
    try {
      await this.fetchData(query);
    } catch (error) {
      if (isRetryableError(error)) {
        throw error;
      }
    }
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
      const pageIndex = (data?.pages ?? []).findIndex(page =>
        page.items.some(({ id }) => id === item.id),
      );
      const isMatch = list.createPredicate(filter)(item);
      // A new record goes into the first prefetched page only.
      if (data && (pageIndex >= 0 || (isMatch && !prefetchIndex))) {
        // It keeps its index, since react-query copies every record whose index has changed.
        const pages = data.pages.map((page, index) => ({
          ...page,
          items:
            isMatch && index === Math.max(pageIndex, 0)
              ? upsertById(page.items, item)
              : removeById(page.items, item.id),
        }));
        // The list's other records are as old as before.
        const updatedAt = this.queryClient.getQueryState(key)?.dataUpdatedAt;
        this.replaceData(key, { ...data, pages }, updatedAt);
      }
    }
  }

  /** Takes the records that match `predicate` out of every cached page of `list`. */
  removeListItems<Item extends { id: string }, Filter extends ListFilter>(
    list: ListDefinition<Item, Filter>,
    predicate: (item: Item) => boolean,
  ): void {
    const queries = this.queryClient
      .getQueryCache()
      .findAll({ queryKey: this.getKey(list.key) });
    for (const { queryKey, state } of queries) {
      const data = state.data as PagedData<Item> | undefined;
      if (data?.pages.some(page => page.items.some(predicate))) {
        const pages = data.pages.map(page => ({
          ...page,
          items: page.items.filter(item => !predicate(item)),
        }));
        this.queryClient.setQueryData(
          queryKey,
          { ...data, pages },
          { updatedAt: state.dataUpdatedAt },
        );
        // `setQueryData` clears the invalidation, but the list still has to be fetched again.
        this.queryClient.invalidateQueries({
          queryKey,
          exact: true,
          refetchType: 'none',
        });
      }
    }
  }

  /** Caches up to `maxCount` records for offline use, one storage entry per page. */
  async prefetchList<Item extends { id: string }, Filter extends ListFilter>(
    list: ListDefinition<Item, Filter>,
    filter: Filter,
    maxCount: number,
    pageSize = PREFETCH_PAGE_SIZE,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: Cursor;
    let pageCount = 0;
    do {
      const { data: page } = await list.fetchPage(this.request, {
        ...filter,
        cursor,
        limit: pageSize,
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

  private replaceData(
    queryKey: QueryKey,
    data: unknown,
    updatedAt?: number,
  ): void {
    // A read that started before the write would overwrite it with older data.
    this.queryClient
      .getQueryCache()
      .get(hashKey(queryKey))
      ?.cancel({ revert: true });
    this.queryClient.setQueryData(queryKey, data, { updatedAt });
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
