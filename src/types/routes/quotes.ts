import type { ClientParam } from './orders';

export type QuoteRoutes = {
  Quotes: { status?: 'sent' } | undefined;
  QuoteDetail: { quoteId: string };
  NewQuote:
    | { client?: ClientParam; callId?: string; orderId?: string }
    | undefined;
};
