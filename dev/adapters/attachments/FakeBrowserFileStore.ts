import type {
  ChunkReader,
  ChunkWriter,
  FileStore,
} from '@mastrino/mobile/src/adapters/attachments/fileStore';
import { openDB, type IDBPDatabase } from 'idb';
import { attachmentSwitchStore } from './attachmentSwitchStore';
import { listChildNames, listSubtreePaths } from './flatPaths';

type Schema = { files: { key: string; value: { path: string; blob: Blob } } };

function checkFreeSpace(): void {
  if (attachmentSwitchStore.getState().isDiskFull) throw new Error('No space left on device');
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in IndexedDB, so that they survive a reload. A file's URI is an object URL. */
export class FakeBrowserFileStore implements FileStore {
  private readonly filesByPath = new Map<string, { blob: Blob; uri: string }>();
  private readonly database: Promise<IDBPDatabase<Schema>>;

  constructor(databaseName: string) {
    this.database = this.loadDatabase(databaseName);
  }

  getUri(path: string): string {
    return this.filesByPath.get(path)?.uri ?? `file:///${path}`;
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    await this.copyFile(sourceUri, path);
    URL.revokeObjectURL(sourceUri);
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    await this.writeBlob(path, await fetchBlob(sourceUri));
  }

  async getSize(path: string): Promise<number | undefined> {
    await this.database;
    return this.filesByPath.get(path)?.blob.size;
  }

  async listDirectory(path: string): Promise<string[]> {
    await this.database;
    return listChildNames(this.filesByPath.keys(), path);
  }

  async deletePath(path: string): Promise<void> {
    const database = await this.database;
    for (const filePath of listSubtreePaths(this.filesByPath.keys(), path)) {
      URL.revokeObjectURL(this.getUri(filePath));
      this.filesByPath.delete(filePath);
      await database.delete('files', filePath);
    }
  }

  async openReader(path: string): Promise<ChunkReader> {
    await this.database;
    const blob = await fetchBlob(this.getUri(path));
    let offset = 0;
    return {
      async readChunk(maxByteCount) {
        const chunk = blob.slice(offset, offset + maxByteCount);
        offset += chunk.size;
        return new Uint8Array(await chunk.arrayBuffer());
      },
      close: () => Promise.resolve(),
    };
  }

  async openWriter(path: string): Promise<ChunkWriter> {
    const chunks: Blob[] = [];
    await this.writeBlob(path, new Blob());
    return {
      writeChunk: (bytes) => Promise.resolve(void chunks.push(new Blob([new Uint8Array(bytes)]))),
      close: () => this.writeBlob(path, new Blob(chunks)),
    };
  }

  private async writeBlob(path: string, blob: Blob): Promise<void> {
    checkFreeSpace();
    await (await this.database).put('files', { path, blob });
    this.registerFile(path, blob);
  }

  private registerFile(path: string, blob: Blob): void {
    this.filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  private async loadDatabase(name: string): Promise<IDBPDatabase<Schema>> {
    const database = await openDB<Schema>(name, 1, {
      upgrade: (newDatabase) => void newDatabase.createObjectStore('files', { keyPath: 'path' }),
    });
    for (const { path, blob } of await database.getAll('files')) this.registerFile(path, blob);
    return database;
  }
}
