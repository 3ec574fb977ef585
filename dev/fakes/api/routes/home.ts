import type {
  Dashboard,
  NotificationRead,
} from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { Table } from '../Table';

const EMPTY_DASHBOARD: Dashboard = {
  date: '2027-01-12',
  scope: 'store',
  sales: null,
  goal: null,
  commission: {
    month: '2027-01',
    salesCents: 0,
    saleCount: 0,
    commissionCents: 0,
  },
  orderCount: 0,
  activeOrderCount: 0,
  stalledOrderCount: 0,
  attention: {
    lateOrders: null,
    unassignedOrders: null,
    waitingQuotes: null,
    overdueReceivables: null,
    overduePayables: null,
    lowStock: null,
  },
  stores: [],
  setupSteps: [],
};

export function createHomeRoutes(
  notifications = new Table<NotificationRead>(),
): FakeRoutes {
  return {
    getDashboard: () => EMPTY_DASHBOARD,
    listNotifications: () => notifications.getPage(),
    countUnreadNotifications: () => ({ count: notifications.list().length }),
    markNotificationsRead: () => ({ count: 0 }),
  };
}
