import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { formatRangeDuration } from '../../../components/agenda/visitTexts';
import { Button } from '../../../components/ui/Button';
import { Card, RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useOpenUrl } from '../../../components/useOpenUrl';
import type { Visit } from '../../../domain/agenda';
import { createPositionUrl } from '../mapUrls';

/** The check-in, the check-out and the note. Renders nothing before the check-in. */
export function VisitRecord({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { formatDateTime } = useFormatter(visit.storeId);
  const {
    checkInAt,
    checkInLat,
    checkInLng,
    checkOutAt,
    nextAppointmentId,
    note,
    withoutLocation,
  } = visit;
  if (checkInAt === null) {
    return null;
  }
  return (
    <Section title={t('agenda.record')}>
      <RowCard>
        <ListRow
          title={t('agenda.checkedInAt', { time: formatDateTime(checkInAt) })}
          subtitle={t(
            withoutLocation ? 'agenda.withoutLocation' : 'agenda.withLocation',
          )}
          leading={
            withoutLocation ? (
              <IconTile icon={MapPinOff} tone="warning" />
            ) : (
              <IconTile icon={MapPin} tone="info" />
            )
          }
          trailing={
            checkInLat !== null &&
            checkInLng !== null && (
              <Button
                variant="link"
                label={t('agenda.map')}
                accessibilityLabel={t('agenda.openMap')}
                onPress={() =>
                  openUrl(createPositionUrl(checkInLat, checkInLng))
                }
              />
            )
          }
        />
        {checkOutAt !== null && (
          <ListRow
            title={t('agenda.checkedOutAt', {
              time: formatDateTime(checkOutAt),
            })}
            subtitle={t('agenda.timeOnSite', {
              duration: formatRangeDuration(t, {
                startAt: checkInAt,
                endAt: checkOutAt,
              }),
            })}
            leading={<IconTile icon={LogOut} tone="success" />}
          />
        )}
        {nextAppointmentId !== null && (
          <ListRow
            title={t('agenda.openNextVisit')}
            leading={<IconTile icon={CalendarClock} tone="warning" />}
            onPress={() =>
              navigation.navigate('Visit', { appointmentId: nextAppointmentId })
            }
          />
        )}
      </RowCard>
      {note ? (
        <Card>
          <Column gap="xs">
            <Text variant="label">{t('agenda.fields.note')}</Text>
            <Text selectable>{note}</Text>
          </Column>
        </Card>
      ) : null}
    </Section>
  );
}
