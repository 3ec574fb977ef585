import type { Edit } from '../../domain/edits';
import {
  createMovement,
  createProduct,
  editProduct,
  type MovementCreate,
  type ProductChanges,
  type ProductCreate,
  type ProductRead,
  type StockResult,
} from '../../http/generated';
import type { OnlineWrite } from '../useOnlineWrite';
import { storeProduct } from './queries';

export const createProductWrite: OnlineWrite<ProductCreate, ProductRead> = {
  invalidates: ['products', 'reports'],
  send: (body, request) => createProduct({ ...request, body }),
  storeResult: storeProduct,
};

export const editProductWrite: OnlineWrite<
  { productId: string; edit: Edit<ProductChanges> },
  ProductRead
> = {
  invalidates: ['products', 'reports'],
  send: ({ productId, edit }, request) =>
    editProduct({ ...request, path: { product_id: productId }, body: edit }),
  storeResult: storeProduct,
};

/** `StockAlerts` caches the balances of the response. */
export const createMovementWrite: OnlineWrite<MovementCreate, StockResult> = {
  invalidates: ['products', 'reports'],
  send: (body, request) => createMovement({ ...request, body }),
};
