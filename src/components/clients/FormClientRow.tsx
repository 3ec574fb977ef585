import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToggle } from '../../state/useToggle';
import { ChoiceRow } from '../form/ChoiceRow';
import type { FormFieldProps } from '../form/FormTextField';
import { useFieldErrorText } from '../form/useZodForm';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import { ClientPicker, type ChosenClient } from './ClientPicker';

interface FormClientRowProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output> {
  isFixed?: boolean;
  /** Replaces the phone under the client's name. */
  subtitle?: string;
  /** Called when a different client is chosen. */
  onChange?(): void;
}

/** A `RowCard` row whose form value is a `ChosenClient` or null. */
export function FormClientRow<Values extends FieldValues, Output>({
  form,
  name,
  isFixed,
  subtitle,
  onChange,
}: FormClientRowProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const getFieldErrorText = useFieldErrorText();
  const picker = useToggle();
  const client: ChosenClient | null = field.value;
  return (
    <>
      <ChoiceRow
        prompt={t('clients.choose')}
        choice={
          client && {
            title: client.name,
            subtitle: subtitle ?? client.phone ?? client.email,
          }
        }
        leading={
          client ? (
            <Avatar name={client.name} />
          ) : (
            <IconTile icon={User} tone="info" />
          )
        }
        error={getFieldErrorText(fieldState.error)}
        onPress={isFixed ? undefined : picker.open}
      />
      <ClientPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        onChoose={chosen => {
          field.onChange(chosen);
          if (chosen.id !== client?.id) {
            onChange?.();
          }
        }}
      />
    </>
  );
}
