import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { Tables } from '../../stores/recordStore';
import { getSettings } from '../../stores/selectors';
import { getLocalDate } from '../../utils/calendar';
import type { FormEdit } from '../formEdit';
import { duplicateJobContent, extractJobContent, type JobContent } from './jobContent';
import { readJobDetails } from './jobDetails';
import { findLatestRate } from './recentJobs';

/** An unknown `jobId` starts a new job, for `clientId` or as a copy of `sourceJobId`. */
export type JobEditRequest = { jobId: string; clientId?: string; sourceJobId?: string };

function createEmptyJobContent(tables: Tables, clientId = ''): JobContent {
  return {
    clientId,
    date: getLocalDate(),
    title: '',
    rateCents: getSettings(tables.settings).defaultRateCents || (findLatestRate(tables.job) ?? 0),
    discountType: 'none',
    discountValue: 0,
    labourEntries: [],
    materialLines: [],
    attachments: [],
  };
}

export async function startJobEdit(
  database: LocalDatabase,
  { jobId, clientId, sourceJobId }: JobEditRequest,
  createId: () => string,
): Promise<FormEdit<JobContent>> {
  const [job] = await readJobDetails(database, [jobId]);
  if (job) return { baseline: extractJobContent(job), edited: extractJobContent(job) };

  const [sourceJob] = sourceJobId ? await readJobDetails(database, [sourceJobId]) : [];
  return {
    edited: sourceJob
      ? duplicateJobContent(extractJobContent(sourceJob), getLocalDate(), createId)
      : createEmptyJobContent(database.getTables(), clientId),
  };
}
