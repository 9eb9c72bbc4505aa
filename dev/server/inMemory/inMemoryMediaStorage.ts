import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { MediaStorage } from '@mastrino/server';

export function createInMemoryMediaStorage(): MediaStorage {
  const filesByUserId = new Map<string, Map<string, Buffer>>();

  return {
    async writeFile({ userId, remoteKey }, content) {
      const bytes = await buffer(content);
      const files = filesByUserId.get(userId) ?? new Map<string, Buffer>();
      filesByUserId.set(userId, files.set(remoteKey, bytes));
    },

    openFile({ userId, remoteKey }) {
      const bytes = filesByUserId.get(userId)?.get(remoteKey);
      return Promise.resolve(bytes && { sizeBytes: bytes.length, content: Readable.from(bytes) });
    },

    deleteFile({ userId, remoteKey }) {
      filesByUserId.get(userId)?.delete(remoteKey);
      return Promise.resolve();
    },

    deleteUserFiles(userId) {
      filesByUserId.delete(userId);
      return Promise.resolve();
    },

    // A partial upload is never stored.
    deletePartialFiles: () => Promise.resolve(),
  };
}
