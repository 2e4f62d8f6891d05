// Hermes has no Intl.PluralRules, which i18next needs for Polish plurals.
import 'intl-pluralrules';
import type { Language } from '@kapsel/domain/common';
import { createInstance, type i18n } from 'i18next';
import { bindShortWords } from './bindShortWords';
import { en } from './locales/en';
import { pl } from './locales/pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const POLISH_TEXTS = bindShortWords(pl);

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en, pl: POLISH_TEXTS },
    defaultNS: 'common',
    initAsync: false,
    // Values are users' text: neither HTML nor templates.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
