import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssignableMembers } from '../../api/members/queries';
import { useToggle } from '../../state/useToggle';
import { Avatar } from '../ui/Avatar';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';
import { SelectField } from '../ui/SelectField';
import type { FormFieldProps } from './FormTextField';
import { useFieldErrorText } from './useZodForm';

export function useMemberOptions(): Array<SheetOption<string>> {
  const { t } = useTranslation();
  return useAssignableMembers().map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: t(`roles.${role}`),
    leading: <Avatar name={name} />,
  }));
}

interface FormMemberFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output> {
  label: string;
  /** Adds a choice with a null value. */
  emptyLabel?: string;
}

/** Picks a user of the store. The form's value is the user's id. */
export function FormMemberField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  emptyLabel,
}: FormMemberFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const getFieldErrorText = useFieldErrorText();
  const sheet = useToggle();
  const options = useMemberOptions();
  const memberName = options.find(
    option => option.value === field.value,
  )?.label;
  return (
    <>
      <SelectField
        label={label}
        valueText={memberName}
        placeholder={emptyLabel ?? t('actions.choose')}
        leading={
          memberName ? <Avatar name={memberName} size={26} /> : undefined
        }
        error={getFieldErrorText(fieldState.error)}
        onPress={sheet.open}
      />
      <OptionSheet<string | null>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={
          emptyLabel
            ? [...options, { value: null, label: emptyLabel }]
            : options
        }
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
