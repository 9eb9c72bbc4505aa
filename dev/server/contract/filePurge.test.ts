import { buildAttachment, buildJob, buildLabourEntry } from '@mastrino/core/testing';
import { buildOp, DAY_MS } from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

// updatedAt is in 1970, so a purge that went by the device's clock would delete at once.
const TOMBSTONE_FIELDS = { deleted: true, updatedAt: 2000 };
const DELETE_ATTACHMENT = buildOp('attachment', buildAttachment(TOMBSTONE_FIELDS));
const DELETE_JOB = buildOp('job', buildJob(TOMBSTONE_FIELDS));
const ADD_NEWER_LINE = buildOp('labourEntry', buildLabourEntry({ updatedAt: 3000 }));

describeEachBackend(({ server, client }) => {
  let remoteKey: string;

  beforeEach(async () => {
    await client.pushOps([buildOp('job', buildJob()), buildOp('labourEntry', buildLabourEntry())]);
    ({ remoteKey } = await client.attachFile());
  });

  async function hasFileAfterDays(dayCount: number): Promise<boolean> {
    server.clock.now += dayCount * DAY_MS;
    await server.runMaintenance();
    return server.hasFile(client, remoteKey);
  }

  it("a live attachment's file is kept", async () => {
    expect(await hasFileAfterDays(60)).toBe(true);
  });

  it.each([DELETE_ATTACHMENT, DELETE_JOB])(
    "a file is deleted 30 days after its $entity's tombstone arrived",
    async (op) => {
      await client.pushOps([op]);
      expect(await hasFileAfterDays(29)).toBe(true);
      expect(await hasFileAfterDays(1)).toBe(false);
    },
  );

  it('a purge clears remoteKey and advances the cursor of each attachment', async () => {
    const { attachment } = await client.attachFile({ id: 'attachment-2' });
    await client.pushOps([DELETE_JOB]);
    const { cursor } = await client.pullPage();
    await hasFileAfterDays(30);
    expect(new Set(await client.pullRecords(cursor))).toEqual(
      new Set([buildAttachment(), attachment]),
    );
  });

  it.each([
    buildOp('job', buildJob({ updatedAt: 3000 })),
    buildOp('attachment', buildAttachment({ id: 'attachment-2', updatedAt: 3000 })),
    ADD_NEWER_LINE,
  ])('the files are kept when a newer $entity restores the job', async (op) => {
    await client.pushOps([DELETE_JOB]);
    await client.pushOps([op]);
    expect(await hasFileAfterDays(60)).toBe(true);
  });

  it("another job's newer line does not keep the files", async () => {
    const line = buildLabourEntry({ id: 'labour-2', jobId: 'job-2', updatedAt: 3000 });
    await client.pushOps([DELETE_JOB, buildOp('labourEntry', line)]);
    expect(await hasFileAfterDays(30)).toBe(false);
  });

  it.each([
    buildOp('job', buildJob({ deleted: true, updatedAt: 4000 })),
    buildOp('labourEntry', buildLabourEntry({ deleted: true, updatedAt: 4000 })),
  ])('after a line restored the job, deleting the $entity restarts the 30 days', async (op) => {
    await client.pushOps([DELETE_JOB, ADD_NEWER_LINE]);
    server.clock.now += 20 * DAY_MS;
    await client.pushOps([op]);
    expect(await hasFileAfterDays(29)).toBe(true);
    expect(await hasFileAfterDays(1)).toBe(false);
  });

  it("another user's tombstones with the same ids purge nothing", async () => {
    const otherUser = await server.createAccount();
    await otherUser.attachFile();
    await otherUser.pushOps([DELETE_JOB, DELETE_ATTACHMENT]);
    expect(await hasFileAfterDays(30)).toBe(true);
  });

  it('the next purge retries a file that could not be deleted', async () => {
    await client.pushOps([DELETE_ATTACHMENT]);
    jest
      .spyOn(server.dependencies.mediaStorage, 'deleteFile')
      .mockRejectedValueOnce(new Error('EIO'));
    expect(await hasFileAfterDays(30)).toBe(true);
    expect(await hasFileAfterDays(0)).toBe(false);
  });
});
