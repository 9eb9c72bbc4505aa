import { expectConvergence } from '../../testing/expectConvergence';
import { SimulatedDevice, syncDevices } from '../../testing/SimulatedDevice';
import { createSimulatedServer } from '../../testing/simulatedServer';
import { editJob } from '../../testing/testDatabase';
import { completeJob, deleteJob, reopenJob, setJobStatuses } from '../jobs/jobLifecycle';

const HOUR_MS = 3_600_000;

let server: Awaited<ReturnType<typeof createSimulatedServer>>;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

// The tablet acts an hour after the phone.
beforeEach(async () => {
  server = await createSimulatedServer();
  phone = await SimulatedDevice.create(server);
  tablet = await SimulatedDevice.create(server);
  await editJob(phone.database, 'job-1', { rateCents: 4000 });
  await syncDevices(phone, tablet);
  phone.now += HOUR_MS;
  tablet.now += 2 * HOUR_MS;
});

function archiveJob({ database }: SimulatedDevice) {
  return database.runTransaction((transaction) =>
    setJobStatuses(transaction, ['job-1'], 'archived'),
  );
}

describe.each(['phone', 'tablet'])('when the %s syncs first, a change of status', (firstDevice) => {
  async function readConvergedJob() {
    const devices = firstDevice === 'phone' ? [phone, tablet] : [tablet, phone];
    return (await expectConvergence(server, devices)).getJob();
  }

  it('merges with an earlier edit', async () => {
    await editJob(phone.database, 'job-1', { rateCents: 5000 });
    await archiveJob(tablet);
    expect(await readConvergedJob()).toMatchObject({ rateCents: 5000, status: 'archived' });
  });

  it('merges with a later edit', async () => {
    await completeJob(phone.database, 'job-1');
    await editJob(tablet.database, 'job-1', { rateCents: 5000 });
    expect(await readConvergedJob()).toMatchObject({ rateCents: 5000, status: 'completed' });
  });

  it('supersedes any number of earlier changes of status', async () => {
    await completeJob(phone.database, 'job-1');
    await reopenJob(phone.database, 'job-1');
    await archiveJob(tablet);
    expect(await readConvergedJob()).toMatchObject({ status: 'archived' });
  });

  it('counts even if the device already showed that status', async () => {
    await archiveJob(phone);
    await reopenJob(tablet.database, 'job-1');
    expect(await readConvergedJob()).toMatchObject({ status: 'open' });
  });

  it('undoes an earlier deletion', async () => {
    await deleteJob(phone.database, 'job-1');
    await archiveJob(tablet);
    expect(await readConvergedJob()).toMatchObject({ deleted: false, status: 'archived' });
  });

  it('loses to a later deletion', async () => {
    await completeJob(phone.database, 'job-1');
    await deleteJob(tablet.database, 'job-1');
    expect(await readConvergedJob()).toMatchObject({ deleted: true });
  });

  it('does not archive a job that was moved to another client', async () => {
    await editJob(phone.database, 'job-1', { clientId: 'client-2' });
    await archiveJob(tablet);
    expect(await readConvergedJob()).toMatchObject({ clientId: 'client-2', status: 'open' });
  });
});
