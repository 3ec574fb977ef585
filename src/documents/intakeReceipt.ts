import { UNSYNCED_NUMBER } from '../domain/orders';
import type { OrderDetail, SignatureRead } from '../http/generated';
import type { PdfDocument } from '../platform/pdf';
import {
  formatFullDate,
  formatFullDateTime,
  type DocumentContext,
} from './context';
import {
  createOrderHeading,
  renderOrderOverview,
  renderSignature,
} from './orderSections';
import { createA4Document, renderItems, renderNote } from './template';

/** `signatures` are the order's, oldest first. */
export function createIntakeReceipt(
  order: OrderDetail,
  signatures: SignatureRead[],
  context: DocumentContext,
): PdfDocument {
  const { t, formatter } = context;
  return createA4Document(
    {
      heading: createOrderHeading(t('documents.receipt.title'), order),
      details: [
        order.number === UNSYNCED_NUMBER && t('documents.numberPending'),
        t('documents.received', {
          date: formatFullDateTime(order.createdAt, formatter),
        }),
        order.dueAt &&
          t('documents.due', { date: formatFullDate(order.dueAt, formatter) }),
      ],
      clientName: order.client.name,
      sections: [
        renderOrderOverview(order, context),
        order.items.length > 0 && renderItems(order.items, 0, context),
        renderNote(t('documents.receipt.note')),
        renderSignature(
          signatures.filter(({ kind }) => kind === 'intake').at(-1),
          context,
        ),
      ],
    },
    context,
  );
}
