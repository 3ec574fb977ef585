import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  nullableText,
  optionalText,
  requiredText,
} from '../../domain/validation';
import { FormTextField } from '../form/FormTextField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { Row } from '../ui/Stack';

const equipmentSchema = z.object({
  type: requiredText,
  brand: optionalText,
  model: optionalText,
  serial: nullableText,
});

export type EquipmentFields = z.output<typeof equipmentSchema>;

interface EquipmentFormProps {
  equipment?: EquipmentFields;
  submitLabel: string;
  onSubmit(equipment: EquipmentFields): unknown;
}

export function EquipmentForm({
  equipment,
  submitLabel,
  onSubmit,
}: EquipmentFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(equipmentSchema, {
    type: equipment?.type ?? '',
    brand: equipment?.brand ?? '',
    model: equipment?.model ?? '',
    serial: equipment?.serial ?? '',
  });
  return (
    <SheetForm form={form} submitLabel={submitLabel} onSubmit={onSubmit}>
      <FormTextField
        form={form}
        name="type"
        nextField="brand"
        label={t('equipment.type')}
        placeholder={t('equipment.typePlaceholder')}
      />
      <Row align="flex-start">
        <FormTextField
          form={form}
          name="brand"
          nextField="model"
          label={t('equipment.brand')}
          isFlexible
        />
        <FormTextField
          form={form}
          name="model"
          nextField="serial"
          label={t('equipment.model')}
          isFlexible
        />
      </Row>
      <FormTextField
        form={form}
        name="serial"
        label={t('equipment.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </SheetForm>
  );
}
