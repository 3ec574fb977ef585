import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  positiveQuantity,
  requiredCents,
  requiredText,
} from '../../domain/validation';
import type { LineItem, ServicePriceRead } from '../../http/generated';
import { FormNumberField } from '../form/FormNumberField';
import { FormTextField } from '../form/FormTextField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { Row } from '../ui/Stack';
import { ServiceSuggestions } from './ServiceSuggestions';

const itemSchema = z.object({
  description: requiredText,
  qty: positiveQuantity,
  unitPriceCents: requiredCents,
});

export type ItemFields = z.output<typeof itemSchema>;

interface ItemFormProps {
  /** Undefined for a new service. */
  item?: LineItem;
  onSubmit(fields: ItemFields): unknown;
}

export function ItemForm({ item, onSubmit }: ItemFormProps): ReactNode {
  const { t } = useTranslation();
  // A discount line has a negative price. The keypad has no minus sign, so its amount is edited.
  const sign = item && item.unitPriceCents < 0 ? -1 : 1;
  const form = useZodForm(itemSchema, {
    description: item?.description ?? '',
    qty: item?.qty ?? 1,
    unitPriceCents: item ? sign * item.unitPriceCents : null,
  });
  const description = useWatch({ control: form.control, name: 'description' });

  function fillFromService({ name, priceCents }: ServicePriceRead): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('description', name, options);
    form.setValue('unitPriceCents', priceCents, options);
  }

  return (
    <SheetForm
      form={form}
      submitLabel={t(item ? 'actions.save' : 'items.addService')}
      onSubmit={fields =>
        onSubmit({ ...fields, unitPriceCents: sign * fields.unitPriceCents })
      }
    >
      {/* Above the fields, which then keep their position as the matches change. */}
      {!item && (
        <ServiceSuggestions
          description={description}
          onChoose={fillFromService}
        />
      )}
      <FormTextField
        form={form}
        name="description"
        nextField="unitPriceCents"
        label={t('items.description')}
      />
      <Row align="flex-start">
        <FormNumberField
          form={form}
          name="unitPriceCents"
          kind="money"
          label={t(sign < 0 ? 'items.discount' : 'items.unitPrice')}
          isFlexible
        />
        <FormNumberField
          form={form}
          name="qty"
          kind="quantity"
          label={t('items.quantity')}
          isFlexible
        />
      </Row>
    </SheetForm>
  );
}
