import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../auth/useFormatter';

/** Words the last covered day of a warranty, a `YYYY-MM-DD` string, as running or ended. */
export function useWarrantyText(
  storeId?: string,
): (warrantyUntil: string) => string {
  const { t } = useTranslation();
  const { formatDay, getToday } = useFormatter(storeId);
  return warrantyUntil =>
    t(warrantyUntil < getToday() ? 'warranty.ended' : 'warranty.until', {
      day: formatDay(warrantyUntil, {
        month: 'short',
        day: 'numeric',
        year: 'numeric',
      }),
    });
}
