import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextVisit } from '../../api/appointments/hooks';
import { useAccount, useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { VisitStepButton } from './VisitStepButton';
import { getTechnicianFirstName } from './visitTexts';

/** Renders nothing if no visit is left this week or the next. */
export function NextVisit(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { isConsolidated } = useStoreSelection();
  const { visit, isCurrent } = useNextVisit();
  const { getToday, formatTime, formatDateTime } = useFormatter(visit?.storeId);
  if (!visit) {
    return null;
  }
  const time =
    visit.day === getToday()
      ? formatTime(visit.startAt)
      : formatDateTime(visit.startAt);
  const details = [
    visit.client.address,
    visit.userId !== account.id && getTechnicianFirstName(visit),
    visit.isPending && t('offline.pending'),
  ];
  const hasStep = isCurrent && !isConsolidated;
  return (
    <Section
      title={t(
        visit.status === 'checked_in'
          ? 'agenda.currentVisit'
          : 'agenda.nextVisit',
      )}
      action={{
        label: t('tabs.Agenda'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Agenda' }),
      }}
    >
      <RowCard>
        <Row>
          <Column isFlexible>
            <ListRow
              title={`${time} · ${visit.client.name}`}
              subtitle={details.filter(Boolean).join(' · ')}
              leading={<IconTile icon={MapPin} tone="info" />}
              trailing={hasStep ? null : undefined}
              onPress={() =>
                navigation.navigate('Visit', { appointmentId: visit.id })
              }
            />
          </Column>
          {hasStep && (
            <VisitStepButton visit={visit} variant="tinted" isCompact />
          )}
        </Row>
      </RowCard>
    </Section>
  );
}
