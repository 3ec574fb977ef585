import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { STATUS_MOVES } from '../../../domain/orderStatus';
import type { OrderDetail, OrderStatus } from '../../../http/generated';
import { useCanEditOrder } from '../useCanEditOrder';

/** Suggests `awaiting_part` while a part is above the stock balance. */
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
  if (!order.hasShortage) {
    return null;
  }
  const parts = order.items
    .filter(item => item.hasShortage)
    .map(item => item.description)
    .join('; ');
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
