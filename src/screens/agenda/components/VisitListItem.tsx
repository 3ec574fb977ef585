import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native/core';
import { useAccount } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { VisitBadge } from '../../../components/agenda/VisitBadge';
import { VisitStepButton } from '../../../components/agenda/VisitStepButton';
import {
  formatRangeDuration,
  getTechnicianFirstName,
} from '../../../components/agenda/visitTexts';
import { PendingBadge } from '../../../components/StatusBadge';
import { useConsolidatedStoreName } from '../../../components/stores/ReadOnlyNotice';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row, WrapCell } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Visit } from '../../../domain/agenda';
import { getEquipmentName } from '../../../domain/orders';
import { DirectionsButton } from './DirectionsButton';

const TIME_COLUMN_WIDTH = 72;
const MAX_TIME_COLUMN_SCALE = 1.4;

interface VisitListItemProps {
  visit: Visit;
  isNext: boolean;
  /** Shows Directions and the visit's next step on the card. */
  hasActions: boolean;
}

export function VisitListItem({
  visit,
  isNext,
  hasActions,
}: VisitListItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const account = useAccount();
  const { formatTime } = useFormatter(visit.storeId);
  const storeName = useConsolidatedStoreName(visit.storeId);
  const { client, order } = visit;
  const time = formatTime(visit.startAt);
  const details = [
    visit.userId !== account.id && getTechnicianFirstName(visit),
    order && `#${order.number} · ${getEquipmentName(order.equipment)}`,
    storeName,
  ]
    .filter(Boolean)
    .join(' · ');
  const labelParts = [
    time,
    client.name,
    visit.outcome
      ? t(`agenda.outcomes.${visit.outcome}`)
      : t(`agenda.status.${visit.status}`),
    client.address,
    details,
    visit.hasOverlap && t('agenda.overlap'),
    visit.isPending && t('offline.pending'),
  ];
  return (
    <Row align="flex-start" gap="xs">
      <TimeColumn
        style={{
          width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_COLUMN_SCALE),
        }}
      >
        <Text variant="action">{time}</Text>
        <Text variant="label">{formatRangeDuration(t, visit)}</Text>
      </TimeColumn>
      <VisitCard>
        <Summary
          aria-label={labelParts.filter(Boolean).join(', ')}
          onPress={() =>
            navigation.navigate('Visit', { appointmentId: visit.id })
          }
        >
          <Row justify="space-between" gap="xs" isWrapping>
            <Text variant="value" numberOfLines={2}>
              {client.name}
            </Text>
            <VisitBadge visit={visit} isNext={isNext} />
          </Row>
          <Row gap="xs">
            <Icon icon={MapPin} isSmall />
            <Text variant="secondary" numberOfLines={2}>
              {client.address ?? t('agenda.noAddress')}
            </Text>
          </Row>
          {details ? (
            <Text variant="secondary" numberOfLines={2}>
              {details}
            </Text>
          ) : null}
          {(visit.hasOverlap || visit.isPending) && (
            <Row isWrapping>
              {visit.hasOverlap && (
                <Badge
                  tone="warning"
                  icon={TriangleAlert}
                  label={t('agenda.overlap')}
                />
              )}
              {visit.isPending && <PendingBadge />}
            </Row>
          )}
        </Summary>
        {hasActions && (
          <Actions isWrapping>
            {client.address && visit.status === 'scheduled' ? (
              <WrapCell>
                <DirectionsButton address={client.address} />
              </WrapCell>
            ) : null}
            <WrapCell>
              <VisitStepButton visit={visit} isCompact />
            </WrapCell>
          </Actions>
        )}
      </VisitCard>
    </Row>
  );
}

const TimeColumn = styled(Column)`
  padding-top: ${({ theme }) => theme.spacing.lg}px;
`;

const VisitCard = styled(Card)`
  flex: 1;
  gap: 0;
  padding: 0;
`;

const Summary = styled(Touchable)`
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.md}px
    ${({ theme }) => theme.spacing.lg}px;
`;

const Actions = styled(Row)`
  padding: 0 ${({ theme }) => theme.spacing.lg}px
    ${({ theme }) => theme.spacing.md}px;
`;
