import type { Readable } from 'node:stream';

/** The server generates both values, so a storage may use them as path segments. */
export interface FileKey {
  userId: string;
  remoteKey: string;
}

export interface StoredFile {
  sizeBytes: number;
  content: Readable;
}

export interface MediaStorage {
  /** Creates or replaces the file once `content` has ended. If it throws, nothing changes. */
  writeFile(key: FileKey, content: AsyncIterable<Uint8Array>): Promise<void>;
  openFile(key: FileKey): Promise<StoredFile | undefined>;
  /** Succeeds if the file does not exist. */
  deleteFile(key: FileKey): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
  /** Deletes the partial uploads, left by a killed process, last written before `cutoff`. */
  deletePartialFiles(cutoff: number): Promise<void>;
}
