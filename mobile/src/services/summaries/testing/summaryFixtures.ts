import type { Job, Summary } from '@mastrino/core';
import { buildClient, buildJob, buildLabourEntry, buildSummary } from '@mastrino/core/testing';
import { range } from 'es-toolkit/math';
import type { LocalDatabase } from '../../../repositories/LocalDatabase';
import { openTestDatabase } from '../../../testing/testDatabase';
import { completeSummaryShare, prepareSummaryShare } from '../summaryShare';

export const NOW = 5000;
/** The `updatedAt` of another device's edit, which is greater than every local one. */
export const REMOTE_EDIT = { updatedAt: 8e15 };
/** Another device's edit that lowers "job-1" from 60.00 to 20.00. */
export const SHORTER_HOURS = { labourEntry: [buildLabourEntry({ ...REMOTE_EDIT, minutes: 30 })] };

/** One client whose jobs, "job-1" onwards, are each worth 60.00 and all in the open "summary-1". */
export function buildSummaryRecords(jobCount = 2, jobFields: Partial<Job> = {}) {
  const jobs = range(1, jobCount + 1).map((number) =>
    buildJob({ id: `job-${number}`, title: `Repair ${number}`, ...jobFields }),
  );
  return {
    client: [buildClient()],
    job: jobs,
    labourEntry: jobs.map((job, index) =>
      buildLabourEntry({ id: `labour-${index + 1}`, jobId: job.id }),
    ),
    summary: [buildSummary({ jobIds: jobs.map((job) => job.id) })],
  };
}

/** `buildSummaryRecords` after a share that stored no content hash. */
export function buildArchivedRecords(summaryFields: Partial<Summary> = {}) {
  const jobIds = ['job-1', 'job-2'];
  const summary = buildSummary({
    jobIds,
    sentJobIds: jobIds,
    status: 'archived',
    grandTotalCents: 12_000,
    lastSharedAt: new Date(2027, 0, 8, 8).getTime(),
    ...summaryFields,
  });
  return { ...buildSummaryRecords(2, { status: 'archived' }), summary: [summary] };
}

export async function sendSummary(database: LocalDatabase, summaryId = 'summary-1') {
  return completeSummaryShare(database, await prepareSummaryShare(database, summaryId));
}

export function openSummaryDatabase(jobCount?: number) {
  return openTestDatabase(buildSummaryRecords(jobCount), () => NOW);
}

export async function openSentSummaryDatabase(jobCount?: number) {
  const testDatabase = await openSummaryDatabase(jobCount);
  await sendSummary(testDatabase.database);
  return testDatabase;
}

export function getStoredSummary(database: LocalDatabase, summaryId = 'summary-1') {
  return database.getTables().summary.get(summaryId);
}

export function listJobStatuses(database: LocalDatabase): string[] {
  return Array.from(database.getTables().job.values(), (job) => job.status);
}
