import type { OrderEquipment, OrderSummary, Priority } from '../http/generated';
import { UNFINISHED_STATUSES } from './orderStatus';

export const PRIORITIES: Priority[] = ['low', 'normal', 'high', 'urgent'];

/** The number of an order that the server has not received yet. Real numbers start at 1. */
export const UNSYNCED_NUMBER = 0;

export function getEquipmentName({
  type,
  brand,
  model,
}: Pick<OrderEquipment, 'type' | 'brand' | 'model'>): string {
  return model ? `${brand} ${model}`.trim() : `${brand} ${type}`.trim();
}

/** Names an order in a sentence: its number, or its client until it has one. */
export function getOrderLabel(order: OrderSummary): string {
  return order.number === UNSYNCED_NUMBER
    ? order.client.name
    : `#${order.number}`;
}

export function isOrderLate(order: OrderSummary, currentTime: Date): boolean {
  return (
    UNFINISHED_STATUSES.includes(order.status) &&
    order.dueAt !== null &&
    new Date(order.dueAt) < currentTime
  );
}
