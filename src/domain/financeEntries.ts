import type {
  EntryStatus,
  FinanceEntryRead,
  PaymentMethod,
} from '../http/generated';

export const MAX_INSTALLMENT_COUNT = 60;

export const PAYMENT_METHODS: PaymentMethod[] = [
  'cash',
  'card',
  'transfer',
  'instant_payment',
];

export const OUTSTANDING_STATUSES: EntryStatus[] = [
  'open',
  'partial',
  'overdue',
];

export function isOutstanding({
  status,
}: Pick<FinanceEntryRead, 'status'>): boolean {
  return OUTSTANDING_STATUSES.includes(status);
}

export function isVoidable(entry: FinanceEntryRead): boolean {
  return (
    entry.source === 'manual' && isOutstanding(entry) && entry.paidCents === 0
  );
}

export interface InstallmentGroup {
  count: number;
  amountCents: number;
}

/** Previews the server's split, in which the first installments take one more cent each. */
export function groupInstallments(
  amountCents: number,
  installmentCount: number,
): InstallmentGroup[] {
  const remainder = amountCents % installmentCount;
  const baseCents = (amountCents - remainder) / installmentCount;
  return [
    { count: remainder, amountCents: baseCents + 1 },
    { count: installmentCount - remainder, amountCents: baseCents },
  ].filter(group => group.count > 0);
}
