// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/contract/languages';

import { en } from './en';
import { es } from './es';
import { createFormatter, type Formatter } from './formatter';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

/** `getFormatter` formats `{{count, number}}`, so texts and bare numbers share their separators. */
export function createI18n(
  language: Language,
  getFormatter = (activeLanguage: Language): Formatter =>
    createFormatter(activeLanguage, activeLanguage),
): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, pt: { translation: pt } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', (value: number, activeLanguage) =>
    getFormatter(activeLanguage as Language).formatNumber(value, { maxDecimals: 1 }),
  );
  return instance;
}
