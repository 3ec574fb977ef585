import type { GoalRead } from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { STORE_ID } from '../records';
import { Table } from '../Table';

export function buildGoal(fields: Partial<GoalRead> = {}): GoalRead {
  return {
    id: 'goal-1',
    storeId: STORE_ID,
    userId: null,
    userName: null,
    month: '2027-01',
    targetCents: 310_000,
    achievedCents: 0,
    progressPct: 0,
    expectedCents: 100_000,
    projectedCents: 0,
    requiredDailyCents: 14_091,
    ...fields,
  };
}

export function createReportRoutes(): FakeRoutes {
  const goals = new Table<GoalRead>();
  return {
    listGoals: ({ query }) =>
      goals.list().filter(goal => goal.month === query.get('month')),
    setGoal: ({ body }) => goals.insert(buildGoal(body)),
    deleteGoal: ({ path }) => goals.remove(path.goal_id),
    getSalesReport: ({ query }) => ({
      dateFrom: query.get('dateFrom')!,
      dateTo: query.get('dateTo')!,
      revenueCents: 0,
      saleCount: 0,
      averageTicketCents: null,
      periods: [],
      sellers: [],
    }),
    getCommissionReport: ({ query }) => ({
      month: query.get('month')!,
      salesCents: 0,
      saleCount: 0,
      commissionCents: 0,
      currentPct: 5,
      rates: [],
      allStoresCommissionCents: 0,
      sales: { items: [], nextCursor: null },
    }),
  };
}
