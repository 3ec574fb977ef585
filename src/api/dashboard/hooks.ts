import { getDashboard, type Dashboard } from '../../http/generated';
import type { StoreQuery } from '../definitions';
import { useStoreQuery, type QueryState } from '../useStoreQuery';

const dashboardQuery: StoreQuery<Dashboard> = {
  key: ['reports', 'dashboard'],
  fetch: request => getDashboard(request),
};

export function useDashboard(): QueryState<Dashboard> {
  return useStoreQuery(dashboardQuery);
}
