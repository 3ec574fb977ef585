import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisit } from '../../api/appointments/hooks';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { VisitBadge } from '../../components/agenda/VisitBadge';
import { VisitStepButton } from '../../components/agenda/VisitStepButton';
import {
  formatRangeDuration,
  formatTimeRange,
} from '../../components/agenda/visitTexts';
import { AppScreen } from '../../components/AppScreen';
import { ContactCard } from '../../components/clients/ContactCard';
import { QueryView } from '../../components/QueryView';
import { VisitSignature } from '../../components/signatures/VisitSignature';
import { PendingBadge } from '../../components/StatusBadge';
import { ReadOnlyNotice } from '../../components/stores/ReadOnlyNotice';
import { Avatar } from '../../components/ui/Avatar';
import { Card, RowCard } from '../../components/ui/Card';
import { Icon, IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Footer, ScrollContent } from '../../components/ui/Screen';
import { Detail, DetailGrid } from '../../components/ui/Section';
import { Column, Divider, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { isVisitOpen, type Visit } from '../../domain/agenda';
import { getEquipmentName } from '../../domain/orders';
import { capitalizeText } from '../../domain/texts';
import type { ScreenProps } from '../../types/routes';
import { DirectionsButton } from './components/DirectionsButton';
import { OverlapNotice } from './components/SlotFields';
import { VisitMenu } from './components/VisitMenu';
import { VisitRecord } from './components/VisitRecord';

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactNode {
  const { t } = useTranslation();
  const { isConsolidated } = useStoreSelection();
  const query = useVisit(route.params.appointmentId);
  const visit = query.data;
  const { formatDay } = useFormatter(visit?.storeId);
  return (
    <AppScreen
      title={t('agenda.visit')}
      subtitle={
        visit &&
        capitalizeText(
          formatDay(visit.day, {
            weekday: 'long',
            month: 'long',
            day: 'numeric',
          }),
        )
      }
      trailing={
        visit?.isPending ? (
          <PendingBadge />
        ) : (
          visit?.status === 'scheduled' &&
          !isConsolidated && <VisitMenu visit={visit} />
        )
      }
    >
      <QueryView query={query}>
        {data => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <VisitDetails visit={data} />
            </ScrollContent>
            {isVisitOpen(data) && !isConsolidated && (
              <Footer>
                <VisitStepButton visit={data} isFlexible />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}

function VisitDetails({ visit }: { visit: Visit }): ReactNode {
  const navigation = useNavigation();
  const { id, userId, startAt, endAt, client, order } = visit;
  return (
    <>
      <ReadOnlyNotice storeId={visit.storeId} />
      {visit.hasOverlap && (
        <OverlapNotice slot={{ userId, startAt, endAt, excludeId: id }} />
      )}
      <VisitSummary visit={visit} />
      <ContactCard
        name={client.name}
        phone={client.phone}
        onPress={() =>
          navigation.navigate('ClientRecord', { clientId: client.id })
        }
      />
      {order && (
        <RowCard>
          <ListRow
            title={`#${order.number} · ${getEquipmentName(order.equipment)}`}
            subtitle={order.fault}
            leading={<IconTile icon={Wrench} />}
            onPress={() =>
              navigation.navigate('OrderDetail', { orderId: order.id })
            }
          />
        </RowCard>
      )}
      <VisitRecord visit={visit} />
      {visit.checkInAt !== null && (
        <VisitSignature
          appointmentId={id}
          orderId={visit.orderId}
          storeId={visit.storeId}
          clientName={client.name}
        />
      )}
    </>
  );
}

function VisitSummary({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(visit.storeId);
  const { address } = visit.client;
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="barTitle">{formatTimeRange(formatter, visit)}</Text>
        <VisitBadge visit={visit} />
      </Row>
      <Row>
        <Icon icon={MapPin} color="primary" />
        <Text isFlexible selectable color={address ? 'text' : 'secondaryText'}>
          {address ?? t('agenda.noAddress')}
        </Text>
      </Row>
      {address && isVisitOpen(visit) ? (
        <DirectionsButton address={address} />
      ) : null}
      <Divider />
      <DetailGrid>
        <Detail label={t('agenda.fields.technician')}>
          <Avatar name={visit.userName} size={26} />
          <Text variant="value">{visit.userName}</Text>
        </Detail>
        <Detail label={t('agenda.fields.duration')}>
          {formatRangeDuration(t, visit)}
        </Detail>
      </DetailGrid>
      {visit.instructions ? (
        <Column gap="xs">
          <Text variant="label">{t('agenda.fields.instructions')}</Text>
          <Text selectable>{visit.instructions}</Text>
        </Column>
      ) : null}
    </Card>
  );
}
