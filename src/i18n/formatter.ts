import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { Language } from '@/contract/languages';

const MINUS_SIGN = '\u2212';

interface DateStyle {
  locale: Locale;
  monthDay: string;
  date: string;
}

const DATE_STYLES: Record<Language, DateStyle> = {
  en: { locale: enUS, monthDay: 'MMM d', date: 'MMM d, yyyy' },
  es: { locale: es, monthDay: 'd MMM', date: 'd MMM yyyy' },
  pt: { locale: ptBR, monthDay: 'd MMM', date: 'd MMM yyyy' },
};

interface Precision {
  minDecimals?: number;
  maxDecimals?: number;
}

export interface Formatter {
  language: Language;
  /** BCP 47 tag that selects the decimal separator: `es-MX` uses a point, `es-AR` a comma. */
  languageTag: string;
  /** Has no decimals unless `precision` allows them. */
  formatNumber(value: number, precision?: Precision): string;
  formatSignedNumber(value: number, precision?: Precision): string;
  formatByteCount(byteCount: number): string;
  /** `May 5, 2027` */
  formatDate(date: Date): string;
  /** `May 5` */
  formatMonthDay(date: Date): string;
  /** `Wednesday` */
  formatWeekday(date: Date): string;
  /** `Wed, May 5` */
  formatWeekdayDate(date: Date): string;
  /** `5:00 PM` */
  formatTime(date: Date): string;
  /** `Wed, May 5 · 5:00 PM` */
  formatDateTime(date: Date): string;
}

export function createFormatter(language: Language, languageTag: string): Formatter {
  const { locale, monthDay, date: datePattern } = DATE_STYLES[language];
  // Constructing an Intl.NumberFormat is slow on Hermes, so each precision is constructed once.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, precision: Precision = {}): string {
    const { minDecimals = 0, maxDecimals = minDecimals } = precision;
    const cacheKey = `${minDecimals}-${maxDecimals}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      });
    numberFormats.set(cacheKey, numberFormat);
    return (value < 0 ? MINUS_SIGN : '') + numberFormat.format(Math.abs(value));
  }

  const formatMonthDay = (date: Date): string => format(date, monthDay, { locale });
  const formatWeekday = (date: Date): string => format(date, 'EEEE', { locale });
  const formatTime = (date: Date): string => format(date, 'p', { locale });
  // date-fns abbreviates `quarta-feira` as `quarta`; three letters is usual in all three languages.
  const formatWeekdayDate = (date: Date): string =>
    `${formatWeekday(date).slice(0, 3)}, ${formatMonthDay(date)}`;

  return {
    language,
    languageTag,
    formatNumber,
    formatSignedNumber: (value, precision) =>
      (value > 0 ? '+' : '') + formatNumber(value, precision),
    formatByteCount: (byteCount) =>
      byteCount < 1e6
        ? `${formatNumber(Math.ceil(byteCount / 1e3))} KB`
        : `${formatNumber(byteCount / 1e6, { maxDecimals: 1 })} MB`,
    formatDate: (date) => format(date, datePattern, { locale }),
    formatMonthDay,
    formatWeekday,
    formatWeekdayDate,
    formatTime,
    formatDateTime: (date) => `${formatWeekdayDate(date)} · ${formatTime(date)}`,
  };
}
