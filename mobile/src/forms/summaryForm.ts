import { LIMITS, type Summary } from '@mastrino/core';
import { z } from 'zod';
import { listOpenJobIds } from '../services/summaries/jobSelection';
import { listSummaryJobs } from '../services/summaries/summaryJobs';
import type { SummaryFields } from '../services/summaries/summaryLifecycle';
import { listUnsentWork } from '../services/summaries/summaryOverviews';
import type { Tables } from '../stores/recordStore';
import { getCurrentMonth } from '../utils/calendar';
import { extendRangeToJobs } from '../utils/monthRanges';
import type { ValidationCode } from './fields';

export const summaryFormSchema = z.object({
  clientId: z.string().min(1, 'clientRequired' satisfies ValidationCode),
  fromMonth: z.string(),
  toMonth: z.string(),
  jobIds: z
    .array(z.string())
    .min(1, 'jobsRequired' satisfies ValidationCode)
    .max(LIMITS.jobsPerSummary, 'tooManyJobs' satisfies ValidationCode),
});

export function createSummaryFormValues(tables: Tables, summary: Summary): SummaryFields {
  const period = extendRangeToJobs(summary, listSummaryJobs(summary, tables.job));
  return { clientId: summary.clientId, ...period, jobIds: summary.jobIds };
}

/** With a client, covers the jobs that are in no summary yet and preselects the open ones. */
export function createNewSummaryFormValues(tables: Tables, clientId = ''): SummaryFields {
  const unsentWork = listUnsentWork(tables).find((work) => work.clientId === clientId);
  const period = unsentWork?.period ?? { fromMonth: getCurrentMonth(), toMonth: getCurrentMonth() };
  return { clientId, ...period, jobIds: listOpenJobIds(unsentWork?.jobs ?? []) };
}
