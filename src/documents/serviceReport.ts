import { UNSYNCED_NUMBER } from '../domain/orders';
import type {
  OrderDetail,
  SignatureRead,
  UserTimeTotal,
} from '../http/generated';
import { formatDuration } from '../i18n/formatDuration';
import type { PdfDocument } from '../platform/pdf';
import { formatFullDate, formatFullDay, type DocumentContext } from './context';
import { html, renderLines, type Html } from './html';
import {
  createOrderHeading,
  renderOrderOverview,
  renderSignature,
} from './orderSections';
import {
  createA4Document,
  renderDetails,
  renderItems,
  renderNote,
  renderSection,
} from './template';

const PHOTOS_PER_ROW = 3;

export interface ReportPhoto {
  dataUri: string;
  caption: string | null;
}

export interface ServiceReportContent {
  order: OrderDetail;
  timeTotals: UserTimeTotal[];
  photos: ReportPhoto[];
  /** The order's, oldest first. */
  signatures: SignatureRead[];
}

/** A signature given at intake does not accept the work. */
export function findAcceptanceSignature(
  signatures: SignatureRead[],
): SignatureRead | undefined {
  return signatures.filter(({ kind }) => kind !== 'intake').at(-1);
}

function renderHours(
  timeTotals: UserTimeTotal[],
  { t }: DocumentContext,
): Html {
  const totalMinutes = timeTotals.reduce(
    (sum, { minutes }) => sum + minutes,
    0,
  );
  const userTimes = timeTotals.map(
    ({ userName, minutes }) => `${userName}: ${formatDuration(minutes, t)}`,
  );
  return renderSection(t('documents.report.hours'), [
    html`<p class="name">${formatDuration(totalMinutes, t)}</p>`,
    renderDetails([userTimes.join(' · ')]),
  ]);
}

// Each row is a block of its own, since a page break can split a wrapping flex container anywhere.
function renderPhotoRows(photos: ReportPhoto[]): Html[] {
  const figures = photos.map(
    ({ dataUri, caption }) =>
      html`<figure>
        <img src="${dataUri}" alt="" />
        <figcaption class="muted">${caption}</figcaption>
      </figure>`,
  );
  return Array.from(
    { length: Math.ceil(figures.length / PHOTOS_PER_ROW) },
    (_row, rowIndex) => {
      const start = rowIndex * PHOTOS_PER_ROW;
      return html`<div class="photos">
        ${figures.slice(start, start + PHOTOS_PER_ROW)}
      </div>`;
    },
  );
}

export function createServiceReport(
  { order, timeTotals, photos, signatures }: ServiceReportContent,
  context: DocumentContext,
): PdfDocument {
  const { t, formatter } = context;
  const { report, warrantyUntil } = order;
  const workedTotals = timeTotals.filter(({ minutes }) => minutes > 0);
  return createA4Document(
    {
      heading: createOrderHeading(t('documents.report.title'), order),
      details: [
        order.number === UNSYNCED_NUMBER && t('documents.numberPending'),
        t('documents.received', {
          date: formatFullDate(order.createdAt, formatter),
        }),
        order.status === 'delivered' &&
          t('documents.delivered', {
            date: formatFullDate(order.statusChangedAt, formatter),
          }),
        order.technicianName &&
          t('documents.technician', { name: order.technicianName }),
      ],
      clientName: order.client.name,
      sections: [
        renderOrderOverview(order, context),
        report.text !== '' &&
          renderSection(t('report.title'), [
            renderLines(report.text),
            renderDetails([
              !report.locked && t('documents.report.preliminary'),
            ]),
          ]),
        workedTotals.length > 0 && renderHours(workedTotals, context),
        order.items.length > 0 && renderItems(order.items, 0, context),
        photos.length > 0 &&
          renderSection(t('documents.report.photos'), renderPhotoRows(photos)),
        warrantyUntil
          ? renderNote(
              t('documents.report.warranty', {
                date: formatFullDay(warrantyUntil, formatter),
              }),
            )
          : null,
        renderSignature(findAcceptanceSignature(signatures), context),
      ],
    },
    context,
  );
}
