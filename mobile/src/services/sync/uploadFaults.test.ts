import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createFakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import {
  createBackup,
  TestClient,
  waitForPartialFiles,
  waitUntil,
} from '@mastrino/server/testing/harness';
import type { MediaClient } from '../../adapters/attachments/mediaClient';
import { DeployedServer } from '../../testing/DeployedServer';
import { editJob } from '../../testing/testDatabase';
import { openAccount, type Account } from '../account/openAccount';
import type { AttachmentContent } from '../jobs/jobContent';
import { listPendingChanges } from './pendingChanges';

const PDF_CONTENT = Buffer.concat([Buffer.from('%PDF-1.7'), randomBytes(200_000)]);

let server: DeployedServer;
let client: TestClient;
/** While it is set, an upload stops halfway and waits. */
let isUploadStalled = false;
const openAccounts: Account[] = [];

beforeAll(async () => {
  server = await DeployedServer.create();
});

beforeEach(async () => {
  client = await new TestClient(server.url).createAccount();
});

afterEach(() => Promise.all(openAccounts.splice(0).map((account) => account.close())));

/** The app's sync scheduler and upload queue, with Node in place of the native file transfer. */
async function openPhone() {
  const adapters = createFakeAdapters();
  const { disk, cacheFiles, documentFiles } = adapters;
  const getClient = () => client.cloneWith({ url: server.url });
  const mediaClient: MediaClient = {
    async uploadFile({ path }, fileUri) {
      const content = Buffer.from(await disk.readFile(fileUri));
      const { request, secondHalf } = getClient().startUpload(basename(path), content);
      if (!isUploadStalled) request.end(secondHalf);
      const [response] = await once(request, 'response');
      return { status: response.statusCode, body: await text(response) };
    },
    async downloadFile({ path }, cachePath) {
      const { body } = await getClient().downloadFile(basename(path));
      await disk.writeFile(cacheFiles.getUri(cachePath), body);
    },
  };
  const account = await openAccount(
    { ...adapters, apiClient: { ...adapters.apiClient, ...server.syncClient }, mediaClient },
    { ...client.session, email: client.email },
  );
  openAccounts.push(account);
  const { database, attachments, sync } = account;

  return {
    /** Saves a job with the PDF and syncs its records. Resolves with the attachment's id. */
    async attachPdf() {
      attachments.suspendCleanup();
      const uri = await disk.writeTemporaryFile(PDF_CONTENT);
      const imported: AttachmentContent[] = [];
      await attachments.importFiles([{ uri, name: 'Quote.pdf', kind: 'document' }], {
        maxCount: 1,
        onImport: (attachment) => imported.push(attachment),
      });
      await editJob(database, 'job-1', { attachments: imported });
      await sync.syncNow();
      return imported[0].id;
    },
    syncRecords: () => sync.syncNow(),
    waitUntilSynced: () => waitUntil(() => listPendingChanges(database.getTables()).length === 0),
    async readAttachment(attachmentId: string) {
      await sync.syncNow();
      const path = await attachments.ensureLocalFile(attachmentId);
      return disk.readFile(documentFiles.getUri(path));
    },
  };
}

async function expectPdfOnNewPhone(attachmentId: string) {
  const newPhone = await openPhone();
  expect(PDF_CONTENT.equals(await newPhone.readAttachment(attachmentId))).toBe(true);
}

it('retries an upload during which the server was killed', async () => {
  const phone = await openPhone();
  isUploadStalled = true;
  const attachmentId = await phone.attachPdf();
  await waitForPartialFiles(server.data.mediaDirectory, 1);
  isUploadStalled = false;

  await server.killAndRestartProcess();

  await phone.waitUntilSynced();
  await expectPdfOnNewPhone(attachmentId);
});

it('uploads again a file that the restored backup lacks', async () => {
  const backupDirectory = await createBackup(server.data);
  const phone = await openPhone();
  const attachmentId = await phone.attachPdf();
  await phone.waitUntilSynced();

  await server.restoreBackup(backupDirectory);

  await phone.syncRecords();
  await phone.waitUntilSynced();
  await expectPdfOnNewPhone(attachmentId);
});

it('uploads again a file that is in the restored database but not among the restored files', async () => {
  const phone = await openPhone();
  const attachmentId = await phone.attachPdf();
  await phone.waitUntilSynced();
  const backupDirectory = await createBackup(server.data);
  await rm(join(backupDirectory, 'media', client.session.userId), { recursive: true });

  await server.restoreBackup(backupDirectory);

  await phone.syncRecords();
  await phone.waitUntilSynced();
  await expectPdfOnNewPhone(attachmentId);
});
