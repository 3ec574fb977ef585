import {
  buildSearchText,
  compareText,
  matchesTerms,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import { listServicePrices, type ServicePriceRead } from '../../http/generated';
import type { ListDefinition, ListFilter } from '../definitions';
import type { StoreCache } from '../StoreCache';
import { usePagedList, type PagedListState } from '../usePagedList';

const MAX_CACHED_SERVICE_COUNT = 2000;

const getSearchText = memoizeSearchText<ServicePriceRead>(service =>
  buildSearchText([service.name]),
);

export const serviceList: ListDefinition<ServicePriceRead, ListFilter> = {
  key: ['services', 'list'],
  fetchPage: (request, query) => listServicePrices({ ...request, query }),
  createPredicate({ search = '' }) {
    const terms = splitSearchTerms(search);
    return service => matchesTerms(getSearchText(service), terms);
  },
  compareItems: (first, second) =>
    compareText(getSearchText(first), getSearchText(second)),
  getSearchText,
};

export function prefetchServices(cache: StoreCache): Promise<unknown> {
  return cache.prefetchList(serviceList, {}, MAX_CACHED_SERVICE_COUNT);
}

export function useServices(search: string): PagedListState<ServicePriceRead> {
  return usePagedList(serviceList, { search: search || undefined });
}
