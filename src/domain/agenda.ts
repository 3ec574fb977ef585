import type { AppointmentRead, VisitOutcome } from '../http/generated';
import { addDays, addMinutes, MILLISECONDS_PER_MINUTE } from './dates';
import { compareText } from './search';

export const DAYS_PER_WEEK = 7;

export const VISIT_OUTCOMES: VisitOutcome[] = [
  'done',
  'partial',
  'client_absent',
  'rescheduled',
];

export interface TimeRange {
  startAt: string;
  endAt: string;
}

/** An appointment as the screens show it. */
export interface Visit extends AppointmentRead {
  /** The day of `startAt` in its store's time zone. */
  day: string;
  isPending?: boolean;
}

/** Returns the Sunday on or before `day`. */
export function getWeekStart(day: string): string {
  return addDays(day, -new Date(day).getUTCDay());
}

export function listWeekDays(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_day, index) =>
    addDays(weekStart, index),
  );
}

export function countMinutes({ startAt, endAt }: TimeRange): number {
  return Math.round(
    (Date.parse(endAt) - Date.parse(startAt)) / MILLISECONDS_PER_MINUTE,
  );
}

export function createTimeRange(
  startAt: string,
  minuteCount: number,
): TimeRange {
  return { startAt, endAt: addMinutes(startAt, minuteCount) };
}

export function compareVisits(
  first: AppointmentRead,
  second: AppointmentRead,
): number {
  return (
    Date.parse(first.startAt) - Date.parse(second.startAt) ||
    compareText(first.id, second.id)
  );
}

export function isVisitOpen({ status }: AppointmentRead): boolean {
  return status === 'scheduled' || status === 'checked_in';
}

/** Returns the visit that `userId` is checked in to, else their first one of `today` that is still scheduled. */
export function findCurrentVisit(
  sortedVisits: Visit[],
  userId: string,
  today: string,
): Visit | undefined {
  const ownVisits = sortedVisits.filter(visit => visit.userId === userId);
  return (
    ownVisits.find(visit => visit.status === 'checked_in') ??
    ownVisits.find(visit => visit.status === 'scheduled' && visit.day === today)
  );
}

export function findUpcomingVisit(
  sortedVisits: Visit[],
  currentTime: Date,
): Visit | undefined {
  return sortedVisits.find(
    visit =>
      visit.status === 'scheduled' && new Date(visit.endAt) > currentTime,
  );
}

/** Ranges are half-open, so back-to-back visits do not overlap. */
export function findOverlappingVisits(
  visits: Visit[],
  slot: TimeRange & { userId: string; excludeId?: string },
): Visit[] {
  return visits.filter(
    visit =>
      visit.userId === slot.userId &&
      visit.id !== slot.excludeId &&
      isVisitOpen(visit) &&
      Date.parse(visit.startAt) < Date.parse(slot.endAt) &&
      Date.parse(slot.startAt) < Date.parse(visit.endAt),
  );
}
