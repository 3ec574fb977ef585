import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormatter } from '../../auth/useFormatter';
import { Text } from '../ui/Text';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface FormNumberFieldProps<Values extends FieldValues, Output>
  extends FormTextFieldProps<Values, Output> {
  /** The form's value is in cents for `money`. It is null when empty and NaN when unreadable. */
  kind: 'money' | 'quantity';
}

export function FormNumberField<Values extends FieldValues, Output>({
  kind,
  ...props
}: FormNumberFieldProps<Values, Output>): ReactNode {
  const formatter = useFormatter();
  const { field } = useController({
    control: props.form.control,
    name: props.name,
  });
  const [typedText, setTypedText] = useState('');
  const formatValue =
    kind === 'money' ? formatter.formatMoneyInput : formatter.formatQuantity;

  function parseText(text: string): number | null {
    const parse =
      kind === 'money' ? formatter.parseMoney : formatter.parseQuantity;
    return text.trim() === '' ? null : parse(text) ?? NaN;
  }

  // The typed text stays as typed, unless the form's value was set from elsewhere.
  const value: number | null = field.value;
  const storedText = value === null ? '' : formatValue(value);
  return (
    <FormTextField
      inputMode="decimal"
      selectTextOnFocus
      placeholder={kind === 'money' ? formatter.formatMoneyInput(0) : undefined}
      leading={
        kind === 'money' && (
          <Text variant={props.variant} color="secondaryText" aria-hidden>
            {formatter.currencySymbol}
          </Text>
        )
      }
      {...props}
      value={Object.is(parseText(typedText), value) ? typedText : storedText}
      onChangeText={text => {
        setTypedText(text);
        field.onChange(parseText(text));
      }}
    />
  );
}
