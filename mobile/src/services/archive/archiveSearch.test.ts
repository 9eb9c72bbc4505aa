import { buildClient, buildJob, buildSummary } from '@mastrino/core/testing';
import { openTestDatabase } from '../../testing/testDatabase';
import { buildArchiveIndex, searchArchive, type ArchiveFilter } from './archiveSearch';

const RECORDS = {
  client: [buildClient(), buildClient({ id: 'client-2', name: 'Studio Ferri' })],
  job: [
    buildJob({ id: 'open' }),
    buildJob({ id: 'deleted', status: 'completed', deleted: true }),
    buildJob({ id: 'completed', status: 'completed' }),
    buildJob({ id: 'oven', title: 'Oven line', date: '2026-10-05', status: 'archived' }),
    buildJob({ id: 'desk', clientId: 'client-2', date: '2026-09-05', status: 'archived' }),
  ],
  summary: [
    buildSummary({ id: 'open-summary', jobIds: ['open'] }),
    buildSummary({
      id: 'studio-summary',
      clientId: 'client-2',
      fromMonth: '2026-09',
      toMonth: '2026-09',
      jobIds: ['desk'],
      status: 'archived',
    }),
    buildSummary({
      id: 'bar-summary',
      fromMonth: '2026-10',
      toMonth: '2026-12',
      jobIds: ['oven'],
      status: 'archived',
    }),
  ],
};

it.each<[string, Partial<ArchiveFilter>, string[]]>([
  [
    'lists only completed and archived items, newest first',
    {},
    ['bar-summary', 'studio-summary', 'completed', 'oven', 'desk'],
  ],
  ['filters by client', { clientId: 'client-2' }, ['studio-summary', 'desk']],
  ['filters by month', { month: '2026-10' }, ['bar-summary', 'oven']],
  ['finds a summary in every month of its period', { month: '2026-11' }, ['bar-summary']],
  ['combines the filters', { month: '2026-10', clientId: 'client-2' }, []],
  ["searches the client's name", { query: 'FERRI' }, ['studio-summary', 'desk']],
  ['finds a summary by one of its jobs', { query: 'oven' }, ['bar-summary', 'oven']],
])('the archive %s', async (_behaviour, filter, expectedIds) => {
  const { database } = await openTestDatabase(RECORDS);
  const index = buildArchiveIndex(database.getTables());
  const { summaries, jobs } = searchArchive(index, { query: '', ...filter });
  expect([...summaries, ...jobs].map(({ id }) => id)).toEqual(expectedIds);
});
