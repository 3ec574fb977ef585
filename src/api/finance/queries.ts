import { isDayInRange } from '../../domain/financeCalendar';
import {
  buildSearchText,
  compareText,
  matchesTerms,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import {
  getFinanceCalendar,
  getFinanceEntry,
  getFinanceTotals,
  getOrderPayments,
  listFinanceEntries,
  type FinanceCalendar,
  type FinanceEntryDetail,
  type FinanceEntryRead,
  type FinanceTotals,
  type GetFinanceTotalsData,
  type OrderPayments,
} from '../../http/generated';
import type { ListDefinition, StoreQuery } from '../definitions';
import type { StoreCache } from '../StoreCache';

export type EntryFilter = NonNullable<GetFinanceTotalsData['query']>;

const getSearchText = memoizeSearchText<FinanceEntryRead>(entry =>
  buildSearchText([entry.clientName, entry.counterparty, entry.description]),
);

function createEntryPredicate(
  filter: EntryFilter,
): (entry: FinanceEntryRead) => boolean {
  const terms = splitSearchTerms(filter.search ?? '');
  return entry =>
    matchesTerms(getSearchText(entry), terms) &&
    (filter.status?.length
      ? filter.status.includes(entry.status)
      : entry.status !== 'void') &&
    (!filter.kind || filter.kind === entry.kind) &&
    (!filter.clientId || filter.clientId === entry.clientId) &&
    isDayInRange(entry.dueDate, filter.dueFrom, filter.dueTo);
}

function compareDueDates(
  first: FinanceEntryRead,
  second: FinanceEntryRead,
): number {
  return (
    compareText(first.dueDate, second.dueDate) ||
    compareText(first.id, second.id)
  );
}

/** Earliest due date first. */
export const entryList: ListDefinition<FinanceEntryRead, EntryFilter> = {
  key: ['finance', 'list'],
  fetchPage: (request, query) => listFinanceEntries({ ...request, query }),
  createPredicate: createEntryPredicate,
  compareItems: compareDueDates,
};

/** Latest due date first. */
export const entryHistoryList: ListDefinition<FinanceEntryRead, EntryFilter> = {
  key: ['finance', 'history'],
  fetchPage: (request, query) =>
    listFinanceEntries({ ...request, query: { ...query, sort: 'latest' } }),
  createPredicate: createEntryPredicate,
  compareItems: (first, second) => compareDueDates(second, first),
};

export function createEntryQuery(
  entryId: string,
): StoreQuery<FinanceEntryDetail> {
  return {
    key: ['finance', 'detail', entryId],
    fetch: request =>
      getFinanceEntry({ ...request, path: { entry_id: entryId } }),
  };
}

export function createTotalsQuery(
  query: EntryFilter,
): StoreQuery<FinanceTotals> {
  return {
    key: ['finance', 'totals', query],
    fetch: request => getFinanceTotals({ ...request, query }),
    isTransient: Boolean(query.search),
  };
}

export function createCalendarQuery(
  month: string,
): StoreQuery<FinanceCalendar> {
  return {
    key: ['finance', 'calendar', month],
    fetch: request => getFinanceCalendar({ ...request, query: { month } }),
  };
}

/** Keyed under `orders`, so that it is refetched whenever the order is. */
export function createOrderPaymentsQuery(
  orderId: string,
): StoreQuery<OrderPayments> {
  return {
    key: ['orders', 'payments', orderId],
    fetch: request =>
      getOrderPayments({ ...request, path: { order_id: orderId } }),
  };
}

export function storeListedEntry(
  entry: FinanceEntryRead,
  cache: StoreCache,
): void {
  cache.storeListItem(entryList, entry);
  cache.storeListItem(entryHistoryList, entry);
}

export function storeEntry(entry: FinanceEntryDetail, cache: StoreCache): void {
  cache.setData(createEntryQuery(entry.id), entry);
  storeListedEntry(entry, cache);
}
