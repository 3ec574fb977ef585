import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDashboard } from '../../api/dashboard/hooks';
import { usePermission } from '../../auth/session';
import { NextVisit } from '../../components/agenda/NextVisit';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { RunningTimerCard } from '../../components/time/RunningTimerCard';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { CommissionCard } from './components/CommissionCard';
import { DashboardFigures } from './components/DashboardFigures';
import { DueOrders } from './components/DueOrders';
import { FieldShortcuts } from './components/FieldShortcuts';
import { HomeTopBar } from './components/HomeTopBar';
import { QuickAdd } from './components/QuickAdd';

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  const dashboard = useDashboard();
  const isOfficeRole = usePermission('orders.viewAll');
  return (
    <Screen>
      <HomeTopBar />
      <OfflineBanner />
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <RunningTimerCard />
        {isOfficeRole ? (
          <QueryView
            query={dashboard}
            skeleton={<Skeleton cardCount={2} lineCount={4} />}
          >
            {data => <DashboardFigures dashboard={data} />}
          </QueryView>
        ) : (
          <FieldShortcuts />
        )}
        <NextVisit />
        <DueOrders />
        {!isOfficeRole && dashboard.data && (
          <CommissionCard commission={dashboard.data.commission} />
        )}
      </ScrollContent>
      {isOfficeRole && <QuickAdd />}
    </Screen>
  );
}
