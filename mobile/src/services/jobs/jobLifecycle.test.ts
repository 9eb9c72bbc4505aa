import { buildJob, buildSummary } from '@mastrino/core/testing';
import { openTestDatabase } from '../../testing/testDatabase';
import { completeJob, deleteJob, reopenJob } from './jobLifecycle';

const ARCHIVED_RECORDS = {
  job: ['job-1', 'job-2'].map((id) => buildJob({ id, status: 'archived' })),
  summary: [buildSummary({ status: 'archived', jobIds: ['job-1', 'job-2'] })],
};

describe('an archived job', () => {
  it.each([completeJob, deleteJob])('is refused by %p', async (changeJob) => {
    const { database } = await openTestDatabase(ARCHIVED_RECORDS);
    await expect(changeJob(database, 'job-1')).rejects.toMatchObject({
      messageKey: 'jobEditor.archivedNotice',
    });
  });

  it('reopens together with its summary, whose other jobs stay archived', async () => {
    const { database } = await openTestDatabase(ARCHIVED_RECORDS);
    await reopenJob(database, 'job-1');
    const { job, summary } = database.getTables();
    expect(
      [job.get('job-1'), summary.get('summary-1'), job.get('job-2')].map(
        (record) => record?.status,
      ),
    ).toEqual(['open', 'open', 'archived']);
  });
});
