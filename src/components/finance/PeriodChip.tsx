import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../domain/financeCalendar';
import { FilterChip } from '../FilterBar';

interface PeriodChipProps {
  label: string;
  periods: Period[];
  value: Period | undefined;
  onChange(period: Period | undefined): void;
}

export function PeriodChip({
  periods,
  ...chipProps
}: PeriodChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChip
      {...chipProps}
      anyLabel={t('finance.periods.any')}
      options={periods.map(value => ({
        value,
        label: t(`finance.periods.${value}`),
      }))}
    />
  );
}
