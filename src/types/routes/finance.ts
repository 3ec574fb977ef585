export type FinanceRoutes = {
  Finance:
    | { tab?: 'calendar' | 'receivables' | 'payables'; status?: 'overdue' }
    | undefined;
  FinanceEntry: { entryId: string };
  Sales: undefined;
  SaleDetail: { saleId: string };
  NewSale: undefined;
};
