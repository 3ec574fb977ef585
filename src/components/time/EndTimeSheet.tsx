import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatch } from 'react-hook-form';
import type { TimeEntry } from '../../api/timeEntries/queries';
import { useFormatter } from '../../auth/useFormatter';
import { addMinutes } from '../../domain/dates';
import { calculateMinutes } from '../../domain/stopwatch';
import { formatDuration } from '../../i18n/formatDuration';
import { FormDateField } from '../form/FormDateField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { describeEntryOrder } from './describeEntryOrder';
import { createEndTimeSchema } from './timeForms';

const SUGGESTED_MINUTES = 60;

export interface EndTimeSheetProps extends SheetControl {
  entry: TimeEntry | undefined;
  onSubmit(entry: TimeEntry, endedAt: string): Promise<void>;
}

/** Asks when the work really ended, for a stopwatch that was left running past the limit. */
export function EndTimeSheet({
  entry,
  onSubmit,
  ...control
}: EndTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    entry && (
      <Sheet
        {...control}
        title={t('fieldWork.time.endTitle')}
        subtitle={describeEntryOrder(entry, t)}
      >
        <EndTimeForm
          startedAt={entry.startedAt}
          onSubmit={endedAt => onSubmit(entry, endedAt)}
        />
      </Sheet>
    )
  );
}

function EndTimeForm({
  startedAt,
  onSubmit,
}: {
  startedAt: string;
  onSubmit(endedAt: string): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const form = useZodForm(createEndTimeSchema(startedAt), {
    endedAt: addMinutes(startedAt, SUGGESTED_MINUTES),
  });
  const minutes = calculateMinutes(
    startedAt,
    useWatch({ control: form.control, name: 'endedAt' }),
  );
  return (
    <SheetForm
      form={form}
      submitLabel={t('fieldWork.time.stopAndLog', {
        duration: formatDuration(minutes, t),
      })}
      onSubmit={({ endedAt }) => onSubmit(endedAt)}
    >
      <Notice
        text={t('fieldWork.time.endGuidance', {
          time: formatDateTime(startedAt),
        })}
      />
      <FormDateField
        form={form}
        name="endedAt"
        mode="datetime"
        label={t('fieldWork.time.endedAt')}
      />
    </SheetForm>
  );
}
