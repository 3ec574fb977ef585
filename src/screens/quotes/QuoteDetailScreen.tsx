import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createQuoteQuery } from '../../api/quotes/queries';
import { useStoreQuery } from '../../api/useStoreQuery';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { ContactCard } from '../../components/clients/ContactCard';
import { QueryView } from '../../components/QueryView';
import { QuoteItemsCard } from '../../components/quotes/QuoteItemsCard';
import { QuoteStatusBadge } from '../../components/quotes/QuoteStatusBadge';
import { QuoteValidity } from '../../components/quotes/QuoteValidity';
import { ReadOnlyNotice } from '../../components/stores/ReadOnlyNotice';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ScrollContent } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { QuoteDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { QuoteActivity } from './components/QuoteActivity';
import { QuoteFooter } from './components/QuoteFooter';
import { QuoteMenu } from './components/QuoteMenu';
import { QuoteOrigin } from './components/QuoteOrigin';
import { useCanEditQuotes } from './useCanEditQuotes';

// The characters that fit in the largest type on a 320-point screen.
const MAX_FIGURE_LENGTH = 13;

export function QuoteDetailScreen({
  navigation,
  route,
}: ScreenProps<'QuoteDetail'>): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEditQuotes();
  const query = useStoreQuery(createQuoteQuery(route.params.quoteId));
  return (
    <AppScreen
      title={
        query.data
          ? t('quotes.numbered', { number: query.data.number })
          : t('quotes.quote')
      }
      subtitle={query.data?.client.name}
      trailing={canEdit && query.data && <QuoteMenu quote={query.data} />}
    >
      <QueryView query={query}>
        {quote => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ReadOnlyNotice storeId={quote.storeId} />
              <TotalCard quote={quote} />
              {quote.itemCount > 0 ? (
                <QuoteItemsCard quote={quote} />
              ) : (
                <Notice text={t('problems.quote_empty')} />
              )}
              <ContactCard
                name={quote.client.name}
                phone={quote.client.phone}
                onPress={() =>
                  navigation.navigate('ClientRecord', {
                    clientId: quote.clientId,
                  })
                }
              />
              <QuoteOrigin quote={quote} />
              <QuoteActivity quote={quote} />
            </ScrollContent>
            {canEdit && <QuoteFooter quote={quote} />}
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}

function TotalCard({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  const total = useFormatter().formatMoney(quote.totalCents);
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="label">{t('items.total')}</Text>
          <QuoteStatusBadge status={quote.status} />
        </Row>
        <Text
          variant={total.length > MAX_FIGURE_LENGTH ? 'screenTitle' : 'figure'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {total}
        </Text>
        <QuoteValidity quote={quote} />
      </Column>
    </Card>
  );
}
