import { getFirstDay } from '../../domain/financeCalendar';
import type { DayRange } from '../../domain/reportPeriods';
import { capitalizeText } from '../../domain/texts';
import type { Formatter } from '../../i18n/formatter';

export function formatMonth({ formatDay }: Formatter, month: string): string {
  return capitalizeText(
    formatDay(getFirstDay(month), { month: 'long', year: 'numeric' }),
  );
}

/** Names the year only if the range leaves the current one. */
export function formatDayRange(
  { formatDay, getToday }: Formatter,
  { dateFrom, dateTo }: DayRange,
): string {
  const days = [...new Set([dateFrom, dateTo])];
  const isThisYear = days.every(day => day.startsWith(getToday().slice(0, 4)));
  return days
    .map(day =>
      formatDay(day, {
        weekday: days.length === 1 ? 'short' : undefined,
        month: 'short',
        day: 'numeric',
        year: isThisYear ? undefined : 'numeric',
      }),
    )
    .join(' – ');
}
