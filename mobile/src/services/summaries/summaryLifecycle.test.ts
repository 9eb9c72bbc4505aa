import { buildSummary } from '@mastrino/core/testing';
import { editJob, failWrite, listQueuedIds, receiveRecords } from '../../testing/testDatabase';
import { reopenJob } from '../jobs/jobLifecycle';
import { readSummaryDetails } from './summaryDetails';
import { archiveSentSummary, deleteSummary, reopenSummary, saveSummary } from './summaryLifecycle';
import {
  getStoredSummary,
  listJobStatuses,
  openSentSummaryDatabase,
  openSummaryDatabase,
  sendSummary,
} from './testing/summaryFixtures';

const FIELDS = {
  clientId: 'client-1',
  fromMonth: '2027-01',
  toMonth: '2027-01',
  jobIds: ['job-1', 'job-2'],
};
const JOB_REMOVAL = { baseline: FIELDS, edited: { ...FIELDS, jobIds: ['job-2'] } };

describe('saveSummary', () => {
  it('creates an open summary with the total of its jobs', async () => {
    const { database } = await openSummaryDatabase();
    await saveSummary(database, 'summary-2', { edited: FIELDS });
    expect(getStoredSummary(database, 'summary-2')).toMatchObject({
      ...FIELDS,
      status: 'open',
      grandTotalCents: 12_000,
    });
  });

  it('queues nothing if the user changed nothing', async () => {
    const { database } = await openSummaryDatabase();
    await saveSummary(database, 'summary-1', { baseline: FIELDS, edited: FIELDS });
    expect(listQueuedIds(database)).toEqual([]);
  });

  it('keeps a job that another device added while the form was open', async () => {
    const { database } = await openSummaryDatabase(3);
    await saveSummary(database, 'summary-1', JOB_REMOVAL);
    expect(getStoredSummary(database)?.jobIds).toEqual(['job-2', 'job-3']);
  });

  it('refuses an archived summary', async () => {
    const { database } = await openSentSummaryDatabase();
    await expect(saveSummary(database, 'summary-1', JOB_REMOVAL)).rejects.toThrow(
      'summaries.reopenToEdit',
    );
  });

  it('keeps the record of what a reopened summary sent', async () => {
    const { database } = await openSentSummaryDatabase();
    await reopenSummary(database, 'summary-1');
    await saveSummary(database, 'summary-1', JOB_REMOVAL);
    expect(getStoredSummary(database)).toMatchObject({
      sentJobIds: FIELDS.jobIds,
      grandTotalCents: 12_000,
    });
  });
});

describe('deleteSummary', () => {
  it('tombstones the summary alone', async () => {
    const { database } = await openSummaryDatabase();
    await deleteSummary(database, 'summary-1');
    expect(getStoredSummary(database)?.deleted).toBe(true);
    expect(listQueuedIds(database)).toEqual(['summary-1']);
  });

  it('refuses an archived summary', async () => {
    const { database } = await openSentSummaryDatabase();
    await expect(deleteSummary(database, 'summary-1')).rejects.toThrow('summaries.reopenToEdit');
  });
});

describe('reopenSummary', () => {
  it('opens the summary and its jobs', async () => {
    const { database } = await openSentSummaryDatabase();
    await reopenSummary(database, 'summary-1');
    expect(getStoredSummary(database)?.status).toBe('open');
    expect(listJobStatuses(database)).toEqual(['open', 'open']);
  });

  it('opens another archived summary that holds one of the jobs', async () => {
    const { database } = await openSentSummaryDatabase();
    await receiveRecords(database, { summary: [buildSummary({ id: 'summary-2' })] });
    await sendSummary(database, 'summary-2');
    await reopenSummary(database, 'summary-1');
    expect(getStoredSummary(database, 'summary-2')?.status).toBe('open');
  });

  it('leaves the summary marked as changed if it is interrupted between batches', async () => {
    const { database, storage } = await openSentSummaryDatabase(600);
    failWrite(storage, 2);
    await expect(reopenSummary(database, 'summary-1')).rejects.toThrow('errors.storageWrite');
    expect((await readSummaryDetails(database, 'summary-1')).isChangedSinceSent).toBe(true);
  });
});

describe('archiveSentSummary', () => {
  it('does not archive a summary that was never sent', async () => {
    const { database } = await openSummaryDatabase();
    await saveSummary(database, 'summary-2', { edited: FIELDS });
    expect(await archiveSentSummary(database, 'summary-2')).toBe(false);
  });

  it('archives a reopened summary that has not changed', async () => {
    const { database } = await openSentSummaryDatabase();
    await reopenJob(database, 'job-1');
    await archiveSentSummary(database, 'summary-1');
    expect(getStoredSummary(database)?.status).toBe('archived');
    expect(listJobStatuses(database)).toEqual(['archived', 'archived']);
  });

  it('does not archive a reopened summary that has changed', async () => {
    const { database } = await openSentSummaryDatabase();
    await reopenJob(database, 'job-1');
    await editJob(database, 'job-1', { title: 'Renamed' });
    expect(await archiveSentSummary(database, 'summary-1')).toBe(false);
  });
});
