import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import type { FileKey, MediaStorage } from './mediaStorage';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Stores each file as `<directory>/<userId>/<remoteKey>`. Rejects if it cannot write there. */
export async function openDiskMediaStorage(directory: string): Promise<MediaStorage> {
  // On the same file system as the stored files, so that the rename is atomic.
  const partialDirectory = join(directory, 'partial');
  await fs.mkdir(partialDirectory, DIRECTORY_OPTIONS);
  await fs.access(partialDirectory, fs.constants.W_OK);

  const getFilePath = ({ userId, remoteKey }: FileKey) => join(directory, userId, remoteKey);

  return {
    async writeFile(key, content) {
      const partialPath = join(partialDirectory, randomUUID());
      try {
        await fs.writeFile(partialPath, content, { mode: 0o600, flush: true });
        await fs.mkdir(join(directory, key.userId), DIRECTORY_OPTIONS);
        await fs.rename(partialPath, getFilePath(key));
      } finally {
        await fs.rm(partialPath, { force: true });
      }
    },

    async openFile(key) {
      const file = await fs.open(getFilePath(key)).catch(ignoreMissingFile);
      return file && { sizeBytes: (await file.stat()).size, content: file.createReadStream() };
    },

    deleteFile: (key) => fs.rm(getFilePath(key), { force: true }),

    deleteUserFiles: (userId) => fs.rm(join(directory, userId), { recursive: true, force: true }),

    async deletePartialFiles(cutoff) {
      for (const fileName of await fs.readdir(partialDirectory)) {
        const partialPath = join(partialDirectory, fileName);
        const stats = await fs.stat(partialPath).catch(ignoreMissingFile);
        if (stats && stats.mtimeMs < cutoff) await fs.rm(partialPath, { force: true });
      }
    },
  };
}
