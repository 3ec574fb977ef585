import { useQueryClient } from '@tanstack/react-query';
import { isActiveStatus } from '../../domain/orderStatus';
import type {
  OrderDetail,
  QuoteDetail,
  QuoteSummary,
} from '../../http/generated';
import { createOrderQuery } from '../orders/queries';
import { useStoreCache } from '../StoreCache';
import { useStoreQuery } from '../useStoreQuery';
import { createQuoteQuery } from './queries';

/** The order that the quote started from, unless that is delivered or cancelled. */
export function useActiveSourceOrder({
  sourceOrderId,
}: QuoteSummary): OrderDetail | undefined {
  const { data: order } = useStoreQuery(
    createOrderQuery(sourceOrderId ?? ''),
    sourceOrderId !== null,
  );
  return order && isActiveStatus(order.status) ? order : undefined;
}

/** Reads a quote from the server even if the cached one is fresh. Rejects without a connection. */
export function useFetchCurrentQuote(): (
  quoteId: string,
) => Promise<QuoteDetail> {
  const queryClient = useQueryClient();
  const cache = useStoreCache();
  return quoteId =>
    queryClient.fetchQuery({
      ...cache.getQueryOptions(createQuoteQuery(quoteId)),
      staleTime: 0,
    });
}
