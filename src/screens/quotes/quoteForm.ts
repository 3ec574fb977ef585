import { z } from 'zod/v3';
import type { ChosenClient } from '../../components/clients/ClientPicker';
import { lineItemsSchema } from '../../components/items/FormItemsCard';
import { createEdit, type Edit } from '../../domain/edits';
import { calculateTotal } from '../../domain/money';
import { MAX_QUOTE_ITEM_COUNT } from '../../domain/quotes';
import {
  createChoiceSchema,
  requiredCents,
  type Schema,
} from '../../domain/validation';

const quoteFieldsSchema = z.object({
  client: createChoiceSchema<ChosenClient>(),
  items: lineItemsSchema
    .refine(items => items.length > 0, 'quote_empty')
    .refine(items => items.length <= MAX_QUOTE_ITEM_COUNT, 'quoteItemCount'),
  discountCents: requiredCents.nullable().transform(cents => cents ?? 0),
  validUntil: z.string(),
});

export type QuoteValues = z.input<typeof quoteFieldsSchema>;
export type QuoteOutput = z.output<typeof quoteFieldsSchema>;

/** `today` is the store's current day. */
export function createQuoteSchema(
  today: string,
): Schema<QuoteOutput, QuoteValues> {
  return quoteFieldsSchema
    .refine(
      ({ items, discountCents }) => discountCents <= calculateTotal(items),
      { path: ['discountCents'], message: 'discount_exceeds_subtotal' },
    )
    .refine(({ validUntil }) => validUntil >= today, {
      path: ['validUntil'],
      message: 'quoteValidity',
    });
}

export type QuoteTerms = Omit<QuoteOutput, 'client'>;

export function createQuoteEdit(
  original: QuoteTerms,
  { items, discountCents, validUntil }: QuoteTerms,
): Edit<QuoteTerms> {
  // The form holds a copy of the items, and `createEdit` compares by identity.
  const hasSameItems = JSON.stringify(items) === JSON.stringify(original.items);
  return createEdit(original, {
    items: hasSameItems ? original.items : items,
    discountCents,
    validUntil,
  });
}
