import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createQuoteLinkApi } from '../../api/links/clientLinks';
import { createQuoteQuery } from '../../api/quotes/queries';
import { useStoreQuery } from '../../api/useStoreQuery';
import { AppScreen } from '../../components/AppScreen';
import { ClientLinkPanel } from '../../components/documents/ClientLinkPanel';
import { useDocumentContext } from '../../components/documents/useDocumentContext';
import { QueryView } from '../../components/QueryView';
import { Notice } from '../../components/ui/Notice';
import type { QuoteDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { useMarkQuoteSent } from './useSendQuote';

export function QuoteLinkScreen({
  route,
}: ScreenProps<'QuoteLink'>): ReactNode {
  const { t } = useTranslation();
  const query = useStoreQuery(createQuoteQuery(route.params.quoteId));
  return (
    <AppScreen
      title={t('documents.link.title')}
      subtitle={
        query.data && t('quotes.numbered', { number: query.data.number })
      }
    >
      <QueryView query={query}>
        {quote => <QuoteLink quote={quote} />}
      </QueryView>
    </AppScreen>
  );
}

function QuoteLink({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  const context = useDocumentContext(quote.storeId);
  const markSent = useMarkQuoteSent();
  // The client's page shows nothing of a draft, so sharing its link sends it.
  const isDraft = quote.status === 'draft';
  return (
    <ClientLinkPanel
      api={createQuoteLinkApi(quote.id)}
      storeId={quote.storeId}
      description={t('documents.link.quote')}
      createMessage={url =>
        context.t('documents.link.quoteMessage', {
          company: context.companyName,
          number: quote.number,
          url,
        })
      }
      onShared={isDraft ? () => markSent(quote) : undefined}
    >
      {isDraft && (
        <Notice tone="info" icon={Info} text={t('documents.link.draftHint')} />
      )}
    </ClientLinkPanel>
  );
}
