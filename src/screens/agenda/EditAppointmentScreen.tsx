import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { editAppointmentWrite } from '../../api/appointments/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { usePermission } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { formatDuration } from '../../components/agenda/visitTexts';
import { FormMemberField } from '../../components/form/FormMemberField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Card } from '../../components/ui/Card';
import { countMinutes, createTimeRange } from '../../domain/agenda';
import { createEdit, hasChanges, rebaseEdit } from '../../domain/edits';
import { getProblem } from '../../http/ApiError';
import type { AppointmentChanges, AppointmentRead } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { SlotFields } from './components/SlotFields';
import { editAppointmentSchema } from './visitForms';

/** A technician can change only the times. */
export function EditAppointmentScreen({
  navigation,
  route,
}: ScreenProps<'EditAppointment'>): ReactNode {
  // The visit as the user saw it when the form opened.
  const { visit: original } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const canEditAll = usePermission('appointments.edit');
  const editAppointment = useOnlineWrite(editAppointmentWrite);
  // The server's version from a conflict, once the form has shown it.
  const conflictingVisit = useRef<AppointmentRead>(null);
  const form = useZodForm(editAppointmentSchema, {
    userId: original.userId,
    startAt: original.startAt,
    durationMinutes: countMinutes(original),
    instructions: original.instructions ?? '',
  });
  const userId = useWatch({ control: form.control, name: 'userId' });

  function showConflict(current: AppointmentRead): void {
    conflictingVisit.current = current;
    const serverText = [
      formatDateTime(current.startAt),
      formatDuration(t, current),
      current.userName,
      current.instructions,
    ]
      .filter(Boolean)
      .join(' · ');
    form.setError('root', { message: t('form.conflict', { serverText }) });
  }

  async function saveChanges({
    startAt,
    durationMinutes,
    ...fields
  }: z.output<typeof editAppointmentSchema>): Promise<void> {
    const isMoved =
      startAt !== original.startAt ||
      durationMinutes !== countMinutes(original);
    // A move sends both times, so that it cannot merge with another user's move.
    const edit = rebaseEdit<AppointmentChanges>(
      {
        changes: {
          ...createEdit(original, fields).changes,
          ...(isMoved && createTimeRange(startAt, durationMinutes)),
        },
        expected: {},
      },
      conflictingVisit.current ?? original,
    );
    try {
      if (hasChanges(edit)) {
        await editAppointment({ appointmentId: original.id, edit });
      }
      navigation.goBack();
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'edit_conflict') {
        throw error;
      }
      showConflict(problem.current as AppointmentRead);
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(canEditAll ? 'agenda.edit' : 'agenda.move')}
      subtitle={original.client.name}
      submitLabel={t('actions.saveChanges')}
      onSubmit={saveChanges}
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
