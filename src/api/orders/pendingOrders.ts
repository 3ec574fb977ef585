import type { OrderDetail } from '../../http/generated';
import type { QueueEntry } from '../../offline/mutation';
import { isMutationOf } from '../useSubmitMutation';
import { ORDER_MUTATIONS } from './feature';
import { createOrderMutation } from './mutations';

/** Returns each order that `mutations` create or change, as it will be once they have synced. */
export function applyPendingOrderMutations(
  mutations: readonly QueueEntry[],
  getCachedOrder: (orderId: string) => OrderDetail | undefined,
): Map<string, OrderDetail> {
  const orders = new Map<string, OrderDetail>();
  for (const entry of mutations) {
    const definition = ORDER_MUTATIONS.find(({ type }) => type === entry.type);
    if (definition && isMutationOf(entry, definition)) {
      const { orderId } = entry.payload;
      const preview = isMutationOf(entry, createOrderMutation)
        ? entry.payload.preview
        : undefined;
      const order = orders.get(orderId) ?? getCachedOrder(orderId) ?? preview;
      if (order) {
        orders.set(
          orderId,
          definition.apply(order, entry.payload, entry.occurredAt),
        );
      }
    }
  }
  return orders;
}
