import { chunk, partition } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import type { KeyValueStorage } from '../adapters/keyValueStorage';
import type { TableName } from '../stores/recordStore';
import { groupByKey } from '../utils/collections';

/** A batch binds one SQL variable per key, and SQLite on older Android versions allows 999. */
const MAX_KEYS_PER_BATCH = 990;

/** `jobLines` is the one table that is read on demand instead of at start. */
export type StoredTableName = TableName | 'jobLines';

export interface RowAddress {
  table: StoredTableName;
  id: string;
}

export interface StoredRow extends RowAddress {
  /** `undefined` deletes the row. */
  value: unknown;
}

export interface RowWrite extends StoredRow {
  /** Writes with the same `groupId` go in the same atomic batch. */
  groupId: string;
}

export function getStorageKey({ table, id }: RowAddress): string {
  return `${table}/${id}`;
}

export function parseStorageKey(key: string): RowAddress {
  const separatorIndex = key.indexOf('/');
  return {
    table: key.slice(0, separatorIndex) as StoredTableName,
    id: key.slice(separatorIndex + 1),
  };
}

export async function listRowKeys(storage: KeyValueStorage) {
  const rowKeys = (await storage.getAllKeys()).filter((key) => key.includes('/'));
  const [jobLinesKeys, tableKeys] = partition(rowKeys, (key) => key.startsWith('jobLines/'));
  return { jobLinesKeys, tableKeys };
}

/** Omits the rows that don't exist, and lists the keys of those that are not valid JSON. */
export async function readRows(storage: KeyValueStorage, keys: readonly string[]) {
  const rows: StoredRow[] = [];
  const unreadableKeys: string[] = [];
  async function readBatch(batchKeys: string[]) {
    const jsonByKey = await storage.getMany(batchKeys);
    for (const key of batchKeys) {
      const { table, id } = parseStorageKey(key);
      try {
        const value: unknown = JSON.parse(jsonByKey[key] ?? 'null');
        if (value !== null) rows.push({ table, id, value });
      } catch {
        unreadableKeys.push(key);
      }
    }
  }
  // The storage reads the later batches on its own thread while the earlier ones are parsed.
  await Promise.all(chunk(keys, MAX_KEYS_PER_BATCH).map(readBatch));
  return { rows, unreadableKeys };
}

/** Packs whole groups into batches, in the order of each group's first write. */
function packBatches(writes: readonly RowWrite[]): RowWrite[][] {
  const batches: RowWrite[][] = [];
  for (const group of groupByKey(writes, (write) => write.groupId).values()) {
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length + group.length <= MAX_KEYS_PER_BATCH)
      lastBatch.push(...group);
    else batches.push(...chunk(group, MAX_KEYS_PER_BATCH));
  }
  return batches;
}

/**
 * The storage cannot set and remove keys in one atomic call. So a batch that does both stores each
 * deleted row as null, which reads as absent, and only then removes its key.
 */
async function writeBatch(storage: KeyValueStorage, batch: readonly RowWrite[]): Promise<void> {
  const deletedKeys = batch.filter((row) => row.value === undefined).map(getStorageKey);
  if (deletedKeys.length === batch.length) return storage.removeMany(deletedKeys);

  // Without a prototype, the engine treats the object as a hash table from its first key.
  const jsonByKey = Object.create(null) as Record<string, string>;
  for (const row of batch) jsonByKey[getStorageKey(row)] = JSON.stringify(row.value ?? null);
  await storage.setMany(jsonByKey);
  // The batch is already stored; a failure here only leaves unused keys.
  if (deletedKeys.length > 0) await storage.removeMany(deletedKeys).catch(noop);
}

/**
 * Applies `writes`, and reports each batch once it is stored. Up to MAX_KEYS_PER_BATCH writes are
 * atomic; a larger number can stop between two groups.
 */
export async function writeRows(
  storage: KeyValueStorage,
  writes: readonly RowWrite[],
  onBatchWritten: (batch: RowWrite[]) => void,
): Promise<void> {
  for (const batch of packBatches(writes)) {
    await writeBatch(storage, batch);
    onBatchWritten(batch);
  }
}
