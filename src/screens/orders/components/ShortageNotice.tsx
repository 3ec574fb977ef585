import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemStock } from '../../../components/items/useItemStock';
import { Notice } from '../../../components/ui/Notice';
import { STATUS_MOVES } from '../../../domain/orderStatus';
import type { OrderDetail, OrderStatus } from '../../../http/generated';
import { useCanEditOrder } from '../useCanEditOrder';

/** Suggests `awaiting_part` while a part is above the stock balance, also before its reservation has synced. */
export function ShortageNotice({
  order,
  onChangeStatus,
}: {
  order: OrderDetail;
  onChangeStatus(status: OrderStatus): void;
}): ReactNode {
  const { t } = useTranslation();
  const canAwaitPart =
    useCanEditOrder(order) &&
    STATUS_MOVES[order.status].includes('awaiting_part');
  const getItemStock = useItemStock(order.items);
  const shortItems = order.items.filter(item => getItemStock(item).hasShortage);
  if (shortItems.length === 0) {
    return null;
  }
  const parts = shortItems.map(item => item.description).join('; ');
  const action = {
    label: t('orders.moves.awaiting_part'),
    onPress: () => onChangeStatus('awaiting_part'),
  };
  return (
    <Notice
      text={t('orders.shortage', { parts })}
      action={canAwaitPart ? action : undefined}
    />
  );
}
