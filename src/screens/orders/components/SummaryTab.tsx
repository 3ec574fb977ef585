import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreCache } from '../../../api/StoreCache';
import { useFormatter } from '../../../auth/useFormatter';
import { OrderVisits } from '../../../components/agenda/OrderVisits';
import { ContactCard } from '../../../components/clients/ContactCard';
import { OrderOrigin } from '../../../components/clients/OrderOrigin';
import { ReadyMailOffer } from '../../../components/documents/ReadyMailOffer';
import { OrderPayments } from '../../../components/finance/OrderPayments';
import { OrderQuotes } from '../../../components/quotes/OrderQuotes';
import { OrderSignatures } from '../../../components/signatures/OrderSignatures';
import { StatusBadge } from '../../../components/StatusBadge';
import { ReadOnlyNotice } from '../../../components/stores/ReadOnlyNotice';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { TextColumn } from '../../../components/ui/largeText';
import { Notice } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/Screen';
import { Detail, DetailGrid } from '../../../components/ui/Section';
import { Divider, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { getEquipmentName, isOrderLate } from '../../../domain/orders';
import type { OrderDetail } from '../../../http/generated';
import { useCanEditOrder } from '../useCanEditOrder';
import { useChangeStatus } from '../useChangeStatus';
import { OrderActivity } from './OrderActivity';
import { ShortageNotice } from './ShortageNotice';
import { StatusChanger } from './StatusChanger';
import { StatusProgress } from './StatusProgress';

export interface OrderTabProps {
  order: OrderDetail;
  openReport(): void;
}

export function SummaryTab({ order, openReport }: OrderTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(order.storeId);
  const navigation = useNavigation();
  const cache = useStoreCache();
  const changeStatus = useChangeStatus(order, openReport);
  const needsReport =
    useCanEditOrder(order) &&
    order.status === 'in_repair' &&
    !order.report.locked;
  return (
    <ScrollContent onRefresh={() => cache.invalidate(['orders'])}>
      <ReadOnlyNotice storeId={order.storeId} />
      <Card>
        <Row align="flex-start" isWrapping>
          <TextColumn>
            <Text variant="barTitle">{getEquipmentName(order.equipment)}</Text>
          </TextColumn>
          <StatusChanger order={order} onChange={changeStatus} />
        </Row>
        <Text color="neutral" selectable>
          {order.fault}
        </Text>
        <StatusProgress status={order.status} />
        <Divider />
        <DetailGrid>
          <Detail label={t('orders.fields.dueAt')}>
            <Text
              variant="value"
              color={isOrderLate(order, new Date()) ? 'error' : 'text'}
            >
              {order.dueAt
                ? formatDateTime(order.dueAt)
                : t('orders.noDueDate')}
            </Text>
          </Detail>
          <Detail label={t('orders.fields.priority')}>
            <StatusBadge
              status={order.priority}
              label={t(`orders.priority.${order.priority}`)}
            />
          </Detail>
          <Detail label={t('orders.fields.technicianId')}>
            {order.technicianName && (
              <Avatar name={order.technicianName} size={26} />
            )}
            <Text variant="value">
              {order.technicianName ?? t('orders.unassigned')}
            </Text>
          </Detail>
          <Detail
            label={t(
              order.equipment.serial ? 'equipment.serial' : 'equipment.type',
            )}
          >
            {order.equipment.serial ?? order.equipment.type}
          </Detail>
        </DetailGrid>
      </Card>
      <ContactCard
        name={order.client.name}
        phone={order.client.phone}
        onPress={() =>
          navigation.navigate('ClientRecord', { clientId: order.clientId })
        }
      />
      <OrderOrigin order={order} />
      <ReadyMailOffer order={order} />
      <ShortageNotice order={order} onChangeStatus={changeStatus} />
      {order.stalled && (
        <Notice
          tone="neutral"
          icon={Hourglass}
          text={t('orders.stalledSince', {
            time: formatDateTime(order.statusChangedAt),
          })}
        />
      )}
      {needsReport && (
        <Notice
          icon={Lock}
          text={t('problems.report_not_locked')}
          action={{ label: t('actions.open'), onPress: openReport }}
        />
      )}
      <OrderSignatures order={order} />
      <OrderQuotes order={order} />
      <OrderPayments order={order} />
      <OrderVisits order={order} />
      <OrderActivity order={order} />
    </ScrollContent>
  );
}
