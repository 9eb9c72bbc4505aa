import type { Currency, DecimalMark } from '@mastrino/core';
import dayjs from 'dayjs';
import 'dayjs/locale/it';
import { upperFirst } from 'es-toolkit';
import type { SupportedLanguage } from './languages';

export type Formatters = ReturnType<typeof createFormatters>;

/**
 * "1 h 30 min". The symbols are the same in every language, and `parseDuration` reads them back.
 */
function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Creating an `Intl.NumberFormat` is slow on Hermes, so keep the result. */
export function createFormatters(language: SupportedLanguage, currency: Currency) {
  const moneyFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    useGrouping: true,
  });
  const decimalMark: DecimalMark = language === 'it' ? ',' : '.';

  const formatMoney = (cents: number) => moneyFormat.format(cents / 100);
  /** Without thousands separators, so that it also serves as a field's text. */
  const formatDecimal = (value: number | string) => String(value).replace('.', decimalMark);
  const createDateFormatter = (pattern: string) => (date: string | number) =>
    upperFirst(dayjs(date).locale(language).format(pattern));

  return {
    language,
    currency,
    decimalMark,
    currencySymbol: formatMoney(0).replace(/[\d.,\s]/g, ''),
    formatMoney,
    /** Drops ".00". */
    formatShortMoney: (cents: number) => formatMoney(cents).replace(/[.,]00(?!\d)/, ''),
    formatDeduction: (cents: number) => (cents === 0 ? '' : '−') + formatMoney(cents),
    /** The text of a money field: "1250,50". */
    formatMoneyInput: (cents: number) => formatDecimal((cents / 100).toFixed(2)),
    formatDecimal,
    formatPercent: (percentage: number) => `${formatDecimal(percentage)}%`,
    formatDuration,
    formatFileSize: (sizeBytes: number) =>
      sizeBytes < 1024 * 1024
        ? `${Math.ceil(sizeBytes / 1024)} kB`
        : `${formatDecimal(Math.ceil((sizeBytes / 1024 / 1024) * 10) / 10)} MB`,
    formatMonth: createDateFormatter('MMMM YYYY'),
    formatShortMonth: createDateFormatter('MMM'),
    formatShortMonthAndYear: createDateFormatter('MMM YYYY'),
    formatWeekday: createDateFormatter('ddd'),
    formatDayAndMonth: createDateFormatter('ddd D MMM'),
    formatShortDate: createDateFormatter('D MMM YYYY'),
    formatLongDate: createDateFormatter('D MMMM YYYY'),
    formatTime: createDateFormatter('HH:mm'),
  };
}
