import {
  applyQuote,
  approveQuote,
  createOrderFromQuote,
  createQuote,
  editQuote,
  refuseQuote,
  sendQuote,
  type OrderResult,
  type QuoteApplication,
  type QuoteCreate,
  type QuoteDetail,
  type QuoteEdit,
  type QuoteOrderCreate,
  type QuoteSummary,
} from '../../http/generated';
import { storeOrder } from '../orders/queries';
import type { OnlineWrite } from '../useOnlineWrite';
import { storeQuote } from './queries';

interface QuoteRequest<Body> {
  quoteId: string;
  body: Body;
}

export const createQuoteWrite: OnlineWrite<QuoteCreate, QuoteDetail> = {
  invalidates: ['quotes', 'calls'],
  send: (body, request) => createQuote({ ...request, body }),
  storeResult: storeQuote,
};

export const editQuoteWrite: OnlineWrite<
  QuoteRequest<QuoteEdit>,
  QuoteDetail
> = {
  invalidates: ['quotes', 'calls', 'reports'],
  send: ({ quoteId, body }, request) =>
    editQuote({ ...request, path: { quote_id: quoteId }, body }),
  storeResult: storeQuote,
};

/** The input is the quote as the user saw it; the server refuses the change if its total differs. */
function createStatusWrite(
  changeStatus: typeof sendQuote | typeof approveQuote | typeof refuseQuote,
): OnlineWrite<QuoteSummary, QuoteDetail> {
  return {
    invalidates: ['quotes', 'reports'],
    send: ({ id, totalCents }, request) =>
      changeStatus({
        ...request,
        path: { quote_id: id },
        body: { expectedTotalCents: totalCents },
      }),
    storeResult: storeQuote,
  };
}

export const sendQuoteWrite = createStatusWrite(sendQuote);
export const approveQuoteWrite = createStatusWrite(approveQuote);
export const refuseQuoteWrite = createStatusWrite(refuseQuote);

export const createQuoteOrderWrite: OnlineWrite<
  QuoteRequest<QuoteOrderCreate>,
  OrderResult
> = {
  invalidates: ['quotes', 'orders', 'products', 'clients', 'calls', 'reports'],
  send: ({ quoteId, body }, request) =>
    createOrderFromQuote({ ...request, path: { quote_id: quoteId }, body }),
  storeResult: storeOrder,
};

export const applyQuoteWrite: OnlineWrite<
  QuoteRequest<QuoteApplication>,
  OrderResult
> = {
  invalidates: ['quotes', 'orders', 'products', 'finance'],
  send: ({ quoteId, body }, request) =>
    applyQuote({ ...request, path: { quote_id: quoteId }, body }),
  storeResult: storeOrder,
};
