import CircleX from 'lucide-react-native/icons/circle-x';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { changeStatusMutation } from '../../api/orders/mutations';
import { createOrderTarget } from '../../api/orders/orderMutation';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useFormatter } from '../../auth/useFormatter';
import { useRunAction } from '../../components/errors';
import {
  useConfirmation,
  type Confirmation,
} from '../../components/ui/Confirmation';
import { useToast } from '../../components/ui/Toast';
import type { OrderDetail, OrderStatus } from '../../http/generated';

/** Returns the action that moves `order`. It confirms the two moves that cannot be undone. */
export function useChangeStatus(
  order: OrderDetail,
  openReport: () => void,
): (status: OrderStatus) => Promise<void> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const submitMutation = useSubmitMutation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runAction = useRunAction();

  const confirmations: Partial<Record<OrderStatus, Confirmation>> = {
    cancelled: {
      icon: CircleX,
      title: t('orders.cancelTitle'),
      message: t('orders.cancelMessage'),
      confirmLabel: t('orders.moves.cancelled'),
      cancelLabel: t('orders.keepOrder'),
      isDestructive: true,
    },
    delivered: {
      icon: PackageCheck,
      title: t('orders.deliverTitle', { client: order.client.name }),
      message: t('orders.deliverMessage', {
        total: formatMoney(order.totalCents),
      }),
      confirmLabel: t('orders.deliver'),
    },
  };

  return async status => {
    if (status === 'ready' && !order.report.locked) {
      showToast({ tone: 'warning', text: t('problems.report_not_locked') });
      openReport();
      return;
    }
    const confirmation = confirmations[status];
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    const expectedTotalCents =
      status === 'delivered' ? order.totalCents : undefined;
    const body = { status, expectedStatus: order.status, expectedTotalCents };
    await runAction(() =>
      submitMutation(changeStatusMutation, {
        ...createOrderTarget(order),
        body,
      }),
    );
  };
}
