/** The server's `orders/rules.py` has the same moves; `rule-cases.json` tests both. */

import type { OrderStatus } from '../http/generated';

/** The first move of each status is its usual next step. */
export const STATUS_MOVES: Record<OrderStatus, OrderStatus[]> = {
  open: ['in_repair', 'awaiting_part', 'cancelled'],
  in_repair: ['ready', 'awaiting_part'],
  awaiting_part: ['in_repair'],
  ready: ['delivered'],
  delivered: [],
  cancelled: [],
};

export const UNFINISHED_STATUSES: OrderStatus[] = [
  'open',
  'in_repair',
  'awaiting_part',
];
export const ACTIVE_STATUSES: OrderStatus[] = [...UNFINISHED_STATUSES, 'ready'];
export const ORDER_STATUSES: OrderStatus[] = [
  ...ACTIVE_STATUSES,
  'delivered',
  'cancelled',
];

export function isActiveStatus(status: OrderStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}
