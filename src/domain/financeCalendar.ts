/** A month is a `YYYY-MM` string, and a day a `YYYY-MM-DD` string. */

import { DAYS_PER_WEEK, getWeekStart, listWeekDays } from './agenda';
import { addDays } from './dates';

export type Period = 'today' | 'thisMonth' | 'lastMonth' | 'nextMonth';

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function getFirstDay(month: string): string {
  return `${month}-01`;
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(getFirstDay(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Returns the first and the last day of `period`, both included. */
export function getPeriodRange(
  period: Period,
  today: string,
): [string, string] {
  if (period === 'today') {
    return [today, today];
  }
  const monthOffset = { lastMonth: -1, thisMonth: 0, nextMonth: 1 }[period];
  const month = addMonths(getMonth(today), monthOffset);
  return [getFirstDay(month), addDays(getFirstDay(addMonths(month, 1)), -1)];
}

export function isDayInRange(
  day: string,
  firstDay?: string | null,
  lastDay?: string | null,
): boolean {
  return (!firstDay || day >= firstDay) && (!lastDay || day <= lastDay);
}

/** Returns each Sunday-to-Saturday week that has a day in `month`. */
export function listCalendarWeeks(month: string): string[][] {
  const weeks: string[][] = [];
  let sunday = getWeekStart(getFirstDay(month));
  while (getMonth(sunday) <= month) {
    weeks.push(listWeekDays(sunday));
    sunday = addDays(sunday, DAYS_PER_WEEK);
  }
  return weeks;
}
