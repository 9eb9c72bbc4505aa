import type { Attachment } from '@mastrino/core';
import type { MediaRepository } from '@mastrino/server';
import {
  findRow,
  listRows,
  writeRow,
  type Account,
  type InMemoryDatabase,
  type RecordRow,
} from './InMemoryDatabase';

function hasExpiredFile(account: Account, attachment: RecordRow, cutoff: number): boolean {
  const isExpired = ({ deletedAt }: RecordRow) => deletedAt !== undefined && deletedAt <= cutoff;
  if (!attachment.remoteKey || !attachment.jobId) return false;
  if (isExpired(attachment)) return true;

  const job = findRow(account, 'job', attachment.jobId);
  if (!job || !isExpired(job)) return false;
  return listRows(account)
    .filter((child) => child.jobId === job.id && child.updatedAt > job.updatedAt)
    .every(isExpired);
}

export function createInMemoryMediaRepository(database: InMemoryDatabase): MediaRepository {
  return {
    findAttachmentSize(userId, attachmentId) {
      const row = findRow(database.accounts.get(userId), 'attachment', attachmentId);
      return Promise.resolve(row && (JSON.parse(row.body) as Attachment).sizeBytes);
    },

    saveRemoteKey({ userId, remoteKey }, attachmentId, now) {
      const account = database.accounts.get(userId);
      const row = findRow(account, 'attachment', attachmentId);
      if (!account || !row) return Promise.resolve(false);
      writeRow(account, { ...row, remoteKey }, now);
      return Promise.resolve(true);
    },

    hasRemoteKey({ userId, remoteKey }) {
      const rows = listRows(database.accounts.get(userId));
      return Promise.resolve(rows.some((row) => row.remoteKey === remoteKey));
    },

    listPurgeCandidateUserIds(cutoff) {
      const accounts = [...database.accounts.values()].filter((account) =>
        listRows(account).some((row) => hasExpiredFile(account, row, cutoff)),
      );
      return Promise.resolve(accounts.map(({ user }) => user.id));
    },

    async purgeExpiredFiles(userId, { cutoff, now, deleteFile }) {
      const account = database.accounts.get(userId);
      if (!account) return;
      for (const row of listRows(account)) {
        if (!row.remoteKey || !hasExpiredFile(account, row, cutoff)) continue;
        await deleteFile({ userId, remoteKey: row.remoteKey });
        writeRow(account, { ...row, remoteKey: undefined }, now);
      }
    },

    listDeletedUserIds: () => Promise.resolve([...database.deletedUserIds]),

    removeDeletedUserId(userId) {
      database.deletedUserIds.delete(userId);
      return Promise.resolve();
    },
  };
}
