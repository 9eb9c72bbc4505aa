import type { JobTotals } from '@mastrino/core';
import { useWatch } from 'react-hook-form';
import { calculateFormTotals, type JobForm } from '../../forms/jobForm';

/** Follows every keystroke, and re-renders only when a figure changes. */
export function useFormTotals({ control }: JobForm): JobTotals {
  return useWatch({ control, compute: calculateFormTotals });
}
