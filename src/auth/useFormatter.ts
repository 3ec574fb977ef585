import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useSession } from './session';

/**
 * Formats in the user's language, the company's currency and a store's time zone.
 * Pass a record's `storeId` for its dates, since the consolidated view mixes stores.
 */
export function useFormatter(storeId?: string): Formatter {
  const { t, i18n } = useTranslation();
  const { account, storeId: selectedStoreId } = useSession();
  const store =
    account.stores.find(({ id }) => id === (storeId ?? selectedStoreId)) ??
    account.stores[0];
  const { currency } = account.company;
  const timeZone = store?.timeZone ?? 'UTC';
  return useMemo(
    () => createFormatter(t, i18n.language, currency, timeZone),
    [t, i18n.language, currency, timeZone],
  );
}
