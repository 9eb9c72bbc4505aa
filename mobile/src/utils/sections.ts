import { sumJobTotals } from '@mastrino/core';
import type { Formatters } from '../i18n/formatters';
import type { LocalJob } from '../stores/recordStore';
import { groupByKey } from './collections';
import { getSearchableName } from './search';

export interface ListSection<Item> {
  id: string;
  /** A section without a title has no header. */
  title?: string;
  amount?: string;
  action?: { label: string; onPress: () => void };
  items: readonly Item[];
}

/** A shorter list is easier to scan without letter headings. */
const MIN_GROUPED_RECORD_COUNT = 25;

/** `records` must be sorted by name. Names that don't start with a letter go under "#". */
export function buildAlphabeticalSections<Item extends { name: string }>(
  records: readonly Item[],
): ListSection<Item>[] {
  if (records.length < MIN_GROUPED_RECORD_COUNT) return [{ id: 'all', items: records }];
  const groups = groupByKey(
    records,
    (record) => /^[a-z]/.exec(getSearchableName(record))?.[0].toUpperCase() ?? '#',
  );
  return Array.from(groups, ([initial, items]) => ({ id: initial, title: initial, items }));
}

/** `jobs` must be sorted by date. */
export function buildMonthSections<Item extends LocalJob>(
  jobs: readonly Item[],
  formatters: Formatters,
): ListSection<Item>[] {
  return Array.from(
    groupByKey(jobs, (job) => job.month),
    ([month, items]) => ({
      id: month,
      title: formatters.formatMonth(month),
      amount: formatters.formatMoney(sumJobTotals(items).total),
      items,
    }),
  );
}
