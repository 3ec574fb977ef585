import type { TFunction } from 'i18next';

/** "45 min", "2 h" or "1 h 05 min". */
export function formatDuration(totalMinutes: number, t: TFunction): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('fieldWork.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('fieldWork.duration.hours', { hours })
    : t('fieldWork.duration.hoursAndMinutes', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
}
