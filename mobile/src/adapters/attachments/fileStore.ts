import { Directory, File, FileMode } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

export interface ChunkReader {
  /** Resolves with an empty array at the end of the file. */
  readChunk(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  /** The caller may reuse `bytes` once this has resolved. */
  writeChunk(bytes: Uint8Array): Promise<void>;
  /** The file is complete once this has resolved. */
  close(): Promise<void>;
}

/**
 * The files under one root directory. Paths are relative and separated by "/". A method that
 * creates a file also creates its parent directories, and replaces an existing file.
 */
export interface FileStore {
  /** `path` must exist. Never store the URI: iOS moves the root directory on an app update. */
  getUri(path: string): string;
  /** Moves a temporary file from a picker, the camera or the printer to `path`. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** In bytes; undefined if there is no such file. */
  getSize(path: string): Promise<number | undefined>;
  /** The names of the direct children; empty if there is no such directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. Does nothing if `path` is missing. */
  deletePath(path: string): Promise<void>;
  openReader(path: string): Promise<ChunkReader>;
  openWriter(path: string): Promise<ChunkWriter>;
}

/** Turns the exception of a synchronous native call into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function createFileStore(root: Directory): FileStore {
  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => new File(root, path).uri,

    async moveFile(sourceUri, path) {
      const source = new File(sourceUri);
      const destination = prepareDestination(path);
      // For an unknown media type, Android's image picker returns the user's original file.
      if (sourceUri.startsWith('content:')) await source.copy(destination, { overwrite: true });
      else await source.move(destination, { overwrite: true });
    },

    async copyFile(sourceUri, path) {
      await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
    },

    getSize: (path) =>
      runAsPromise(() => {
        const file = new File(root, path);
        return file.exists ? file.size : undefined;
      }),

    async listDirectory(path) {
      const directory = new Directory(root, path);
      // `list` and `info` block the JavaScript thread while they visit each of thousands of files.
      return directory.exists ? await readDirectoryAsync(directory.uri) : [];
    },

    deletePath: (path) =>
      runAsPromise(() => {
        const file = new File(root, path);
        const directory = new Directory(root, path);
        if (file.exists) file.delete();
        else if (directory.exists) directory.delete();
      }),

    async openReader(path) {
      const handle = await runAsPromise(() => new File(root, path).open(FileMode.ReadOnly));
      return {
        readChunk: (maxByteCount) => runAsPromise(() => handle.readBytes(maxByteCount)),
        close: () => runAsPromise(() => handle.close()),
      };
    },

    async openWriter(path) {
      const handle = await runAsPromise(() => {
        const file = prepareDestination(path);
        file.create({ overwrite: true });
        return file.open(FileMode.WriteOnly);
      });
      return {
        writeChunk: (bytes) => runAsPromise(() => handle.writeBytes(bytes)),
        close: () => runAsPromise(() => handle.close()),
      };
    },
  };
}
