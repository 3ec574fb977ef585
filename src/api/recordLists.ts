/** Queued writes on the unpaginated lists of an order: photos, time entries and signatures. */

import type { QueueEntry } from '../offline/mutation';
import type { MutationDefinition, StoreQuery } from './definitions';
import { fetchWorkingOrders } from './orders/queries';
import type { StoreCache } from './StoreCache';

export interface RecordMutation<Item, Payload, Result, Current = Result>
  extends MutationDefinition<Payload, Result, Current> {
  /** Shows the pending change. Applying it twice must equal applying it once. */
  apply(records: Item[], payload: Payload, mutationId: string): Item[];
}

/** Returns `records` as they will be once the `entries` of `definitions` have synced. */
export function applyRecordMutations<Item>(
  records: Item[],
  entries: readonly QueueEntry[],
  definitions: Array<RecordMutation<Item, unknown, unknown, unknown>>,
): Item[] {
  return entries.reduce(
    (result, entry) =>
      definitions
        .find(({ type }) => type === entry.type)
        ?.apply(result, entry.payload, entry.id) ?? result,
    records,
  );
}

export function updateCachedRecords<Item>(
  cache: StoreCache,
  query: StoreQuery<Item[]>,
  update: (records: Item[]) => Item[],
): void {
  cache.setData(query, update(cache.getData(query) ?? []));
}

export async function prefetchOrderRecords(
  cache: StoreCache,
  userId: string,
  createQuery: (orderId: string) => StoreQuery<unknown>,
): Promise<void> {
  // One order at a time, so that the screens' own requests are not held up.
  for (const { id } of await fetchWorkingOrders(cache, userId)) {
    await cache.prefetchData(createQuery(id));
  }
}
