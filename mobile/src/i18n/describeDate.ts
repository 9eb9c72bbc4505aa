import type { TFunction } from 'i18next';
import { addDays, getLocalDate } from '../utils/calendar';
import type { Formatters } from './formatters';

/** "Today", "Yesterday" or "8 Jan 2027". */
export function describeDate(date: string, t: TFunction, formatters: Formatters): string {
  const today = getLocalDate();
  if (date === today) return t('common.today');
  return date === addDays(today, -1) ? t('common.yesterday') : formatters.formatShortDate(date);
}
