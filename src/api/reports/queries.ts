import {
  getCommissionReport,
  getSalesReport,
  listGoals,
  type CommissionReport,
  type GetSalesReportData,
  type GoalRead,
  type SalesReport,
} from '../../http/generated';
import type { StoreQuery } from '../definitions';

export function createGoalsQuery(month: string): StoreQuery<GoalRead[]> {
  return {
    key: ['goals', month],
    fetch: request => listGoals({ ...request, query: { month } }),
  };
}

export function createSalesReportQuery(
  query: GetSalesReportData['query'],
): StoreQuery<SalesReport> {
  return {
    key: ['sales', 'report', query],
    fetch: request => getSalesReport({ ...request, query }),
  };
}

/** The totals only. The sales behind them are paged through `saleList`. */
export function createCommissionQuery(
  month: string,
): StoreQuery<Omit<CommissionReport, 'sales'>> {
  return {
    key: ['sales', 'commission', month],
    fetch: request =>
      getCommissionReport({ ...request, query: { month, limit: 1 } }),
  };
}
