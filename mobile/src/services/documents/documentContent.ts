import {
  calculateJobTotals,
  calculateLabourAmount,
  calculateMaterialAmount,
  calculateSellingPrice,
  roundToCents,
  sumJobTotals,
  type BillingDetails,
  type Job,
  type JobTotals,
  type MaterialPricing,
} from '@mastrino/core';
import { sumBy } from 'es-toolkit/math';
import type { JobDetails } from '../jobs/jobDetails';
import type { DocumentSnapshot } from './documentSnapshot';

export interface DocumentLabourLine {
  minutes: number;
  rateCents: number;
  amountCents: number;
}

export interface DocumentMaterialLine {
  name: string;
  unit: string;
  qty: string;
  /** The selling price. It can hold a fraction of a cent. */
  unitPriceCents: number;
  amountCents: number;
}

export interface DocumentJob {
  date: string;
  title: string;
  description?: string;
  labourLines: DocumentLabourLine[];
  materialLines: DocumentMaterialLine[];
  labourMinutes: number;
  /** Set for a percent discount, after its cap. */
  discountPct?: number;
  totals: Omit<JobTotals, 'isDiscountCapped'>;
}

export interface DocumentContent extends Omit<DocumentSnapshot, 'jobs' | 'issuedAt'> {
  jobs: DocumentJob[];
  labourMinutes: number;
  totals: Job['totals'];
}

/** The selling price with the fewest decimals that multiply out to the line's amount. */
function calculatePrintedUnitPrice(line: MaterialPricing): number {
  const exactPrice = calculateSellingPrice(line);
  const amountCents = calculateMaterialAmount(line);
  let decimalCount = 0;
  while (roundToCents(exactPrice.round(decimalCount).times(line.qty)) !== amountCents)
    decimalCount++;
  return exactPrice.round(decimalCount).toNumber();
}

function pickBillingDetails(details: BillingDetails): BillingDetails {
  const { name, address, vatNumber, taxCode, recipientCode, certifiedEmail, phone } = details;
  return { name, address, vatNumber, taxCode, recipientCode, certifiedEmail, phone };
}

export function buildDocumentJob(job: JobDetails): DocumentJob {
  const { isDiscountCapped, ...totals } = calculateJobTotals(job);
  const appliedPct = isDiscountCapped ? 100 : job.discountValue;
  return {
    date: job.date,
    title: job.title,
    description: job.description,
    labourLines: job.labourEntries.map((entry) => ({
      minutes: entry.minutes,
      rateCents: entry.rateCents ?? job.rateCents,
      amountCents: calculateLabourAmount(entry, job.rateCents),
    })),
    materialLines: job.materialLines.map((line) => ({
      name: line.name,
      unit: line.unit,
      qty: line.qty,
      unitPriceCents: calculatePrintedUnitPrice(line),
      amountCents: calculateMaterialAmount(line),
    })),
    labourMinutes: sumBy(job.labourEntries, (entry) => entry.minutes),
    discountPct: job.discountType === 'percent' ? appliedPct : undefined,
    totals,
  };
}

/**
 * Exactly what the client reads: no id, version, status, cost, markup or note. The PDF and the
 * workbook receive nothing else. Keys are in a fixed order, so equal content gives equal JSON.
 */
export function buildDocumentContent(snapshot: DocumentSnapshot): DocumentContent {
  const jobs = snapshot.jobs.map(buildDocumentJob);
  return {
    business: pickBillingDetails(snapshot.business),
    client: pickBillingDetails(snapshot.client),
    currency: snapshot.currency,
    period: snapshot.period,
    jobs,
    labourMinutes: sumBy(jobs, (job) => job.labourMinutes),
    totals: sumJobTotals(jobs),
  };
}
