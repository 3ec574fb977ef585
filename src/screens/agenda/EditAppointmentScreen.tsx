import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editAppointmentWrite } from '../../api/appointments/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { usePermission } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { formatRangeDuration } from '../../components/agenda/visitTexts';
import { FormMemberField } from '../../components/form/FormMemberField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useSaveEdit } from '../../components/form/useSaveEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { Card } from '../../components/ui/Card';
import { countMinutes, createTimeRange } from '../../domain/agenda';
import { joinTexts } from '../../domain/texts';
import type { AppointmentRead } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { SlotFields } from './components/SlotFields';
import {
  createAppointmentEdit,
  editAppointmentSchema,
  type AppointmentFields,
} from './visitForms';

/** A technician can change only the times. */
export function EditAppointmentScreen({
  navigation,
  route,
}: ScreenProps<'EditAppointment'>): ReactNode {
  const { visit: original } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const canEditAll = usePermission('appointments.edit');
  const editAppointment = useOnlineWrite(editAppointmentWrite);
  const form = useZodForm(editAppointmentSchema, {
    userId: original.userId,
    startAt: original.startAt,
    durationMinutes: countMinutes(original),
    instructions: original.instructions ?? '',
  });
  const userId = useWatch({ control: form.control, name: 'userId' });
  const saveEdit = useSaveEdit<AppointmentFields, AppointmentRead>({
    original,
    buildEdit: createAppointmentEdit,
    send: edit => editAppointment({ appointmentId: original.id, edit }),
    describeConflict: current =>
      joinTexts([
        formatDateTime(current.startAt),
        formatRangeDuration(t, current),
        current.userName,
        current.instructions,
      ]),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t(canEditAll ? 'agenda.edit' : 'agenda.move')}
      subtitle={original.client.name}
      submitLabel={t('actions.saveChanges')}
      onSubmit={({ startAt, durationMinutes, ...fields }) =>
        saveEdit({ ...fields, ...createTimeRange(startAt, durationMinutes) })
      }
    >
      <Card>
        {canEditAll && (
          <FormMemberField
            form={form}
            name="userId"
            label={t('agenda.fields.technician')}
          />
        )}
        <SlotFields
          form={form}
          startLabel={t('agenda.fields.start')}
          userId={userId}
          appointmentId={original.id}
        />
      </Card>
      {canEditAll && (
        <Card>
          <FormTextField
            form={form}
            name="instructions"
            label={t('agenda.fields.instructions')}
            placeholder={t('agenda.instructionsPlaceholder')}
            multiline
          />
        </Card>
      )}
    </FormScreen>
  );
}
