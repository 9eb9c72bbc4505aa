import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import { getYearOfMonth } from '../../utils/calendar';
import type { MonthRange } from '../../utils/monthRanges';

/** "January 2027", "Oct – Dec 2026" or "Dec 2026 – Jan 2027" */
function describeShortPeriod({ fromMonth, toMonth }: MonthRange, formatters: Formatters): string {
  if (fromMonth === toMonth) return formatters.formatMonth(toMonth);
  const isSameYear = getYearOfMonth(fromMonth) === getYearOfMonth(toMonth);
  const start = isSameYear
    ? formatters.formatShortMonth(fromMonth)
    : formatters.formatShortMonthAndYear(fromMonth);
  return `${start} – ${formatters.formatShortMonthAndYear(toMonth)}`;
}

/** "January 2027 · 2 jobs". A line break never separates the count from its noun. */
export function describeCoverage(
  { period, jobs }: { period: MonthRange; jobs: readonly unknown[] },
  t: TFunction,
  formatters: Formatters,
): string {
  const jobCount = t('common.jobCount', { count: jobs.length }).replace(' ', '\u00a0');
  return `${describeShortPeriod(period, formatters)} · ${jobCount}`;
}
