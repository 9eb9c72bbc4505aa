import { LIMITS } from '@mastrino/core';
import { buildSummary } from '@mastrino/core/testing';
import { buildClientOp, buildOp, DAY_MS } from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

function buildClientOps(count: number, notes?: string) {
  return Array.from({ length: count }, (_, index) =>
    buildClientOp({ id: `client-${index}`, notes }),
  );
}

describeEachBackend(({ server, client }) => {
  async function syncFirstRecord(): Promise<number> {
    await client.pushOps([buildClientOp()]);
    return (await client.pullPage()).cursor;
  }

  it('a new account has an empty page', async () => {
    expect(await client.pullPage()).toEqual({
      changes: [],
      cursor: 0,
      hasMore: false,
      databaseGeneration: expect.any(String),
    });
  });

  it("cursors count up from the server's clock, one per record", async () => {
    await client.pushOps(buildClientOps(3));
    expect((await client.pullPage()).cursor).toBe(server.clock.now + 2);
  });

  it('a record from a device with a slow clock is not missed', async () => {
    const cursor = await syncFirstRecord();
    const op = buildClientOp({ id: 'late', updatedAt: 1 });
    await client.pushOps([op]);
    expect(await client.pullRecords(cursor)).toEqual([op.record]);
  });

  it("an edit is not missed after the server's clock went back", async () => {
    const cursor = await syncFirstRecord();
    server.clock.now -= DAY_MS;
    const op = buildClientOp({ updatedAt: 2000 });
    await client.pushOps([op]);
    expect(await client.pullRecords(cursor)).toEqual([op.record]);
  });

  it('a repeated push gives nothing new to pull', async () => {
    const cursor = await syncFirstRecord();
    await client.pushOps([buildClientOp()]);
    expect(await client.pullPage(cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
  });

  it('a since that the server never issued gets the latest cursor', async () => {
    const cursor = await syncFirstRecord();
    expect((await client.pullPage(cursor + DAY_MS)).cursor).toBe(cursor);
  });

  it.each([
    ['many records', buildClientOps(2001)],
    ['large records', buildClientOps(50, 'x'.repeat(LIMITS.longTextLength))],
  ])('%s are split into pages that hold each once', async (_title, ops) => {
    await client.pushInBatches(ops);
    expect((await client.pullPage()).hasMore).toBe(true);
    expect(await client.pullRecords()).toEqual(ops.map(({ record }) => record));
  });

  it('the largest valid record fits in a page', async () => {
    const jobIds = Array(LIMITS.jobsPerSummary).fill('x'.repeat(64));
    const summary = buildSummary({ jobIds, sentJobIds: jobIds });
    await client.pushOps([buildOp('summary', summary)]);
    expect(await client.pullRecords()).toEqual([summary]);
  });

  it('databaseGeneration changes only when it is renewed', async () => {
    const { databaseGeneration } = await client.pullPage();
    await syncFirstRecord();
    expect(await client.pullPage()).toMatchObject({ databaseGeneration });

    await server.dependencies.repositories.sync.renewGeneration();
    expect(await client.pullPage()).not.toMatchObject({ databaseGeneration });
  });
});
