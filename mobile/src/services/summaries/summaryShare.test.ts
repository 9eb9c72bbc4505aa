import { buildJob, buildSummary } from '@mastrino/core/testing';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import {
  failWrite,
  listQueuedIds,
  openTestDatabase,
  receiveRecords,
  type RecordsByEntity,
} from '../../testing/testDatabase';
import { archiveSentSummary, deleteSummary, reopenSummary, saveSummary } from './summaryLifecycle';
import { completeSummaryShare, prepareSummaryShare } from './summaryShare';
import {
  buildSummaryRecords,
  getStoredSummary,
  listJobStatuses,
  NOW,
  openSentSummaryDatabase,
  openSummaryDatabase,
  REMOTE_EDIT,
  sendSummary,
  SHORTER_HOURS,
} from './testing/summaryFixtures';

async function resendWithoutFirstJob(database: LocalDatabase): Promise<boolean> {
  const { clientId, fromMonth, toMonth } = buildSummary();
  const baseline = { clientId, fromMonth, toMonth, jobIds: ['job-1', 'job-2'] };
  await reopenSummary(database, 'summary-1');
  await saveSummary(database, 'summary-1', {
    baseline,
    edited: { ...baseline, jobIds: ['job-2'] },
  });
  return sendSummary(database);
}

describe('preparing a share', () => {
  it('writes nothing', async () => {
    const { database } = await openSummaryDatabase();
    await prepareSummaryShare(database, 'summary-1');
    expect(listQueuedIds(database)).toEqual([]);
  });

  it('dates the copy of an archived summary like the original', async () => {
    const { database } = await openSentSummaryDatabase();
    expect((await prepareSummaryShare(database, 'summary-1')).snapshot.issuedAt).toBe(NOW);
  });

  it('does not give a reopened summary the date of its last share', async () => {
    const { database } = await openSentSummaryDatabase();
    await reopenSummary(database, 'summary-1');
    expect((await prepareSummaryShare(database, 'summary-1')).snapshot.issuedAt).toBeUndefined();
  });

  it('refuses a summary with a job that has not been pulled yet', async () => {
    const summary = [buildSummary({ jobIds: ['job-1', 'job-9'] })];
    const { database } = await openTestDatabase({ ...buildSummaryRecords(), summary });
    await expect(sendSummary(database)).rejects.toThrow('summaries.missingJobs');
  });

  it('refuses a summary whose jobs are all deleted', async () => {
    const { database } = await openTestDatabase(buildSummaryRecords(2, { deleted: true }));
    await expect(sendSummary(database)).rejects.toThrow('summaries.noJobsTitle');
  });

  it('refuses an archived summary whose figures have changed', async () => {
    const { database } = await openSentSummaryDatabase();
    await receiveRecords(database, SHORTER_HOURS);
    await expect(sendSummary(database)).rejects.toThrow('summaries.reopenToShare');
  });
});

describe('the jobs reported as already sent', () => {
  async function listAlreadySentIds(
    database: LocalDatabase,
    summary = buildSummary({ id: 'summary-2' }),
  ) {
    await receiveRecords(database, { summary: [summary] });
    const { alreadySentJobs } = await prepareSummaryShare(database, summary.id);
    return alreadySentJobs.map((job) => job.id);
  }

  it('include a job that another summary sent', async () => {
    const { database } = await openSentSummaryDatabase();
    expect(await listAlreadySentIds(database)).toEqual(['job-1']);
  });

  it('include a job whose sent summary was reopened and deleted', async () => {
    const { database } = await openSentSummaryDatabase();
    await reopenSummary(database, 'summary-1');
    await deleteSummary(database, 'summary-1');
    expect(await listAlreadySentIds(database)).toEqual(['job-1']);
  });

  it('include an archived job after an offline edit overwrote the record of its share', async () => {
    const { database } = await openSentSummaryDatabase();
    expect(await listAlreadySentIds(database, buildSummary(REMOTE_EDIT))).toEqual(['job-1']);
  });

  it('exclude a job that is only in another open summary', async () => {
    const { database } = await openSummaryDatabase();
    expect(await listAlreadySentIds(database)).toEqual([]);
  });

  it('exclude the jobs that the same summary sent', async () => {
    const { database } = await openSentSummaryDatabase();
    expect((await prepareSummaryShare(database, 'summary-1')).alreadySentJobs).toEqual([]);
  });

  it('include a job that was sent to another client before it was moved', async () => {
    const { database } = await openSentSummaryDatabase();
    await receiveRecords(database, { job: [buildJob({ ...REMOTE_EDIT, clientId: 'client-2' })] });
    const summary = buildSummary({ id: 'summary-2', clientId: 'client-2' });
    expect(await listAlreadySentIds(database, summary)).toEqual(['job-1']);
  });

  it('include a job whose summary was sent again without it', async () => {
    const { database } = await openSentSummaryDatabase();
    await resendWithoutFirstJob(database);
    expect(await listAlreadySentIds(database)).toEqual(['job-1']);
  });
});

describe('a completed share', () => {
  it('archives the summary with the time and the total', async () => {
    const { database } = await openSentSummaryDatabase();
    expect(getStoredSummary(database)).toMatchObject({
      status: 'archived',
      lastSharedAt: NOW,
      grandTotalCents: 12_000,
    });
  });

  it('archives the jobs', async () => {
    const { database } = await openSentSummaryDatabase();
    expect(listJobStatuses(database)).toEqual(['archived', 'archived']);
  });

  it('queues the summary and its jobs', async () => {
    const { database } = await openSentSummaryDatabase();
    expect(listQueuedIds(database)).toEqual(['job-1', 'job-2', 'summary-1']);
  });

  it('archives a summary that is sent again with fewer jobs', async () => {
    const { database } = await openSentSummaryDatabase();
    expect(await resendWithoutFirstJob(database)).toBe(true);
    expect(listJobStatuses(database)).toEqual(['open', 'archived']);
  });

  it('omits a job that had moved to another client', async () => {
    const { database } = await openSummaryDatabase();
    await receiveRecords(database, { job: [buildJob({ ...REMOTE_EDIT, clientId: 'client-2' })] });
    await sendSummary(database);
    expect(getStoredSummary(database)?.jobIds).toEqual(['job-2']);
    expect(listJobStatuses(database)).toEqual(['open', 'archived']);
  });
});

describe('a sync during a share', () => {
  async function completeShareAfterPull(records: RecordsByEntity) {
    const { database } = await openSummaryDatabase();
    const share = await prepareSummaryShare(database, 'summary-1');
    await receiveRecords(database, records);
    return { database, isArchived: await completeSummaryShare(database, share) };
  }

  it.each<[string, RecordsByEntity]>([
    ['changes the hours', SHORTER_HOURS],
    ['changes a title', { job: [buildJob({ ...REMOTE_EDIT, title: 'Renamed' })] }],
    ['deletes a job', { job: [buildJob({ ...REMOTE_EDIT, deleted: true })] }],
    ['removes a job from the summary', { summary: [buildSummary(REMOTE_EDIT)] }],
  ])('archives nothing if it %s', async (_change, records) => {
    const { database, isArchived } = await completeShareAfterPull(records);
    expect(isArchived).toBe(false);
    expect(getStoredSummary(database)?.status).toBe('open');
    expect(listJobStatuses(database)).toEqual(['open', 'open']);
  });

  it('does not alter the record of what the client received', async () => {
    const { database } = await completeShareAfterPull({ summary: [buildSummary(REMOTE_EDIT)] });
    expect(getStoredSummary(database)).toMatchObject({
      sentJobIds: ['job-1', 'job-2'],
      grandTotalCents: 12_000,
    });
  });

  it('does not prevent archiving if it changes only private notes', async () => {
    const job = [buildJob({ ...REMOTE_EDIT, title: 'Repair 1', notes: 'Ring twice' })];
    expect((await completeShareAfterPull({ job })).isArchived).toBe(true);
  });

  it('does not prevent archiving if it deletes the summary', async () => {
    const summary = [buildSummary({ ...REMOTE_EDIT, jobIds: ['job-1', 'job-2'], deleted: true })];
    const { database } = await completeShareAfterPull({ summary });
    expect(getStoredSummary(database)).toMatchObject({ deleted: false, status: 'archived' });
  });
});

describe('archiving 600 jobs, interrupted after the first batch of jobs', () => {
  async function interruptArchiving() {
    const { database, storage } = await openSummaryDatabase(600);
    failWrite(storage, 3);
    await expect(sendSummary(database)).rejects.toThrow('errors.storageWrite');
    expect(new Set(listJobStatuses(database))).toEqual(new Set(['archived', 'open']));
    return database;
  }

  it('leaves the summary open, with the record of the share', async () => {
    const database = await interruptArchiving();
    expect(getStoredSummary(database)).toMatchObject({ status: 'open', lastSharedAt: NOW });
  });

  it('can be finished without sharing again', async () => {
    const database = await interruptArchiving();
    await archiveSentSummary(database, 'summary-1');
    expect(new Set(listJobStatuses(database))).toEqual(new Set(['archived']));
  });

  it('does not report its own jobs as sent in another summary', async () => {
    const database = await interruptArchiving();
    expect((await prepareSummaryShare(database, 'summary-1')).alreadySentJobs).toEqual([]);
  });
});
