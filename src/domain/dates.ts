/** A day is a `YYYY-MM-DD` string. It names a calendar date and has no time zone. */

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;
const MILLISECONDS_PER_DAY = 86_400_000;

// Intl constructors are slow on Hermes.
const localTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getLocalTimeFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    localTimeFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  localTimeFormats.set(timeZone, format);
  return format;
}

/**
 * Returns the local time of `timeZone` at `instant`, to the minute, as if it were a UTC timestamp.
 * It reads numeric fields because Hermes lacks `timeZoneName: 'longOffset'`, which `@date-fns/tz`
 * depends on.
 */
function getLocalTimestamp(instant: Date, timeZone: string): number {
  const [month = NaN, day, year = NaN, hour = NaN, minute] = getLocalTimeFormat(
    timeZone,
  )
    .format(instant)
    .split(/\D+/)
    .map(Number);
  // With `hour12: false`, some engines write the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function formatUtcDay(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function getLocalDay(instant: Date | string, timeZone: string): string {
  return formatUtcDay(getLocalTimestamp(new Date(instant), timeZone));
}

/** Returns the instant at which the clocks of `timeZone` show `hour` on `day`. */
export function getLocalInstant(
  day: string,
  hour: number,
  timeZone: string,
): Date {
  const localTimestamp = Date.parse(day) + hour * MILLISECONDS_PER_HOUR;
  const getOffsetMs = (timestamp: number): number =>
    getLocalTimestamp(new Date(timestamp), timeZone) - timestamp;
  // The first offset can be from the other side of a daylight saving transition.
  const estimate = localTimestamp - getOffsetMs(localTimestamp);
  return new Date(localTimestamp - getOffsetMs(estimate));
}

export function addDays(day: string, dayCount: number): string {
  return formatUtcDay(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY);
}

export function countDaysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / MILLISECONDS_PER_DAY;
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(
    Date.parse(instant) + minuteCount * MILLISECONDS_PER_MINUTE,
  ).toISOString();
}
