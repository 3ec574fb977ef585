import type { TFunction } from 'i18next';
import { countMinutes, type TimeRange, type Visit } from '../../domain/agenda';
import { formatDuration } from '../../i18n/formatDuration';
import type { Formatter } from '../../i18n/formatter';

export function formatRangeDuration(t: TFunction, range: TimeRange): string {
  return formatDuration(countMinutes(range), t);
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
