import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelAppointmentWrite } from '../../../api/appointments/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { usePermission } from '../../../auth/session';
import { useRunAction } from '../../../components/errors';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/ui/ActionSheet';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { IconButton } from '../../../components/ui/IconButton';
import type { Visit } from '../../../domain/agenda';
import { useToggle } from '../../../state/useToggle';

/** Moves or cancels a scheduled visit. */
export function VisitMenu({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useToggle();
  const canEditAll = usePermission('appointments.edit');
  const cancelAppointment = useOnlineWrite(cancelAppointmentWrite);
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();

  async function cancelVisit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: CalendarX,
      title: t('agenda.cancelTitle'),
      message: t('agenda.cancelMessage', { name: visit.userName }),
      confirmLabel: t('agenda.cancel'),
      cancelLabel: t('agenda.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelAppointment(visit.id);
    }
  }

  const editAction: SheetAction = {
    label: t(canEditAll ? 'agenda.edit' : 'agenda.move'),
    icon: CalendarClock,
    onPress: () => navigation.navigate('EditAppointment', { visit }),
  };
  const cancelAction: SheetAction = {
    label: t('agenda.cancel'),
    icon: CalendarX,
    tone: 'danger',
    onPress: () => runAction(cancelVisit),
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={visit.client.name}
        actions={canEditAll ? [editAction, cancelAction] : [editAction]}
      />
    </>
  );
}
