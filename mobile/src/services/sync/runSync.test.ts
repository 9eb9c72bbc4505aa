import type { PushRequest } from '@mastrino/core';
import { buildAttachment } from '@mastrino/core/testing';
import { range } from 'es-toolkit';
import { getSettings, hasCompletedFirstSync } from '../../stores/selectors';
import { SimulatedDevice, syncDevices } from '../../testing/SimulatedDevice';
import { createSimulatedServer } from '../../testing/simulatedServer';
import { editJob, listQueuedIds, receiveRecords } from '../../testing/testDatabase';
import { saveClient } from '../clients';
import { deleteJob } from '../jobs/jobLifecycle';
import { saveSettings } from '../settings';
import { listPendingChanges } from './pendingChanges';

const HOUR_MS = 3_600_000;
const ONE_HOUR_ENTRY = { id: 'labour-1', minutes: 60 };
const PHOTO = {
  id: 'attachment-1',
  kind: 'photo',
  fileName: 'photo.jpg',
  mime: 'image/jpeg',
  sizeBytes: 10,
} as const;

let server: Awaited<ReturnType<typeof createSimulatedServer>>;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

beforeEach(async () => {
  server = await createSimulatedServer();
  phone = await SimulatedDevice.create(server, 10 * HOUR_MS);
  tablet = await SimulatedDevice.create(server, 10 * HOUR_MS);
  await editJob(phone.database, 'job-1', { title: 'Original', rateCents: 4000 });
  await syncDevices(phone, tablet);
});

async function createClients(device: SimulatedDevice, clientCount: number, notes: string) {
  for (const index of range(clientCount))
    await saveClient(device.database, `client-${index}`, { edited: { name: 'Rossi', notes } });
}

describe('the cursor', () => {
  it('delivers an old edit that was pushed late', async () => {
    await editJob(phone.database, 'job-2', { title: 'Made offline' });
    tablet.now += HOUR_MS;
    await editJob(tablet.database, 'job-3', {});
    await syncDevices(tablet, phone);
    expect(tablet.getJob('job-2')?.title).toBe('Made offline');
  });

  it('resumes an interrupted first sync after the last stored page', async () => {
    await createClients(phone, 60, 'x'.repeat(10_000));
    await phone.runSync();
    const newPhone = await SimulatedDevice.create(server);
    const pullFirstPageOnly = jest
      .fn()
      .mockImplementationOnce(server.pullChanges)
      .mockRejectedValue(new Error('Offline'));
    await expect(newPhone.runSync({ pullChanges: pullFirstPageOnly })).rejects.toThrow('Offline');
    expect(hasCompletedFirstSync(newPhone.database.getTables().syncCheckpoint)).toBe(false);

    await newPhone.restartApp();
    const pullChanges = jest.fn(server.pullChanges);
    await newPhone.runSync({ pullChanges });
    expect(pullChanges).not.toHaveBeenCalledWith(0);
    expect(newPhone.readRecords()).toEqual(phone.readRecords());
  });

  it('skips the records that a push of several batches has just sent', async () => {
    await createClients(phone, 100, 'x'.repeat(10_000));
    const pullChanges = jest.fn(server.pullChanges);
    await phone.runSync({ pullChanges });
    expect(await pullChanges.mock.results[0].value).toMatchObject({ changes: [] });
  });
});

describe('conflicts', () => {
  it('keeps the newer edit, whichever syncs first', async () => {
    phone.now += HOUR_MS;
    await editJob(phone.database, 'job-1', { title: 'Newer' });
    await editJob(tablet.database, 'job-1', { title: 'Older' });
    await syncDevices(phone, tablet);
    expect([phone.getJob()?.title, tablet.getJob()?.title]).toEqual(['Newer', 'Newer']);
  });

  it('lets an edit on a slow clock supersede the version it was made on', async () => {
    tablet.now -= 5 * HOUR_MS;
    await editJob(tablet.database, 'job-1', { title: 'Slow clock' });
    await syncDevices(tablet, phone);
    expect(phone.getJob()?.title).toBe('Slow clock');
  });

  it("adopts the server's copy on a tie", async () => {
    await editJob(phone.database, 'job-1', { title: 'First' });
    await editJob(tablet.database, 'job-1', { title: 'Second' });
    await syncDevices(phone, tablet);
    expect(tablet.getJob()?.title).toBe('First');
  });

  it('derives totals from the edits of both devices without queueing them', async () => {
    await editJob(phone.database, 'job-1', { rateCents: 5000 });
    await editJob(tablet.database, 'job-1', { labourEntries: [ONE_HOUR_ENTRY] });
    await phone.runSync();
    await tablet.runSync();
    expect(tablet.getJob()?.totals.total).toBe(5000);
    expect(listQueuedIds(tablet.database)).toEqual([]);
  });
});

describe('the queue', () => {
  it('keeps a record that was edited while it was being pushed', async () => {
    await editJob(phone.database, 'job-1', { title: 'Sent' });
    await phone.runSync({
      async pushOps(request) {
        await editJob(phone.database, 'job-1', { title: 'Edited in flight' });
        return server.pushOps(request);
      },
    });
    await syncDevices(phone, tablet);
    expect(tablet.getJob()?.title).toBe('Edited in flight');
  });

  it('keeps and names a rejected record, and syncs the others', async () => {
    await saveClient(phone.database, 'invalid', { edited: { name: 'Half an emoji \ud83d' } });
    await editJob(phone.database, 'job-1', { title: 'Valid' });
    await syncDevices(phone, tablet);
    expect(tablet.getJob()?.title).toBe('Valid');
    expect(listPendingChanges(phone.database.getTables())).toMatchObject([
      { recordId: 'invalid', rejectionMessage: expect.stringContaining('name') },
    ]);
  });

  it('counts a job with its lines as one change, and an attachment as another', async () => {
    await editJob(phone.database, 'job-2', {
      labourEntries: [ONE_HOUR_ENTRY],
      attachments: [PHOTO],
    });
    expect(listPendingChanges(phone.database.getTables())).toMatchObject([
      { entity: 'job' },
      { entity: 'attachment' },
    ]);
  });

  it('counts a synced attachment until its file is uploaded', async () => {
    await editJob(phone.database, 'job-1', { attachments: [PHOTO] });
    await phone.runSync();
    expect(listPendingChanges(phone.database.getTables())).toMatchObject([
      { entity: 'attachment' },
    ]);
  });

  it('sends batches that fit in 15 s at 256 kbit/s', async () => {
    await createClients(phone, 40, '王'.repeat(10_000));
    const pushOps = jest.fn(server.pushOps);
    await phone.runSync({ pushOps });
    const getByteCount = ([request]: [PushRequest]) => Buffer.byteLength(JSON.stringify(request));
    expect(Math.max(...pushOps.mock.calls.map(getByteCount))).toBeLessThan((15 * 256_000) / 8);
    expect(listQueuedIds(phone.database)).toEqual([]);
  });
});

describe('settings on a new phone', () => {
  it('cannot be edited before the first sync has ended', async () => {
    const { database } = await SimulatedDevice.create(server);
    await expect(saveSettings(database, { edited: { currency: 'GBP' } })).rejects.toMatchObject({
      messageKey: 'settings.lockedUntilFirstSync',
    });
  });

  it("are the account's, not the defaults", async () => {
    await saveSettings(phone.database, { edited: { defaultRateCents: 4500 } });
    const newPhone = await SimulatedDevice.create(server, 20 * HOUR_MS);
    await syncDevices(phone, newPhone);
    expect(getSettings(newPhone.database.getTables().settings).defaultRateCents).toBe(4500);
  });
});

describe('a deleted job', () => {
  it('stays deleted when the clock is behind its lines', async () => {
    tablet.now += HOUR_MS;
    await editJob(tablet.database, 'job-1', { labourEntries: [ONE_HOUR_ENTRY] });
    await syncDevices(tablet, phone);
    await deleteJob(phone.database, 'job-1');
    await syncDevices(phone, tablet);
    expect(tablet.getJob()?.deleted).toBe(true);
  });

  it.each([
    ['line', { labourEntries: [ONE_HOUR_ENTRY] }],
    ['attachment', { attachments: [PHOTO] }],
  ])('is restored by a later %s from another device', async (_kind, changes) => {
    await deleteJob(phone.database, 'job-1');
    tablet.now += HOUR_MS;
    await editJob(tablet.database, 'job-1', changes);
    await syncDevices(phone, tablet);
    expect([phone.getJob()?.deleted, tablet.getJob()?.deleted]).toEqual([false, false]);
  });
});

describe('after the server is restored from a backup', () => {
  it('recovers the records that it lost', async () => {
    const restoreBackup = server.createBackup();
    await editJob(phone.database, 'job-2', { rateCents: 3000, labourEntries: [ONE_HOUR_ENTRY] });
    await phone.runSync();
    await restoreBackup();
    await syncDevices(tablet, phone);
    expect(tablet.getJob('job-2')?.totals.total).toBe(3000);
  });

  it('queues an uploaded file again', async () => {
    const restoreBackup = server.createBackup();
    await editJob(phone.database, 'job-1', { attachments: [PHOTO] });
    await receiveRecords(phone.database, {
      attachment: [buildAttachment({ updatedAt: phone.now, remoteKey: 'key' })],
    });
    await restoreBackup();
    await phone.runSync();
    expect(listPendingChanges(phone.database.getTables())).toMatchObject([{ recordId: PHOTO.id }]);
  });
});

describe('a pulled attachment that is older than the local copy', () => {
  it('sets its remoteKey, and leaves the local file and edit in place', async () => {
    await editJob(phone.database, 'job-1', { attachments: [PHOTO] });
    await receiveRecords(phone.database, {
      attachment: [buildAttachment({ remoteKey: 'key', fileName: 'old.jpg' })],
    });
    const { attachment, attachmentFile } = phone.database.getTables();
    expect(attachment.get(PHOTO.id)).toMatchObject({ remoteKey: 'key', fileName: 'photo.jpg' });
    expect(attachmentFile.has(PHOTO.id)).toBe(true);
  });
});
