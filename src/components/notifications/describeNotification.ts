import type { TFunction } from 'i18next';
import type { NotificationRead } from '../../http/generated';
import type { Formatter } from '../../i18n/formatter';

export function describeNotification(
  { kind, details, storeName }: NotificationRead,
  t: TFunction,
  formatter: Formatter,
): { title: string; body: string } {
  const values = {
    ...details,
    storeName,
    qty: formatter.formatQuantity(details.qty ?? 0),
    minQty: formatter.formatQuantity(details.minQty ?? 0),
    total: formatter.formatMoney(details.totalCents ?? 0),
  };
  return {
    title: t(`inbox.${kind}.title`, values),
    body: t(`inbox.${kind}.body`, values),
  };
}
