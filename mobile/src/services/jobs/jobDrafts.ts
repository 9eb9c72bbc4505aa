import type { JobFormValues } from '../../forms/jobForm';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { JobContent } from './jobContent';

/** Unsaved editor input, stored under the job's id so that it persists across a restart. */
export interface JobDraft {
  /** The job as it was when the editor opened; absent for a new job. */
  baseline?: JobContent;
  values: JobFormValues;
}

export function saveJobDraft(
  database: LocalDatabase,
  jobId: string,
  draft: JobDraft,
): Promise<void> {
  return database.runTransaction((transaction) => transaction.putRow('jobDraft', jobId, draft));
}

export function deleteJobDraft(database: LocalDatabase, jobId: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.deleteRow('jobDraft', jobId));
}
