// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { translation } from './en/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // The results are plain text; React Native does not interpret HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
