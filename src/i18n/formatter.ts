import type { TFunction } from 'i18next';
import { countDaysBetween, getLocalDay } from '../domain/dates';
import { parseCents, parseQuantity } from '../domain/numberInput';

export interface Formatter {
  locale: string;
  timeZone: string;
  currencySymbol: string;
  formatMoney(cents: number): string;
  /** The amount as a user would type it: no symbol and no grouping. */
  formatMoneyInput(cents: number): string;
  parseMoney(text: string): number | null;
  formatQuantity(qty: number): string;
  parseQuantity(text: string): number | null;
  getToday(): string;
  /** Formats a `YYYY-MM-DD` day. */
  formatDay(day: string, options: Intl.DateTimeFormatOptions): string;
  /** "Today", "Tomorrow", "Yesterday", a weekday of the coming week, or a date. */
  formatRelativeDay(day: string): string;
  formatTime(instant: Date | string): string;
  /** The relative day of `instant` and its time. */
  formatDateTime(instant: Date | string): string;
}

// Intl constructors are slow on Hermes, and every list row formats.
const intlFormats = new Map<string, unknown>();

function getIntlFormat<Options, Format>(
  FormatClass: new (locale: string, options: Options) => Format,
  locale: string,
  options: Options,
): Format {
  const key = JSON.stringify([locale, options]);
  if (!intlFormats.has(key)) {
    intlFormats.set(key, new FormatClass(locale, options));
  }
  return intlFormats.get(key) as Format;
}

export function createFormatter(
  t: TFunction,
  locale: string,
  currency: string,
  timeZone: string,
): Formatter {
  const moneyFormat = getIntlFormat(Intl.NumberFormat, locale, {
    style: 'currency',
    currency,
  });
  const quantityFormat = getIntlFormat(Intl.NumberFormat, locale, {
    maximumFractionDigits: 3,
    useGrouping: false,
  });
  const fractionDigits =
    moneyFormat.resolvedOptions().maximumFractionDigits ?? 2;
  const decimalSeparator = quantityFormat.format(0.5).includes(',') ? ',' : '.';
  const toMajorUnits = (cents: number): number => cents / 10 ** fractionDigits;

  const getToday = (): string => getLocalDay(new Date(), timeZone);

  // A day parses as midnight UTC, so only UTC shows the same date.
  const formatDay = (
    day: string,
    options: Intl.DateTimeFormatOptions,
  ): string =>
    getIntlFormat(Intl.DateTimeFormat, locale, {
      ...options,
      timeZone: 'UTC',
    }).format(new Date(day));

  const formatTime = (instant: Date | string): string =>
    getIntlFormat(Intl.DateTimeFormat, locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    }).format(new Date(instant));

  function formatRelativeDay(day: string): string {
    const today = getToday();
    const offset = countDaysBetween(today, day);
    if (Math.abs(offset) <= 1) {
      return (
        [t('dates.yesterday'), t('dates.today'), t('dates.tomorrow')][
          offset + 1
        ] ?? day
      );
    }
    if (offset > 1 && offset < 7) {
      return formatDay(day, { weekday: 'long' });
    }
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return formatDay(day, {
      month: 'short',
      day: 'numeric',
      year: isThisYear ? undefined : 'numeric',
    });
  }

  return {
    locale,
    timeZone,
    // Hermes on iOS has no `formatToParts`.
    currencySymbol: moneyFormat.format(0).replace(/[\d.,\s]/g, ''),
    formatMoney: cents =>
      moneyFormat.format(toMajorUnits(cents)).replace('-', '−'),
    formatMoneyInput: cents =>
      toMajorUnits(cents)
        .toFixed(fractionDigits)
        .replace('.', decimalSeparator),
    parseMoney: text => parseCents(text, decimalSeparator, fractionDigits),
    formatQuantity: qty => quantityFormat.format(qty).replace('-', '−'),
    parseQuantity: text => parseQuantity(text, decimalSeparator),
    getToday,
    formatDay,
    formatRelativeDay,
    formatTime,
    formatDateTime: instant =>
      `${formatRelativeDay(getLocalDay(instant, timeZone))}, ${formatTime(
        instant,
      )}`,
  };
}
