import {
  createSale,
  voidSale,
  type SaleCreate,
  type SaleResult,
} from '../../http/generated';
import type { Resource } from '../definitions';
import type { MoneyWrite } from '../finance/useMoneyWrite';
import { PAYMENT_RESOURCES } from '../finance/writes';
import type { OnlineWrite } from '../useOnlineWrite';
import { storeSale } from './queries';

const SALE_RESOURCES: Resource[] = [...PAYMENT_RESOURCES, 'goals', 'products'];

export const createSaleWrite: MoneyWrite<SaleCreate, SaleResult> = {
  type: 'sale',
  invalidates: SALE_RESOURCES,
  send: (body, request) => createSale({ ...request, body }),
  storeResult: storeSale,
};

export const voidSaleWrite: OnlineWrite<
  { saleId: string; reason: string },
  SaleResult
> = {
  invalidates: SALE_RESOURCES,
  send: ({ saleId, reason }, request) =>
    voidSale({ ...request, path: { sale_id: saleId }, body: { reason } }),
  storeResult: storeSale,
};
