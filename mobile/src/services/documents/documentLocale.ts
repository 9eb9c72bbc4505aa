// The wording that the PDF and the workbook have in common.
import type { BillingDetails, Currency } from '@mastrino/core';
import type { TFunction } from 'i18next';
import { i18n } from '../../i18n';
import { createFormatters, type Formatters } from '../../i18n/formatters';
import type { SupportedLanguage } from '../../i18n/languages';
import type { MonthRange } from '../../utils/monthRanges';
import type { DocumentJob } from './documentContent';

/** Two decimals of cents, times a markup in hundredths of a percent. */
const MAX_UNIT_PRICE_DECIMAL_COUNT = 6;

export interface DocumentLocale {
  t: TFunction;
  formatters: Formatters;
  /** Unlike `formatMoney`, keeps a fraction of a cent. */
  formatUnitPrice: (cents: number) => string;
}

export function createDocumentLocale(
  language: SupportedLanguage,
  currency: Currency,
): DocumentLocale {
  const unitPriceFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    useGrouping: true,
    minimumFractionDigits: 2,
    maximumFractionDigits: MAX_UNIT_PRICE_DECIMAL_COUNT,
  });
  return {
    t: i18n.getFixedT(language),
    formatters: createFormatters(language, currency),
    formatUnitPrice: (cents) => unitPriceFormat.format(cents / 100),
  };
}

/** "January 2027", or "November 2026 – January 2027". */
export function describePeriod({ fromMonth, toMonth }: MonthRange, formatters: Formatters): string {
  const lastMonth = formatters.formatMonth(toMonth);
  return fromMonth === toMonth ? lastMonth : `${formatters.formatMonth(fromMonth)} – ${lastMonth}`;
}

export function describeDiscount(
  { discountPct }: DocumentJob,
  { t, formatters }: Pick<DocumentLocale, 't' | 'formatters'>,
): string {
  const label = t('common.discount');
  return discountPct === undefined ? label : `${label} ${formatters.formatPercent(discountPct)}`;
}

const BILLING_FIELD_GROUPS = [
  ['vatNumber', 'taxCode', 'recipientCode'],
  ['certifiedEmail', 'phone'],
] as const;

/** The filled tax identifiers, then the filled contacts, each with its label. */
export function groupBillingFields(details: BillingDetails, { t }: DocumentLocale) {
  return BILLING_FIELD_GROUPS.map((fields) =>
    fields.flatMap((field) => {
      const value = details[field];
      return value ? { label: t(`documents.${field}`), value } : [];
    }),
  );
}
