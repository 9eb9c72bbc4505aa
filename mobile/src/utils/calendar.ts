// Dates are "YYYY-MM-DD" and months "YYYY-MM". They name a calendar day, in no time zone.
import dayjs from 'dayjs';

/** The calendar date that the device shows at `instant`. */
export function getLocalDate(instant: Date | number = Date.now()): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function getYearOfMonth(month: string): string {
  return month.slice(0, 4);
}

export function getCurrentMonth(): string {
  return getMonthOfDate(getLocalDate());
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}
