import { buildAttachment } from '@mastrino/core/testing';
import { ApiError } from '../api/ApiError';
import { advanceTime, createPdf, openTestAccount, type TestAccount } from './testing/testAccount';

const CONTENT = createPdf();
const attachment = buildAttachment({ remoteKey: 'key-1', sizeBytes: CONTENT.length });
const { id } = attachment;

let account: TestAccount;
let adapters: TestAccount['adapters'];
beforeEach(async () => {
  account = await openTestAccount({ attachment: [attachment, buildAttachment({ id: 'waiting' })] });
  adapters = account.adapters;
  adapters.mediaClient.remoteFiles.set('key-1', CONTENT);
});

it('resolves with the path of the downloaded file', async () => {
  const path = await account.attachments.ensureLocalFile(id);
  expect(await adapters.disk.readFile(adapters.documentFiles.getUri(path))).toEqual(CONTENT);
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  await account.attachments.ensureLocalFile(id, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('keeps a downloaded file across a restart', async () => {
  await account.attachments.ensureLocalFile(id);
  await (await account.restartApp()).attachments.ensureLocalFile(id);
  expect(adapters.mediaClient.requests).toHaveLength(1);
});

it('rejects an attachment without a remoteKey as notUploaded', async () => {
  await expect(account.attachments.ensureLocalFile('waiting')).rejects.toMatchObject({
    reason: 'notUploaded',
  });
});

function failAllCalls(code: ApiError['code']) {
  adapters.mediaClient.behaviour = 'refuse';
  adapters.apiClient.error = new ApiError(code, code);
}

it.each([
  ['in airplane mode', 'offline', () => adapters.networkMonitor.emitValue(false)],
  ['with an unreachable server', 'offline', () => failAllCalls('unreachable')],
  ['with an expired session', 'sessionExpired', () => failAllCalls('sessionExpired')],
  ['on a refusal', 'failed', () => failAllCalls('serviceUnavailable')],
  ['on a full disk', 'failed', () => (adapters.disk.isFull = true)],
  ['on a short file', 'failed', () => adapters.mediaClient.remoteFiles.set('key-1', createPdf(50))],
])('fails %s as %s, and stores nothing', async (_name, reason, causeFailure) => {
  causeFailure();
  await expect(account.attachments.ensureLocalFile(id)).rejects.toMatchObject({ reason });
  expect(await account.countFiles()).toBe(0);
});

it.each([
  ['its signal', (controller: AbortController) => controller.abort()],
  ['closing the account', () => account.close()],
])('is aborted by %s', async (_name, abortDownload) => {
  adapters.mediaClient.behaviour = 'hang';
  const controller = new AbortController();
  const download = account.attachments.ensureLocalFile(id, { signal: controller.signal });
  await advanceTime();
  await Promise.all([expect(download).rejects.toThrow(), abortDownload(controller)]);
});
