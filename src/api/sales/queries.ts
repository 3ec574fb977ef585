import { isDayInRange } from '../../domain/financeCalendar';
import {
  buildSearchText,
  compareText,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import {
  getSale,
  listSales,
  type ListSalesData,
  type SaleDetail,
  type SaleRead,
} from '../../http/generated';
import type { ListDefinition, StoreQuery } from '../definitions';
import type { StoreCache } from '../StoreCache';

export type SaleFilter = Omit<
  NonNullable<ListSalesData['query']>,
  'cursor' | 'limit'
>;

const getSearchText = memoizeSearchText<SaleRead>(sale =>
  buildSearchText([sale.clientName]),
);

function matchesTerm(sale: SaleRead, term: string): boolean {
  return (
    getSearchText(sale).includes(term) ||
    [sale.number, sale.orderNumber].includes(Number(term))
  );
}

/** Newest first. */
export const saleList: ListDefinition<SaleRead, SaleFilter> = {
  key: ['sales', 'list'],
  fetchPage: (request, query) => listSales({ ...request, query }),
  createPredicate(filter) {
    const terms = splitSearchTerms(filter.search ?? '');
    return sale =>
      terms.every(term => matchesTerm(sale, term)) &&
      (!filter.clientId || filter.clientId === sale.clientId) &&
      (!filter.sellerId || filter.sellerId === sale.sellerId) &&
      isDayInRange(sale.localDate, filter.dateFrom, filter.dateTo);
  },
  compareItems: (first, second) =>
    Date.parse(second.at) - Date.parse(first.at) ||
    compareText(second.id, first.id),
};

export function createSaleQuery(saleId: string): StoreQuery<SaleDetail> {
  return {
    key: ['sales', 'detail', saleId],
    fetch: request => getSale({ ...request, path: { sale_id: saleId } }),
  };
}

export function storeSale(sale: SaleDetail, cache: StoreCache): void {
  cache.setData(createSaleQuery(sale.id), sale);
  cache.storeListItem(saleList, sale);
}
