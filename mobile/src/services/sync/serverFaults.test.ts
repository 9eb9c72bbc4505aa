import { generateRecords } from '@mastrino/server/testing';
import { createBackup, runConcurrently, waitUntil } from '@mastrino/server/testing/harness';
import { DeployedServer } from '../../testing/DeployedServer';
import { expectConvergence } from '../../testing/expectConvergence';
import { SimulatedDevice, syncDevices, type SyncEndpoint } from '../../testing/SimulatedDevice';
import { editJob, enterRecords } from '../../testing/testDatabase';
import { deleteJob } from '../jobs/jobLifecycle';

/** Their records fill more than one push. */
const JOB_COUNT = 400;
const BLOCK_PUSHES_SQL = 'LOCK TABLE records IN SHARE MODE';

let server: DeployedServer;
let account: SyncEndpoint;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

beforeAll(async () => {
  server = await DeployedServer.create();
});

beforeEach(async () => {
  account = await server.createAccount();
  [phone, tablet] = await runConcurrently(2, () => SimulatedDevice.create(account));
});

it('loses nothing when the server is killed in the middle of a push', async () => {
  const { database } = server.data;
  await enterRecords(phone.database, generateRecords(JOB_COUNT));
  const savedRecords = phone.readRecords();
  let releaseLock!: () => Promise<void>;
  const failedSync = expect(
    phone.runSync({
      async pushOps(request) {
        const response = await account.pushOps(request);
        releaseLock = await database.acquireLock(BLOCK_PUSHES_SQL);
        return response;
      },
    }),
  ).rejects.toMatchObject({ code: 'unreachable' });

  await waitUntil(database.hasBlockedQuery);
  await server.killAndRestartProcess();
  await Promise.all([failedSync, releaseLock()]);

  const newDevice = await expectConvergence(account, [tablet, phone]);
  expect(newDevice.readRecords()).toEqual(savedRecords);
});

it('loses nothing when the database connections are dropped under load', async () => {
  const { database } = server.data;
  const devices = await runConcurrently(12, () => SimulatedDevice.create(account));
  const savedJobIds: string[] = [];
  const errorCodes = new Set<string>();
  let completedSyncCount = 0;
  let isLoadRunning = true;
  const loadLoops = devices.map(async (device) => {
    while (isLoadRunning) {
      const jobId = `job-${savedJobIds.length}`;
      savedJobIds.push(jobId);
      await editJob(device.database, jobId, { labourEntries: [{ id: jobId, minutes: 60 }] });
      await device.runSync().then(
        () => completedSyncCount++,
        (error) => errorCodes.add(error.code),
      );
    }
  });

  try {
    for (let dropCount = 0; dropCount < 5; dropCount++) {
      completedSyncCount = 0;
      await waitUntil(() => completedSyncCount >= devices.length);
      await database.terminateConnections();
    }
  } finally {
    isLoadRunning = false;
  }
  await Promise.all(loadLoops);

  expect([...errorCodes]).toEqual(['serviceUnavailable']);
  const newDevice = await expectConvergence(account, devices);
  expect([...newDevice.database.getTables().job.keys()].sort()).toEqual(savedJobIds.sort());
});

describe('after the database is restored from an older dump', () => {
  let backupDirectory: string;

  beforeEach(async () => {
    await editJob(phone.database, 'job-1', { title: 'In the dump' });
    await editJob(phone.database, 'job-2', { title: 'In the dump' });
    await syncDevices(phone, tablet);
    backupDirectory = await createBackup(server.data);
  });

  it('recovers what was added, changed and deleted since', async () => {
    await enterRecords(phone.database, generateRecords(JOB_COUNT));
    await editJob(phone.database, 'job-1', { title: 'Changed' });
    await deleteJob(phone.database, 'job-2');
    await phone.runSync();
    const savedRecords = phone.readRecords();

    await server.restoreBackup(backupDirectory);

    const newDevice = await expectConvergence(account, [tablet, phone]);
    expect(newDevice.readRecords()).toEqual(savedRecords);
  });

  it('recovers the work of a lost phone from a device that had pulled it', async () => {
    await editJob(phone.database, 'job-1', { labourEntries: [{ id: 'labour-1', minutes: 60 }] });
    await syncDevices(phone, tablet);

    await server.restoreBackup(backupDirectory);

    const newDevice = await expectConvergence(account, [tablet]);
    expect(newDevice.readRecords()).toEqual(phone.readRecords());
  });
});
