import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Total } from '../../../components/items/Total';
import { Button } from '../../../components/ui/Button';
import { Footer } from '../../../components/ui/Screen';
import { STATUS_MOVES } from '../../../domain/orderStatus';
import type { OrderDetail } from '../../../http/generated';
import { useCanEditOrder } from '../useCanEditOrder';
import { useChangeStatus } from '../useChangeStatus';

/** The total, and the order's next step as the one primary button. */
export function OrderFooter({
  order,
  openReport,
}: {
  order: OrderDetail;
  openReport(): void;
}): ReactNode {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus(order, openReport);
  const canEdit = useCanEditOrder(order);
  const [nextStatus] = STATUS_MOVES[order.status];
  return (
    <Footer>
      <Total cents={order.totalCents} />
      {canEdit && nextStatus && (
        <Button
          isFlexible
          label={t(
            order.status === 'awaiting_part'
              ? 'orders.resume'
              : `orders.moves.${nextStatus}`,
          )}
          onPress={() => changeStatus(nextStatus)}
        />
      )}
    </Footer>
  );
}
