import { calculateJobTotals } from '@mastrino/core';
import { maxBy, omit, range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expectConvergence } from '../../testing/expectConvergence';
import { ignoreExpectedError, ScriptedConnection } from '../../testing/ScriptedConnection';
import { SimulatedDevice } from '../../testing/SimulatedDevice';
import { createSimulatedServer } from '../../testing/simulatedServer';
import { editJob, failWrite } from '../../testing/testDatabase';
import { groupByKey } from '../../utils/collections';
import { deleteClient, saveClient } from '../clients';
import { readJobDetails } from '../jobs/jobDetails';
import { completeJob, deleteJob, reopenJob } from '../jobs/jobLifecycle';
import { saveSettings } from '../settings';

// Small batches and pages make syncs of several requests common.
jest.mock('@mastrino/core', () => ({
  ...jest.requireActual('@mastrino/core'),
  MAX_OPS_PER_PUSH: 4,
}));
const PAGE_LIMITS = { maxRecords: 4 };

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 300);
const INITIAL_CLOCKS = [5_000_000, 5_000_000, 1_400_000];

/** `target` picks one of a few ids, so that devices collide; `serial` makes each edit distinct. */
type Edit = (device: SimulatedDevice, target: number, serial: number) => Promise<void>;

const EDITS = {
  renameJob: ({ database }, target, serial) =>
    editJob(database, `job-${target}`, { title: `Title ${serial}`, rateCents: 3000 + serial }),
  addLine: ({ database }, target, serial) =>
    editJob(database, `job-${target}`, (job) => ({
      labourEntries: [...job.labourEntries, { id: `labour-${serial}`, minutes: 60 }],
    })),
  changeLines: ({ database }, target, serial) =>
    editJob(database, `job-${target}`, (job) => ({
      labourEntries: job.labourEntries.map((entry) => ({ ...entry, minutes: serial + 1 })),
    })),
  removeLine: ({ database }, target) =>
    editJob(database, `job-${target}`, (job) => ({ labourEntries: job.labourEntries.slice(1) })),
  replacePhoto: ({ database }, target, serial) =>
    editJob(database, `job-${target}`, {
      attachments: [
        {
          id: `photo-${serial}`,
          kind: 'photo',
          fileName: 'a.jpg',
          mime: 'image/jpeg',
          sizeBytes: 1,
        },
      ],
    }),
  completeJob: ({ database }, target) => completeJob(database, `job-${target}`),
  reopenJob: ({ database }, target) => reopenJob(database, `job-${target}`),
  deleteJob: ({ database }, target) => deleteJob(database, `job-${target}`),
  saveClient: ({ database }, target, serial) =>
    saveClient(database, `client-${target}`, { edited: { name: `Client ${serial}` } }),
  deleteClient: ({ database }, target) => deleteClient(database, `client-${target}`),
  saveSettings: ({ database }, _target, serial) =>
    saveSettings(database, { edited: { defaultRateCents: serial } }),
} satisfies Record<string, Edit>;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(INITIAL_CLOCKS.length - 1),
  target: fc.nat(2),
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])) },
    { weight: 6, arbitrary: fc.constant('deliverMessages') },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        'dropMessage',
        'restartApp',
        'failWrite',
        'moveClock',
        'createBackup',
        'restoreBackup',
      ),
    },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/**
 * Plays `steps`, expects the devices to converge, and returns the result with every saved version.
 */
async function runSimulation(steps: Step[]) {
  const server = await createSimulatedServer(PAGE_LIMITS);
  const devices = await Promise.all(
    INITIAL_CLOCKS.map((now) => SimulatedDevice.create(server, now)),
  );
  const connections = devices.map((device) => new ScriptedConnection(device, server));
  const savedVersions = [];
  let restoreBackup = server.createBackup();

  for (const [serial, { deviceIndex, target, action }] of steps.entries()) {
    const connection = connections[deviceIndex];
    const { device } = connection;
    for (const simulatedDevice of devices) simulatedDevice.now += target;

    if (action === 'deliverMessages')
      for (let count = 0; count <= target; count++) await connection.deliverMessage();
    else if (action === 'dropMessage') await connection.dropMessage();
    else if (action === 'restartApp')
      await connection.dropMessage().then(() => device.restartApp());
    else if (action === 'failWrite') failWrite(device.storage, target + 1);
    else if (action === 'moveClock') device.now += target === 0 ? -5000 : 5000;
    else if (action === 'createBackup') restoreBackup = server.createBackup();
    else if (action === 'restoreBackup') await restoreBackup();
    else {
      const recordsBefore = device.readRecords();
      await EDITS[action](device, target, serial).catch(ignoreExpectedError);
      savedVersions.push(
        ...Object.entries(device.readRecords()).filter(
          ([key, record]) => record.updatedAt !== recordsBefore[key]?.updatedAt,
        ),
      );
    }
  }

  for (const connection of connections) {
    await connection.dropMessage();
    connection.device.storage.onWrite = () => {};
  }
  return { newDevice: await expectConvergence(server, devices), savedVersions };
}

type Outcome = Awaited<ReturnType<typeof runSimulation>>;

type Version = { updatedAt: number; deleted: boolean; statusUpdatedAt?: number };

function listStatusTimes(versions: Version[]): number[] {
  return uniq(versions.flatMap((version) => version.statusUpdatedAt ?? []));
}

/** New work restores the tombstone itself; a later status restores its version, or a newer one. */
function listRestorations(tombstone: Version, versions: Version[]): Version[] {
  const laterStatusVersions = versions.filter(
    (version) => version.statusUpdatedAt > tombstone.updatedAt,
  );
  const sources = versions.filter((version) =>
    laterStatusVersions.some(({ updatedAt }) => version.updatedAt >= updatedAt),
  );
  const updatedAt = tombstone.updatedAt + 1;
  return [tombstone, ...sources].map((version) => ({ ...version, deleted: false, updatedAt }));
}

/** The saved versions of a job, and what sync derives from them. Each status merge adds 1. */
function listJobVersions(versions: Version[]): Version[] {
  const restorations = versions
    .filter((version) => version.deleted)
    .flatMap((tombstone) => listRestorations(tombstone, versions));
  return range(listStatusTimes(versions).length + 1).flatMap((mergeCount) =>
    [...versions, ...restorations].map((version) => ({
      ...version,
      updatedAt: version.updatedAt + mergeCount,
    })),
  );
}

/** Each record ends with the edited fields of its newest version. */
function expectNoLostEdit({ newDevice, savedVersions }: Outcome) {
  const finalRecords = newDevice.readRecords();
  const pickEditedFields = (record: object) =>
    omit(record as Record<string, unknown>, [
      'totals',
      'labourMinutes',
      'status',
      'statusUpdatedAt',
    ]);
  for (const [key, entries] of groupByKey(savedVersions, ([key]) => key)) {
    const versions = entries.map(([, record]) => record);
    const candidates = key.startsWith('job:') ? listJobVersions(versions) : versions;
    expect(finalRecords[key].updatedAt).toBeGreaterThanOrEqual(
      maxBy(versions, (version) => version.updatedAt).updatedAt,
    );
    expect(candidates.map(pickEditedFields)).toContainEqual(pickEditedFields(finalRecords[key]));
  }
}

/** Each job ends with a status that was saved: the last one, unless a device deleted the job. */
function expectNoLostStatus({ newDevice, savedVersions }: Outcome) {
  for (const job of newDevice.database.getTables().job.values()) {
    const versions = savedVersions.flatMap(([, record]) => (record.id === job.id ? record : []));
    const savedStatuses = versions.map(({ status, statusUpdatedAt }) => [status, statusUpdatedAt]);
    expect(savedStatuses).toContainEqual([job.status, job.statusUpdatedAt]);
    if (versions.some((version) => version.deleted)) continue;
    expect(job.statusUpdatedAt ?? 0).toBe(Math.max(0, ...listStatusTimes(versions)));
  }
}

function expectNoHiddenWork({ newDevice }: Outcome) {
  const records = newDevice.readRecords();
  const hiddenRecords = Object.values(records).filter(({ jobId, deleted, updatedAt }) => {
    const job = records[`job:${jobId}`];
    return jobId && !deleted && (!job || (job.deleted && updatedAt > job.updatedAt));
  });
  expect(hiddenRecords).toEqual([]);
}

async function expectCorrectTotals({ newDevice: { database } }: Outcome) {
  for (const job of await readJobDetails(database, [...database.getTables().job.keys()])) {
    expect(calculateJobTotals(job)).toMatchObject(job.totals);
  }
}

it(
  'three devices converge and lose no edit, whatever the network, clocks, disks and backups do',
  async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 120, size: 'max' }), async (steps) => {
        const outcome = await runSimulation(steps);
        expectNoLostEdit(outcome);
        expectNoLostStatus(outcome);
        expectNoHiddenWork(outcome);
        await expectCorrectTotals(outcome);
      }),
      { seed: 1, numRuns: RUN_COUNT },
    );
  },
  RUN_COUNT * 1000,
);
