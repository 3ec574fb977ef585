import { buildOrder, STORE_ID } from '../../../dev/fakes/api/records';
import { buildProduct } from '../../../dev/fakes/api/routes/stock';
import { getStoreBalance } from '../../domain/stock';
import type { ItemRead, OrderDetail } from '../../http/generated';
import type { QueueEntry } from '../../offline/mutation';
import { submitCountMutation } from '../counts/mutations';
import { addItemMutation, removeItemMutation } from '../orders/itemMutations';
import { changeStatusMutation } from '../orders/mutations';
import { applyPendingStock, calculatePendingStock } from './pendingStock';

const product = buildProduct({ balances: [{ storeId: STORE_ID, qty: 10 }] });
const part: ItemRead = {
  id: 'item-1',
  kind: 'part',
  productId: product.id,
  description: product.name,
  qty: 2,
  unitPriceCents: 3000,
  hasShortage: false,
};
const emptyOrder = buildOrder({ items: [] });
const orderWithPart = { ...emptyOrder, items: [part] };

function buildEntry({ type }: { type: string }, payload: object): QueueEntry {
  return {
    type,
    payload: { orderId: emptyOrder.id, ...payload },
  } as QueueEntry;
}

function buildCountEntry(resultingQty: number): QueueEntry {
  return buildEntry(submitCountMutation, {
    lines: [{ productId: product.id, resultingQty }],
  });
}

function calculateBalance(
  mutations: QueueEntry[],
  cachedOrder: OrderDetail,
): number {
  const pendingStock = calculatePendingStock(mutations, () => cachedOrder);
  return getStoreBalance(
    applyPendingStock(product, STORE_ID, pendingStock),
    STORE_ID,
  );
}

const addPart = buildEntry(addItemMutation, { item: part });

it('deducts a queued part', () => {
  expect(calculateBalance([addPart], emptyOrder)).toBe(8);
});

it('deducts nothing for a queued part that the cached order already has', () => {
  expect(calculateBalance([addPart], orderWithPart)).toBe(10);
});

it('returns a part whose removal is queued', () => {
  const removePart = buildEntry(removeItemMutation, { item: part });

  expect(calculateBalance([removePart], orderWithPart)).toBe(12);
});

it('returns the parts of an order whose cancellation is queued', () => {
  const cancelOrder = buildEntry(changeStatusMutation, {
    body: { status: 'cancelled' },
  });

  expect(calculateBalance([cancelOrder], orderWithPart)).toBe(12);
});

it('does not deduct a part that was queued before the count', () => {
  expect(calculateBalance([addPart, buildCountEntry(8)], emptyOrder)).toBe(8);
});

it('deducts a part that was queued after the count', () => {
  expect(calculateBalance([buildCountEntry(9), addPart], emptyOrder)).toBe(7);
});
