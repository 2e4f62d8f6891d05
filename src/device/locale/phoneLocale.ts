import { getLocales } from 'react-native-localize';
import type { Locale } from './locale.types';

export const phoneLocale: Locale = {
  getPreferredLanguageCodes: () =>
    getLocales().map(locale => locale.languageCode),
};
