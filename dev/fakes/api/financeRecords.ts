import { v4 as createUuid } from 'uuid';
import type {
  FinanceEntryDetail,
  SaleResult,
} from '../../../src/http/generated';
import { STORE_ID, USER } from './records';

export function buildEntry(
  fields: Partial<FinanceEntryDetail> = {},
): FinanceEntryDetail {
  const createdAt = new Date().toISOString();
  const amountCents = fields.amountCents ?? 20_000;
  return {
    id: createUuid(),
    storeId: STORE_ID,
    kind: 'receivable',
    source: 'manual',
    status: 'open',
    clientId: null,
    clientName: null,
    counterparty: null,
    description: 'Maintenance contract',
    orderId: null,
    orderNumber: null,
    saleId: null,
    saleNumber: null,
    installmentNumber: 1,
    installmentCount: 1,
    amountCents,
    paidCents: 0,
    remainingCents: amountCents,
    dueDate: createdAt.slice(0, 10),
    createdAt,
    createdBy: USER,
    void: null,
    settlements: [],
    ...fields,
  };
}

export function buildSale(fields: Partial<SaleResult> = {}): SaleResult {
  const at = new Date().toISOString();
  return {
    id: createUuid(),
    storeId: STORE_ID,
    number: 1,
    kind: 'counter',
    orderId: null,
    orderNumber: null,
    clientId: null,
    clientName: null,
    sellerId: USER.id,
    sellerName: USER.name,
    commissionPct: 5,
    totalCents: 5000,
    at,
    localDate: at.slice(0, 10),
    voidedSaleId: null,
    isVoided: false,
    items: [],
    void: null,
    entries: [],
    stockLevels: [],
    ...fields,
  };
}
