/** What the queued orders and counts will do to a store's balances. */

import { addQuantities } from '../../domain/quantity';
import {
  getReservedQty,
  getStoreBalance,
  updateBalance,
} from '../../domain/stock';
import type { ItemRead, OrderDetail, ProductRead } from '../../http/generated';
import type { QueueEntry } from '../../offline/mutation';
import { submitCountMutation } from '../counts/mutations';
import { applyPendingOrderMutations } from '../orders/pendingOrders';
import { isMutationOf } from '../useSubmitMutation';

type GetCachedOrder = (orderId: string) => OrderDetail | undefined;

export interface PendingStock {
  /** By product id: the units to reserve, negative for a return. */
  reservations: Map<string, number>;
  /** By product id: the balance that replaces the cached one before `reservations` apply. */
  countedBalances: Map<string, number>;
}

function getReservingItems(order: OrderDetail | undefined): ItemRead[] {
  return order && order.status !== 'cancelled' ? order.items : [];
}

/** Compares each order with its cached copy, so a change that the cache already has adds nothing. */
function sumReservations(
  mutations: QueueEntry[],
  getCachedOrder: GetCachedOrder,
): Map<string, number> {
  const reservations = new Map<string, number>();

  function addItems(items: ItemRead[], sign: 1 | -1): void {
    for (const { productId, qty } of items) {
      if (productId) {
        const total = reservations.get(productId) ?? 0;
        reservations.set(productId, addQuantities(total, sign * qty));
      }
    }
  }

  applyPendingOrderMutations(mutations, getCachedOrder).forEach(order => {
    addItems(getReservingItems(order), 1);
    addItems(getReservingItems(getCachedOrder(order.id)), -1);
  });
  return reservations;
}

export function calculatePendingStock(
  mutations: QueueEntry[],
  getCachedOrder: GetCachedOrder,
): PendingStock {
  const countedBalances = new Map<string, number>();
  mutations.forEach((mutation, index) => {
    if (isMutationOf(mutation, submitCountMutation)) {
      // `resultingQty` already excludes the reservations that were queued before the count.
      const earlier = sumReservations(
        mutations.slice(0, index),
        getCachedOrder,
      );
      for (const { productId, resultingQty } of mutation.payload.lines) {
        countedBalances.set(
          productId,
          addQuantities(resultingQty, earlier.get(productId) ?? 0),
        );
      }
    }
  });
  return {
    reservations: sumReservations(mutations, getCachedOrder),
    countedBalances,
  };
}

export function applyPendingStock(
  product: ProductRead,
  storeId: string,
  { reservations, countedBalances }: PendingStock,
): ProductRead {
  if (!reservations.has(product.id) && !countedBalances.has(product.id)) {
    return product;
  }
  const reservation = reservations.get(product.id) ?? 0;
  const balance =
    countedBalances.get(product.id) ?? getStoreBalance(product, storeId);
  return updateBalance(product, {
    storeId,
    qty: addQuantities(balance, -reservation),
    reservedQty: addQuantities(getReservedQty(product, storeId), reservation),
  });
}
