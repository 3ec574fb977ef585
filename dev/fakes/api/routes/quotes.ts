import { v4 as createUuid } from 'uuid';
import { addDays } from '../../../../src/domain/dates';
import { calculateTotal } from '../../../../src/domain/money';
import type { OrderResult, QuoteDetail } from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { buildClient, buildOrder, STORE_ID } from '../records';
import { Table } from '../Table';

/** The item summary and the totals follow from `items` and `discountCents`. */
export function buildQuote(fields: Partial<QuoteDetail> = {}): QuoteDetail {
  const createdAt = new Date().toISOString();
  const {
    client = buildClient(),
    discountCents = 0,
    items = [
      {
        id: createUuid(),
        kind: 'service',
        description: 'Bench labor',
        qty: 1,
        unitPriceCents: 10000,
      },
    ],
  } = fields;
  return {
    id: createUuid(),
    number: 1,
    storeId: STORE_ID,
    clientId: client.id,
    client,
    callId: null,
    sourceOrderId: null,
    sourceOrderNumber: null,
    orderId: null,
    orderNumber: null,
    equipment: null,
    status: 'draft',
    statusChangedAt: createdAt,
    validUntil: addDays(createdAt.slice(0, 10), 15),
    createdAt,
    activity: [],
    items,
    discountCents,
    ...fields,
    firstItemDescription: items[0]?.description ?? null,
    itemCount: items.length,
    subtotalCents: calculateTotal(items),
    totalCents: calculateTotal(items) - discountCents,
  };
}

export function createQuoteRoutes(
  initialQuotes: QuoteDetail[] = [],
): FakeRoutes {
  const quotes = new Table<QuoteDetail>();
  initialQuotes.forEach(quote => quotes.insert(quote));

  function linkOrder(quoteId: string, orderId: string): OrderResult {
    const { totalCents } = quotes.update(quoteId, { orderId, orderNumber: 1 });
    return {
      ...buildOrder({ id: orderId, quoteId, totalCents }),
      stockLevels: [],
    };
  }

  return {
    listQuotes: () => quotes.getPage(),
    getQuote: ({ path }) => quotes.get(path.quote_id),
    createQuote: ({ body }) =>
      quotes.insert(buildQuote({ ...body, number: quotes.list().length + 1 })),
    editQuote: ({ path, body }) =>
      quotes.insert(
        buildQuote({ ...quotes.get(path.quote_id), ...body.changes }),
      ),
    sendQuote: ({ path }) => quotes.update(path.quote_id, { status: 'sent' }),
    approveQuote: ({ path }) =>
      quotes.update(path.quote_id, { status: 'approved' }),
    refuseQuote: ({ path }) =>
      quotes.update(path.quote_id, { status: 'refused' }),
    createOrderFromQuote: ({ path, body }) => linkOrder(path.quote_id, body.id),
    applyQuote: ({ path }) =>
      linkOrder(path.quote_id, quotes.get(path.quote_id).sourceOrderId!),
  };
}
