import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlaps } from '../../../api/appointments/hooks';
import type { AppointmentSlotFilter } from '../../../api/appointments/queries';
import { useFormatter } from '../../../auth/useFormatter';
import { formatTimeRange } from '../../../components/agenda/visitTexts';
import { FormDateField } from '../../../components/form/FormDateField';
import type { Form } from '../../../components/form/useZodForm';
import { Notice } from '../../../components/ui/Notice';
import { PickerField } from '../../../components/ui/PickerField';
import { createTimeRange } from '../../../domain/agenda';
import { formatDuration } from '../../../i18n/formatDuration';
import type { SlotValues } from '../visitForms';

const DURATION_MINUTES = [
  15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 720,
];

interface SlotFieldsProps<Values extends SlotValues, Output> {
  form: Form<Values, Output>;
  startLabel: string;
  /** The user whose other visits are checked for an overlap. */
  userId: string | null;
  /** The visit that the slot belongs to or replaces. */
  appointmentId: string;
}

/** A visit's start and duration, with the overlap warning. */
export function SlotFields<Values extends SlotValues, Output>({
  form: parentForm,
  startLabel,
  userId,
  appointmentId,
}: SlotFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  // react-hook-form cannot resolve the field paths of a generic `Values`.
  const form = parentForm as unknown as Form<SlotValues>;
  const startAt = useWatch({ control: form.control, name: 'startAt' });
  const { field } = useController({
    control: form.control,
    name: 'durationMinutes',
  });
  const durations = [...new Set([...DURATION_MINUTES, field.value])].sort(
    (first, second) => first - second,
  );
  return (
    <>
      <FormDateField
        form={form}
        name="startAt"
        mode="datetime"
        label={startLabel}
      />
      <PickerField
        label={t('agenda.fields.duration')}
        options={durations.map(minutes => ({
          value: String(minutes),
          label: formatDuration(minutes, t),
        }))}
        value={String(field.value)}
        onChange={minutes => field.onChange(Number(minutes))}
      />
      {userId && (
        <OverlapNotice
          slot={{
            ...createTimeRange(startAt, field.value),
            userId,
            excludeId: appointmentId,
          }}
        />
      )}
    </>
  );
}

export function OverlapNotice({
  slot,
}: {
  slot: AppointmentSlotFilter;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const overlaps = useOverlaps(slot).map(
    overlap =>
      `${overlap.clientName ?? t('agenda.otherStoreVisit')}, ${formatTimeRange(
        formatter,
        overlap,
      )}`,
  );
  return (
    overlaps.length > 0 && (
      <Notice
        text={t('agenda.overlapWarning', { visits: overlaps.join('; ') })}
      />
    )
  );
}
