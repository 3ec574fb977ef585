import {
  buildAccount,
  buildClient,
  buildOrder,
  STORE_ID,
  USER,
} from '../../dev/fakes/api/records';
import { buildQuote } from '../../dev/fakes/api/routes/quotes';
import type { SignatureRead } from '../http/generated';
import { createI18n } from '../i18n/createI18n';
import { createDocumentContext } from './context';
import { html, renderLines } from './html';
import { createIntakeReceipt } from './intakeReceipt';
import { createOrderLabel } from './orderLabel';
import { createQuoteDocument } from './quoteDocument';
import {
  createServiceReport,
  type ServiceReportContent,
} from './serviceReport';

const MARKUP = '<script>"A&B"</script>';
const context = createDocumentContext(
  createI18n('en-US'),
  buildAccount(),
  STORE_ID,
);

function buildSignature(fields: Partial<SignatureRead> = {}): SignatureRead {
  return {
    id: 'signature-1',
    storeId: STORE_ID,
    kind: 'delivery',
    orderId: 'order-1',
    appointmentId: null,
    signerName: 'H. Park',
    signedAt: '2027-01-10T15:00:00Z',
    totalCents: 5000,
    totalChanged: false,
    width: 300,
    height: 150,
    strokes: [[[10, 10]]],
    userId: USER.id,
    userName: USER.name,
    ...fields,
  };
}

function renderReport(content: Partial<ServiceReportContent>): string {
  return createServiceReport(
    {
      order: buildOrder(),
      timeTotals: [],
      photos: [],
      signatures: [],
      ...content,
    },
    context,
  ).html;
}

it('escapes an interpolated string', () => {
  expect(html`${MARKUP}`.source).toBe(
    '&lt;script&gt;&quot;A&amp;B&quot;&lt;/script&gt;',
  );
});

it('keeps the line breaks of a text', () => {
  expect(renderLines('First\nSecond').source).toBe('First<br />Second');
});

describe('markup in a record', () => {
  const item = {
    id: 'item-1',
    kind: 'service' as const,
    productId: null,
    description: MARKUP,
    qty: 1,
    unitPriceCents: 100,
    hasShortage: false,
  };
  const order = buildOrder({
    client: { id: 'client-1', name: MARKUP, phone: MARKUP, taxId: MARKUP },
    equipment: {
      id: 'equipment-1',
      type: MARKUP,
      brand: MARKUP,
      model: MARKUP,
      serial: MARKUP,
    },
    fault: MARKUP,
    technicianName: MARKUP,
    items: [item],
    report: { text: MARKUP, locked: false, lockedAt: null, lockedBy: null },
  });

  it.each([
    [
      'quote',
      createQuoteDocument(
        buildQuote({ client: buildClient({ name: MARKUP }), items: [item] }),
        context,
      ).html,
    ],
    ['receipt', createIntakeReceipt(order, [], context).html],
    ['label', createOrderLabel(order, context).html],
    [
      'report',
      renderReport({
        order,
        photos: [{ dataUri: 'data:,', caption: MARKUP }],
        signatures: [buildSignature({ signerName: MARKUP })],
      }),
    ],
  ])('stays text in the %s', (_name, source) => {
    expect(source).toContain('&lt;script&gt;');
    expect(source).not.toContain('<script');
  });
});

it('dates a quote by the store’s day', () => {
  const quote = buildQuote({ createdAt: '2027-02-01T01:30:00Z' });

  expect(createQuoteDocument(quote, context).html).toContain(
    'Issued January 31, 2027',
  );
});

it('does not ask for an answer on a copy of an approved quote', () => {
  const source = createQuoteDocument(
    buildQuote({ status: 'approved' }),
    context,
  ).html;

  expect(source).toContain('This quote was approved');
  expect(source).not.toContain('To go ahead');
});

it('leaves the intake signature out of the service report', () => {
  expect(
    renderReport({ signatures: [buildSignature({ kind: 'intake' })] }),
  ).not.toContain('H. Park');
});

it('states the signed total when the order’s total changed afterwards', () => {
  expect(
    renderReport({ signatures: [buildSignature({ totalChanged: true })] }),
  ).toContain('Signed for a total of $50.00');
});

it('marks an unlocked report as preliminary', () => {
  const report = {
    text: 'Replaced the pump.',
    locked: false,
    lockedAt: null,
    lockedBy: null,
  };

  expect(renderReport({ order: buildOrder({ report }) })).toContain(
    'Preliminary',
  );
});
