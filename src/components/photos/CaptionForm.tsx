import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { nullableText } from '../../domain/validation';
import { FormTextField } from '../form/FormTextField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';

const captionSchema = z.object({ caption: nullableText });

interface CaptionFormProps {
  caption: string | null;
  onSubmit(caption: string | null): Promise<void>;
}

export function CaptionForm({
  caption,
  onSubmit,
}: CaptionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(captionSchema, { caption: caption ?? '' });
  return (
    <SheetForm
      form={form}
      submitLabel={t('actions.save')}
      onSubmit={values => onSubmit(values.caption)}
    >
      <FormTextField
        form={form}
        name="caption"
        label={t('fieldWork.photos.caption')}
        placeholder={t('fieldWork.photos.captionPlaceholder')}
      />
    </SheetForm>
  );
}
