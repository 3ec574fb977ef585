import type { QuoteDetail } from '../../http/generated';
import type { ClientParam } from './orders';

export interface NewQuoteParams {
  client?: ClientParam;
  /** Goes with `client`, who made the call. */
  callId?: string;
  /** The order whose client and items the quote starts with. */
  orderId?: string;
  /** The quote to duplicate. Its items and discount replace the order's. */
  original?: QuoteDetail;
}

export type QuoteRoutes = {
  Quotes: { status?: 'sent' } | undefined;
  QuoteDetail: { quoteId: string };
  NewQuote: NewQuoteParams | undefined;
  EditQuote: { quote: QuoteDetail };
  NewOrderFromQuote: { quote: QuoteDetail; fault: string };
  QuoteLink: { quoteId: string };
  OrderLink: { orderId: string };
  ServiceReport: { orderId: string };
};
