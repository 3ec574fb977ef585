import type { i18n as I18n, TFunction } from 'i18next';
import { getLocalDay } from '../domain/dates';
import type { Account, StoreRead } from '../http/generated';
import { resolveLanguage } from '../i18n/createI18n';
import { createFormatter, type Formatter } from '../i18n/formatter';

/** What a client reads is in the company's language, whatever the phone's is. */
export interface DocumentContext {
  companyName: string;
  store: StoreRead;
  t: TFunction;
  formatter: Formatter;
}

export function createDocumentContext(
  i18n: I18n,
  { company, stores }: Account,
  storeId: string,
): DocumentContext {
  const store = stores.find(({ id }) => id === storeId);
  if (!store) {
    throw new Error(`storeId ${storeId} is not one of the account's stores.`);
  }
  const language = resolveLanguage(company.locale);
  const t = i18n.getFixedT(language);
  return {
    companyName: company.name,
    store,
    t,
    formatter: createFormatter(t, language, company.currency, store.timeZone),
  };
}

// A document outlives "Today", so its dates are written in full.
export function formatFullDay(day: string, formatter: Formatter): string {
  return formatter.formatDay(day, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

export function formatFullDate(instant: string, formatter: Formatter): string {
  return formatFullDay(getLocalDay(instant, formatter.timeZone), formatter);
}

export function formatFullDateTime(
  instant: string,
  formatter: Formatter,
): string {
  return `${formatFullDate(instant, formatter)}, ${formatter.formatTime(
    instant,
  )}`;
}
