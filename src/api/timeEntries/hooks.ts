import { useMemo } from 'react';
import { calculateUserTotals } from '../../domain/stopwatch';
import type { UserTimeTotal } from '../../http/generated';
import { useQueueEntries } from '../../offline/contexts';
import { useIsOrderOnServer } from '../orders/hooks';
import { applyRecordMutations } from '../recordLists';
import { useOrderRecords } from '../useOrderRecords';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { TIME_MUTATIONS } from './mutations';
import {
  createTimeEntriesQuery,
  runningEntryQuery,
  type TimeEntry,
} from './queries';

export interface OrderTime {
  /** Newest first. A running entry has no `endedAt` and 0 `minutes`. */
  items: TimeEntry[];
  totals: UserTimeTotal[];
  totalMinutes: number;
  /** True while only the pending entries are known, so the totals would be too low. */
  isPartial: boolean;
}

/** Pending entries are included. */
export function useOrderTime(orderId: string): QueryState<OrderTime> {
  const state = useOrderRecords(
    orderId,
    createTimeEntriesQuery(orderId),
    TIME_MUTATIONS,
  );
  const entries = state.data;
  const isOnServer = useIsOrderOnServer(orderId);
  const isPartial =
    useStoreQuery(createTimeEntriesQuery(orderId), false).data === undefined &&
    isOnServer;
  const data = useMemo(
    () =>
      entries && {
        items: [...entries].sort(
          (first, second) =>
            Date.parse(second.startedAt) - Date.parse(first.startedAt),
        ),
        totals: calculateUserTotals(entries),
        totalMinutes: entries.reduce((sum, entry) => sum + entry.minutes, 0),
        isPartial,
      },
    [entries, isPartial],
  );
  return { ...state, data };
}

/** The user's running stopwatch, in any of their stores. */
export function useRunningEntry(): TimeEntry | undefined {
  const cachedEntry = useStoreQuery(runningEntryQuery).data?.entry;
  const queueEntries = useQueueEntries();
  return useMemo(
    () =>
      applyRecordMutations<TimeEntry>(
        cachedEntry ? [cachedEntry] : [],
        queueEntries.filter(({ state }) => state === 'pending'),
        TIME_MUTATIONS,
      ).find(entry => entry.endedAt === null),
    [cachedEntry, queueEntries],
  );
}
