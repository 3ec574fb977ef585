import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../ui/Button';
import { useSheetCloseGuard } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import type { FormProps } from './FormScreen';
import { FormError } from './FormError';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useSubmission } from './useZodForm';

interface SheetFormProps<Values extends FieldValues, Output>
  extends FormProps<Values, Output> {
  isDestructive?: boolean;
}

/** A form inside a `Sheet`. It asks before a changed form is dismissed. */
export function SheetForm<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  isDestructive,
  children,
}: SheetFormProps<Values, Output>): ReactNode {
  const confirmDiscard = useDiscardConfirmation();
  const { submit } = useSubmission(form, onSubmit);
  const { isDirty } = useFormState({ control: form.control });
  useSheetCloseGuard(async () => !isDirty || confirmDiscard());
  return (
    <Column gap="lg">
      {children}
      <FormError form={form} />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={submit}
      />
    </Column>
  );
}
