import { buildClient, buildJob } from '@mastrino/core/testing';
import { listClientJobsInRange } from '../../stores/selectors';
import { openTestDatabase } from '../../testing/testDatabase';
import { getClientRangePresets, readMonthSnapshots } from './exportSelection';

const RECORDS = {
  client: [
    buildClient({ name: 'Zeta' }),
    buildClient({ id: 'client-2', name: 'Alfa', deleted: true }),
  ],
  job: [
    buildJob({ id: 'october', date: '2026-10-31' }),
    buildJob({ id: 'november', date: '2026-11-01' }),
    buildJob({ id: 'january', date: '2027-01-31', status: 'archived' }),
    buildJob({ id: 'other', clientId: 'client-2' }),
  ],
};

it("reads a month's jobs of any status by client name, a deleted client's included", async () => {
  const { database } = await openTestDatabase(RECORDS);

  expect(await readMonthSnapshots(database, '2027-01')).toMatchObject([
    { client: { name: 'Alfa' }, jobs: [{ id: 'other' }] },
    { client: { name: 'Zeta' }, jobs: [{ id: 'january' }] },
  ]);
});

it('includes both bounds of a month range', async () => {
  const { database } = await openTestDatabase(RECORDS);
  const range = { fromMonth: '2026-11', toMonth: '2027-01' };

  const jobs = listClientJobsInRange(database.getTables().job, 'client-1', range);

  expect(jobs.map((job) => job.id)).toEqual(['january', 'november']);
});

it("derives the range presets from the client's jobs", async () => {
  const { database } = await openTestDatabase(RECORDS);

  expect(getClientRangePresets(database.getTables().job, 'client-1')).toEqual({
    month: { fromMonth: '2027-01', toMonth: '2027-01' },
    year: { fromMonth: '2027-01', toMonth: '2027-12' },
    all: { fromMonth: '2026-10', toMonth: '2027-01' },
  });
});
