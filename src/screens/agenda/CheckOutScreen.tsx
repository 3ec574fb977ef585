import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { checkOutMutation } from '../../api/appointments/mutations';
import { createNextAppointment } from '../../api/appointments/pendingVisits';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useFormatter } from '../../auth/useFormatter';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import {
  useFieldErrorText,
  useZodForm,
} from '../../components/form/useZodForm';
import { Card } from '../../components/ui/Card';
import { PickerField } from '../../components/ui/PickerField';
import { useToast } from '../../components/ui/Toast';
import {
  countMinutes,
  createTimeRange,
  VISIT_OUTCOMES,
} from '../../domain/agenda';
import { addDays } from '../../domain/dates';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { SlotFields } from './components/SlotFields';
import { checkOutSchema, getDefaultStart } from './visitForms';

export function CheckOutScreen({
  navigation,
  route,
}: ScreenProps<'CheckOut'>): ReactNode {
  const { visit } = route.params;
  const { t } = useTranslation();
  const { getToday, timeZone } = useFormatter();
  const getFieldErrorText = useFieldErrorText();
  const submitMutation = useSubmitMutation();
  const showToast = useToast();
  const nextAppointmentId = useNewId();
  const form = useZodForm(checkOutSchema, {
    outcome: null,
    note: '',
    startAt: getDefaultStart(addDays(getToday(), 1), timeZone, new Date()),
    durationMinutes: countMinutes(visit),
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'outcome',
  });

  async function checkOut({
    outcome,
    note,
    startAt,
    durationMinutes,
  }: z.output<typeof checkOutSchema>): Promise<void> {
    const slot = {
      id: nextAppointmentId,
      ...createTimeRange(startAt, durationMinutes),
    };
    const result = await submitMutation(checkOutMutation, {
      appointmentId: visit.id,
      clientName: visit.client.name,
      outcome,
      note,
      nextAppointment:
        outcome === 'rescheduled' ? createNextAppointment(visit, slot) : null,
    });
    showToast({
      text: t(result === 'queued' ? 'offline.saved' : 'agenda.checkOutSaved'),
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('agenda.checkOut')}
      subtitle={visit.client.name}
      submitLabel={t('agenda.finishVisit')}
      onSubmit={checkOut}
    >
      <Card>
        <PickerField
          label={t('agenda.fields.outcome')}
          placeholder={t('agenda.outcomePlaceholder')}
          options={VISIT_OUTCOMES.map(value => ({
            value,
            label: t(`agenda.outcomes.${value}`),
          }))}
          value={field.value}
          error={getFieldErrorText(fieldState.error)}
          onChange={field.onChange}
        />
        {field.value === 'rescheduled' && (
          <SlotFields
            form={form}
            startLabel={t('agenda.fields.newTime')}
            userId={visit.userId}
            appointmentId={visit.id}
          />
        )}
        <FormTextField
          form={form}
          name="note"
          label={t('agenda.fields.note')}
          placeholder={t('agenda.notePlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
