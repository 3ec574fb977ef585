import { getOrderLabel } from '../../domain/orders';
import type {
  OrderDetail,
  OrderResult,
  OrderSummary,
} from '../../http/generated';
import type { MutationDefinition } from '../definitions';
import { storeOrder } from './queries';

export interface OrderTarget {
  orderId: string;
  /** Names the order on the Sync screen, even after the user has lost access to it. */
  orderLabel: string;
}

export function createOrderTarget(order: OrderSummary): OrderTarget {
  return { orderId: order.id, orderLabel: getOrderLabel(order) };
}

export interface OrderMutation<Payload, Current = OrderDetail>
  extends MutationDefinition<Payload & OrderTarget, OrderResult, Current> {
  /**
   * Shows the pending change. Applying it twice must equal applying it once: after a lost
   * response, the cached order already has it.
   */
  apply(order: OrderDetail, payload: Payload, occurredAt: string): OrderDetail;
}

/** The parts that every order mutation shares. */
export const ORDER_MUTATION_DEFAULTS = {
  invalidates: ['orders', 'products', 'reports'],
  storeResult: storeOrder,
} satisfies Partial<OrderMutation<unknown>>;
