import { Paths } from 'expo-file-system';
import { createFileStore, type FileStore } from './fileStore';

export interface AttachmentAdapters {
  /** Kept until the app deletes them. */
  documentFiles: FileStore;
  /** The system may delete these when storage runs low. */
  cacheFiles: FileStore;
}

export function createAttachmentAdapters(_serverUrl: string): AttachmentAdapters {
  return {
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
  };
}
