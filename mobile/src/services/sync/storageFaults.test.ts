import { generateRecords } from '@mastrino/server/testing';
import type { JobFormValues } from '../../forms/jobForm';
import { expectConvergence } from '../../testing/expectConvergence';
import { ignoreExpectedError } from '../../testing/ScriptedConnection';
import { SimulatedDevice } from '../../testing/SimulatedDevice';
import { createSimulatedServer } from '../../testing/simulatedServer';
import { editJob, enterRecords, listChanges } from '../../testing/testDatabase';
import { saveJobDraft } from '../jobs/jobDrafts';
import { deleteJob } from '../jobs/jobLifecycle';
import {
  buildSummaryRecords,
  getStoredSummary,
  listJobStatuses,
  sendSummary,
} from '../summaries/testing/summaryFixtures';

const FAULTS = ['fails', 'kills the app'] as const;

interface Scenario {
  phone: SimulatedDevice;
  tablet: SimulatedDevice;
  /**
   * Runs `operation` with the fault on the phone, and resolves with whether it reported success.
   */
  runWithFault(operation: () => Promise<unknown>): Promise<boolean>;
  /** Resolves with a fresh install that equals both devices. */
  convergeDevices(): Promise<SimulatedDevice>;
}

/**
 * Repeats `runScenario` with the fault at the first write, then at the second, until none is left.
 */
async function injectFaultAtEachWrite(
  fault: (typeof FAULTS)[number],
  runScenario: (scenario: Scenario) => Promise<void>,
) {
  let faultyWriteNumber = 0;
  let writeCount = 0;
  do {
    faultyWriteNumber += 1;
    const server = await createSimulatedServer();
    const phone = await SimulatedDevice.create(server);
    const tablet = await SimulatedDevice.create(server);

    async function runWithFault(operation: () => Promise<unknown>) {
      writeCount = 0;
      phone.storage.onWrite = () => {
        const isKilled = fault === 'kills the app' && writeCount >= faultyWriteNumber;
        if (isKilled || ++writeCount === faultyWriteNumber) throw new Error('The write failed');
      };
      const isSuccess = await operation().then(() => true, ignoreExpectedError);
      phone.storage.onWrite = () => {};
      if (fault === 'kills the app') await phone.restartApp();
      return isSuccess === true;
    }
    const convergeDevices = () => expectConvergence(server, [phone, tablet]);
    await runScenario({ phone, tablet, runWithFault, convergeDevices });
  } while (writeCount >= faultyWriteNumber);
  expect(writeCount).toBeGreaterThan(0);
}

describe.each(FAULTS)('when any one local write %s', (fault) => {
  describe('a save', () => {
    async function saveWithFault({ phone, runWithFault }: Scenario) {
      await saveJobDraft(phone.database, 'job-1', { values: {} as JobFormValues });
      return runWithFault(() =>
        editJob(phone.database, 'job-1', { labourEntries: [{ id: 'labour-1', minutes: 60 }] }),
      );
    }

    it('reaches the other devices whole if it reported success, and otherwise not at all', () =>
      injectFaultAtEachWrite(fault, async (scenario) => {
        const isSaved = await saveWithFault(scenario);
        const recordKeys = Object.keys((await scenario.convergeDevices()).readRecords()).sort();
        expect(recordKeys).toEqual(isSaved ? ['job:job-1', 'labourEntry:labour-1'] : []);
      }));

    it('leaves either the job or its draft', () =>
      injectFaultAtEachWrite(fault, async (scenario) => {
        await saveWithFault(scenario);
        const { job, jobDraft } = scenario.phone.database.getTables();
        expect(job.size + jobDraft.size).toBe(1);
      }));
  });

  describe('a pull', () => {
    it('of several pages ends with every record', () =>
      injectFaultAtEachWrite(fault, async ({ phone, tablet, runWithFault, convergeDevices }) => {
        await enterRecords(tablet.database, generateRecords(300));
        const savedRecords = tablet.readRecords();
        await tablet.runSync();

        await runWithFault(() => phone.runSync());

        expect((await convergeDevices()).readRecords()).toEqual(savedRecords);
      }));

    it('keeps the work that the phone added to a job deleted elsewhere', () =>
      injectFaultAtEachWrite(fault, async ({ phone, tablet, runWithFault, convergeDevices }) => {
        await editJob(tablet.database, 'job-1', {});
        await convergeDevices();
        await deleteJob(tablet.database, 'job-1');
        await tablet.runSync();
        phone.now += 1000;
        await editJob(phone.database, 'job-1', {
          labourEntries: [{ id: 'labour-1', minutes: 60 }],
        });

        await runWithFault(() => phone.runSync());

        const newDevice = await convergeDevices();
        expect(newDevice.getJob()).toMatchObject({ deleted: false, labourMinutes: 60 });
      }));
  });

  describe('an archive of several batches', () => {
    async function archiveWithFault({ phone, runWithFault }: Scenario) {
      await enterRecords(phone.database, listChanges(buildSummaryRecords(500)));
      await phone.runSync();
      return runWithFault(() => sendSummary(phone.database));
    }

    it('archives the summary on the other devices only if it reported success', () =>
      injectFaultAtEachWrite(fault, async (scenario) => {
        const isArchived = await archiveWithFault(scenario);
        const { database } = await scenario.convergeDevices();
        expect(getStoredSummary(database)?.status).toBe(isArchived ? 'archived' : 'open');
      }));

    it('archives every job, at the latest on the second try', () =>
      injectFaultAtEachWrite(fault, async (scenario) => {
        if (!(await archiveWithFault(scenario))) await sendSummary(scenario.phone.database);
        const { database } = await scenario.convergeDevices();
        expect(listJobStatuses(database)).toEqual(Array(500).fill('archived'));
      }));
  });
});
