import type { JobLines, TableName, TableRows, Tables } from '../stores/recordStore';
import { UserError } from '../utils/UserError';
import type { RowWrite, StoredTableName } from './RowStorage';

/** Resolves with the lines of each job, without the jobs whose stored lines are unreadable. */
type JobLinesReader = (jobIds: string[]) => Promise<Map<string, JobLines>>;

/** Stages the writes of one unit of work. Its reads see its own writes. */
export class Transaction {
  /** Whether a record was queued for sync. */
  hasEdits = false;
  /** One for each row, in the order in which the rows were first written. */
  private readonly writes: RowWrite[] = [];
  private readonly writesByTable: Partial<Record<StoredTableName, Map<string, RowWrite>>> = {};
  private readonly linesByJobId = new Map<string, JobLines>();

  constructor(
    /** The tables as they were before this transaction. */
    readonly initialTables: Tables,
    /** The device's time at the start of this transaction. */
    readonly now: number,
    private readonly readJobLines: JobLinesReader,
  ) {}

  getRow<T extends TableName>(table: T, id: string): TableRows[T] | undefined {
    const write = this.writesByTable[table]?.get(id);
    return write ? (write.value as TableRows[T] | undefined) : this.initialTables[table].get(id);
  }

  putRow<T extends TableName>(table: T, id: string, value: TableRows[T], groupId = id): void {
    this.stageWrite({ table, id, value, groupId });
  }

  deleteRow(table: TableName, id: string): void {
    if (this.getRow(table, id)) this.stageWrite({ table, id, value: undefined, groupId: id });
  }

  /** Must precede any access to these jobs' lines, and any write of the jobs themselves. */
  async loadJobLines(jobIds: Iterable<string>): Promise<void> {
    const missingJobIds = [...new Set(jobIds)].filter((jobId) => !this.hasJobLines(jobId));
    for (const [jobId, lines] of await this.readJobLines(missingJobIds)) {
      this.linesByJobId.set(jobId, lines);
    }
  }

  /** After `loadJobLines`, false means that the stored lines are unreadable. */
  hasJobLines(jobId: string): boolean {
    return this.linesByJobId.has(jobId);
  }

  getJobLines(jobId: string): JobLines {
    const lines = this.linesByJobId.get(jobId);
    if (!lines) throw new UserError('errors.unreadableJob');
    return lines;
  }

  putJobLines(jobId: string, lines: JobLines): void {
    this.linesByJobId.set(jobId, lines);
    this.stageWrite({ table: 'jobLines', id: jobId, value: lines, groupId: jobId });
  }

  listWrites(): readonly RowWrite[] {
    return this.writes;
  }

  listWrittenIds(table: StoredTableName): string[] {
    return [...(this.writesByTable[table]?.keys() ?? [])];
  }

  private stageWrite(write: RowWrite): void {
    const writesById = (this.writesByTable[write.table] ??= new Map<string, RowWrite>());
    const earlierWrite = writesById.get(write.id);
    if (earlierWrite) {
      Object.assign(earlierWrite, write);
    } else {
      writesById.set(write.id, write);
      this.writes.push(write);
    }
  }
}
