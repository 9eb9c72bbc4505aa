import { union } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';
import type { KeyValueStorage } from '../adapters/keyValueStorage';
import { createRecordStore, type JobLines, type Tables } from '../stores/recordStore';
import { groupByKey } from '../utils/collections';
import { UserError } from '../utils/UserError';
import { upgradeStorageFormat } from './migrations';
import { refreshJobTotals } from './recordRepository';
import { getRowKey, RowStorage, type StoredRow } from './RowStorage';
import { Transaction } from './Transaction';

/**
 * One account's data on this device. `store` mirrors the storage, and changes only after a write.
 */
export class LocalDatabase {
  readonly store = createRecordStore();
  private readonly mutex = new Mutex();

  private constructor(
    private readonly rowStorage: RowStorage,
    private readonly getNow: () => number,
  ) {}

  static async open(storage: KeyValueStorage, getNow = () => Date.now()): Promise<LocalDatabase> {
    await upgradeStorageFormat(storage);
    const rowStorage = new RowStorage(storage);
    const database = new LocalDatabase(rowStorage, getNow);
    const { rows, unreadableKeys } = await rowStorage.readTables();
    database.reportUnreadableKeys(unreadableKeys);
    database.publishRows(rows);
    return database;
  }

  getTables(): Tables {
    return this.store.getState().tables;
  }

  /** Includes the jobs whose lines a pull has delivered ahead of the job itself. */
  listJobIdsWithLines(): Promise<string[]> {
    return this.rowStorage.listJobIdsWithLines();
  }

  /**
   * Runs `operation` with exclusive access and then stores its writes. If `operation` throws,
   * nothing is stored.
   */
  async runTransaction<Result>(
    operation: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    await this.mutex.acquire();
    try {
      const transaction = new Transaction(this.getTables(), this.getNow(), (jobIds) =>
        this.loadJobLines(jobIds),
      );
      const result = await operation(transaction);
      await this.commitTransaction(transaction);
      return result;
    } finally {
      this.mutex.release();
    }
  }

  private async commitTransaction(transaction: Transaction): Promise<void> {
    refreshJobTotals(transaction);
    const writtenRows: StoredRow[] = [];
    try {
      await this.rowStorage.writeRows(transaction.listWrites(), (batch) =>
        writtenRows.push(...batch),
      );
    } catch (cause) {
      throw new UserError('errors.storageWrite', {}, { cause });
    } finally {
      // The batches before a failed one are stored, and must be shown and synced.
      if (writtenRows.length > 0) this.publishRows(writtenRows, transaction.hasEdits);
    }
  }

  private reportUnreadableKeys(keys: string[]): void {
    if (keys.length === 0) return;
    this.store.setState((state) => ({ unreadableKeys: union(state.unreadableKeys, keys) }));
  }

  private async loadJobLines(jobIds: string[]): Promise<Map<string, JobLines>> {
    const { rows, unreadableKeys } = await this.rowStorage.readJobLines(jobIds);
    this.reportUnreadableKeys(unreadableKeys);
    const linesByJobId = new Map(rows.map(({ id, value }) => [id, value as JobLines]));
    for (const jobId of jobIds) {
      if (linesByJobId.has(jobId) || unreadableKeys.includes(getRowKey('jobLines', jobId)))
        continue;
      linesByJobId.set(jobId, { labourEntries: [], materialLines: [] });
    }
    return linesByJobId;
  }

  private publishRows(rows: StoredRow[], hasEdits = false): void {
    const tables: Record<string, ReadonlyMap<string, unknown>> = { ...this.getTables() };
    for (const [tableName, tableRows] of groupByKey(rows, (row) => row.table)) {
      if (tableName === 'jobLines') continue;
      const table = new Map(tables[tableName]);
      for (const { id, value } of tableRows) {
        if (value === undefined) table.delete(id);
        else table.set(id, value);
      }
      tables[tableName] = table;
    }
    this.store.setState(({ editCount }) => ({
      tables: tables as Tables,
      editCount: hasEdits ? editCount + 1 : editCount,
    }));
  }
}
