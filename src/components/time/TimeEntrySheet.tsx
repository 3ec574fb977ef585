import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteTimeMutation,
  editTimeMutation,
  logTimeMutation,
} from '../../api/timeEntries/mutations';
import type { TimeEntry } from '../../api/timeEntries/queries';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useAccount } from '../../auth/session';
import { addMinutes } from '../../domain/dates';
import { createEdit, hasChanges } from '../../domain/edits';
import { getOrderLabel } from '../../domain/orders';
import type { OrderSummary } from '../../http/generated';
import { formatDuration } from '../../i18n/formatDuration';
import { useConnection } from '../../offline/contexts';
import { useNewId } from '../../state/useNewId';
import { useRunAction } from '../errors';
import { FormDateField } from '../form/FormDateField';
import { FormTextField } from '../form/FormTextField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { createTimeEntrySchema, type TimeEntryFields } from './timeForms';

interface TimeEntrySheetProps extends SheetControl {
  order: OrderSummary;
  /** Undefined for a new manual entry. */
  entry: TimeEntry | undefined;
}

export function TimeEntrySheet(props: TimeEntrySheetProps): ReactNode {
  const { order, entry, isOpen, onClose } = props;
  const { t } = useTranslation();
  const submitMutation = useSubmitMutation();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();

  async function deleteEntry(deletedEntry: TimeEntry): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('fieldWork.time.deleteTitle'),
      message: t('fieldWork.time.deleteMessage', {
        duration: formatDuration(deletedEntry.minutes, t),
        name: deletedEntry.userName,
      }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitMutation(deleteTimeMutation, {
        entry: deletedEntry,
        orderLabel: getOrderLabel(order),
      });
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(entry ? 'fieldWork.time.correct' : 'fieldWork.time.log')}
      subtitle={entry?.userName}
    >
      <TimeEntryForm {...props} />
      {entry && (
        <Button
          variant="danger"
          isCompact
          label={t('fieldWork.time.delete')}
          onPress={() => runAction(() => deleteEntry(entry))}
        />
      )}
    </Sheet>
  );
}

function TimeEntryForm({
  order,
  entry: liveEntry,
  onClose,
}: TimeEntrySheetProps): ReactNode {
  // The entry as the user saw it. A colleague's later correction then conflicts, and is not overwritten.
  const [entry] = useState(liveEntry);
  const { t } = useTranslation();
  const account = useAccount();
  const { clock } = useConnection();
  const submitMutation = useSubmitMutation();
  const newId = useNewId();
  const orderLabel = getOrderLabel(order);
  const form = useZodForm(
    createTimeEntrySchema(() => clock.getCurrentTime()),
    {
      hours: entry ? String(Math.floor(entry.minutes / 60)) : '',
      minutes: entry ? String(entry.minutes % 60) : '',
      startedAt: entry?.startedAt ?? null,
    },
  );

  async function saveEntry({
    minutes,
    ...fields
  }: TimeEntryFields): Promise<void> {
    const startedAt =
      fields.startedAt ??
      addMinutes(clock.getCurrentTime().toISOString(), -minutes);
    if (entry) {
      const edit = createEdit(entry, { startedAt, minutes });
      // An edit without changes confirms an entry that needs review.
      if (hasChanges(edit) || entry.needsReview) {
        await submitMutation(editTimeMutation, { entry, edit, orderLabel });
      }
    } else {
      await submitMutation(logTimeMutation, {
        orderLabel,
        entry: {
          id: newId,
          orderId: order.id,
          storeId: order.storeId,
          userId: account.id,
          userName: account.name,
          source: 'manual',
          startedAt,
          endedAt: addMinutes(startedAt, minutes),
          minutes,
          needsReview: false,
        },
      });
    }
    onClose();
  }

  const numberProps = {
    form,
    inputMode: 'numeric',
    placeholder: '0',
    selectTextOnFocus: true,
    isFlexible: true,
  } as const;
  return (
    <SheetForm form={form} submitLabel={t('actions.save')} onSubmit={saveEntry}>
      {entry?.needsReview && (
        <Notice text={t('fieldWork.time.reviewGuidance')} />
      )}
      <Row align="flex-start">
        <FormTextField
          {...numberProps}
          name="hours"
          nextField="minutes"
          label={t('fieldWork.time.hours')}
        />
        <FormTextField
          {...numberProps}
          name="minutes"
          label={t('fieldWork.time.minutes')}
        />
      </Row>
      <FormDateField
        form={form}
        name="startedAt"
        mode="datetime"
        label={t('fieldWork.time.startedAt')}
        emptyLabel={entry ? undefined : t('fieldWork.time.endsNow')}
      />
    </SheetForm>
  );
}
