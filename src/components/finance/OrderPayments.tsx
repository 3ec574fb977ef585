import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createOrderPaymentsQuery } from '../../api/finance/queries';
import { settleEntryWrite, takeDepositWrite } from '../../api/finance/writes';
import { useIsOrderOnServer } from '../../api/orders/hooks';
import { useStoreQuery } from '../../api/useStoreQuery';
import { usePermission } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { isOutstanding } from '../../domain/financeEntries';
import { isActiveStatus } from '../../domain/orderStatus';
import type {
  OrderDetail,
  OrderPayments as Payments,
} from '../../http/generated';
import { useToggle } from '../../state/useToggle';
import { getErrorText } from '../errors';
import { Button } from '../ui/Button';
import { Card, RowCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Detail, DetailGrid, Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { DepositSheet } from './DepositSheet';
import { EntryRow } from './EntryRow';
import { SettleSheet, useSettleSheet } from './SettleSheet';
import { UnconfirmedWriteCard } from './UnconfirmedWrite';
import { useCanEditFinance } from './useCanEditFinance';
import { useDeliveryOffer } from './useDeliveryOffer';

/** What the client has paid for `order`. A technician sees none of it. */
export function OrderPayments({ order }: { order: OrderDetail }): ReactNode {
  const canView = usePermission('receivables.view');
  const isOnServer = useIsOrderOnServer(order.id);
  return canView && isOnServer && <PaymentsSection order={order} />;
}

function PaymentsSection({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEditFinance();
  const {
    data: payments,
    error,
    refetch,
  } = useStoreQuery(createOrderPaymentsQuery(order.id));
  const entries = payments?.entries ?? [];
  const { openSheet, sheetProps } = useSettleSheet(entries);
  useDeliveryOffer(
    order.id,
    (canEdit && payments?.receivableId) || null,
    openSheet,
  );

  if (order.status === 'cancelled' && entries.length === 0) {
    return null;
  }
  const saleId = payments?.saleId;
  const saleAction = saleId
    ? {
        label: t('finance.order.viewSale'),
        onPress: () => navigation.navigate('SaleDetail', { saleId }),
      }
    : undefined;
  return (
    <Section title={t('finance.payments')} action={saleAction}>
      <UnconfirmedWriteCard definition={takeDepositWrite} />
      <UnconfirmedWriteCard definition={settleEntryWrite} />
      {payments && (
        <BalanceCard order={order} payments={payments} onSettle={openSheet} />
      )}
      {!payments &&
        (error ? (
          <Notice
            tone="neutral"
            text={getErrorText(t, error)}
            action={{ label: t('actions.retry'), onPress: refetch }}
          />
        ) : (
          <Skeleton cardCount={1} lineCount={2} />
        ))}
      {entries.length > 0 && (
        <RowCard>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} hidesParty />
          ))}
        </RowCard>
      )}
      <SettleSheet {...sheetProps} />
    </Section>
  );
}

interface BalanceCardProps {
  order: OrderDetail;
  payments: Payments;
  onSettle(entryId: string): void;
}

function BalanceCard({
  order,
  payments,
  onSettle,
}: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const canEdit = useCanEditFinance();
  const depositSheet = useToggle();
  const { paidCents, receivableId, refundCents } = payments;
  const isActive = isActiveStatus(order.status);
  // The order's own total includes the item changes that are still queued.
  const remainingCents = isActive
    ? Math.max(order.totalCents - paidCents, 0)
    : payments.remainingCents;
  const refund = payments.entries.find(
    entry => entry.kind === 'payable' && isOutstanding(entry),
  );
  return (
    <Card>
      <DetailGrid>
        <Detail label={t('finance.status.paid')}>
          {formatMoney(paidCents)}
        </Detail>
        <Detail label={t('finance.remaining')}>
          {formatMoney(remainingCents)}
        </Detail>
      </DetailGrid>
      {paidCents > 0 && remainingCents > 0 && (
        <ProgressBar
          color="success"
          progress={paidCents / (paidCents + remainingCents)}
          label={t('finance.status.paid')}
        />
      )}
      {refund && refundCents ? (
        <Notice
          icon={Undo2}
          text={t('finance.order.refundDue', {
            amount: formatMoney(refundCents),
          })}
          action={
            canEdit
              ? {
                  label: t('finance.order.payRefund'),
                  onPress: () => onSettle(refund.id),
                }
              : undefined
          }
        />
      ) : null}
      {canEdit && isActive && (
        <Button
          variant="tinted"
          isCompact
          icon={HandCoins}
          label={t('finance.deposit.action')}
          onPress={depositSheet.open}
        />
      )}
      {canEdit && receivableId && (
        <Button
          isCompact
          label={t('finance.settlement.action')}
          onPress={() => onSettle(receivableId)}
        />
      )}
      <DepositSheet
        isOpen={depositSheet.isOpen}
        onClose={depositSheet.close}
        order={order}
        remainingCents={remainingCents}
      />
    </Card>
  );
}
