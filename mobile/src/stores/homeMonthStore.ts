import { createStore } from 'zustand/vanilla';
import { getCurrentMonth } from '../utils/calendar';

/** The month that Home shows. Unset means the current month, also once a new one has begun. */
export const homeMonthStore = createStore<{ month?: string }>(() => ({}));

export function selectHomeMonth(month: string): void {
  homeMonthStore.setState({ month: month === getCurrentMonth() ? undefined : month });
}
