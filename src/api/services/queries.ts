import { buildSearchText } from '../../domain/search';
import { listServicePrices, type ServicePriceRead } from '../../http/generated';
import type { ListDefinition, ListFilter } from '../definitions';
import { createNameSearch } from '../nameSearch';
import type { StoreCache } from '../StoreCache';
import { usePagedList, type PagedListState } from '../usePagedList';

const MAX_CACHED_SERVICE_COUNT = 2000;

export const serviceList: ListDefinition<ServicePriceRead, ListFilter> = {
  key: ['services', 'list'],
  fetchPage: (request, query) => listServicePrices({ ...request, query }),
  ...createNameSearch<ServicePriceRead>(service =>
    buildSearchText([service.name]),
  ),
};

export function prefetchServices(cache: StoreCache): Promise<unknown> {
  return cache.prefetchList(serviceList, {}, MAX_CACHED_SERVICE_COUNT);
}

export function useServices(search: string): PagedListState<ServicePriceRead> {
  return usePagedList(serviceList, { search: search || undefined });
}
