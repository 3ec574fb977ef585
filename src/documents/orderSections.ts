/** The sections that an order's receipt and report share. */

import { createOrderCode } from '../domain/orderCode';
import { UNSYNCED_NUMBER } from '../domain/orders';
import { createStrokesPath } from '../domain/strokes';
import type { OrderDetail, SignatureRead } from '../http/generated';
import { formatFullDateTime, type DocumentContext } from './context';
import { html, renderLines, type Html } from './html';
import { renderQrCode } from './qrCode';
import {
  renderClient,
  renderColumns,
  renderDetails,
  renderEquipment,
  renderSection,
} from './template';

export function createOrderHeading(
  name: string,
  { number }: OrderDetail,
): string {
  return number === UNSYNCED_NUMBER ? name : `${name} #${number}`;
}

/** The client, the equipment, the order's QR code and the reported fault. */
export function renderOrderOverview(
  order: OrderDetail,
  context: DocumentContext,
): Html[] {
  const client = {
    ...order.client,
    email: order.clientEmail,
    address: order.clientAddress,
  };
  return [
    renderColumns([
      renderClient(client, context),
      renderEquipment(order.equipment, context),
      html`<section class="code">
        ${renderQrCode(createOrderCode(order.id))}
      </section>`,
    ]),
    renderSection(context.t('orders.fields.fault'), renderLines(order.fault)),
  ];
}

function renderStrokes({ width, height, strokes }: SignatureRead): Html {
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    preserveAspectRatio="xMinYMax meet"
  >
    <path d="${createStrokesPath(strokes)}" />
  </svg>`;
}

/** Without `signature`, it leaves a line to sign on paper. */
export function renderSignature(
  signature: SignatureRead | undefined,
  { t, formatter }: DocumentContext,
): Html {
  const signer = signature && [
    html`<p><b>${signature.signerName}</b></p>`,
    renderDetails([
      formatFullDateTime(signature.signedAt, formatter),
      signature.totalChanged &&
        signature.totalCents !== null &&
        t('documents.signedForTotal', {
          total: formatter.formatMoney(signature.totalCents),
        }),
    ]),
  ];
  return html`<section class="signature">
    <h2>${t('documents.signature')}</h2>
    <div class="drawing">${signature && renderStrokes(signature)}</div>
    ${signer}
  </section>`;
}
