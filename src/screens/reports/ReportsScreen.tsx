import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { SwipeTabs, type SwipeTab } from '../../components/ui/SwipeTabs';
import { getMonth } from '../../domain/financeCalendar';
import type { ScreenProps } from '../../types/routes';
import type { ReportTabName } from '../../types/routes/reports';
import { CommissionTab } from './components/CommissionTab';
import { GoalsTab } from './components/GoalsTab';
import { SalesTab } from './components/SalesTab';

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const { store, storeId } = useStoreSelection();
  const { getToday } = useFormatter();
  const canViewSales = usePermission('sales.create');
  const [month, setMonth] = useState(() => getMonth(getToday()));
  const tabs: Array<SwipeTab<ReportTabName>> = [
    {
      name: 'goals',
      label: t('reports.tabs.goals'),
      render: () => <GoalsTab month={month} onChangeMonth={setMonth} />,
    },
    {
      name: 'sales',
      label: t('reports.tabs.sales'),
      render: () => <SalesTab key={storeId} />,
    },
    {
      name: 'commission',
      label: t('reports.tabs.commission'),
      render: () => <CommissionTab month={month} onChangeMonth={setMonth} />,
    },
  ];
  return (
    <AppScreen
      title={t('modules.Reports')}
      subtitle={store?.name ?? t('stores.consolidated')}
    >
      <SwipeTabs
        initialTab={route.params?.tab}
        tabs={tabs.filter(tab => canViewSales || tab.name !== 'sales')}
      />
    </AppScreen>
  );
}
