import { addDays, countDaysBetween } from './dates';
import { getFirstDay, getMonth, getPeriodRange } from './financeCalendar';

export const REPORT_PRESETS = [
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

const MAX_DAY_COUNT = 366;
// These limits keep a chart at 31 bars or fewer.
const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 120;

export type ReportPreset = (typeof REPORT_PRESETS)[number];
export type ReportInterval = 'day' | 'week' | 'month';

/** Both days are included. */
export interface DayRange {
  dateFrom: string;
  dateTo: string;
}

function countDays({ dateFrom, dateTo }: DayRange): number {
  return countDaysBetween(dateFrom, dateTo) + 1;
}

export function getPresetRange(preset: ReportPreset, today: string): DayRange {
  switch (preset) {
    case 'last7Days':
      return { dateFrom: addDays(today, -6), dateTo: today };
    case 'thisMonth':
      return { dateFrom: getFirstDay(getMonth(today)), dateTo: today };
    case 'lastMonth': {
      const [dateFrom, dateTo] = getPeriodRange('lastMonth', today);
      return { dateFrom, dateTo };
    }
    case 'thisYear':
      return { dateFrom: `${today.slice(0, 4)}-01-01`, dateTo: today };
  }
}

export function isValidRange(range: DayRange): boolean {
  return countDays(range) >= 1 && countDays(range) <= MAX_DAY_COUNT;
}

export function chooseInterval(range: DayRange): ReportInterval {
  if (countDays(range) <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return countDays(range) <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}
