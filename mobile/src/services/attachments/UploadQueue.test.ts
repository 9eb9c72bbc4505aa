import { ApiError } from '../api/ApiError';
import { advanceTime, createPdf, openTestAccount, type TestAccount } from './testing/testAccount';

const HOUR_MS = 3_600_000;

let account: TestAccount;
let mediaClient: TestAccount['adapters']['mediaClient'];
let id: string;
beforeEach(async () => {
  account = await openTestAccount();
  mediaClient = account.adapters.mediaClient;
  id = await account.attachPdf();
});

const getFailedAttemptCount = () =>
  account.database.getTables().attachmentFile.get(id)?.failedAttemptCount;

async function startUpload(behaviour: typeof mediaClient.behaviour) {
  mediaClient.behaviour = behaviour;
  await account.syncRecords();
}

it('uploads the file once its record has synced', async () => {
  await advanceTime(4999);
  expect(mediaClient.requests).toEqual([]);
  await advanceTime(1);
  expect(mediaClient.remoteFiles.get(id)).toEqual(createPdf());
  expect(account.getStatus(id)).toBe('uploaded');
});

it('sends the session token', async () => {
  await startUpload('succeed');
  expect(mediaClient.requests).toMatchObject([{ headers: { Authorization: 'Bearer token-1' } }]);
});

it('does not upload the file of a rejected record', async () => {
  const rejectedOps = [{ entity: 'attachment', id, message: 'Invalid' }];
  account.adapters.apiClient.pushResponse = { rejectedOps };
  await startUpload('succeed');
  expect(mediaClient.requests).toEqual([]);
});

it('waits longer before each attempt', async () => {
  await startUpload('refuse');
  for (const [index, delayMs] of [2000, 8000, 32_000, 128_000].entries()) {
    await advanceTime(delayMs - 1);
    expect(mediaClient.requests).toHaveLength(index + 1);
    await advanceTime(1);
    expect(mediaClient.requests).toHaveLength(index + 2);
  }
});

it.each(['refuse', 'disconnect', 'hang'] as const)(
  'fails after five attempts when uploads %s',
  async (behaviour) => {
    await startUpload(behaviour);
    await advanceTime(HOUR_MS);
    expect(mediaClient.requests).toHaveLength(5);
    expect(account.getStatus(id)).toBe('uploadFailed');
  },
);

it('uploads at once on Retry', async () => {
  await startUpload('refuse');
  await advanceTime(170_000);
  mediaClient.behaviour = 'succeed';
  await account.attachments.retryUpload(id);
  await advanceTime();
  expect(account.getStatus(id)).toBe('uploaded');
});

it('does not treat a Wi-Fi login page as a successful upload', async () => {
  jest.spyOn(mediaClient, 'uploadFile').mockResolvedValue({ status: 200, body: '<html>' });
  await account.syncRecords();
  expect(account.getStatus(id)).toBe('uploadPending');
});

it('counts no failed attempt when the network goes off during an upload', async () => {
  await startUpload('hang');
  account.adapters.networkMonitor.emitValue(false);
  await advanceTime(HOUR_MS);
  expect(getFailedAttemptCount()).toBe(0);
});

it('resumes when the network returns', async () => {
  await startUpload('hang');
  account.adapters.networkMonitor.emitValue(false);
  mediaClient.behaviour = 'succeed';
  account.adapters.networkMonitor.emitValue(true);
  await advanceTime();
  expect(account.getStatus(id)).toBe('uploaded');
});

it.each(['unreachable', 'sessionExpired'] as const)(
  'counts no failed attempt while calls fail with %s',
  async (code) => {
    await startUpload('refuse');
    account.adapters.apiClient.error = new ApiError(code, code);
    await advanceTime(HOUR_MS);
    expect(getFailedAttemptCount()).toBe(1);
  },
);

it('counts no failed attempt when the app leaves the foreground during an upload', async () => {
  await startUpload('hang');
  account.adapters.foregroundMonitor.emitValue(false);
  await advanceTime(16_000);
  expect(mediaClient.requests[0].signal.aborted).toBe(true);
  expect(getFailedAttemptCount()).toBe(0);
});

it('gives a larger file a longer timeout', async () => {
  id = await account.attachPdf(1_600_000);
  await startUpload('hang');
  await advanceTime(114_999);
  expect(mediaClient.requests[0].signal.aborted).toBe(false);
  await advanceTime(1);
  expect(mediaClient.requests[0].signal.aborted).toBe(true);
});

it('resumes after a restart', async () => {
  await startUpload('hang');
  mediaClient.behaviour = 'succeed';
  expect((await account.restartApp()).getStatus(id)).toBe('uploaded');
});

it('syncs records while an upload hangs', async () => {
  await startUpload('hang');
  await account.attachPdf();
  await advanceTime(5000);
  expect(account.database.getTables().pendingOp.size).toBe(0);
});

it('uploads again after the server was restored from a backup', async () => {
  await startUpload('succeed');
  mediaClient.remoteFiles.clear();
  account.adapters.apiClient.pullChanges = () =>
    Promise.resolve({ changes: [], cursor: 0, hasMore: false, databaseGeneration: 'generation-2' });
  await account.syncRecords();
  expect(mediaClient.remoteFiles.get(id)).toEqual(createPdf());
});

it('does not repeat an upload in a loop when its outcome cannot be stored', async () => {
  await startUpload('refuse');
  mediaClient.behaviour = 'succeed';
  account.adapters.openStorage(`account-${account.session.userId}`).onWrite = () => {
    throw new Error('The disk is full');
  };
  await advanceTime(60_000);
  expect(mediaClient.requests).toHaveLength(2);
});
