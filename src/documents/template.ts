/** The A4 page and the sections that the quote, the intake receipt and the service report share. */

import { calculateLineTotal, calculateTotal } from '../domain/money';
import { getEquipmentName } from '../domain/orders';
import type { ClientRead, LineItem, OrderEquipment } from '../http/generated';
import { A4_PAGE, type PdfDocument } from '../platform/pdf';
import type { DocumentContext } from './context';
import { html, renderPage, type Html, type HtmlValue } from './html';
import { DOCUMENT_STYLES } from './styles';

type OptionalText = string | null | undefined | false;

interface DocumentContent {
  heading: string;
  /** The lines under the heading, such as dates. */
  details: OptionalText[];
  clientName: string;
  sections: HtmlValue[];
}

export function renderDetails(lines: OptionalText[]): Html[] {
  return lines.filter(Boolean).map(line => html`<p class="muted">${line}</p>`);
}

export function createA4Document(
  { heading, details, clientName, sections }: DocumentContent,
  { companyName, store, formatter }: DocumentContext,
): PdfDocument {
  const title = `${heading} - ${clientName}`;
  const body = html`<header>
      <div>
        <p class="company">${companyName}</p>
        ${renderDetails([store.name, store.address, store.phone])}
      </div>
      <div class="heading">
        <h1>${heading}</h1>
        ${renderDetails(details)}
      </div>
    </header>
    ${sections}`;
  return {
    title,
    page: A4_PAGE,
    html: renderPage(formatter.locale, title, DOCUMENT_STYLES, body),
  };
}

export function renderSection(title: string, content: HtmlValue): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderColumns(sections: HtmlValue[]): Html {
  return html`<div class="columns">${sections}</div>`;
}

export function renderNote(text: string): Html {
  return html`<section class="note">${text}</section>`;
}

export function renderClient(
  {
    name,
    taxId,
    phone,
    email,
    address,
  }: Omit<ClientRead, 'storeId' | 'createdAt'>,
  { t }: DocumentContext,
): Html {
  return renderSection(t('documents.client'), [
    html`<p class="name">${name}</p>`,
    renderDetails([
      taxId && t('documents.taxId', { taxId }),
      address,
      phone,
      email,
    ]),
  ]);
}

export function renderEquipment(
  equipment: OrderEquipment,
  { t }: DocumentContext,
): Html {
  const { type, model, serial } = equipment;
  return renderSection(t('documents.equipment'), [
    html`<p class="name">${getEquipmentName(equipment)}</p>`,
    // Without a model, the name already has the type.
    renderDetails([model && type, serial && t('documents.serial', { serial })]),
  ]);
}

export function renderItems(
  items: LineItem[],
  discountCents: number,
  { t, formatter }: DocumentContext,
): Html {
  const { formatMoney, formatQuantity } = formatter;
  const subtotalCents = calculateTotal(items);
  const rows = items.map(
    item =>
      html`<tr>
        <td>${item.description}</td>
        <td class="number">${formatQuantity(item.qty)}</td>
        <td class="number">${formatMoney(item.unitPriceCents)}</td>
        <td class="number">${formatMoney(calculateLineTotal(item))}</td>
      </tr>`,
  );
  const discountRows = discountCents > 0 && [
    renderAmount('muted', t('quotes.subtotal'), formatMoney(subtotalCents)),
    renderAmount('discount', t('items.discount'), formatMoney(-discountCents)),
  ];
  return html`<section>
    <table>
      <thead>
        <tr>
          <th>${t('items.title')}</th>
          <th class="number">${t('documents.quantity')}</th>
          <th class="number">${t('items.unitPrice')}</th>
          <th class="number">${t('documents.amount')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    <div class="totals">
      ${discountRows}${renderAmount(
        'total',
        t('items.total'),
        formatMoney(subtotalCents - discountCents),
      )}
    </div>
  </section>`;
}

function renderAmount(className: string, label: string, amount: string): Html {
  return html`<p class="${className}">
    <span>${label}</span> <span>${amount}</span>
  </p>`;
}
