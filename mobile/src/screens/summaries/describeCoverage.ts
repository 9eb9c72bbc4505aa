import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import type { MonthRange } from '../../services/documents/documentSnapshot';

/** "January 2027", "Oct – Dec 2026" or "Dec 2026 – Jan 2027" */
function describeShortPeriod({ fromMonth, toMonth }: MonthRange, formatters: Formatters): string {
  if (fromMonth === toMonth) return formatters.formatMonth(toMonth);
  const [fromYear, toYear] = [fromMonth.slice(0, 4), toMonth.slice(0, 4)];
  const start =
    formatters.formatShortMonth(fromMonth) + (fromYear === toYear ? '' : ` ${fromYear}`);
  return `${start} – ${formatters.formatShortMonth(toMonth)} ${toYear}`;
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
