import type { Job } from '../records/types';
import { calculateDiscount, type AppliedDiscount, type DiscountTerms } from './discount';
import {
  calculateLabourAmount,
  calculateMaterialAmount,
  type LabourPricing,
  type MaterialPricing,
} from './lineAmounts';

export interface JobPricing extends DiscountTerms {
  rateCents: number;
  labourEntries: readonly LabourPricing[];
  materialLines: readonly MaterialPricing[];
}

/** All amounts are cents. */
export interface JobTotals extends AppliedDiscount {
  labour: number;
  materials: number;
  subtotal: number;
  total: number;
}

/** The one calculation behind the editor, the lists and the documents. Sums add rounded lines. */
export function calculateJobTotals(job: JobPricing): JobTotals {
  const labour = job.labourEntries.reduce(
    (sum, entry) => sum + calculateLabourAmount(entry, job.rateCents),
    0,
  );
  const materials = job.materialLines.reduce((sum, line) => sum + calculateMaterialAmount(line), 0);
  const subtotal = labour + materials;
  const { discount, isDiscountCapped } = calculateDiscount(subtotal, job);
  return { labour, materials, subtotal, discount, total: subtotal - discount, isDiscountCapped };
}

export function sumJobTotals(jobs: readonly Pick<Job, 'totals'>[]): Job['totals'] {
  const sum = { labour: 0, materials: 0, discount: 0, total: 0 };
  for (const { totals } of jobs) {
    sum.labour += totals.labour;
    sum.materials += totals.materials;
    sum.discount += totals.discount;
    sum.total += totals.total;
  }
  return sum;
}
