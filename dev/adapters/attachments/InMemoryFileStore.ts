import type {
  ChunkReader,
  ChunkWriter,
  FileStore,
} from '@mastrino/mobile/src/adapters/attachments/fileStore';
import { listChildNames, listSubtreePaths } from './flatPaths';
import type { InMemoryDisk } from './InMemoryDisk';

export class InMemoryFileStore implements FileStore {
  constructor(
    private readonly disk: InMemoryDisk,
    private readonly rootUri: string,
  ) {}

  getUri(path: string): string {
    return `${this.rootUri}/${path}`;
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    await this.copyFile(sourceUri, path);
    this.disk.files.delete(sourceUri);
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    await this.disk.writeFile(this.getUri(path), await this.disk.readFile(sourceUri));
  }

  getSize(path: string): Promise<number | undefined> {
    return Promise.resolve(this.disk.files.get(this.getUri(path))?.length);
  }

  listDirectory(path: string): Promise<string[]> {
    return Promise.resolve(listChildNames(this.disk.files.keys(), this.getUri(path)));
  }

  deletePath(path: string): Promise<void> {
    const { files } = this.disk;
    for (const uri of listSubtreePaths(files.keys(), this.getUri(path))) files.delete(uri);
    return Promise.resolve();
  }

  async openReader(path: string): Promise<ChunkReader> {
    const bytes = await this.disk.readFile(this.getUri(path));
    let offset = 0;
    return {
      readChunk(maxByteCount) {
        const chunk = bytes.slice(offset, offset + maxByteCount);
        offset += chunk.length;
        return Promise.resolve(chunk);
      },
      close: () => Promise.resolve(),
    };
  }

  async openWriter(path: string): Promise<ChunkWriter> {
    const { disk } = this;
    const uri = this.getUri(path);
    const chunks: Uint8Array[] = [];
    await disk.writeFile(uri, new Uint8Array());
    return {
      async writeChunk(bytes) {
        await disk.checkFreeSpace();
        chunks.push(new Uint8Array(bytes));
      },
      close() {
        disk.files.set(uri, new Uint8Array(Buffer.concat(chunks)));
        return Promise.resolve();
      },
    };
  }
}
