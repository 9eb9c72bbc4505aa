import { buildClient, buildJob, buildLabourEntry } from '@mastrino/core/testing';
import { range } from 'es-toolkit';
import { readJobDetails } from '../services/jobs/jobDetails';
import { setJobStatuses } from '../services/jobs/jobLifecycle';
import {
  editJob,
  failWrite,
  listQueuedIds,
  openTestDatabase,
  receiveRecords,
} from '../testing/testDatabase';
import { LocalDatabase } from './LocalDatabase';
import { editRecord } from './recordRepository';

describe('LocalDatabase', () => {
  it('has the same tables after reopening', async () => {
    const { database, storage } = await openTestDatabase({ client: [buildClient()] });
    await editJob(database, 'job-1', { labourEntries: [{ id: 'labour-1', minutes: 60 }] });
    expect((await LocalDatabase.open(storage)).getTables()).toEqual(database.getTables());
  });

  it('stores a job, its lines and their queue entries in one write', async () => {
    const { database, storage } = await openTestDatabase();
    storage.onWrite = jest.fn();
    await editJob(database, 'job-1', { labourEntries: [{ id: 'labour-1', minutes: 60 }] });
    expect(storage.onWrite).toHaveBeenCalledTimes(1);
  });

  it('reports a failed write and shows nothing of it', async () => {
    const { database, storage } = await openTestDatabase();
    const tablesBefore = database.getTables();
    failWrite(storage);
    await expect(editJob(database, 'job-1', {})).rejects.toMatchObject({
      messageKey: 'errors.storageWrite',
    });
    expect(database.getTables()).toBe(tablesBefore);
  });

  it('stores nothing of a transaction that throws', async () => {
    const { database, storage } = await openTestDatabase();
    const transactionResult = database.runTransaction((transaction) => {
      editRecord(transaction, 'client', buildClient());
      throw new Error('Aborted');
    });
    await expect(transactionResult).rejects.toThrow('Aborted');
    expect([...storage.entries.keys()]).toEqual(['formatVersion']);
  });

  it('runs concurrent transactions one after the other', async () => {
    const { database } = await openTestDatabase({ job: [buildJob()] });
    await Promise.all(
      ['a', 'b'].map((id) => receiveRecords(database, { labourEntry: [buildLabourEntry({ id })] })),
    );
    expect(database.getTables().job.get('job-1')?.labourMinutes).toBe(180);
  });

  describe('when a write of several batches is interrupted', () => {
    const jobIds = range(1200).map((index) => `job-${index}`);

    async function interruptWrite() {
      const { database, storage } = await openTestDatabase({
        job: jobIds.map((id) => buildJob({ id })),
      });
      failWrite(storage, 2);
      await expect(
        database.runTransaction((transaction) => setJobStatuses(transaction, jobIds, 'completed')),
      ).rejects.toThrow();
      return { database, storage };
    }

    it('keeps each record with its queue entry', async () => {
      const reopenedDatabase = await LocalDatabase.open((await interruptWrite()).storage);
      const changedIds = jobIds.filter(
        (id) => reopenedDatabase.getTables().job.get(id)?.status === 'completed',
      );
      expect(changedIds).not.toHaveLength(0);
      expect(listQueuedIds(reopenedDatabase)).toEqual(changedIds.sort());
    });

    it('counts the stored part as an edit, which schedules a sync', async () => {
      const { database } = await interruptWrite();
      expect(database.store.getState().editCount).toBe(1);
    });
  });

  describe('with an unreadable row', () => {
    const DAMAGED_LINE = 'damaged\t{"na';

    async function openDamagedDatabase() {
      const { storage } = await openTestDatabase({ client: [buildClient()] });
      storage.entries.set('client/0', `${DAMAGED_LINE}\n${storage.entries.get('client/0')}`);
      return { storage, database: await LocalDatabase.open(storage) };
    }

    it('reports it and opens the rest of its page', async () => {
      const { database } = await openDamagedDatabase();
      expect(database.store.getState().unreadableKeys).toEqual(['client/damaged']);
      expect(database.getTables().client.size).toBe(1);
    });

    it('keeps it when its page is written', async () => {
      const { database, storage } = await openDamagedDatabase();
      await receiveRecords(database, { client: [buildClient({ name: 'Renamed' })] });
      expect(storage.entries.get('client/0')?.split('\n')).toEqual([
        DAMAGED_LINE,
        expect.stringContaining('Renamed'),
      ]);
    });
  });

  it('refuses to read a job with unreadable lines as a job with none', async () => {
    const { database, storage } = await openTestDatabase({ job: [buildJob()] });
    storage.entries.set('jobLines/job-1', '{"lab');
    await expect(readJobDetails(database, ['job-1'])).rejects.toMatchObject({
      messageKey: 'errors.unreadableJob',
    });
  });

  it('keeps unreadable lines through a pull, and applies the rest of the page', async () => {
    const { database, storage } = await openTestDatabase({ job: [buildJob()] });
    storage.entries.set('jobLines/job-1', '{"lab');
    await receiveRecords(database, { labourEntry: [buildLabourEntry()], client: [buildClient()] });
    expect(storage.entries.get('jobLines/job-1')).toBe('{"lab');
    expect(database.getTables().client.size).toBe(1);
  });
});
