import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { FormDateField } from '../../../components/form/FormDateField';
import { SheetForm } from '../../../components/form/SheetForm';
import { useZodForm } from '../../../components/form/useZodForm';
import { isValidRange, type DayRange } from '../../../domain/reportPeriods';

const rangeSchema = z
  .object({ dateFrom: z.string(), dateTo: z.string() })
  .refine(isValidRange, { path: ['dateTo'], message: 'invalid_period' });

export function RangeForm({
  range,
  onSubmit,
}: {
  range: DayRange;
  onSubmit(range: DayRange): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(rangeSchema, range);
  return (
    <SheetForm
      form={form}
      submitLabel={t('reports.showSales')}
      onSubmit={onSubmit}
    >
      <FormDateField
        form={form}
        name="dateFrom"
        mode="date"
        label={t('reports.dateFrom')}
      />
      <FormDateField
        form={form}
        name="dateTo"
        mode="date"
        label={t('reports.dateTo')}
      />
    </SheetForm>
  );
}
