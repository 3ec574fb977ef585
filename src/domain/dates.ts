/** A day is a `YYYY-MM-DD` string. It names a calendar date and has no time zone. */

import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

const MILLISECONDS_PER_DAY = 86_400_000;

export function getLocalDay(instant: Date | string, timeZone: string): string {
  return format(new TZDate(new Date(instant), timeZone), 'yyyy-MM-dd');
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / MILLISECONDS_PER_DAY;
}

/** Returns the instant at which the clocks of `timeZone` show `hour` on `day`. */
export function getLocalInstant(
  day: string,
  hour: number,
  timeZone: string,
): Date {
  const date = new Date(day);
  return new Date(
    new TZDate(
      date.getUTCFullYear(),
      date.getUTCMonth(),
      date.getUTCDate(),
      hour,
      0,
      timeZone,
    ).getTime(),
  );
}
