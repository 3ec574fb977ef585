import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useFieldErrorText, type Form } from './useZodForm';

export interface FormFieldProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  name: FieldPath<Values>;
}

export interface FormTextFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>,
    TextFieldProps {
  /** The field that the return key moves to. */
  nextField?: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextField,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const getFieldErrorText = useFieldErrorText();
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={getFieldErrorText(fieldState.error)}
      {...(nextField && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      })}
      {...props}
    />
  );
}
