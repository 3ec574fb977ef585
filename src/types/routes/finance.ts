import type { EntryKind } from '../../http/generated';
import type { ClientParam } from './orders';

export type FinanceTabName = 'calendar' | 'receivables' | 'payables';

export type FinanceRoutes = {
  Finance: { tab?: FinanceTabName; status?: 'overdue' } | undefined;
  FinanceEntry: { entryId: string };
  NewFinanceEntry: { kind?: EntryKind } | undefined;
  Sales: undefined;
  /** `shouldOfferSettlement` opens the Settle dialog, if the role may settle. */
  SaleDetail: { saleId: string; shouldOfferSettlement?: boolean };
  NewSale: { client?: ClientParam } | undefined;
};
