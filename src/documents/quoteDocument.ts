import type { QuoteDetail } from '../http/generated';
import type { PdfDocument } from '../platform/pdf';
import { formatFullDate, formatFullDay, type DocumentContext } from './context';
import { html } from './html';
import {
  createA4Document,
  renderClient,
  renderColumns,
  renderEquipment,
  renderItems,
  renderNote,
} from './template';

function describeTerms(
  quote: QuoteDetail,
  { t, formatter, store }: DocumentContext,
): string {
  const validUntil = formatFullDay(quote.validUntil, formatter);
  switch (quote.status) {
    case 'approved':
    case 'refused':
      return t(`documents.quote.${quote.status}`, {
        date: formatFullDate(quote.statusChangedAt, formatter),
      });
    case 'expired':
      return t('documents.quote.expired', { date: validUntil });
    default:
      return t(
        store.phone
          ? 'documents.quote.termsWithPhone'
          : 'documents.quote.terms',
        { date: validUntil, phone: store.phone },
      );
  }
}

export function createQuoteDocument(
  quote: QuoteDetail,
  context: DocumentContext,
): PdfDocument {
  const { t, formatter } = context;
  return createA4Document(
    {
      heading: t('quotes.numbered', { number: quote.number }),
      details: [
        t('documents.issued', {
          date: formatFullDate(quote.createdAt, formatter),
        }),
        t('quotes.validUntil', {
          date: formatFullDay(quote.validUntil, formatter),
        }),
        quote.sourceOrderNumber !== null &&
          t('orders.numbered', { number: quote.sourceOrderNumber }),
      ],
      clientName: quote.client.name,
      sections: [
        renderColumns([
          renderClient(quote.client, context),
          quote.equipment && renderEquipment(quote.equipment, context),
          html`<section class="summary">
            <h2>${t('items.total')}</h2>
            <p>${formatter.formatMoney(quote.totalCents)}</p>
          </section>`,
        ]),
        renderItems(quote.items, quote.discountCents, context),
        renderNote(describeTerms(quote, context)),
      ],
    },
    context,
  );
}
