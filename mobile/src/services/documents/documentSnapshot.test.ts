import type { Job } from '@mastrino/core';
import { buildClient, buildJob, buildSummary } from '@mastrino/core/testing';
import { openTestDatabase } from '../../testing/testDatabase';
import { readDocumentSnapshot } from './documentSnapshot';

async function readSnapshotJobIds(jobs: Job[]): Promise<string[]> {
  const { database } = await openTestDatabase({ client: [buildClient()], job: jobs });
  const scope = buildSummary({ jobIds: jobs.map((job) => job.id) });
  return (await readDocumentSnapshot(database, scope)).jobs.map((job) => job.id);
}

describe('readDocumentSnapshot', () => {
  it('lists the oldest job first', async () => {
    const jobs = [
      buildJob({ id: 'a', date: '2027-01-20' }),
      buildJob({ id: 'b', date: '2027-01-02' }),
    ];

    expect(await readSnapshotJobIds(jobs)).toEqual(['b', 'a']);
  });

  it('omits a job that was deleted or moved to another client', async () => {
    const jobs = [
      buildJob({ id: 'kept' }),
      buildJob({ id: 'deleted', deleted: true }),
      buildJob({ id: 'moved', clientId: 'client-2' }),
    ];

    expect(await readSnapshotJobIds(jobs)).toEqual(['kept']);
  });
});
