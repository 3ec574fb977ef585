import { OrderLinkScreen } from '../../screens/documents/OrderLinkScreen';
import { ServiceReportScreen } from '../../screens/documents/ServiceReportScreen';
import { NewOrderFromQuoteScreen } from '../../screens/orders/NewOrderFromQuoteScreen';
import { EditQuoteScreen } from '../../screens/quotes/EditQuoteScreen';
import { NewQuoteScreen } from '../../screens/quotes/NewQuoteScreen';
import { QuoteDetailScreen } from '../../screens/quotes/QuoteDetailScreen';
import { QuoteLinkScreen } from '../../screens/quotes/QuoteLinkScreen';
import { QuotesScreen } from '../../screens/quotes/QuotesScreen';
import type { ScreenMap } from '../../types/routes';

export const quotesScreens: ScreenMap = {
  Quotes: QuotesScreen,
  QuoteDetail: QuoteDetailScreen,
  NewQuote: NewQuoteScreen,
  EditQuote: EditQuoteScreen,
  NewOrderFromQuote: NewOrderFromQuoteScreen,
  QuoteLink: QuoteLinkScreen,
  OrderLink: OrderLinkScreen,
  ServiceReport: ServiceReportScreen,
};
