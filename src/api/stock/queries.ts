import {
  buildSearchText,
  compareText,
  matchesTerms,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import { listProducts, type ProductRead } from '../../http/generated';
import type { ListDefinition, ListFilter } from '../definitions';
import { usePagedList, type PagedListState } from '../usePagedList';

const getSearchText = memoizeSearchText<ProductRead>(product =>
  buildSearchText([product.name], [product.sku, product.barcode]),
);

export const productList: ListDefinition<ProductRead, ListFilter> = {
  key: ['products', 'list'],
  fetchPage: (request, query) => listProducts({ ...request, query }),
  createPredicate({ search = '' }) {
    const terms = splitSearchTerms(search);
    return product => matchesTerms(getSearchText(product), terms);
  },
  compareItems: (first, second) =>
    compareText(getSearchText(first), getSearchText(second)),
};

export function useProducts(filter: ListFilter): PagedListState<ProductRead> {
  return usePagedList(productList, filter);
}

export function getStoreBalance(product: ProductRead, storeId: string): number {
  return (
    product.balances.find(balance => balance.storeId === storeId)?.qty ?? 0
  );
}
