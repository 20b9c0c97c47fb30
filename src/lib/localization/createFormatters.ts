import type { IsoDate } from '../dates/isoDate';
import { getFormattingLocale, type Language } from './languages';

export interface Formatters {
  /** Example: 1,080 */
  formatNumber: (value: number) => string;
  /** Example: 28 Jan 2027 */
  formatDate: (date: IsoDate) => string;
  /** Example: 28 January 2027 */
  formatLongDate: (date: IsoDate) => string;
  /** Example: 28 Jan 2027, 09:00, in the device's current time zone. */
  formatDateTime: (instant: Date) => string;
}

const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

function getDateOptions(language: Language, month: 'short' | 'long'): Intl.DateTimeFormatOptions {
  // CLDR's Sinhala month names are those of the lunar calendar, which no certificate prints.
  if (language === 'si') return { day: '2-digit', month: '2-digit', year: 'numeric' };
  return { day: 'numeric', month, year: 'numeric' };
}

export function createFormatters(language: Language): Formatters {
  const locale = getFormattingLocale(language);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const dateOptions = getDateOptions(language, 'short');
  // `new Date(isoDate)` is midnight UTC, so calendar dates are formatted in UTC.
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dateOptions, timeZone: 'UTC' });
  const longDateFormat = new Intl.DateTimeFormat(locale, {
    ...getDateOptions(language, 'long'),
    timeZone: 'UTC',
  });

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatLongDate: (date) => longDateFormat.format(new Date(date)),
    // Not cached: a DateTimeFormat retains the time zone in which it was constructed.
    formatDateTime: (instant) =>
      instant.toLocaleString(locale, { ...dateOptions, ...TIME_OPTIONS }),
  };
}
