import { createInstance, type i18n as I18n } from 'i18next';
import { catalogs as english } from './en';
import { catalogs as portuguese } from './pt-BR';

/** Keeps the region of an English tag, which decides how dates and amounts are written. */
export function resolveLanguage(languageTag: string): string {
  if (languageTag.startsWith('pt')) {
    return 'pt-BR';
  }
  return /^en-[A-Z]{2}$/.test(languageTag) ? languageTag : 'en-US';
}

export function createI18n(languageTag: string): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: resolveLanguage(languageTag),
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    // React Native renders strings as text. The PDF template escapes for itself.
    interpolation: { escapeValue: false },
  });
  english.forEach(catalog =>
    i18n.addResourceBundle('en', 'translation', catalog, true),
  );
  portuguese.forEach(catalog =>
    i18n.addResourceBundle('pt-BR', 'translation', catalog, true),
  );
  return i18n;
}
