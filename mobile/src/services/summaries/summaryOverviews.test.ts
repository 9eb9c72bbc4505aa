import { buildJob, buildSummary } from '@mastrino/core/testing';
import { openTestDatabase, type RecordsByEntity } from '../../testing/testDatabase';
import { listSummaryOverviews, listUnsentWork } from './summaryOverviews';
import { buildArchivedRecords, buildSummaryRecords } from './testing/summaryFixtures';

async function loadTables(records: RecordsByEntity) {
  return (await openTestDatabase(records)).database.getTables();
}

describe('listSummaryOverviews', () => {
  it('gives an open summary the current total of its jobs', async () => {
    const tables = await loadTables(buildSummaryRecords());
    expect(listSummaryOverviews(tables, 'open')).toMatchObject([{ totalCents: 12_000 }]);
  });

  it('marks an archived summary whose frozen total differs from that of its jobs', async () => {
    const tables = await loadTables(buildArchivedRecords({ grandTotalCents: 9000 }));
    expect(listSummaryOverviews(tables, 'archived')).toMatchObject([
      { totalCents: 9000, isChangedSinceSent: true },
    ]);
  });
});

describe('listUnsentWork', () => {
  it('omits the jobs of a summary', async () => {
    const tables = await loadTables({ ...buildSummaryRecords(), summary: [buildSummary()] });
    expect(listUnsentWork(tables)).toMatchObject([{ jobs: [{ id: 'job-2' }], totalCents: 6000 }]);
  });

  it('includes the jobs of a deleted summary', async () => {
    const tables = await loadTables({
      ...buildSummaryRecords(),
      summary: [buildSummary({ deleted: true })],
    });
    expect(listUnsentWork(tables)).toMatchObject([{ totalCents: 12_000 }]);
  });

  it('lists a moved job under its new client', async () => {
    const tables = await loadTables(buildSummaryRecords(1, { clientId: 'client-2' }));
    expect(listUnsentWork(tables)).toMatchObject([{ clientId: 'client-2' }]);
  });

  it('spans the months of the open and completed jobs', async () => {
    const tables = await loadTables({
      job: [
        buildJob(),
        buildJob({ id: 'job-2', date: '2026-11-02', status: 'completed' }),
        buildJob({ id: 'job-3', date: '2026-03-02', status: 'archived' }),
      ],
    });
    expect(listUnsentWork(tables)).toMatchObject([
      { period: { fromMonth: '2026-11', toMonth: '2027-01' } },
    ]);
  });
});
