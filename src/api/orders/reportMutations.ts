import { isActiveStatus } from '../../domain/orderStatus';
import {
  lockReport,
  saveReport,
  type NamedReference,
} from '../../http/generated';
import {
  ORDER_MUTATION_DEFAULTS,
  type OrderMutation,
  type OrderTarget,
} from './orderMutation';

const REPORT_MUTATION_DEFAULTS = {
  ...ORDER_MUTATION_DEFAULTS,
  getDependencies: ({ orderId }: OrderTarget) => ({
    writes: [`order:${orderId}:report`],
    requires: [`order:${orderId}`, `order:${orderId}:report`],
  }),
};

export const saveReportMutation: OrderMutation<{
  text: string;
  expectedText: string;
}> = {
  ...REPORT_MUTATION_DEFAULTS,
  type: 'order.saveReport',
  send: ({ orderId, text, expectedText }, { request, occurredAt }) =>
    saveReport({
      ...request,
      path: { order_id: orderId },
      body: { text, expectedText, occurredAt },
    }),
  apply: (order, { text }) => ({ ...order, report: { ...order.report, text } }),
  describe: ({ orderLabel, text }, t, _formatter, current) => ({
    title: t('orders.sync.saveReport', { order: orderLabel }),
    localText: text,
    serverText: current?.report.text,
  }),
  rebase: (payload, current) =>
    current.report.locked || !isActiveStatus(current.status)
      ? null
      : { ...payload, expectedText: current.report.text },
};

/** It has no `rebase`: the user must read the other text before locking it. */
export const lockReportMutation: OrderMutation<{
  expectedText: string;
  lockedBy: NamedReference;
}> = {
  ...REPORT_MUTATION_DEFAULTS,
  type: 'order.lockReport',
  send: ({ orderId, expectedText }, { request, occurredAt }) =>
    lockReport({
      ...request,
      path: { order_id: orderId },
      body: { expectedText, occurredAt },
    }),
  apply: (order, { lockedBy }, lockedAt) => ({
    ...order,
    report: { ...order.report, locked: true, lockedAt, lockedBy },
  }),
  describe: ({ orderLabel, expectedText }, t, _formatter, current) => ({
    title: t('orders.sync.lockReport', { order: orderLabel }),
    localText: expectedText,
    serverText: current?.report.text,
  }),
};
