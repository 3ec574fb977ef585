/** The stopwatch arithmetic. The server has the same rules, checked against the same cases. */

import type { TimeEntryRead, UserTimeTotal } from '../http/generated';
import { addMinutes, MILLISECONDS_PER_MINUTE } from './dates';

export const MAX_ENTRY_MINUTES = 720;

/** Rounds the elapsed time half up to whole minutes. The minimum is 1. */
export function calculateMinutes(startedAt: string, endedAt: string): number {
  const elapsedMs = Date.parse(endedAt) - Date.parse(startedAt);
  return Math.max(1, Math.round(elapsedMs / MILLISECONDS_PER_MINUTE));
}

export function exceedsLimit(startedAt: string, endedAt: string): boolean {
  return calculateMinutes(startedAt, endedAt) > MAX_ENTRY_MINUTES;
}

/** Returns the end of an entry that is stopped by the start of its user's next entry. */
export function resolveInterruption(
  startedAt: string,
  nextStartedAt: string,
): { endedAt: string; needsReview: boolean } {
  return exceedsLimit(startedAt, nextStartedAt)
    ? { endedAt: addMinutes(startedAt, MAX_ENTRY_MINUTES), needsReview: true }
    : { endedAt: nextStartedAt, needsReview: false };
}

/** Returns each user's logged minutes, largest first. Running entries are left out. */
export function calculateUserTotals(
  entries: readonly TimeEntryRead[],
): UserTimeTotal[] {
  const totals = new Map<string, UserTimeTotal>();
  for (const { userId, userName, minutes, endedAt } of entries) {
    if (endedAt !== null) {
      const previousMinutes = totals.get(userId)?.minutes ?? 0;
      totals.set(userId, {
        userId,
        userName,
        minutes: previousMinutes + minutes,
      });
    }
  }
  return [...totals.values()].sort(
    (first, second) => second.minutes - first.minutes,
  );
}

/** Formats as `HH:MM:SS`. A negative `elapsedMs` shows as zero. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  ]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
