import {
  buildSearchText,
  memoizeSearchText,
  splitSearchTerms,
} from '../../domain/search';
import {
  getQuote,
  listQuotes,
  type ListQuotesData,
  type QuoteDetail,
  type QuoteSummary,
} from '../../http/generated';
import type { ListDefinition, StoreQuery } from '../definitions';
import type { StoreCache } from '../StoreCache';

export type QuoteFilter = Omit<
  NonNullable<ListQuotesData['query']>,
  'cursor' | 'limit'
>;

const getSearchText = memoizeSearchText<QuoteSummary>(({ client }) =>
  buildSearchText([client.name], [client.taxId, client.phone]),
);

/** Newest first. */
export const quoteList: ListDefinition<QuoteSummary, QuoteFilter> = {
  key: ['quotes', 'list'],
  fetchPage: (request, query) => listQuotes({ ...request, query }),
  createPredicate({ search = '', status, clientId, orderId }) {
    const terms = splitSearchTerms(search);
    return quote =>
      terms.every(
        term =>
          getSearchText(quote).includes(term) || term === String(quote.number),
      ) &&
      (!status?.length || status.includes(quote.status)) &&
      (!clientId || clientId === quote.clientId) &&
      (!orderId || [quote.sourceOrderId, quote.orderId].includes(orderId));
  },
  compareItems: (first, second) =>
    Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
    second.number - first.number,
};

export function createQuoteQuery(quoteId: string): StoreQuery<QuoteDetail> {
  return {
    key: ['quotes', 'detail', quoteId],
    fetch: request => getQuote({ ...request, path: { quote_id: quoteId } }),
  };
}

export function storeQuote(quote: QuoteDetail, cache: StoreCache): void {
  cache.setData(createQuoteQuery(quote.id), quote);
  cache.storeListItem(quoteList, quote);
}
