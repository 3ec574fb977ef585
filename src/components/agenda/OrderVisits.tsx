import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderVisits } from '../../api/appointments/hooks';
import { useIsOrderOnServer } from '../../api/orders/hooks';
import { usePermission, useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { isActiveStatus } from '../../domain/orderStatus';
import type { OrderDetail } from '../../http/generated';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { VisitBadge } from './VisitBadge';
import { formatRangeDuration } from './visitTexts';

export function OrderVisits({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter(order.storeId);
  const { isConsolidated } = useStoreSelection();
  const visits = useOrderVisits(order.id);
  const isOnServer = useIsOrderOnServer(order.id);
  const canBook =
    usePermission('appointments.edit') &&
    isOnServer &&
    !isConsolidated &&
    isActiveStatus(order.status);
  if (visits.length === 0 && !canBook) {
    return null;
  }
  const bookAction = {
    label: t('agenda.book'),
    onPress: () =>
      navigation.navigate('NewAppointment', {
        client: { email: null, address: null, ...order.client },
        orderId: order.id,
        technicianId: order.technicianId ?? undefined,
      }),
  };
  return (
    <Section
      title={t('agenda.visits')}
      action={canBook ? bookAction : undefined}
    >
      {visits.length === 0 ? (
        <Text variant="secondary">{t('agenda.noOrderVisits')}</Text>
      ) : (
        <RowCard>
          {visits.map(visit => (
            <ListRow
              key={visit.id}
              title={formatDateTime(visit.startAt)}
              subtitle={`${visit.userName} · ${formatRangeDuration(t, visit)}`}
              trailing={<VisitBadge visit={visit} />}
              onPress={() =>
                navigation.navigate('Visit', { appointmentId: visit.id })
              }
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}
