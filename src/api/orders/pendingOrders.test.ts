import { buildOrder } from '../../../dev/fakes/api/records';
import { buildPendingEntry } from '../../../dev/testing/queue';
import type { OrderDetail } from '../../http/generated';
import type { QueueEntry } from '../../offline/mutation';
import { addItemMutation, removeItemMutation } from './itemMutations';
import { changeStatusMutation, createOrderMutation } from './mutations';
import { createOrderTarget } from './orderMutation';
import { applyPendingOrderMutations } from './pendingOrders';
import { saveReportMutation } from './reportMutations';

const ORDER = buildOrder();
const TARGET = createOrderTarget(ORDER);
const ITEM = {
  id: 'item-1',
  kind: 'service',
  description: 'Diagnosis',
  qty: 1.5,
  unitPriceCents: 1003,
} as const;

const CREATE = buildPendingEntry(createOrderMutation, {
  ...TARGET,
  body: { id: ORDER.id, clientId: ORDER.clientId, fault: ORDER.fault },
  preview: ORDER,
});
const ADD_ITEM = buildPendingEntry(addItemMutation, { ...TARGET, item: ITEM });
const START_REPAIR = buildPendingEntry(changeStatusMutation, {
  ...TARGET,
  body: { status: 'in_repair', expectedStatus: 'open' },
});
const SAVE_REPORT = buildPendingEntry(saveReportMutation, {
  ...TARGET,
  text: 'Replaced the pump.',
  expectedText: '',
});

function applyEntries(entries: QueueEntry[], cachedOrder?: OrderDetail) {
  return applyPendingOrderMutations(entries, () => cachedOrder).get(ORDER.id);
}

it('shows an order that exists only in the queue, with its later changes', () => {
  expect(applyEntries([CREATE, ADD_ITEM, START_REPAIR])).toMatchObject({
    status: 'in_repair',
    totalCents: 1505,
  });
});

it("prefers the server's order to the preview after a lost response", () => {
  expect(applyEntries([CREATE], { ...ORDER, number: 42 })?.number).toBe(42);
});

it('changes nothing when the cached order already has the changes', () => {
  const entries = [ADD_ITEM, SAVE_REPORT, START_REPAIR];
  const syncedOrder = applyEntries(entries, ORDER);

  expect(applyEntries(entries, syncedOrder)).toEqual(syncedOrder);
});

it('applies the mutations in queue order', () => {
  const removeItem = buildPendingEntry(removeItemMutation, {
    ...TARGET,
    item: ITEM,
  });

  expect(applyEntries([ADD_ITEM, removeItem], ORDER)?.items).toEqual([]);
});

it('skips the changes of an order that is not cached', () => {
  expect(applyEntries([ADD_ITEM])).toBeUndefined();
});
