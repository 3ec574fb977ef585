import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStockLevels, storeStockLevels } from '../../api/stock/stockLevels';
import { useAccount } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import type { StockLevel } from '../../http/generated';
import { useOfflineStore } from '../../offline/contexts';
import { useToast } from '../ui/Toast';

/** After each write that moves stock, caches the new balances and warns of the low ones. */
export function StockAlerts(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { stores } = useAccount();
  const { cache, lastWriteResult } = useOfflineStore();
  const showToast = useToast();

  const showAlert = useEffectEvent((lowLevels: StockLevel[]) => {
    const [level] = lowLevels;
    if (!level) {
      return;
    }
    const otherProductCount =
      new Set(lowLevels.map(({ productId }) => productId)).size - 1;
    const text =
      otherProductCount > 0
        ? t('stock.alertMany', { name: level.name, count: otherProductCount })
        : t('stock.alert', {
            name: level.name,
            qty: formatQuantity(level.qty),
            minQty: formatQuantity(level.minQty),
            store: stores.find(({ id }) => id === level.storeId)?.name,
          });
    showToast({ tone: 'warning', text });
  });

  // A subscription sees every result; React state would skip some while the queue replays.
  useEffect(
    () =>
      lastWriteResult.subscribe(() => {
        const levels = getStockLevels(lastWriteResult.getValue());
        if (levels.length > 0) {
          storeStockLevels(cache.queryClient, levels);
          showAlert(levels.filter(level => level.lowStock));
        }
      }),
    [cache, lastWriteResult],
  );

  return null;
}
