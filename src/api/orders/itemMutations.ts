import { removeById, upsertById } from '../../domain/collections';
import { rebaseEdit, type Edit } from '../../domain/edits';
import { calculateTotal } from '../../domain/money';
import {
  addOrderItem,
  editOrderItem,
  removeOrderItem,
  type ItemChanges,
  type ItemRead,
  type LineItem,
  type OrderDetail,
} from '../../http/generated';
import type { Formatter } from '../../i18n/formatter';
import {
  ORDER_MUTATION_DEFAULTS,
  type OrderMutation,
  type OrderTarget,
} from './orderMutation';

interface ItemPayload {
  item: LineItem;
}

export function describeItem(item: LineItem, formatter: Formatter): string {
  return `${item.description} · ${formatter.formatQuantity(
    item.qty,
  )} × ${formatter.formatMoney(item.unitPriceCents)}`;
}

export function createPendingItem(item: LineItem): ItemRead {
  return { ...item, productId: item.productId ?? null, hasShortage: false };
}

function replaceItems(order: OrderDetail, items: ItemRead[]): OrderDetail {
  return {
    ...order,
    items,
    totalCents: calculateTotal(items),
    hasShortage: items.some(item => item.hasShortage),
  };
}

const ITEM_MUTATION_DEFAULTS = {
  ...ORDER_MUTATION_DEFAULTS,
  getDependencies: ({ orderId, item }: OrderTarget & ItemPayload) => ({
    writes: [`order:${orderId}:items`, `item:${item.id}`],
    requires: [`order:${orderId}`, `item:${item.id}`],
  }),
};

export const addItemMutation: OrderMutation<ItemPayload> = {
  ...ITEM_MUTATION_DEFAULTS,
  type: 'order.addItem',
  send: ({ orderId, item }, { request, occurredAt }) =>
    addOrderItem({
      ...request,
      path: { order_id: orderId },
      body: { ...item, occurredAt },
    }),
  apply: (order, { item }) =>
    replaceItems(order, upsertById(order.items, createPendingItem(item))),
  describe: ({ orderLabel, item }, t, formatter) => ({
    title: t('orders.sync.addItem', { order: orderLabel }),
    localText: describeItem(item, formatter),
  }),
};

/** A 409 holds the item after an edit conflict, and the order if that is closed. */
export const editItemMutation: OrderMutation<
  ItemPayload & { edit: Edit<ItemChanges> },
  ItemRead | OrderDetail
> = {
  ...ITEM_MUTATION_DEFAULTS,
  type: 'order.editItem',
  send: ({ orderId, item, edit }, { request, occurredAt }) =>
    editOrderItem({
      ...request,
      path: { order_id: orderId, item_id: item.id },
      body: { ...edit, occurredAt },
    }),
  apply: (order, { item, edit }) =>
    replaceItems(
      order,
      order.items.map(existing =>
        existing.id === item.id ? { ...existing, ...edit.changes } : existing,
      ),
    ),
  describe: ({ orderLabel, item }, t, formatter, current) => ({
    title: t('orders.sync.editItem', { order: orderLabel }),
    localText: describeItem(item, formatter),
    serverText:
      current && 'qty' in current
        ? describeItem(current, formatter)
        : undefined,
  }),
  rebase: (payload, current) =>
    'qty' in current
      ? { ...payload, edit: rebaseEdit<ItemChanges>(payload.edit, current) }
      : null,
};

export const removeItemMutation: OrderMutation<ItemPayload> = {
  ...ITEM_MUTATION_DEFAULTS,
  type: 'order.removeItem',
  send: ({ orderId, item }, { request, occurredAt }) =>
    removeOrderItem({
      ...request,
      path: { order_id: orderId, item_id: item.id },
      query: { occurredAt },
    }),
  apply: (order, { item }) =>
    replaceItems(order, removeById(order.items, item.id)),
  describe: ({ orderLabel, item }, t, formatter) => ({
    title: t('orders.sync.removeItem', { order: orderLabel }),
    localText: describeItem(item, formatter),
  }),
};
