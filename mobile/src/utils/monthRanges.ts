/** Both ends are included. */
export interface MonthRange {
  fromMonth: string;
  toMonth: string;
}

export function isMonthInRange(month: string, { fromMonth, toMonth }: MonthRange): boolean {
  return fromMonth <= month && month <= toMonth;
}

/** The shortest range that covers `range` and every one of `jobs`. */
export function extendRangeToJobs(
  range: MonthRange,
  jobs: readonly { month: string }[],
): MonthRange {
  let { fromMonth, toMonth } = range;
  for (const { month } of jobs) {
    if (month < fromMonth) fromMonth = month;
    if (month > toMonth) toMonth = month;
  }
  return { fromMonth, toMonth };
}
