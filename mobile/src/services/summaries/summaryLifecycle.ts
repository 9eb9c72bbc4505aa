import { sumJobTotals, type Summary } from '@mastrino/core';
import { difference, union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import { editRecord, tombstoneRecord } from '../../repositories/recordRepository';
import { UserError } from '../../utils/UserError';
import type { FormEdit } from '../formEdit';
import { reopenJobs, setJobStatuses } from '../jobs/jobLifecycle';
import { getSummary, loadSummaryDetails } from './summaryDetails';
import { listSummaryJobs } from './summaryJobs';

export type SummaryFields = Pick<Summary, 'clientId' | 'fromMonth' | 'toMonth' | 'jobIds'>;

function assertSummaryIsEditable(summary: Summary | undefined): void {
  if (summary?.status === 'archived') throw new UserError('summaries.reopenToEdit');
}

/** Applies the user's additions and removals, which keeps those that a sync made meanwhile. */
function mergeJobIds(storedJobIds: string[], { baseline, edited }: FormEdit<SummaryFields>) {
  const baselineJobIds = baseline?.jobIds ?? [];
  const removedJobIds = difference(baselineJobIds, edited.jobIds);
  const addedJobIds = difference(edited.jobIds, baselineJobIds);
  return union(difference(storedJobIds, removedJobIds), addedJobIds);
}

export function saveSummary(
  database: LocalDatabase,
  summaryId: string,
  edit: FormEdit<SummaryFields>,
): Promise<void> {
  return database.runTransaction((transaction) => {
    if (isEqual(edit.baseline, edit.edited)) return;
    const storedSummary = transaction.getRow('summary', summaryId);
    assertSummaryIsEditable(storedSummary);

    const summary: Summary = {
      ...(storedSummary ?? { id: summaryId, updatedAt: 0, status: 'open', grandTotalCents: 0 }),
      ...edit.edited,
      jobIds: mergeJobIds(storedSummary?.jobIds ?? [], edit),
      deleted: false,
    };
    // After a share, `grandTotalCents` is the total that the client received.
    if (summary.lastSharedAt === undefined) {
      const jobs = listSummaryJobs(summary, transaction.initialTables.job);
      summary.grandTotalCents = sumJobTotals(jobs).total;
    }
    editRecord(transaction, 'summary', summary);
  });
}

/** Leaves the summary's jobs as they are. */
export function deleteSummary(database: LocalDatabase, summaryId: string): Promise<void> {
  return database.runTransaction((transaction) => {
    assertSummaryIsEditable(getSummary(transaction, summaryId));
    tombstoneRecord(transaction, 'summary', summaryId);
  });
}

/**
 * Archives the summary and its jobs if they are what was last sent, and resolves with whether it
 * did. The summary is written last, so an interrupted write leaves it open, to be archived again.
 */
export function archiveSentSummary(database: LocalDatabase, summaryId: string): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const { summary, snapshot, isContentAsSent } = await loadSummaryDetails(transaction, summaryId);
    if (!isContentAsSent) return false;

    const jobIds = snapshot.jobs.map((job) => job.id);
    await setJobStatuses(transaction, jobIds, 'archived');
    editRecord(transaction, 'summary', { ...summary, jobIds, status: 'archived' });
    return true;
  });
}

/**
 * The summary is written last, so an interrupted write leaves it archived, to be reopened again.
 */
export function reopenSummary(database: LocalDatabase, summaryId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const summary = getSummary(transaction, summaryId);
    const jobIds = listSummaryJobs(summary, transaction.initialTables.job).map((job) => job.id);
    await reopenJobs(transaction, jobIds);
    if (summary.status === 'archived')
      editRecord(transaction, 'summary', { ...summary, status: 'open' });
  });
}
