import { buildClientOp, expectError, type TestClient } from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

const OWNER_OP = buildClientOp({ name: "Owner's client" });

describeEachBackend(({ server, client: owner }) => {
  let otherUser: TestClient;
  let file: Awaited<ReturnType<TestClient['attachFile']>>;

  beforeEach(async () => {
    otherUser = await server.createAccount();
    await owner.pushOps([OWNER_OP]);
    file = await owner.attachFile();
  });

  async function expectOwnerDataUnchanged() {
    const { attachment, content, remoteKey } = file;
    expect(await owner.pullRecords()).toEqual([OWNER_OP.record, { ...attachment, remoteKey }]);
    expect((await owner.downloadFile(remoteKey)).body).toEqual(content);
  }

  it("GET /sync/pull returns none of another user's records", async () => {
    expect(await otherUser.pullPage()).toMatchObject({ changes: [], cursor: 0 });
  });

  it('POST /sync/push keeps records with the same id apart', async () => {
    const op = buildClientOp({ updatedAt: 2000, deleted: true });
    await otherUser.pushOps([{ ...op, userId: owner.session.userId }]);
    expect(await otherUser.pullRecords()).toEqual([op.record]);
    await expectOwnerDataUnchanged();
  });

  it("PUT /media refuses another user's attachment", async () => {
    expectError(await otherUser.uploadFile(file.attachment.id, file.content), 'notFound');
  });

  it('PUT /media keeps files with the same attachment id apart', async () => {
    await otherUser.attachFile({ id: file.attachment.id });
    await expectOwnerDataUnchanged();
  });

  it("GET /media refuses another user's file, even after its remoteKey is pushed", async () => {
    await otherUser.attachFile({ id: file.attachment.id, remoteKey: file.remoteKey });
    expectError(await otherUser.downloadFile(file.remoteKey), 'notFound');
  });

  it.each(['/auth/session', '/auth/account'])('DELETE %s affects no other user', async (path) => {
    await otherUser.attachFile({ id: file.attachment.id });
    const body = { email: owner.email, password: otherUser.password };
    expect((await otherUser.sendRequest('DELETE', path, body)).status).toBe(204);
    await expectOwnerDataUnchanged();
  });

  it('POST /auth/account does not take over an existing account', async () => {
    const credentials = { email: owner.email, password: otherUser.password };
    await otherUser.sendRequest('POST', '/auth/account', credentials);
    expectError(await owner.signIn(otherUser.password), 'invalidCredentials');
    await expectOwnerDataUnchanged();
  });
});
