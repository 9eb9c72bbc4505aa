import { buildLabourEntry } from '@mastrino/core/testing';
import type { JobFormValues } from '../../forms/jobForm';
import { receiveRecords } from '../../testing/testDatabase';
import { deleteJobDraft, saveJobDraft } from '../jobs/jobDrafts';
import { deleteJob } from '../jobs/jobLifecycle';
import { DELETED_JOB_RETENTION_MS } from './fileRetention';
import { createPdf, JOB_ID, openTestAccount, type TestAccount } from './testing/testAccount';

let account: TestAccount;
beforeEach(async () => {
  account = await openTestAccount();
});

describe('the file of an unsaved attachment', () => {
  let closeEditor: () => void;
  let saveDraft: () => Promise<void>;
  beforeEach(async () => {
    closeEditor = account.attachments.suspendCleanup();
    const { imported } = await account.importFiles({ 'Quote.pdf': createPdf() });
    const values = { attachments: imported } as JobFormValues;
    saveDraft = () => saveJobDraft(account.database, JOB_ID, { values });
  });

  it('stays while one of two editors is open', async () => {
    account.attachments.suspendCleanup()();
    expect(await account.countFiles()).toBe(1);
  });

  it('is deleted when the editor closes', async () => {
    closeEditor();
    expect(await account.countFiles()).toBe(0);
  });

  it('is deleted after a restart if no draft holds it', async () => {
    await account.restartApp();
    expect(await account.countFiles()).toBe(0);
  });

  it('stays after a restart if a draft holds it', async () => {
    await saveDraft();
    await account.restartApp();
    expect(await account.countFiles()).toBe(1);
  });

  it('is deleted with its draft', async () => {
    await saveDraft();
    closeEditor();
    await deleteJobDraft(account.database, JOB_ID);
    expect(await account.countFiles()).toBe(0);
  });
});

describe('the file of a saved attachment', () => {
  let id: string;
  beforeEach(async () => {
    id = await account.attachPdf();
  });

  it('is deleted with its attachment', async () => {
    await account.saveAttachments([]);
    expect(await account.countFiles()).toBe(0);
    expect(account.database.getTables().attachmentFile.size).toBe(0);
  });

  it('uploads when work from another device restores its deleted job', async () => {
    await deleteJob(account.database, JOB_ID);
    account = await account.restartApp();
    const labourEntry = buildLabourEntry({ updatedAt: Date.now() + 1000 });
    await receiveRecords(account.database, { labourEntry: [labourEntry] });
    await account.syncRecords();
    expect(account.adapters.mediaClient.remoteFiles.get(id)).toEqual(createPdf());
  });

  it('is deleted 30 days after its job', async () => {
    await deleteJob(account.database, JOB_ID);
    jest.setSystemTime(Date.now() + DELETED_JOB_RETENTION_MS + 1000);
    await account.restartApp();
    expect(await account.countFiles()).toBe(0);
  });

  it('stays while its record is unreadable', async () => {
    const { entries } = account.adapters.openStorage(`account-${account.session.userId}`);
    entries.set('attachment/0', `${id}\t{`);
    await account.restartApp();
    expect(await account.countFiles()).toBe(1);
  });

  it('counts as remote after a restart if it is missing from the disk', async () => {
    await account.syncRecords();
    account.adapters.disk.files.clear();
    expect((await account.restartApp()).getStatus(id)).toBe('remote');
  });

  it('still uploads after a start at which its directory could not be listed', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(account.adapters.documentFiles, 'listDirectory').mockRejectedValue(new Error('EIO'));
    expect((await account.restartApp()).getStatus(id)).toBe('uploaded');
  });

  it('stays when another account signs in and erases its own data', async () => {
    account.adapters.apiClient.session.userId = 'user-2';
    const otherAccount = await account.restartApp();
    await otherAccount.close();
    await otherAccount.eraseLocalData();
    expect(await account.countFiles()).toBe(1);
  });

  it('is erased with its account', async () => {
    await account.close();
    await account.eraseLocalData();
    expect(await account.countFiles()).toBe(0);
  });
});
