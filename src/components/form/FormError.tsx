import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Notice } from '../ui/Notice';
import type { Form } from './useZodForm';

/** The failure of a submission that no field caused. */
export function FormError<Values extends FieldValues, Output>({
  form,
}: {
  form: Form<Values, Output>;
}): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="danger" text={message} /> : null;
}
