import type { TFunction } from 'i18next';
import { joinTexts } from '../../domain/texts';
import type { FinanceEntryRead } from '../../http/generated';

/** What the entry is for. Only a manual entry has a description of its own. */
export function getEntryDescription(
  t: TFunction,
  entry: FinanceEntryRead,
): string {
  const origin =
    entry.orderNumber === null
      ? t('sales.numbered', { number: entry.saleNumber })
      : t('orders.numbered', { number: entry.orderNumber });
  switch (entry.source) {
    case 'manual':
      return joinTexts([
        entry.description,
        entry.installmentCount > 1 &&
          t('finance.installmentOf', {
            number: entry.installmentNumber,
            total: entry.installmentCount,
          }),
      ]);
    case 'deposit':
    case 'refund':
      return joinTexts([t(`finance.sources.${entry.source}`), origin]);
    default:
      return origin;
  }
}

/** The other party if there is one, with the description under it; else the description alone. */
export function getEntryHeading(
  t: TFunction,
  entry: FinanceEntryRead,
): { title: string; subtitle?: string } {
  const party = entry.clientName ?? entry.counterparty;
  const description = getEntryDescription(t, entry);
  return party
    ? { title: party, subtitle: description }
    : { title: description };
}
