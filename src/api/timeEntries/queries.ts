import {
  getRunningTimeEntry,
  listTimeEntries,
  type FieldWorkOrder,
  type RunningTimeEntry,
  type TimeEntryRead,
} from '../../http/generated';
import type { StoreQuery } from '../definitions';

export interface TimeEntry extends TimeEntryRead {
  /** Set on the user's running entry, if they can still read its order. */
  order?: FieldWorkOrder | null;
  /** It shows changes that the server does not have yet. */
  isPending?: boolean;
}

export function createTimeEntriesQuery(
  orderId: string,
): StoreQuery<TimeEntry[]> {
  return {
    key: ['orders', 'timeEntries', orderId],
    async fetch(request) {
      const { data } = await listTimeEntries({
        ...request,
        path: { order_id: orderId },
      });
      // The totals are calculated on the phone, where they include pending entries.
      return { data: data.items };
    },
  };
}

export const runningEntryQuery: StoreQuery<RunningTimeEntry> = {
  key: ['orders', 'runningTimeEntry'],
  fetch: request => getRunningTimeEntry(request),
};
