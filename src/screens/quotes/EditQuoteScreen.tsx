import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeItem } from '../../api/orders/itemMutations';
import { editQuoteWrite } from '../../api/quotes/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useFormatter } from '../../auth/useFormatter';
import { useSaveEdit } from '../../components/form/useSaveEdit';
import { Notice } from '../../components/ui/Notice';
import type { QuoteDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { QuoteForm, useQuoteForm } from './components/QuoteForm';
import { createQuoteEdit, type QuoteTerms } from './quoteForm';

// The conflict's notice is in the footer, which does not scroll.
const MAX_DESCRIBED_ITEM_COUNT = 3;

export function EditQuoteScreen({
  navigation,
  route,
}: ScreenProps<'EditQuote'>): ReactNode {
  const { quote: original } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const editQuote = useOnlineWrite(editQuoteWrite);
  const form = useQuoteForm({
    client: original.client,
    items: original.items,
    discountCents: original.discountCents,
    validUntil: original.validUntil,
  });

  function describeQuote({
    items,
    discountCents,
    totalCents,
    validUntil,
  }: QuoteDetail): string {
    const hiddenCount = items.length - MAX_DESCRIBED_ITEM_COUNT;
    return [
      ...items
        .slice(0, MAX_DESCRIBED_ITEM_COUNT)
        .map(item => describeItem(item, formatter)),
      ...(hiddenCount > 0
        ? [t('quotes.moreItems', { count: hiddenCount })]
        : []),
      `${t('items.discount')}: ${formatter.formatMoney(discountCents)}`,
      `${t('items.total')}: ${formatter.formatMoney(totalCents)}`,
      `${t('quotes.validUntilLabel')}: ${formatter.formatRelativeDay(
        validUntil,
      )}`,
    ].join('\n');
  }

  const saveEdit = useSaveEdit<QuoteTerms, QuoteDetail>({
    original,
    buildEdit: createQuoteEdit,
    send: body => editQuote({ quoteId: original.id, body }),
    describeConflict: describeQuote,
    onSaved: () => navigation.goBack(),
  });

  return (
    <QuoteForm
      form={form}
      title={t('quotes.edit')}
      subtitle={`#${original.number}`}
      isClientFixed
      onSubmit={saveEdit}
    >
      {original.status === 'sent' && (
        <Notice tone="info" icon={Info} text={t('quotes.editSentHint')} />
      )}
      {original.status === 'expired' && (
        <Notice icon={Info} text={t('quotes.editExpiredHint')} />
      )}
    </QuoteForm>
  );
}
