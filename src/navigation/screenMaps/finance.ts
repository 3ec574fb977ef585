import { EntryDetailScreen } from '../../screens/finance/EntryDetailScreen';
import { FinanceScreen } from '../../screens/finance/FinanceScreen';
import { NewEntryScreen } from '../../screens/finance/NewEntryScreen';
import { NewSaleScreen } from '../../screens/sales/NewSaleScreen';
import { SaleDetailScreen } from '../../screens/sales/SaleDetailScreen';
import { SalesScreen } from '../../screens/sales/SalesScreen';
import type { ScreenMap } from '../../types/routes';

export const financeScreens: ScreenMap = {
  Finance: FinanceScreen,
  FinanceEntry: EntryDetailScreen,
  NewFinanceEntry: NewEntryScreen,
  Sales: SalesScreen,
  SaleDetail: SaleDetailScreen,
  NewSale: NewSaleScreen,
};
