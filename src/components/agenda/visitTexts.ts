import type { TFunction } from 'i18next';
import { countMinutes, type TimeRange, type Visit } from '../../domain/agenda';
import type { Formatter } from '../../i18n/formatter';

const MINUTES_PER_HOUR = 60;

export function formatMinuteCount(t: TFunction, minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('agenda.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('agenda.duration.hours', { hours })
    : t('agenda.duration.hoursAndMinutes', { hours, minutes });
}

export function formatDuration(t: TFunction, range: TimeRange): string {
  return formatMinuteCount(t, countMinutes(range));
}

export function formatTimeRange(
  { formatTime }: Formatter,
  { startAt, endAt }: TimeRange,
): string {
  return `${formatTime(startAt)} – ${formatTime(endAt)}`;
}

export function getTechnicianFirstName({ userName }: Visit): string {
  return userName.split(' ')[0] ?? userName;
}
