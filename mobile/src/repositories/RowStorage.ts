import { chunk, partition } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { KeyValueStorage } from '../adapters/keyValueStorage';
import type { TableName } from '../stores/recordStore';
import { groupByKey } from '../utils/collections';
import { getLineJson, PageIndex, parsePage, serializePage, setPageRow } from './rowPages';

/** A batch binds one SQL variable per key, and SQLite on older Android versions allows 999. */
const MAX_KEYS_PER_BATCH = 990;
const JOB_LINES_PREFIX = 'jobLines/';

/**
 * `jobLines` is the one table that is read on demand, and so has a key per row instead of pages.
 */
export type StoredTableName = TableName | 'jobLines';

export interface StoredRow {
  table: StoredTableName;
  id: string;
  /** `undefined` deletes the row. */
  value: unknown;
}

export interface RowWrite extends StoredRow {
  /** Writes with the same `groupId` go in the same atomic batch. */
  groupId: string;
}

interface ReadResult {
  rows: StoredRow[];
  /** The row keys of the rows that are not valid JSON. */
  unreadableKeys: string[];
}

export function getRowKey(table: StoredTableName, id: string): string {
  return `${table}/${id}`;
}

function addParsedRow(result: ReadResult, table: StoredTableName, id: string, json: string): void {
  try {
    result.rows.push({ table, id, value: JSON.parse(json) });
  } catch {
    result.unreadableKeys.push(getRowKey(table, id));
  }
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

/** Keeps the rows of all tables in a key-value storage. Calls must not overlap a write. */
export class RowStorage {
  private readonly getPageIndex = memoize((table: TableName) => new PageIndex(table));

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads every table except `jobLines`. Must precede the first write. */
  async readTables(): Promise<ReadResult> {
    const keys = await this.storage.getAllKeys();
    const pageKeys = keys.filter((key) => key.includes('/') && !key.startsWith(JOB_LINES_PREFIX));
    const result: ReadResult = { rows: [], unreadableKeys: [] };
    for (const [pageKey, text] of await this.readValues(pageKeys)) {
      const table = pageKey.split('/')[0] as TableName;
      const pageIndex = this.getPageIndex(table);
      for (const [id, line] of parsePage(text)) {
        pageIndex.addRow(id, pageKey);
        addParsedRow(result, table, id, getLineJson(line));
      }
    }
    return result;
  }

  /** Omits the jobs that have no stored lines. */
  async readJobLines(jobIds: readonly string[]): Promise<ReadResult> {
    const result: ReadResult = { rows: [], unreadableKeys: [] };
    for (const [key, json] of await this.readValues(jobIds.map((id) => JOB_LINES_PREFIX + id)))
      addParsedRow(result, 'jobLines', key.slice(JOB_LINES_PREFIX.length), json);
    return result;
  }

  async listJobIdsWithLines(): Promise<string[]> {
    return (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(JOB_LINES_PREFIX))
      .map((key) => key.slice(JOB_LINES_PREFIX.length));
  }

  /**
   * Applies `writes`, and reports each batch once it is stored. Up to MAX_KEYS_PER_BATCH writes are
   * atomic, deletions included; a larger number can stop between two groups.
   */
  async writeRows(
    writes: readonly RowWrite[],
    onBatchWritten: (batch: RowWrite[]) => void,
  ): Promise<void> {
    for (const batch of packBatches(writes)) {
      await this.storage.setMany(await this.buildEntries(batch));
      onBatchWritten(batch);
    }
  }

  private async buildEntries(rows: StoredRow[]): Promise<Record<string, string>> {
    // Without a prototype, the engine treats the object as a hash table from its first key.
    const entries = Object.create(null) as Record<string, string>;
    const [jobLinesRows, pagedRows] = partition(rows, (row) => row.table === 'jobLines');
    for (const { id, value } of jobLinesRows)
      entries[JOB_LINES_PREFIX + id] = JSON.stringify(value);

    const rowsByPageKey = groupByKey(pagedRows, ({ table, id }) =>
      this.getPageIndex(table as TableName).getPageKey(id),
    );
    const storedPages = await this.readValues([...rowsByPageKey.keys()]);
    for (const [pageKey, pageRows] of rowsByPageKey) {
      const page = parsePage(storedPages.get(pageKey) ?? '');
      for (const { id, value } of pageRows) setPageRow(page, id, value);
      entries[pageKey] = serializePage(page);
    }
    return entries;
  }

  /** Omits the keys that don't exist. */
  private async readValues(keys: string[]): Promise<Map<string, string>> {
    const valuesByKey = new Map<string, string>();
    for (const batch of chunk(keys, MAX_KEYS_PER_BATCH)) {
      for (const [key, value] of Object.entries(await this.storage.getMany(batch)))
        if (typeof value === 'string') valuesByKey.set(key, value);
    }
    return valuesByKey;
  }
}
