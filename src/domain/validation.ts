/** Form rules that mirror the server's limits. Each message is a key under `validation` in the texts. */

import { z } from 'zod/v3';

export type Schema<Output, Input> = z.ZodType<Output, z.ZodTypeDef, Input>;

export const SHORT_TEXT_LENGTH = 200;
export const LONG_TEXT_LENGTH = 2000;
export const DOCUMENT_TEXT_LENGTH = 20_000;

export const optionalText = z.string().trim().max(SHORT_TEXT_LENGTH, 'tooLong');
export const requiredText = optionalText.min(1, 'required');
export const optionalLongText = z
  .string()
  .trim()
  .max(LONG_TEXT_LENGTH, 'tooLong');
export const requiredLongText = optionalLongText.min(1, 'required');

/** An empty field becomes null. */
export const nullableText = optionalText.transform(text => text || null);

export const requiredEmail = requiredText.regex(
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  'email',
);
export const nullableEmail = nullableText.pipe(requiredEmail.nullable());

/** The value of a money or quantity field: null when empty, NaN when unreadable. */
export function createNumberSchema(
  message: 'amount' | 'quantity',
): Schema<number, number | null> {
  return z
    .custom<number | null>(value => value !== null, 'required')
    .pipe(z.number({ message }));
}

export const requiredCents = createNumberSchema('amount');
export const positiveCents = requiredCents.refine(
  cents => cents > 0,
  'positive',
);
export const requiredQuantity = createNumberSchema('quantity');
export const positiveQuantity = requiredQuantity.refine(
  qty => qty > 0,
  'positive',
);

/** The value of a field that is filled by choosing a record. */
export function createChoiceSchema<Value>(): Schema<Value, Value | null> {
  return z.custom<Value>(value => value !== null, 'required') as Schema<
    Value,
    Value | null
  >;
}
