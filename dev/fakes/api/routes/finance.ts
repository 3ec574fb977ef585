import { calculateTotal } from '../../../../src/domain/money';
import type {
  CorrectionCreate,
  CorrectionRead,
  FinanceEntryDetail,
  OrderPayments,
  SaleResult,
} from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { buildEntry, buildSale } from '../financeRecords';
import { USER } from '../records';
import { Table } from '../Table';

const ZERO_TOTALS = {
  outstandingCount: 0,
  remainingCents: 0,
  overdueCount: 0,
  overdueCents: 0,
  oldestOverdueDate: null,
  paidCents: null,
};

function buildCorrection({ reason }: CorrectionCreate): CorrectionRead {
  return { reason, user: USER, at: new Date().toISOString() };
}

export function createFinanceRoutes(
  entries = new Table<FinanceEntryDetail>(),
  sales = new Table<SaleResult>(),
): FakeRoutes {
  function getPayments(orderId: string): OrderPayments {
    const deposits = entries.list().filter(entry => entry.orderId === orderId);
    const paidCents = deposits.reduce((sum, entry) => sum + entry.paidCents, 0);
    return {
      orderId,
      totalCents: 0,
      paidCents,
      depositCents: paidCents,
      remainingCents: 0,
      receivableId: null,
      refundCents: 0,
      saleId: null,
      entries: deposits,
    };
  }

  return {
    listFinanceEntries: ({ query }) =>
      entries.getPage(
        entry => entry.kind === (query.get('kind') ?? entry.kind),
      ),
    getFinanceEntry: ({ path }) => entries.get(path.entry_id),
    getFinanceTotals: () => ({ receivable: ZERO_TOTALS, payable: ZERO_TOTALS }),
    getFinanceCalendar: ({ query }) => ({
      month: query.get('month')!,
      receivableCents: 0,
      payableCents: 0,
      days: [],
    }),
    createFinanceEntry({ body }) {
      const entry = entries.insert(buildEntry(body));
      return { ...entry, installments: [entry] };
    },
    voidFinanceEntry: ({ path, body }) =>
      entries.update(path.entry_id, {
        status: 'void',
        void: buildCorrection(body),
      }),
    settleFinanceEntry: ({ path: { entry_id: entryId }, body }) =>
      entries.update(entryId, {
        settlements: [
          ...entries.get(entryId).settlements,
          { ...body, entryId, createdBy: USER, reversal: null },
        ],
      }),
    reverseSettlement: ({ path, body }) =>
      entries.update(path.entry_id, {
        settlements: entries
          .get(path.entry_id)
          .settlements.map(settlement =>
            settlement.id === path.settlement_id
              ? { ...settlement, reversal: buildCorrection(body) }
              : settlement,
          ),
      }),
    getOrderPayments: ({ path }) => getPayments(path.order_id),
    takeDeposit({ path, body: { amountCents } }) {
      entries.insert(
        buildEntry({
          source: 'deposit',
          status: 'paid',
          orderId: path.order_id,
          orderNumber: 1,
          amountCents,
          paidCents: amountCents,
          remainingCents: 0,
        }),
      );
      return getPayments(path.order_id);
    },
    listSales: () => sales.getPage(),
    getSale: ({ path }) => sales.get(path.sale_id),
    createSale: ({ body }) =>
      sales.insert(
        buildSale({ id: body.id, totalCents: calculateTotal(body.items) }),
      ),
    voidSale: ({ path, body }) =>
      sales.update(path.sale_id, {
        isVoided: true,
        void: buildCorrection(body),
      }),
  };
}
