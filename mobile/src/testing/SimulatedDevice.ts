import { InMemoryStorage } from '@mastrino/dev/adapters/InMemoryStorage';
import { LocalDatabase } from '../repositories/LocalDatabase';
import { getLineJson, parsePage } from '../repositories/rowPages';
import { runSync } from '../services/sync/runSync';
import type { SyncContext } from '../services/sync/syncContext';

export type SyncEndpoint = Omit<SyncContext, 'database'>;

/** A phone that runs the real local database and sync code on a clock of its own. */
export class SimulatedDevice {
  readonly storage = new InMemoryStorage();
  database!: LocalDatabase;

  private constructor(
    private readonly endpoint: SyncEndpoint,
    public now: number,
  ) {}

  static async create(endpoint: SyncEndpoint, now = 1_000_000): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(endpoint, now);
    await device.restartApp();
    return device;
  }

  async restartApp(): Promise<void> {
    this.database = await LocalDatabase.open(this.storage, () => this.now);
  }

  runSync(overrides: Partial<SyncEndpoint> = {}): Promise<void> {
    return runSync({ ...this.endpoint, ...overrides, database: this.database });
  }

  getJob(jobId = 'job-1') {
    return this.database.getTables().job.get(jobId);
  }

  /** Every stored record, tombstones included, by "entity:id". */
  readRecords() {
    const records: Record<
      string,
      { id: string; updatedAt: number; deleted: boolean; jobId?: string }
    > = {};
    for (const [key, text] of this.storage.entries) {
      const [table] = key.split('/');
      for (const json of table === 'jobLines'
        ? [text]
        : [...parsePage(text).values()].map(getLineJson)) {
        const value = JSON.parse(json);
        if (value.updatedAt !== undefined) records[`${table}:${value.id}`] = value;
        for (const entry of value.labourEntries ?? []) records[`labourEntry:${entry.id}`] = entry;
        for (const line of value.materialLines ?? []) records[`materialLine:${line.id}`] = line;
      }
    }
    return records;
  }
}

/** Enough to carry every change, and the restorations and merges that it causes, to every device. */
const SYNC_ROUND_COUNT = 5;

export async function syncDevices(...devices: SimulatedDevice[]): Promise<void> {
  for (let roundIndex = 0; roundIndex < SYNC_ROUND_COUNT; roundIndex++)
    for (const device of devices) await device.runSync();
}
