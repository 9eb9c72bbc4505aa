import {
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
  buildSettings,
} from '@mastrino/core/testing';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import {
  listQueuedIds,
  openTestDatabase,
  receiveRecords,
  type RecordsByEntity,
} from '../../testing/testDatabase';
import { hashSentContent } from './sentContent';
import { readSummaryDetails } from './summaryDetails';
import {
  buildArchivedRecords,
  openSentSummaryDatabase,
  openSummaryDatabase,
  REMOTE_EDIT,
  SHORTER_HOURS,
} from './testing/summaryFixtures';

const SENT_JOB = buildJob({ ...REMOTE_EDIT, title: 'Repair 1', status: 'archived' });

async function readDetailsAfterPull(database: LocalDatabase, records: RecordsByEntity) {
  await receiveRecords(database, records);
  return readSummaryDetails(database, 'summary-1');
}

describe('an open summary', () => {
  it('reflects changes to its jobs without queueing anything', async () => {
    const { database } = await openSummaryDatabase();
    const { snapshot } = await readDetailsAfterPull(database, SHORTER_HOURS);
    expect(snapshot.jobs.map((job) => job.totals.total)).toEqual([2000, 6000]);
    expect(listQueuedIds(database)).toEqual([]);
  });

  it('extends its period to a job whose date moved to another month', async () => {
    const { database } = await openSummaryDatabase();
    const job = [buildJob({ ...REMOTE_EDIT, date: '2026-12-30' })];
    const { snapshot } = await readDetailsAfterPull(database, { job });
    expect(snapshot.period).toEqual({ fromMonth: '2026-12', toMonth: '2027-01' });
  });
});

describe('an archived summary', () => {
  it.each<[string, RecordsByEntity]>([
    ['other hours', SHORTER_HOURS],
    [
      'other hours at a rate that gives the same total',
      { labourEntry: [buildLabourEntry({ ...REMOTE_EDIT, minutes: 60, rateCents: 6000 })] },
    ],
    ['a new description', { job: [{ ...SENT_JOB, description: 'Two sockets' }] }],
    [
      'a reopened job',
      { job: [{ ...SENT_JOB, status: 'open', statusUpdatedAt: REMOTE_EDIT.updatedAt }] },
    ],
    ['a deleted job', { job: [{ ...SENT_JOB, deleted: true }] }],
    ['a job of another client', { job: [{ ...SENT_JOB, clientId: 'client-2' }] }],
    ['another currency', { settings: [buildSettings({ currency: 'CHF' })] }],
  ])('has changed after a pull delivers %s', async (_change, records) => {
    const { database } = await openSentSummaryDatabase();
    expect((await readDetailsAfterPull(database, records)).isChangedSinceSent).toBe(true);
  });

  it.each<[string, RecordsByEntity]>([
    ['nothing', {}],
    ['private notes', { job: [{ ...SENT_JOB, notes: 'Ring twice' }] }],
    [
      "the client's new address",
      { client: [buildClient({ ...REMOTE_EDIT, address: 'Via Po 1' })] },
    ],
    ['a new business name', { settings: [buildSettings({ name: 'Impianti Neri' })] }],
  ])('has not changed after a pull delivers %s', async (_change, records) => {
    const { database } = await openSentSummaryDatabase();
    expect((await readDetailsAfterPull(database, records)).isChangedSinceSent).toBe(false);
  });

  it('keeps the total that was sent', async () => {
    const { database } = await openSentSummaryDatabase();
    const { summary } = await readDetailsAfterPull(database, SHORTER_HOURS);
    expect(summary.grandTotalCents).toBe(12_000);
  });

  it('is incomplete, not changed, until its jobs have been pulled', async () => {
    const { database } = await openTestDatabase();
    const details = await readDetailsAfterPull(database, {
      summary: buildArchivedRecords().summary,
    });
    expect(details).toMatchObject({ missingJobCount: 2, isChangedSinceSent: false });
  });

  it.each([
    ['the same total', {}, false],
    ['another total', SHORTER_HOURS, true],
  ])('without a content hash is compared by its total: %s', async (_case, records, expected) => {
    const { database } = await openTestDatabase(buildArchivedRecords());
    expect((await readDetailsAfterPull(database, records)).isChangedSinceSent).toBe(expected);
  });
});

// Summaries store this hash. If it changes, every archived summary shows as changed.
it('hashes the same content to the same value in every version of the app', async () => {
  const { database } = await openSummaryDatabase();
  const { snapshot } = await readDetailsAfterPull(database, {
    job: [{ ...SENT_JOB, description: 'Ø20', discountType: 'percent', discountValue: 10 }],
    materialLine: [buildMaterialLine()],
  });
  expect(hashSentContent(snapshot)).toBe(
    'aee06f75da0e7a4be738fff5b1bc893a67015247fd05998ae46e887b090070eb',
  );
});
