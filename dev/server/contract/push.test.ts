import { MAX_OPS_PER_PUSH } from '@mastrino/core';
import {
  buildAttachment,
  buildClient,
  buildJob,
  buildMaterialLine,
  buildSettings,
} from '@mastrino/core/testing';
import { buildClientOp, buildOp, DAY_MS, expectError } from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

const OLDER_OP = buildClientOp({ name: 'Older', updatedAt: 1000 });
const NEWER_OP = buildClientOp({ name: 'Newer', updatedAt: 2000 });
const TIED_OP = buildClientOp({ name: 'Tied', updatedAt: 2000 });
const DELETE_OP = buildClientOp({ deleted: true, updatedAt: 1500 });

const CONFLICTS = [
  ['a newer version wins', [OLDER_OP, NEWER_OP], NEWER_OP],
  ['an older version loses', [NEWER_OP, OLDER_OP], NEWER_OP],
  ['a tie keeps the first version', [NEWER_OP, TIED_OP], NEWER_OP],
  ['a tombstone beats an older edit', [DELETE_OP, OLDER_OP], DELETE_OP],
  ['a newer edit beats a tombstone', [DELETE_OP, NEWER_OP], NEWER_OP],
] as const;

const INVALID_OPS = [
  ['a NUL', buildClientOp({ name: 'a\0b' }), 'record.name'],
  ['half an emoji', buildClientOp({ notes: '\ud83d' }), 'record.notes'],
  ['a fractional updatedAt', buildClientOp({ updatedAt: 1.5 }), 'record.updatedAt'],
  ['an unknown entity', { ...OLDER_OP, entity: 'invoice' }, 'entity'],
  ["an id other than its record's", { ...OLDER_OP, id: 'other' }, 'id'],
  ['a delete without a tombstone', { ...OLDER_OP, op: 'delete' }, 'record.deleted'],
  ['no record', { ...OLDER_OP, record: undefined }, 'record'],
] as const;

describeEachBackend(({ server, client }) => {
  it.each(CONFLICTS)('across pushes, %s', async (_title, ops, expectedOp) => {
    for (const op of ops) expect(await client.pushOps([op])).toEqual({ rejectedOps: [] });
    expect(await client.pullRecords()).toEqual([expectedOp.record]);
  });

  it.each(CONFLICTS)('within a push, %s', async (_title, ops, expectedOp) => {
    expect(await client.pushOps([...ops])).toEqual({ rejectedOps: [] });
    expect(await client.pullRecords()).toEqual([expectedOp.record]);
  });

  it.each(INVALID_OPS)('an op with %s is rejected alone', async (_title, invalidOp, field) => {
    const validOp = buildClientOp({ id: 'valid' });
    const { rejectedOps } = await client.pushOps([invalidOp, validOp]);
    const { entity, id } = invalidOp;
    expect(rejectedOps).toEqual([{ entity, id, message: expect.stringMatching(`^${field}: `) }]);
    expect(await client.pullRecords()).toEqual([validOp.record]);
  });

  it('an op with an e-mail address of 8 MB is rejected alone', async () => {
    const invalidOp = buildClientOp({ id: 'invalid', certifiedEmail: `a@${'a.'.repeat(4e6)}` });
    const { rejectedOps } = await client.pushOps([invalidOp, OLDER_OP]);
    expect(rejectedOps).toMatchObject([{ id: 'invalid' }]);
  });

  it('a push of more than 2,000 ops is refused', async () => {
    const ops = Array(MAX_OPS_PER_PUSH + 1).fill(OLDER_OP);
    expectError(await client.sendRequest('POST', '/sync/push', { ops }), 'invalidRequest', '2000');
  });

  it('updatedAt is stored as sent, even from a clock that is years ahead', async () => {
    const op = buildClientOp({ updatedAt: server.clock.now + 3650 * DAY_MS });
    await client.pushOps([op]);
    expect(await client.pullRecords()).toEqual([op.record]);
  });

  it('text is stored as sent', async () => {
    const op = buildClientOp({ notes: ` L'idraulico "Più" \\u0000 $1 '); --\r\n<b>🔧</b>\u2028` });
    await client.pushOps([op]);
    expect(await client.pullRecords()).toEqual([op.record]);
  });

  it('a line may arrive before its job', async () => {
    await client.pushOps([buildOp('materialLine', buildMaterialLine())]);
    await client.pushOps([buildOp('job', buildJob())]);
    expect(await client.pullRecords()).toEqual([buildMaterialLine(), buildJob()]);
  });

  it("a job's tombstone leaves its lines unchanged", async () => {
    const tombstone = buildJob({ deleted: true, updatedAt: 2000 });
    await client.pushOps([
      buildOp('job', buildJob()),
      buildOp('materialLine', buildMaterialLine()),
    ]);
    await client.pushOps([buildOp('job', tombstone)]);
    expect(await client.pullRecords()).toEqual([buildMaterialLine(), tombstone]);
  });

  it('records of different entities may share an id', async () => {
    await client.pushOps([buildClientOp({ id: 'same' }), buildOp('job', buildJob({ id: 'same' }))]);
    expect((await client.pullPage()).changes).toEqual([
      { entity: 'client', record: buildClient({ id: 'same' }) },
      { entity: 'job', record: buildJob({ id: 'same' }) },
    ]);
  });

  it("a new phone's default settings do not replace the stored ones", async () => {
    await client.pushOps([buildOp('settings', buildSettings())]);
    await client.pushOps([
      buildOp('settings', buildSettings({ updatedAt: 0, defaultRateCents: 0 })),
    ]);
    expect(await client.pullRecords()).toEqual([buildSettings()]);
  });

  it('pushed settings neither extend the trial nor unlock Pro', async () => {
    const { trialStartedAt } = client.session;
    const settings = {
      ...buildSettings(),
      trialStartedAt: trialStartedAt + DAY_MS,
      proUnlocked: true,
    };
    await client.pushOps([buildOp('settings', settings)]);
    expect(await client.pullRecords()).toEqual([buildSettings()]);
    expect((await client.signIn()).body.trialStartedAt).toBe(trialStartedAt);
  });

  it("an attachment's localUri, uploadState and remoteKey are ignored", async () => {
    const ignoredFields = {
      localUri: 'file:///photo.jpg',
      uploadState: 'uploaded',
      remoteKey: 'key',
    };
    await client.pushOps([buildOp('attachment', { ...buildAttachment(), ...ignoredFields })]);
    expect(await client.pullRecords()).toEqual([buildAttachment()]);
  });

  describe("the response's cursor", () => {
    it('lets an up-to-date device skip its own ops, and nothing else', async () => {
      const { cursor: firstCursor } = await client.pushOps([OLDER_OP], 0);
      const { cursor } = await client.pushOps([NEWER_OP], firstCursor);
      const otherDeviceOp = buildClientOp({ id: 'other' });
      await client.pushOps([otherDeviceOp]);
      expect(await client.pullRecords(cursor)).toEqual([otherDeviceOp.record]);
    });

    it.each([
      ['behind', -1],
      ['ahead of', 1],
    ])('is omitted when since is %s the latest cursor', async (_title, offset) => {
      await client.pushOps([OLDER_OP]);
      const { cursor } = await client.pullPage();
      expect(await client.pushOps([NEWER_OP], cursor + offset)).not.toHaveProperty('cursor');
    });

    it.each([
      ['loses', OLDER_OP],
      ['ties', TIED_OP],
      ['is rejected', buildClientOp({ name: '' })],
      ['repeats a record', buildClientOp({ id: 'new', name: 'Repeated' })],
      ['carries a remoteKey', buildOp('attachment', buildAttachment({ remoteKey: 'key' }))],
      [
        'edits an uploaded attachment',
        buildOp('attachment', buildAttachment({ id: 'uploaded', updatedAt: 2000 })),
      ],
    ])('is omitted when one op %s', async (_title, op) => {
      await client.pushOps([NEWER_OP]);
      await client.attachFile({ id: 'uploaded' });
      const { cursor } = await client.pullPage();
      const response = await client.pushOps([buildClientOp({ id: 'new' }), op], cursor);
      expect(response).not.toHaveProperty('cursor');
    });
  });
});
