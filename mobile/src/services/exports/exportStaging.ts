// Each export is written to a directory of its own in the cache, whose name starts with its time.
import type { FileStore } from '../../adapters/attachments/fileStore';

const STAGING_ROOT = 'exports';

/**
 * A receiving app, such as a cloud drive waiting for signal, can read a file hours after the share.
 */
export const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

export function createStagingPath(exportId: string): string {
  return `${STAGING_ROOT}/${Date.now()}-${exportId}`;
}

/** Never rejects: `deleteExpiredExports` later removes whatever is left. */
export function deleteStagedPath(cacheFiles: FileStore, path: string): Promise<void> {
  return cacheFiles.deletePath(path).catch(console.warn);
}

/** Never rejects. */
export async function deleteExpiredExports(cacheFiles: FileStore): Promise<void> {
  const names = await cacheFiles.listDirectory(STAGING_ROOT).catch(console.warn);
  for (const name of names ?? []) {
    if (Date.now() - Number.parseInt(name, 10) > EXPORT_RETENTION_MS)
      await deleteStagedPath(cacheFiles, `${STAGING_ROOT}/${name}`);
  }
}

export function deleteAllExports(cacheFiles: FileStore): Promise<void> {
  return cacheFiles.deletePath(STAGING_ROOT);
}
