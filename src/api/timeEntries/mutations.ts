import type { TFunction } from 'i18next';
import { removeById, upsertById } from '../../domain/collections';
import { addMinutes } from '../../domain/dates';
import { rebaseEdit, type Edit } from '../../domain/edits';
import { calculateMinutes, resolveInterruption } from '../../domain/stopwatch';
import {
  createTimeEntry,
  deleteTimeEntry,
  editTimeEntry,
  startStopwatch,
  stopStopwatch,
  type StopwatchStartResult,
  type TimeEntryChanges,
  type TimeEntryDetail,
  type TimeEntryRead,
} from '../../http/generated';
import { formatDuration } from '../../i18n/formatDuration';
import type { Formatter } from '../../i18n/formatter';
import { updateCachedRecords, type RecordMutation } from '../recordLists';
import type { StoreCache } from '../StoreCache';
import {
  createTimeEntriesQuery,
  runningEntryQuery,
  type TimeEntry,
} from './queries';

interface EntryTarget {
  /** The entry as the user saw it, or the one that the mutation creates. */
  entry: TimeEntry;
  orderLabel: string;
}

export type TimeMutation<Payload, Result = TimeEntryDetail> = RecordMutation<
  TimeEntry,
  Payload & EntryTarget,
  Result,
  TimeEntryRead
>;

const TIME_MUTATION_DEFAULTS = {
  invalidates: ['orders'],
  getDependencies: ({ entry }: EntryTarget) => ({
    writes: [`timeEntry:${entry.id}`],
    requires: [`order:${entry.orderId}`, `timeEntry:${entry.id}`],
  }),
} satisfies Partial<TimeMutation<unknown>>;

function clearRunningEntry(entryId: string, cache: StoreCache): void {
  if (cache.getData(runningEntryQuery)?.entry?.id === entryId) {
    cache.setData(runningEntryQuery, { entry: null });
  }
}

function storeEntry(entry: TimeEntry, cache: StoreCache): void {
  updateCachedRecords(cache, createTimeEntriesQuery(entry.orderId), entries =>
    upsertById(entries, entry),
  );
  if (entry.endedAt !== null) {
    clearRunningEntry(entry.id, cache);
  }
}

function describeEntry(
  { startedAt, minutes }: Pick<TimeEntryRead, 'startedAt' | 'minutes'>,
  t: TFunction,
  formatter: Formatter,
): string {
  return `${formatter.formatDateTime(startedAt)} · ${formatDuration(
    minutes,
    t,
  )}`;
}

function addPendingEntry(entries: TimeEntry[], entry: TimeEntry): TimeEntry[] {
  return entries.some(({ id }) => id === entry.id)
    ? entries
    : [...entries, { ...entry, isPending: true }];
}

function endEntry(
  entry: TimeEntry,
  end: { endedAt: string; needsReview: boolean },
): TimeEntry {
  return {
    ...entry,
    ...end,
    minutes: calculateMinutes(entry.startedAt, end.endedAt),
    isPending: true,
  };
}

export const startStopwatchMutation: TimeMutation<
  unknown,
  StopwatchStartResult
> = {
  ...TIME_MUTATION_DEFAULTS,
  type: 'time.start',
  send: ({ entry: { id, orderId, startedAt } }, { request }) =>
    startStopwatch({ ...request, body: { id, orderId, startedAt } }),
  storeResult({ stoppedEntry, ...entry }, cache) {
    if (stoppedEntry) {
      storeEntry(stoppedEntry, cache);
    }
    storeEntry(entry, cache);
    if (entry.endedAt === null) {
      cache.setData(runningEntryQuery, { entry });
    }
  },
  apply(entries, { entry }) {
    const isInterrupted = (other: TimeEntry): boolean =>
      other.id !== entry.id &&
      other.userId === entry.userId &&
      other.endedAt === null &&
      Date.parse(other.startedAt) <= Date.parse(entry.startedAt);
    return addPendingEntry(
      entries.map(other =>
        isInterrupted(other)
          ? endEntry(
              other,
              resolveInterruption(other.startedAt, entry.startedAt),
            )
          : other,
      ),
      entry,
    );
  },
  describe: ({ entry, orderLabel }, t, formatter) => ({
    title: t('fieldWork.sync.startStopwatch', { order: orderLabel }),
    localText: formatter.formatDateTime(entry.startedAt),
  }),
};

export const stopStopwatchMutation: TimeMutation<{ endedAt: string }> = {
  ...TIME_MUTATION_DEFAULTS,
  type: 'time.stop',
  send: ({ entry, endedAt }, { request }) =>
    stopStopwatch({
      ...request,
      path: { entry_id: entry.id },
      body: { endedAt },
    }),
  storeResult: storeEntry,
  // The entry may be missing from an order's cached list if another phone started it.
  apply: (entries, { entry, endedAt }) =>
    addPendingEntry(entries, entry).map(other =>
      other.id === entry.id && other.endedAt === null
        ? endEntry(other, { endedAt, needsReview: false })
        : other,
    ),
  describe: ({ entry: { startedAt }, endedAt, orderLabel }, t, formatter) => ({
    title: t('fieldWork.sync.stopStopwatch', { order: orderLabel }),
    localText: describeEntry(
      { startedAt, minutes: calculateMinutes(startedAt, endedAt) },
      t,
      formatter,
    ),
  }),
};

export const logTimeMutation: TimeMutation<unknown> = {
  ...TIME_MUTATION_DEFAULTS,
  type: 'time.log',
  send: (
    { entry: { id, orderId, startedAt, minutes } },
    { request, occurredAt },
  ) =>
    createTimeEntry({
      ...request,
      body: { id, orderId, startedAt, minutes, occurredAt },
    }),
  storeResult: storeEntry,
  apply: (entries, { entry }) => addPendingEntry(entries, entry),
  describe: ({ entry, orderLabel }, t, formatter) => ({
    title: t('fieldWork.sync.logTime', { order: orderLabel }),
    localText: describeEntry(entry, t, formatter),
  }),
};

export const editTimeMutation: TimeMutation<{ edit: Edit<TimeEntryChanges> }> =
  {
    ...TIME_MUTATION_DEFAULTS,
    type: 'time.edit',
    send: ({ entry, edit }, { request, occurredAt }) =>
      editTimeEntry({
        ...request,
        path: { entry_id: entry.id },
        body: { ...edit, occurredAt },
      }),
    storeResult: storeEntry,
    apply: (entries, { entry, edit }) =>
      entries.map(other => {
        if (other.id !== entry.id) {
          return other;
        }
        const edited = { ...other, ...edit.changes };
        return {
          ...edited,
          endedAt: addMinutes(edited.startedAt, edited.minutes),
          source: other.source === 'manual' ? 'manual' : 'corrected',
          needsReview: false,
          isPending: true,
        };
      }),
    describe: ({ entry, edit, orderLabel }, t, formatter, current) => ({
      title: t('fieldWork.sync.editTime', { order: orderLabel }),
      localText: describeEntry({ ...entry, ...edit.changes }, t, formatter),
      serverText: current && describeEntry(current, t, formatter),
    }),
    rebase: (payload, current) =>
      current.endedAt === null
        ? null
        : {
            ...payload,
            edit: rebaseEdit<TimeEntryChanges>(payload.edit, current),
          },
  };

export const deleteTimeMutation: TimeMutation<unknown, unknown> = {
  ...TIME_MUTATION_DEFAULTS,
  type: 'time.delete',
  send: ({ entry }, { request, occurredAt }) =>
    deleteTimeEntry({
      ...request,
      path: { entry_id: entry.id },
      query: { occurredAt },
    }),
  storeResult(_result, cache, { entry }) {
    updateCachedRecords(cache, createTimeEntriesQuery(entry.orderId), entries =>
      removeById(entries, entry.id),
    );
    clearRunningEntry(entry.id, cache);
  },
  apply: (entries, { entry }) => removeById(entries, entry.id),
  describe: ({ entry, orderLabel }, t, formatter) => ({
    title: t('fieldWork.sync.deleteTime', { order: orderLabel }),
    localText: describeEntry(entry, t, formatter),
  }),
};

export const TIME_MUTATIONS: Array<TimeMutation<unknown, unknown>> = [
  startStopwatchMutation,
  stopStopwatchMutation,
  logTimeMutation,
  editTimeMutation,
  deleteTimeMutation,
];
