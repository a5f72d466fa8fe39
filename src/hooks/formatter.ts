import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/contract/languages';
import { createFormatter, type Formatter } from '@/src/i18n/formatter';

const formatters: Partial<Record<Language, Formatter>> = {};

/** Returns the device's regional variant of `language`, such as `es-MX`, when it has one. */
function getLanguageTag(language: Language): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language;
}

export function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language, getLanguageTag(language)));
}

/** Formats numbers and dates in the app's language. */
export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(i18n.language as Language);
}
