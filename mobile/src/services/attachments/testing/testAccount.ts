import { buildClient, buildJob } from '@mastrino/core/testing';
import { createFakeAdapters, type FakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import { listChanges, type RecordsByEntity } from '../../../testing/testDatabase';
import { openAccount } from '../../account/openAccount';
import type { AttachmentContent } from '../../jobs/jobContent';
import { saveJob } from '../../jobs/saveJob';
import { startJobEdit } from '../../jobs/startJobEdit';
import { getFileStatus } from '../fileStatus';

export const JOB_ID = buildJob().id;

export function createPdf(sizeBytes = 100): Uint8Array {
  return new Uint8Array(Buffer.alloc(sizeBytes, '%PDF-1.7 '));
}

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function startAccount(adapters: FakeAdapters) {
  const session = { ...adapters.apiClient.session, email: 'user@example.com' };
  const account = await openAccount(adapters, session);
  const { database, attachments } = account;
  await advanceTime();

  async function importFiles(
    contentByName: Record<string, Uint8Array>,
    { kind = 'document' as AttachmentContent['kind'], maxCount = 30 } = {},
  ) {
    adapters.filePicker.selection = contentByName;
    const files = (await adapters.filePicker.pickDocuments()).map((file) => ({ ...file, kind }));
    const imported: AttachmentContent[] = [];
    const onImport = (attachment: AttachmentContent) => imported.push(attachment);
    return { imported, rejections: await attachments.importFiles(files, { maxCount, onImport }) };
  }

  async function saveAttachments(jobAttachments: AttachmentContent[]) {
    const { baseline, edited } = await startJobEdit(database, { jobId: JOB_ID }, adapters.createId);
    await saveJob(database, JOB_ID, {
      baseline,
      edited: { ...edited, attachments: jobAttachments },
    });
  }

  return {
    ...account,
    adapters,
    importFiles,
    saveAttachments,
    getStatus: (attachmentId: string) => getFileStatus(database.getTables(), attachmentId),
    /** Makes a PDF the job's only attachment, as the editor would. Resolves with its id. */
    async attachPdf(sizeBytes?: number): Promise<string> {
      const resumeCleanup = attachments.suspendCleanup();
      const { imported } = await importFiles({ 'Quote.pdf': createPdf(sizeBytes) });
      await saveAttachments(imported);
      resumeCleanup();
      return imported[0].id;
    },
    async syncRecords() {
      await account.sync.syncNow();
      await advanceTime();
    },
    async countFiles() {
      await advanceTime();
      return adapters.disk.files.size;
    },
    async restartApp() {
      await account.close();
      return startAccount(adapters);
    },
  };
}

/** A signed-in account with one job, on fake adapters and fake timers. */
export function openTestAccount(records: RecordsByEntity = {}) {
  jest.useFakeTimers();
  const adapters = createFakeAdapters();
  adapters.apiClient.remoteChanges.push(
    ...listChanges({ client: [buildClient()], job: [buildJob()], ...records }),
  );
  return startAccount(adapters);
}

export type TestAccount = Awaited<ReturnType<typeof openTestAccount>>;
