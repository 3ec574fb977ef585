import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import type { WithPending } from '../../api/orders/hooks';
import { useAccount } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { countDaysBetween, getLocalDay } from '../../domain/dates';
import {
  getEquipmentName,
  isOrderLate,
  UNSYNCED_NUMBER,
} from '../../domain/orders';
import type { OrderSummary } from '../../http/generated';
import type { Formatter } from '../../i18n/formatter';
import { PendingBadge, StatusBadge } from '../StatusBadge';
import { useConsolidatedStoreName } from '../stores/ReadOnlyNotice';
import { Avatar } from '../ui/Avatar';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TextColumn, useHasLargeText } from '../ui/largeText';
import { Divider, Row, WrapCell } from '../ui/Stack';
import { Text } from '../ui/Text';

export function renderOrderListItem(
  order: WithPending<OrderSummary>,
): ReactElement {
  return <OrderListItem key={order.id} order={order} />;
}

const OrderListItem = memo(function OrderCard({
  order,
}: {
  order: WithPending<OrderSummary>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter(order.storeId);
  const storeName = useConsolidatedStoreName(order.storeId);
  const hasLargeText = useHasLargeText();
  const isMine = useAccount().id === order.technicianId;
  const isNew = order.number === UNSYNCED_NUMBER;
  const isLate = isOrderLate(order, new Date());
  const BadgeArea = hasLargeText ? WrapCell : TextColumn;
  const dueColor = isLate ? 'error' : 'secondaryText';

  return (
    <CompactCard
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row isWrapping>
        <Text variant="section">
          {isNew ? t('orders.unnumbered') : `#${order.number}`}
        </Text>
        <TextColumn>
          <Text variant="secondary" numberOfLines={1}>
            {storeName
              ? `${storeName} · ${order.client.name}`
              : order.client.name}
          </Text>
        </TextColumn>
        {isNew ? (
          <PendingBadge />
        ) : (
          <StatusBadge
            status={order.status}
            label={t(`orders.status.${order.status}`)}
          />
        )}
      </Row>
      <Text color="secondaryText" numberOfLines={hasLargeText ? 3 : 1}>
        <Text variant="value">{getEquipmentName(order.equipment)}</Text> ·{' '}
        {order.fault}
      </Text>
      <Divider />
      <Row isWrapping>
        <BadgeArea>
          <Row isWrapping>
            <StatusBadge
              status={order.priority}
              label={t(`orders.priority.${order.priority}`)}
            />
            {order.dueAt && (
              <Row gap="xs">
                <Icon icon={Clock} color={dueColor} isSmall />
                <Text variant="secondary" color={dueColor}>
                  {formatDueDate(order.dueAt, isLate, t, formatter)}
                </Text>
              </Row>
            )}
            {order.stalled && !isLate && (
              <StatusBadge status="stalled" label={t('orders.stalled')} />
            )}
            {order.isPending && !isNew && <PendingBadge />}
          </Row>
        </BadgeArea>
        <Row>
          {order.technicianName && (
            <Avatar name={order.technicianName} size={26} />
          )}
          <Text
            variant="secondary"
            color={order.technicianName ? 'text' : 'secondaryText'}
            numberOfLines={1}
          >
            {isMine
              ? t('orders.you')
              : order.technicianName?.split(' ')[0] ?? t('orders.unassigned')}
          </Text>
        </Row>
      </Row>
    </CompactCard>
  );
});

function formatDueDate(
  dueAt: string,
  isLate: boolean,
  t: TFunction,
  formatter: Formatter,
): string {
  const dueDay = getLocalDay(dueAt, formatter.timeZone);
  const daysLate = countDaysBetween(dueDay, formatter.getToday());
  if (isLate && daysLate > 0) {
    return t('orders.daysLate', { count: daysLate });
  }
  return daysLate === 0
    ? formatter.formatDateTime(dueAt)
    : formatter.formatRelativeDay(dueDay);
}

const CompactCard = styled(TouchableCard)`
  gap: 7px;
  padding-top: 14px;
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
