import { createPendingItem } from '../../../../src/api/orders/itemMutations';
import { removeById } from '../../../../src/domain/collections';
import type { OrderDetail, OrderResult } from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { buildOrder, USER } from '../records';
import type { Table } from '../Table';

export function createOrderRoutes(orders: Table<OrderDetail>): FakeRoutes {
  const updateOrder = (
    id: string,
    getChanges: (order: OrderDetail) => Partial<OrderDetail>,
  ): OrderResult => ({
    ...orders.update(id, getChanges(orders.get(id))),
    stockLevels: [],
  });
  return {
    listOrders: () => orders.getPage(),
    countOrders: () => ({ count: orders.list().length }),
    getOrder: ({ path }) => orders.get(path.order_id),
    listOrderActivity: () => [],
    createOrder: ({ body: { id, fault, items = [] } }) => ({
      ...orders.insert(
        buildOrder({
          id,
          fault,
          items: items.map(createPendingItem),
          number: orders.list().length + 1,
        }),
      ),
      stockLevels: [],
    }),
    editOrder: ({ path, body }) =>
      updateOrder(path.order_id, () => body.changes),
    changeOrderStatus: ({ path, body }) =>
      updateOrder(path.order_id, () => ({ status: body.status })),
    addOrderItem: ({ path, body }) =>
      updateOrder(path.order_id, ({ items }) => ({
        items: [...items, createPendingItem(body)],
      })),
    editOrderItem: ({ path, body }) =>
      updateOrder(path.order_id, ({ items }) => ({
        items: items.map(item =>
          item.id === path.item_id ? { ...item, ...body.changes } : item,
        ),
      })),
    removeOrderItem: ({ path }) =>
      updateOrder(path.order_id, ({ items }) => ({
        items: removeById(items, path.item_id),
      })),
    saveReport: ({ path, body }) =>
      updateOrder(path.order_id, ({ report }) => ({
        report: { ...report, text: body.text },
      })),
    lockReport: ({ path }) =>
      updateOrder(path.order_id, ({ report }) => ({
        report: {
          ...report,
          locked: true,
          lockedAt: new Date().toISOString(),
          lockedBy: USER,
        },
      })),
  };
}
