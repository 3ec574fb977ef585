import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyWrite } from '../../api/finance/useMoneyWrite';
import { takeDepositWrite } from '../../api/finance/writes';
import { joinTexts } from '../../domain/texts';
import type { OrderDetail } from '../../http/generated';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { PaymentForm } from './PaymentForm';

interface DepositSheetProps extends SheetControl {
  order: OrderDetail;
  remainingCents: number;
}

export function DepositSheet({
  order,
  remainingCents,
  ...sheetProps
}: DepositSheetProps): ReactNode {
  const { t } = useTranslation();
  const { send, unconfirmed } = useMoneyWrite(takeDepositWrite);
  const orderName = joinTexts([
    order.client.name,
    t('orders.numbered', { number: order.number }),
  ]);
  return (
    <Sheet
      {...sheetProps}
      title={t('finance.deposit.action')}
      subtitle={orderName}
    >
      <PaymentForm
        type="deposit"
        remainingCents={remainingCents}
        targetName={orderName}
        unconfirmed={unconfirmed}
        onSend={(body, summary) => send({ orderId: order.id, body }, summary)}
        onDone={sheetProps.onClose}
      />
    </Sheet>
  );
}
