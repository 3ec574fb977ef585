import {
  createFinanceEntry,
  reverseSettlement,
  settleFinanceEntry,
  takeDeposit,
  voidFinanceEntry,
  type FinanceEntryCreate,
  type FinanceEntryDetail,
  type FinanceEntryResult,
  type OrderPayments,
  type SettlementCreate,
} from '../../http/generated';
import type { Resource } from '../definitions';
import type { OnlineWrite } from '../useOnlineWrite';
import {
  createOrderPaymentsQuery,
  storeEntry,
  storeListedEntry,
} from './queries';
import type { MoneyWrite } from './useMoneyWrite';

/** The resources that show an entry's balance. */
export const PAYMENT_RESOURCES: Resource[] = [
  'finance',
  'orders',
  'sales',
  'reports',
];

export const createEntryWrite: MoneyWrite<
  FinanceEntryCreate,
  FinanceEntryResult
> = {
  type: 'entry',
  invalidates: ['finance', 'reports'],
  send: (body, request) => createFinanceEntry({ ...request, body }),
  storeResult: ({ installments }, cache) =>
    installments.forEach(entry => storeListedEntry(entry, cache)),
};

export const settleEntryWrite: MoneyWrite<
  { entryId: string; body: SettlementCreate },
  FinanceEntryDetail
> = {
  type: 'settlement',
  invalidates: PAYMENT_RESOURCES,
  send: ({ entryId, body }, request) =>
    settleFinanceEntry({ ...request, path: { entry_id: entryId }, body }),
  storeResult: storeEntry,
};

export const takeDepositWrite: MoneyWrite<
  { orderId: string; body: SettlementCreate },
  OrderPayments
> = {
  type: 'deposit',
  invalidates: PAYMENT_RESOURCES,
  send: ({ orderId, body }, request) =>
    takeDeposit({ ...request, path: { order_id: orderId }, body }),
  storeResult: (payments, cache) =>
    cache.setData(createOrderPaymentsQuery(payments.orderId), payments),
};

export const reverseSettlementWrite: OnlineWrite<
  { entryId: string; settlementId: string; reason: string },
  FinanceEntryDetail
> = {
  invalidates: PAYMENT_RESOURCES,
  send: ({ entryId, settlementId, reason }, request) =>
    reverseSettlement({
      ...request,
      path: { entry_id: entryId, settlement_id: settlementId },
      body: { reason },
    }),
  storeResult: storeEntry,
};

export const voidEntryWrite: OnlineWrite<
  { entryId: string; reason: string },
  FinanceEntryDetail
> = {
  invalidates: ['finance', 'reports'],
  send: ({ entryId, reason }, request) =>
    voidFinanceEntry({
      ...request,
      path: { entry_id: entryId },
      body: { reason },
    }),
  storeResult: storeEntry,
};
