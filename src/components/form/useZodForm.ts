import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../domain/validation';
import { getProblem } from '../../http/ApiError';
import { hasText } from '../../i18n/texts';
import { getErrorText } from '../errors';

export type Form<Values extends FieldValues, Output = unknown> = UseFormReturn<
  Values,
  unknown,
  Output
>;

export function useZodForm<Values extends FieldValues, Output>(
  schema: Schema<Output, Values>,
  defaultValues: NoInfer<Values>,
): Form<Values, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema as Schema<FieldValues, Values>) as never,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}

/** Translates a field's error. Its message is a `validation` key or a problem code. */
export function useFieldErrorText(): (
  error: { message?: string } | undefined,
) => string | undefined {
  const { t } = useTranslation();
  return error => {
    const key = error?.message ?? '';
    if (hasText('validation', key)) {
      return t(`validation.${key}`);
    }
    return hasText('problems', key)
      ? t(`problems.${key}`)
      : error && t('validation.invalid');
  };
}

/** Thrown by an `onSubmit`. Its `message` is translated, and is shown above the submit button. */
export class SubmissionError extends Error {}

interface Submission {
  submit(): Promise<void>;
  isSubmitting(): boolean;
}

/** Runs `onSubmit` once at a time, and shows its failure beside the named field or above the button. */
export function useSubmission<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  onSubmit: (values: Output) => unknown,
): Submission {
  const { t } = useTranslation();
  const isRunning = useRef(false);

  function showError(error: unknown): void {
    if (error instanceof SubmissionError) {
      form.setError('root', { message: error.message });
      return;
    }
    const fieldErrors = (getProblem(error)?.errors ?? [])
      .map(({ field, code }) => ({
        name: field.replace(/^changes\./, '').split('.')[0] ?? '',
        code,
      }))
      .filter(({ name }) => name in form.getValues());
    fieldErrors.forEach(({ name, code }) =>
      form.setError(name as FieldPath<Values>, { message: code }),
    );
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorText(t, error) });
    }
  }

  const validateAndSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  });

  return {
    isSubmitting: () => isRunning.current,
    async submit() {
      if (!isRunning.current) {
        isRunning.current = true;
        await validateAndSubmit().finally(() => {
          isRunning.current = false;
        });
      }
    },
  };
}
