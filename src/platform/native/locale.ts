import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../locale';

export const locale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-US',
};
