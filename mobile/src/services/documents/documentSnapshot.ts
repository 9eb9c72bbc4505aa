import type { BillingDetails, Currency } from '@mastrino/core';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { Transaction } from '../../repositories/Transaction';
import { compareJobsNewestFirst, getSettings } from '../../stores/selectors';
import type { MonthRange } from '../../utils/monthRanges';
import { loadJobDetails, type JobDetails } from '../jobs/jobDetails';

/** Selects what one client's document covers. A `Summary` is one. */
interface DocumentScope extends MonthRange {
  clientId: string;
  jobIds: readonly string[];
}

/** The records behind one client's document, as of one moment. */
export interface DocumentSnapshot {
  business: BillingDetails;
  client: BillingDetails;
  currency: Currency;
  period: MonthRange;
  /** Set for a copy of a sent document. Any other is issued when it is written. */
  issuedAt?: number;
  /** Set when a job is shared on its own. The file is then named after the job. */
  isJobShare?: boolean;
  /** Oldest first. */
  jobs: JobDetails[];
}

/** Omits the jobs that are deleted or belong to another client. */
export async function loadDocumentSnapshot(
  transaction: Transaction,
  { clientId, fromMonth, toMonth, jobIds }: DocumentScope,
): Promise<DocumentSnapshot> {
  const settings = getSettings(transaction.initialTables.settings);
  const jobs = await loadJobDetails(transaction, jobIds);
  return {
    business: settings,
    // During a restore, a job can arrive before its client.
    client: transaction.getRow('client', clientId) ?? {},
    currency: settings.currency,
    period: { fromMonth, toMonth },
    jobs: jobs
      .filter((job) => job.clientId === clientId)
      .sort(compareJobsNewestFirst)
      .reverse(),
  };
}

/** `loadDocumentSnapshot` in a transaction of its own. */
export function readDocumentSnapshot(
  database: LocalDatabase,
  scope: DocumentScope,
): Promise<DocumentSnapshot> {
  return database.runTransaction((transaction) => loadDocumentSnapshot(transaction, scope));
}
