import { z } from 'zod/v3';
import { positiveCents, type Schema } from '../../domain/validation';
import type { PaymentMethod, SettlementCreate } from '../../http/generated';

export type Payment = Omit<SettlementCreate, 'id'>;
export type PaymentValues = Omit<Payment, 'amountCents'> & {
  amountCents: number | null;
};

export function createPaymentSchema(
  maxCents: number,
  today: string,
): Schema<Payment, PaymentValues> {
  return z.object({
    amountCents: positiveCents.refine(
      cents => cents <= maxCents,
      'amount_exceeds_remaining',
    ),
    method: z.custom<PaymentMethod>(),
    at: z.string().refine(day => day <= today, 'date_in_future'),
  });
}
