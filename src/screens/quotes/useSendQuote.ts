import { useTranslation } from 'react-i18next';
import { useFetchCurrentQuote } from '../../api/quotes/hooks';
import { sendQuoteWrite } from '../../api/quotes/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useDocumentContext } from '../../components/documents/useDocumentContext';
import { useSharePdf } from '../../components/documents/useSharePdf';
import { useToast } from '../../components/ui/Toast';
import { createQuoteDocument } from '../../documents/quoteDocument';
import { isConnectionError } from '../../http/ApiError';
import type { QuoteDetail } from '../../http/generated';
import { useRunQuoteAction } from './useRunQuoteAction';

/** Records that the client has the quote. If the connection drops, it offers to repeat only this step. */
export function useMarkQuoteSent(): (quote: QuoteDetail) => Promise<void> {
  const { t } = useTranslation();
  const sendQuote = useOnlineWrite(sendQuoteWrite);
  const runAction = useRunQuoteAction();
  const showToast = useToast();
  return function markSent(quote): Promise<void> {
    return runAction(async () => {
      try {
        await sendQuote(quote);
        showToast({ text: t('quotes.markedSent') });
      } catch (error) {
        if (!isConnectionError(error)) {
          throw error;
        }
        showToast({
          tone: 'warning',
          text: t('quotes.notMarkedSent'),
          action: { label: t('actions.retry'), onPress: () => markSent(quote) },
        });
      }
    });
  };
}

/** Shares the PDF and marks the quote sent, unless the share sheet is dismissed. */
export function useSendQuote(quote: QuoteDetail): () => Promise<void> {
  const { t } = useTranslation();
  const context = useDocumentContext(quote.storeId);
  const fetchCurrentQuote = useFetchCurrentQuote();
  const sharePdf = useSharePdf();
  const markSent = useMarkQuoteSent();
  const runAction = useRunQuoteAction();
  const showToast = useToast();
  return () =>
    runAction(async () => {
      // A shared PDF cannot be recalled, so the connection and the terms are checked first.
      const current = await fetchCurrentQuote(quote.id);
      if (
        current.status !== quote.status ||
        current.totalCents !== quote.totalCents
      ) {
        showToast({ tone: 'warning', text: t('quotes.changedBeforeSend') });
      } else if (
        (await sharePdf(createQuoteDocument(current, context))) === 'shared'
      ) {
        await markSent(current);
      }
    });
}
