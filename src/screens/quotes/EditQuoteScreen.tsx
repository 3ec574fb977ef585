import Info from 'lucide-react-native/icons/info';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeItem } from '../../api/orders/itemMutations';
import { editQuoteWrite } from '../../api/quotes/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useFormatter } from '../../auth/useFormatter';
import { Notice } from '../../components/ui/Notice';
import { createEdit, hasChanges, rebaseEdit } from '../../domain/edits';
import { getProblem } from '../../http/ApiError';
import type { QuoteChanges, QuoteDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { QuoteForm, useQuoteForm } from './components/QuoteForm';
import type { QuoteOutput } from './quoteForm';

// The conflict's notice is in the footer, which does not scroll.
const MAX_DESCRIBED_ITEM_COUNT = 3;

export function EditQuoteScreen({
  navigation,
  route,
}: ScreenProps<'EditQuote'>): ReactNode {
  // The quote as the user saw it when the form opened.
  const { quote: original } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const editQuote = useOnlineWrite(editQuoteWrite);
  // The server's version from a conflict, once the form has shown it.
  const conflictingQuote = useRef<QuoteDetail>(null);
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

  async function saveChanges({
    items,
    discountCents,
    validUntil,
  }: QuoteOutput): Promise<void> {
    // The form holds a copy of the items, and `createEdit` compares by identity.
    const hasSameItems =
      JSON.stringify(items) === JSON.stringify(original.items);
    const edit = createEdit<QuoteChanges>(original, {
      items: hasSameItems ? original.items : items,
      discountCents,
      validUntil,
    });
    try {
      if (hasChanges(edit)) {
        await editQuote({
          quoteId: original.id,
          body: conflictingQuote.current
            ? rebaseEdit(edit, conflictingQuote.current)
            : edit,
        });
      }
      navigation.goBack();
    } catch (error) {
      const problem = getProblem(error);
      if (problem?.code !== 'edit_conflict') {
        throw error;
      }
      conflictingQuote.current = problem.current as QuoteDetail;
      form.setError('root', {
        message: t('form.conflict', {
          serverText: describeQuote(conflictingQuote.current),
        }),
      });
    }
  }

  return (
    <QuoteForm
      form={form}
      title={t('quotes.edit')}
      subtitle={`#${original.number}`}
      isClientFixed
      onSubmit={saveChanges}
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
