import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { getStatusTone, StatusBadge } from '../../../components/StatusBadge';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Touchable } from '../../../components/ui/Touchable';
import { STATUS_MOVES } from '../../../domain/orderStatus';
import type { OrderDetail, OrderStatus } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { useCanEditOrder } from '../useCanEditOrder';
import { STATUS_ICONS } from './orderIcons';

export function StatusChanger({
  order,
  onChange,
}: {
  order: OrderDetail;
  onChange(status: OrderStatus): void;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useToggle();
  const canEdit = useCanEditOrder(order);
  const label = t(`orders.status.${order.status}`);
  return (
    <>
      <Target
        aria-label={`${t('orders.fields.status')}: ${label}`}
        disabled={!canEdit}
        onPress={sheet.open}
      >
        <StatusBadge
          status={order.status}
          label={label}
          trailingIcon={canEdit ? ChevronDown : undefined}
        />
      </Target>
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('orders.changeStatus')}
        actions={STATUS_MOVES[order.status].map(status => ({
          label: t(`orders.status.${status}`),
          description: t(`orders.statusHints.${status}`),
          icon: STATUS_ICONS[status],
          tone: getStatusTone(status),
          onPress: () => onChange(status),
        }))}
      />
    </>
  );
}

// The negative margin keeps the 44-point target from making the title row taller.
const Target = styled(Touchable)`
  min-height: ${({ theme }) => theme.size.target}px;
  margin: -${({ theme }) => theme.spacing.sm}px 0;
  justify-content: center;
`;
