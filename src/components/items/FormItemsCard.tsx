import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { removeById, upsertById } from '../../domain/collections';
import { calculateTotal, MAX_CENTS } from '../../domain/money';
import type { LineItem } from '../../http/generated';
import type { FormFieldProps } from '../form/FormTextField';
import { useFieldErrorText } from '../form/useZodForm';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { ItemEditor } from './ItemEditor';

const MAX_ITEM_COUNT = 200;

export const lineItemsSchema = z
  .custom<LineItem[]>()
  .refine(items => items.length <= MAX_ITEM_COUNT, 'too_many_items')
  .refine(
    items => calculateTotal(items) >= 0 && calculateTotal(items) <= MAX_CENTS,
    'total_out_of_range',
  );

/** The item editor over a form value of type `LineItem[]`. */
export function FormItemsCard<Values extends FieldValues, Output>({
  form,
  name,
  isFreeOfCharge,
}: FormFieldProps<Values, Output> & { isFreeOfCharge?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const getFieldErrorText = useFieldErrorText();
  const items: LineItem[] = field.value;
  return (
    <Card>
      <Text variant="section" role="heading">
        {t('items.title')}
      </Text>
      <Field error={getFieldErrorText(fieldState.error)}>
        <ItemEditor
          items={items}
          isFreeOfCharge={isFreeOfCharge}
          onAdd={item => field.onChange([...items, item])}
          onChange={(item, fields) =>
            field.onChange(upsertById(items, { ...item, ...fields }))
          }
          onRemove={item => field.onChange(removeById(items, item.id))}
        />
      </Field>
    </Card>
  );
}
