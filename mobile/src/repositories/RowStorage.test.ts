import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mastrino/core';
import { buildClient, buildJob, buildSummary } from '@mastrino/core/testing';
import { InMemoryStorage } from '@mastrino/dev/adapters/InMemoryStorage';
import { noop, range } from 'es-toolkit';
import fc from 'fast-check';
import { failWrite } from '../testing/testDatabase';
import { RowStorage, type StoredTableName } from './RowStorage';

async function storeCopies(table: StoredTableName, value: unknown, rowCount: number) {
  const storage = new InMemoryStorage();
  const writes = range(rowCount).map((index) => ({ table, id: `${index}`, value, groupId: '' }));
  await new RowStorage(storage).writeRows(writes, noop);
  return storage;
}

it('stores 10,000 jobs under 400 keys', async () => {
  expect((await storeCopies('job', buildJob(), 10_000)).entries.size).toBe(400);
});

const longestText = '王'.repeat(LIMITS.longTextLength);
const mostJobIds = range(LIMITS.jobsPerSummary).map(() => randomUUID());

it.each([
  ['client', buildClient({ notes: longestText })],
  ['job', buildJob({ description: longestText, notes: longestText })],
  ['summary', buildSummary({ jobIds: mostJobIds, sentJobIds: mostJobIds })],
] as const)('keeps a page of the largest %s rows below 2 MB', async (table, record) => {
  const { entries } = await storeCopies(table, record, 100);
  for (const page of entries.values()) expect(Buffer.byteLength(page)).toBeLessThan(2_000_000);
});

it('reads back exactly the writes that succeeded, across restarts', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('put', 'delete', 'failPut', 'failDelete', 'restart'),
    ids: fc.uniqueArray(fc.nat(40).map(String), { minLength: 1, maxLength: 25 }),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10 }), async (steps) => {
    const storage = new InMemoryStorage();
    const expectedValues = new Map<string, unknown>();
    let rowStorage = new RowStorage(storage);
    for (const [stepIndex, { action, ids }] of steps.entries()) {
      if (action === 'restart') {
        rowStorage = new RowStorage(storage);
        await rowStorage.readTables();
        continue;
      }
      if (action.startsWith('fail')) failWrite(storage);
      const value = /put/i.test(action) ? stepIndex : undefined;
      const writes = ids.map((id) => ({ table: 'summary' as const, id, value, groupId: id }));
      await rowStorage.writeRows(writes, noop).catch(noop);
      for (const id of ids) {
        if (action === 'put') expectedValues.set(id, value);
        if (action === 'delete') expectedValues.delete(id);
      }
    }

    const { rows } = await new RowStorage(storage).readTables();
    expect(rows.map(({ id, value }) => [id, value]).sort()).toEqual([...expectedValues].sort());
  });
  await fc.assert(property, { seed: 1 });
});
