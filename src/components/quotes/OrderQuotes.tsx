import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOrderOnServer } from '../../api/orders/hooks';
import { quoteList } from '../../api/quotes/queries';
import { usePagedList } from '../../api/usePagedList';
import type { OrderDetail } from '../../http/generated';
import { Section } from '../ui/Section';
import { renderQuoteListItem } from './QuoteListItem';

/** The quotes that were written for `order`. */
export function OrderQuotes({ order }: { order: OrderDetail }): ReactNode {
  return useIsOrderOnServer(order.id) ? <QuoteSection order={order} /> : null;
}

function QuoteSection({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { data = [] } = usePagedList(quoteList, { orderId: order.id });
  // `OrderOrigin` shows the quote that the order has its items from.
  const quotes = data.filter(quote => quote.id !== order.quoteId);
  return quotes.length > 0 ? (
    <Section title={t('modules.Quotes')}>
      {quotes.map(renderQuoteListItem)}
    </Section>
  ) : null;
}
