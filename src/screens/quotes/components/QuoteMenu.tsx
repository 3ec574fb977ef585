import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentContext } from '../../../components/documents/useDocumentContext';
import { useSharePdf } from '../../../components/documents/useSharePdf';
import { useRunAction } from '../../../components/errors';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { createQuoteDocument } from '../../../documents/quoteDocument';
import { isQuoteDecided } from '../../../domain/quotes';
import type { QuoteDetail } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { useDuplicateQuote } from '../useDuplicateQuote';
import { useSendQuote } from '../useSendQuote';

export function QuoteMenu({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useToggle();
  const context = useDocumentContext(quote.storeId);
  const runAction = useRunAction();
  const sharePdf = useSharePdf();
  const sendQuote = useSendQuote(quote);
  const duplicateQuote = useDuplicateQuote(quote);
  const canSend = quote.status === 'draft' || quote.status === 'sent';

  const shareActions = [
    canSend
      ? {
          label: t(
            quote.status === 'sent' ? 'quotes.sendAgain' : 'quotes.sendPdf',
          ),
          icon: FileText,
          onPress: sendQuote,
        }
      : {
          label: t('quotes.shareCopy'),
          icon: FileText,
          onPress: () =>
            runAction(() => sharePdf(createQuoteDocument(quote, context))),
        },
    {
      label: t('documents.link.title'),
      description: t('documents.link.quoteAction'),
      icon: Link,
      onPress: () => navigation.navigate('QuoteLink', { quoteId: quote.id }),
    },
  ];
  const editAction = {
    label: t('quotes.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('EditQuote', { quote }),
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('quotes.numbered', { number: quote.number })}
        actions={[
          ...(quote.itemCount > 0 ? shareActions : []),
          ...(isQuoteDecided(quote.status) ? [] : [editAction]),
          { label: t('quotes.duplicate'), icon: Copy, onPress: duplicateQuote },
        ]}
      />
    </>
  );
}
