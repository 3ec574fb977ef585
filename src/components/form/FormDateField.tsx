import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../auth/useFormatter';
import { getLocalDay, getLocalInstant } from '../../domain/dates';
import { useToggle } from '../../state/useToggle';
import { IconButton } from '../ui/IconButton';
import { SelectField } from '../ui/SelectField';
import { Row } from '../ui/Stack';
import { DateDialog } from './DateDialog';
import type { FormFieldProps } from './FormTextField';
import { useFieldErrorText } from './useZodForm';

const NOON = 12;
const END_OF_WORKDAY = 17;

interface FormDateFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output> {
  label: string;
  /** The form's value is `YYYY-MM-DD` for `date`, and an ISO instant for `datetime`. */
  mode: 'date' | 'datetime';
  /** Makes the value nullable, and is shown while it is null. */
  emptyLabel?: string;
}

/** Picks in the store's time zone. */
export function FormDateField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  mode,
  emptyLabel,
}: FormDateFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { timeZone, getToday, formatDay, formatDateTime } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name });
  const getFieldErrorText = useFieldErrorText();
  const dialog = useToggle();
  const value: string | null = field.value;

  function getDialogValue(): Date {
    if (value === null) {
      return getLocalInstant(getToday(), END_OF_WORKDAY, timeZone);
    }
    return mode === 'date'
      ? getLocalInstant(value, NOON, timeZone)
      : new Date(value);
  }

  function formatValue(text: string): string {
    return mode === 'date'
      ? formatDay(text, {
          weekday: 'short',
          month: 'short',
          day: 'numeric',
          year: 'numeric',
        })
      : formatDateTime(text);
  }

  return (
    <Row align="flex-end">
      <SelectField
        isFlexible
        label={label}
        icon={Calendar}
        valueText={value === null ? undefined : formatValue(value)}
        placeholder={emptyLabel}
        error={getFieldErrorText(fieldState.error)}
        onPress={dialog.open}
      />
      {emptyLabel !== undefined && value !== null && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('actions.clearField', { label })}
          onPress={() => field.onChange(null)}
        />
      )}
      {dialog.isOpen && (
        <DateDialog
          mode={mode}
          title={label}
          timeZone={timeZone}
          value={getDialogValue()}
          onCancel={dialog.close}
          onConfirm={date => {
            dialog.close();
            field.onChange(
              mode === 'date'
                ? getLocalDay(date, timeZone)
                : date.toISOString(),
            );
          }}
        />
      )}
    </Row>
  );
}
