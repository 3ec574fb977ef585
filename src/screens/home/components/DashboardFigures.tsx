import type { ReactNode } from 'react';
import { useStoreSelection } from '../../../auth/session';
import type { Dashboard } from '../../../http/generated';
import { CommissionCard } from './CommissionCard';
import { DayFigures } from './DayFigures';
import { NeedsAttention } from './NeedsAttention';
import { RevenueCard } from './RevenueCard';
import { SetupSteps } from './SetupSteps';
import { StoreBreakdown } from './StoreBreakdown';

/** The figures of an office role. The server leaves out what the role may not see. */
export function DashboardFigures({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactNode {
  const { isConsolidated } = useStoreSelection();
  const { sales, scope, setupSteps } = dashboard;
  // A company that has orders needs no more guidance.
  const isNewCompany = setupSteps.includes('orders');
  return (
    <>
      {sales && <RevenueCard dashboard={dashboard} sales={sales} />}
      {sales && <DayFigures dashboard={dashboard} sales={sales} />}
      {scope === 'own' && <CommissionCard commission={dashboard.commission} />}
      {isConsolidated && <StoreBreakdown stores={dashboard.stores} />}
      {isNewCompany && <SetupSteps steps={setupSteps} />}
      <NeedsAttention attention={dashboard.attention} />
    </>
  );
}
