import type { TFunction } from 'i18next';
import { rebaseEdit, type Edit } from '../../domain/edits';
import { getEquipmentName } from '../../domain/orders';
import { isActiveStatus, STATUS_MOVES } from '../../domain/orderStatus';
import {
  changeOrderStatus,
  createOrder,
  editOrder,
  type CallSummary,
  type OrderChanges,
  type OrderCreate,
  type OrderDetail,
  type StatusChange,
} from '../../http/generated';
import type { Formatter } from '../../i18n/formatter';
import { storeConversion } from '../calls/queries';
import { describeItem } from './itemMutations';
import { ORDER_MUTATION_DEFAULTS, type OrderMutation } from './orderMutation';
import { storeOrder } from './queries';

export function describeFinishedCall(
  { orderNumber }: CallSummary,
  t: TFunction,
): string {
  return orderNumber === null
    ? t('calls.closedMeanwhile')
    : t('calls.convertedMeanwhile', { number: orderNumber });
}

/** It conflicts when its call is no longer open; `current` is then that call. */
export const createOrderMutation: OrderMutation<
  {
    body: OrderCreate;
    /** The order as the screens show it until it syncs. */
    preview: OrderDetail;
  },
  CallSummary
> = {
  ...ORDER_MUTATION_DEFAULTS,
  type: 'order.create',
  invalidates: [...ORDER_MUTATION_DEFAULTS.invalidates, 'clients', 'calls'],
  getDependencies: ({ body }) => ({
    writes: [
      `order:${body.id}`,
      ...(body.equipment ? [`equipment:${body.equipment.id}`] : []),
    ],
    requires: [
      `client:${body.clientId}`,
      ...(body.equipmentId ? [`equipment:${body.equipmentId}`] : []),
    ],
  }),
  send: ({ body }, { request, occurredAt }) =>
    createOrder({ ...request, body: { ...body, occurredAt } }),
  storeResult(order, cache) {
    storeOrder(order, cache);
    storeConversion(order, cache);
  },
  apply: order => order,
  describe: ({ preview }, t, formatter, call) => ({
    title: t('orders.sync.create', { client: preview.client.name }),
    localText: [
      getEquipmentName(preview.equipment),
      preview.fault,
      ...preview.items.map(item => describeItem(item, formatter)),
    ].join('\n'),
    serverText: call && describeFinishedCall(call, t),
  }),
  // The order can still be opened on its own.
  rebase: payload =>
    payload.body.callId
      ? {
          ...payload,
          body: { ...payload.body, callId: null },
          preview: { ...payload.preview, callId: null },
        }
      : null,
};

type EditedFields = OrderChanges & { technicianName: string | null };

/** Returns one line of `values` for each field that `changes` has. */
export function describeOrderFields(
  changes: OrderChanges,
  values: EditedFields,
  t: TFunction,
  formatter: Formatter,
): string {
  const texts: Record<keyof OrderChanges, string | undefined> = {
    fault: values.fault,
    priority: values.priority && t(`orders.priority.${values.priority}`),
    technicianId: values.technicianName ?? t('orders.unassigned'),
    dueAt: values.dueAt
      ? formatter.formatDateTime(values.dueAt)
      : t('orders.noDueDate'),
  };
  const fields = Object.keys(changes) as Array<keyof OrderChanges>;
  return fields
    .map(field => `${t(`orders.fields.${field}`)}: ${texts[field]}`)
    .join('\n');
}

export const editOrderMutation: OrderMutation<{
  edit: Edit<OrderChanges>;
  technicianName: string | null;
}> = {
  ...ORDER_MUTATION_DEFAULTS,
  type: 'order.edit',
  getDependencies({ orderId, edit }) {
    const fields = Object.keys(edit.changes).map(
      field => `order:${orderId}:${field}`,
    );
    return { writes: fields, requires: [`order:${orderId}`, ...fields] };
  },
  send: ({ orderId, edit }, { request, occurredAt }) =>
    editOrder({
      ...request,
      path: { order_id: orderId },
      body: { ...edit, occurredAt },
    }),
  apply: (order, { edit, technicianName }) => ({
    ...order,
    ...edit.changes,
    ...('technicianId' in edit.changes && { technicianName }),
  }),
  describe: (
    { orderLabel, edit: { changes }, technicianName },
    t,
    formatter,
    current,
  ) => ({
    title: t('orders.sync.edit', { order: orderLabel }),
    localText: describeOrderFields(
      changes,
      { ...changes, technicianName },
      t,
      formatter,
    ),
    serverText: current && describeOrderFields(changes, current, t, formatter),
  }),
  rebase: (payload, current) =>
    isActiveStatus(current.status)
      ? { ...payload, edit: rebaseEdit<OrderChanges>(payload.edit, current) }
      : null,
};

export const changeStatusMutation: OrderMutation<{ body: StatusChange }> = {
  ...ORDER_MUTATION_DEFAULTS,
  type: 'order.status',
  invalidates: [
    ...ORDER_MUTATION_DEFAULTS.invalidates,
    'sales',
    'finance',
    'goals',
  ],
  getDependencies: ({ orderId }) => ({
    writes: [`order:${orderId}:status`],
    requires: ['', ':items', ':report', ':status'].map(
      part => `order:${orderId}${part}`,
    ),
  }),
  send: ({ orderId, body }, { request, occurredAt }) =>
    changeOrderStatus({
      ...request,
      path: { order_id: orderId },
      body: { ...body, occurredAt },
    }),
  apply: (order, { body }, occurredAt) => ({
    ...order,
    status: body.status,
    statusChangedAt: occurredAt,
    stalled: false,
  }),
  describe({ orderLabel, body }, t, formatter, current) {
    const formatTotal = (cents: number): string =>
      body.status === 'delivered' ? ` · ${formatter.formatMoney(cents)}` : '';
    return {
      title: t('orders.sync.status', { order: orderLabel }),
      localText:
        t(`orders.status.${body.status}`) +
        formatTotal(body.expectedTotalCents ?? 0),
      serverText:
        current &&
        t(`orders.status.${current.status}`) + formatTotal(current.totalCents),
    };
  },
  rebase(payload, current) {
    const { status } = payload.body;
    const expectedTotalCents =
      status === 'delivered' ? current.totalCents : undefined;
    return STATUS_MOVES[current.status].includes(status)
      ? {
          ...payload,
          body: { status, expectedStatus: current.status, expectedTotalCents },
        }
      : null;
  },
};
