import {
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
  buildSettings,
} from '@mastrino/core/testing';
import {
  editJob,
  listQueuedIds,
  openTestDatabase,
  receiveRecords,
  type RecordsByEntity,
} from '../../testing/testDatabase';
import type { JobContent } from './jobContent';
import { readJobDetails } from './jobDetails';
import { saveJob } from './saveJob';
import { startJobEdit } from './startJobEdit';

const STORED_JOB = buildJob({ notes: 'Ring twice', discountType: 'percent', discountValue: 10 });
const RECORDS = {
  job: [STORED_JOB],
  labourEntry: [buildLabourEntry()],
  materialLine: [buildMaterialLine()],
};

/** Saves `changes` from an editor that was opened before `pulledRecords` arrived. */
async function saveAfterPull(changes: Partial<JobContent>, pulledRecords: RecordsByEntity = {}) {
  const { database } = await openTestDatabase(RECORDS);
  const { baseline, edited } = await startJobEdit(database, { jobId: 'job-1' }, () => 'unused');
  await receiveRecords(database, pulledRecords);
  await saveJob(database, 'job-1', { baseline, edited: { ...edited, ...changes } });
  const [job] = await readJobDetails(database, ['job-1']);
  return { job, queuedIds: listQueuedIds(database) };
}

describe('saveJob', () => {
  it('queues nothing when nothing changed', async () => {
    expect((await saveAfterPull({})).queuedIds).toEqual([]);
  });

  it('queues only the line that changed, and recomputes the totals', async () => {
    const { job, queuedIds } = await saveAfterPull({
      labourEntries: [{ id: 'labour-1', minutes: 120 }],
    });
    expect(queuedIds).toEqual(['labour-1']);
    expect(job?.totals).toEqual({ labour: 8000, materials: 3000, discount: 1100, total: 9900 });
  });

  it('clears an optional field', async () => {
    expect((await saveAfterPull({ notes: undefined })).job?.notes).toBeUndefined();
  });

  it('keeps a field that another device changed meanwhile', async () => {
    const { job } = await saveAfterPull(
      { title: 'Local title' },
      { job: [{ ...STORED_JOB, updatedAt: 2000, notes: 'Remote note' }] },
    );
    expect(job).toMatchObject({ title: 'Local title', notes: 'Remote note' });
  });

  it('never pairs a discount value with the type from another device', async () => {
    const { job } = await saveAfterPull(
      { discountValue: 15 },
      { job: [{ ...STORED_JOB, updatedAt: 2000, discountType: 'fixed', discountValue: 500 }] },
    );
    expect(job).toMatchObject({ discountType: 'percent', discountValue: 15 });
  });

  it('removes only the lines that the user saw', async () => {
    const { job } = await saveAfterPull(
      { labourEntries: [] },
      { labourEntry: [buildLabourEntry({ id: 'remote' })] },
    );
    expect(job?.labourEntries).toMatchObject([{ id: 'remote' }]);
  });

  it('restores a job that another device deleted meanwhile', async () => {
    const { job } = await saveAfterPull(
      { materialLines: [] },
      { job: [{ ...STORED_JOB, updatedAt: 2000, deleted: true }] },
    );
    expect(job?.deleted).toBe(false);
  });

  it('refuses a job that another device archived meanwhile', async () => {
    const result = saveAfterPull(
      { title: 'Late' },
      { job: [{ ...STORED_JOB, updatedAt: 2000, status: 'archived' }] },
    );
    await expect(result).rejects.toMatchObject({ messageKey: 'jobEditor.archivedNotice' });
  });

  it('keeps lines in the order they were added', async () => {
    const { job } = await saveAfterPull({
      labourEntries: ['labour-1', 'z', 'a'].map((id) => ({ id, minutes: 90 })),
    });
    expect(job?.labourEntries.map(({ id }) => id)).toEqual(['labour-1', 'z', 'a']);
  });

  it('moves the job to the month of its new date', async () => {
    expect((await saveAfterPull({ date: '2026-10-01' })).job?.month).toBe('2026-10');
  });

  it('keeps the rate that a job started with when the default changes', async () => {
    const { database } = await openTestDatabase({ settings: [buildSettings()] });
    await editJob(database, 'job-1', { labourEntries: [{ id: 'labour-1', minutes: 60 }] });
    await receiveRecords(database, {
      settings: [buildSettings({ updatedAt: 2000, defaultRateCents: 9900 })],
    });
    await editJob(database, 'job-1', { title: 'Renamed' });
    expect(database.getTables().job.get('job-1')?.totals.total).toBe(4000);
  });
});

it('restores the deleted client of a saved job', async () => {
  const { database } = await openTestDatabase({ client: [buildClient({ deleted: true })] });
  await editJob(database, 'job-1', {});
  expect(database.getTables().client.get('client-1')?.deleted).toBe(false);
});
