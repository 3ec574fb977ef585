import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkInMutation } from '../../api/appointments/mutations';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useFormatter } from '../../auth/useFormatter';
import type { Visit } from '../../domain/agenda';
import { usePlatform } from '../../platform/services';
import { useRunAction } from '../errors';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { useToast } from '../ui/Toast';

type VisitStepButtonProps = { visit: Visit } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isCompact' | 'isFlexible'
>;

/** The next step of an open visit: Check in, then Check out. */
export function VisitStepButton({
  visit,
  ...buttonProps
}: VisitStepButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = usePlatform();
  const { getToday, formatDateTime } = useFormatter(visit.storeId);
  const submitMutation = useSubmitMutation();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const showToast = useToast();

  // A check-in cannot be undone, and one on another day is usually a mistake.
  function confirmOtherDay(): Promise<boolean> {
    return requestConfirmation({
      icon: MapPin,
      title: t('agenda.otherDayTitle'),
      message: t('agenda.otherDayMessage', {
        time: formatDateTime(visit.startAt),
      }),
      confirmLabel: t('agenda.checkIn'),
    });
  }

  async function checkIn(): Promise<void> {
    if (visit.day !== getToday() && !(await confirmOtherDay())) {
      return;
    }
    const coordinates = await location.getCoordinates();
    await submitMutation(checkInMutation, {
      appointmentId: visit.id,
      clientName: visit.client.name,
      coordinates,
    });
    showToast({
      text: t(
        coordinates
          ? 'agenda.checkInSaved'
          : 'agenda.checkInSavedWithoutLocation',
      ),
    });
  }

  return visit.status === 'scheduled' ? (
    <Button
      key="checkIn"
      {...buttonProps}
      label={t('agenda.checkIn')}
      onPress={() => runAction(checkIn)}
    />
  ) : (
    <Button
      key="checkOut"
      {...buttonProps}
      label={t('agenda.checkOut')}
      onPress={() => navigation.navigate('CheckOut', { visit })}
    />
  );
}
