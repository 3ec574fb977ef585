import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  nullableText,
  optionalText,
  requiredText,
} from '../../domain/validation';
import type { EquipmentMatch } from '../../http/generated';
import { FormTextField } from '../form/FormTextField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { Row } from '../ui/Stack';
import { SerialMatches } from './SerialMatches';
import { SerialScanButton } from './SerialScanButton';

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
  /** Makes the form offer the known equipment that has the entered serial. */
  onChooseMatch?(match: EquipmentMatch): void;
}

export function EquipmentForm({
  equipment,
  submitLabel,
  onSubmit,
  onChooseMatch,
}: EquipmentFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(equipmentSchema, {
    type: equipment?.type ?? '',
    brand: equipment?.brand ?? '',
    model: equipment?.model ?? '',
    serial: equipment?.serial ?? '',
  });
  const serial = useWatch({ control: form.control, name: 'serial' });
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
        trailing={
          <SerialScanButton
            onScan={code =>
              form.setValue('serial', code, { shouldDirty: true })
            }
          />
        }
      />
      {onChooseMatch && (
        <SerialMatches serial={serial} onChoose={onChooseMatch} />
      )}
    </SheetForm>
  );
}
