import type { LineItem, QuoteStatus } from '../http/generated';
import { calculateTotal } from './money';

export const QUOTE_STATUSES: QuoteStatus[] = [
  'draft',
  'sent',
  'approved',
  'refused',
  'expired',
];

/** One less than an order holds, which leaves room for the discount line. */
export const MAX_QUOTE_ITEM_COUNT = 199;
export const DEFAULT_VALIDITY_DAYS = 15;

export interface QuotePricing {
  items: LineItem[];
  discountCents: number;
}

export function isQuoteDecided(status: QuoteStatus): boolean {
  return status === 'approved' || status === 'refused';
}

/** An order carries a discount as a line with a negative price; a quote has a field for it. */
export function convertOrderItems(orderItems: LineItem[]): QuotePricing {
  const discountLines = orderItems.filter(item => item.unitPriceCents < 0);
  return {
    items: orderItems
      .filter(item => item.unitPriceCents >= 0)
      .map(({ id, kind, productId, description, qty, unitPriceCents }) => ({
        id,
        kind,
        productId,
        description,
        qty,
        unitPriceCents,
      })),
    discountCents: Math.abs(calculateTotal(discountLines)),
  };
}
