import { getLocalDay } from '../domain/dates';
import { createOrderCode } from '../domain/orderCode';
import { getEquipmentName, UNSYNCED_NUMBER } from '../domain/orders';
import type { OrderSummary } from '../http/generated';
import { LABEL_PAGE, type PdfDocument } from '../platform/pdf';
import type { DocumentContext } from './context';
import { html, renderPage } from './html';
import { renderQrCode } from './qrCode';
import { LABEL_STYLES } from './styles';

/** The code holds the order's id, so a label printed before the order syncs scans too. */
export function createOrderLabel(
  order: OrderSummary,
  { t, formatter, companyName }: DocumentContext,
): PdfDocument {
  const hasNumber = order.number !== UNSYNCED_NUMBER;
  const name = t('documents.label.title');
  const title = `${hasNumber ? `${name} #${order.number}` : name} - ${
    order.client.name
  }`;
  const openedDay = formatter.formatDay(
    getLocalDay(order.createdAt, formatter.timeZone),
    { year: 'numeric', month: 'short', day: 'numeric' },
  );
  const heading = hasNumber
    ? html`<h1>#${order.number}</h1>`
    : html`<h1 class="unnumbered">${t('documents.numberPending')}</h1>`;
  const body = html`<main>
    <div class="top">
      <div class="code">${renderQrCode(createOrderCode(order.id))}</div>
      <div class="details">
        ${heading}
        <p class="client">${order.client.name}</p>
        <p class="line">${openedDay}</p>
      </div>
    </div>
    <footer>
      <p class="line"><b>${getEquipmentName(order.equipment)}</b></p>
      <p class="line">${companyName}</p>
    </footer>
  </main>`;
  return {
    title,
    page: LABEL_PAGE,
    html: renderPage(formatter.locale, title, LABEL_STYLES, body),
  };
}
