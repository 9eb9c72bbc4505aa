/** All the files of one phone, by URI. */
export class InMemoryDisk {
  readonly files = new Map<string, Uint8Array>();
  /** Fails every write while it is set. */
  isFull = false;
  private temporaryFileCount = 0;

  readFile(uri: string): Promise<Uint8Array> {
    const bytes = this.files.get(uri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No file at ${uri}`));
  }

  async writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    await this.checkFreeSpace();
    this.files.set(uri, bytes);
  }

  /** Writes a file as a picker or the camera would, and resolves with its URI. */
  async writeTemporaryFile(bytes: Uint8Array): Promise<string> {
    const uri = `file:///temporary/${++this.temporaryFileCount}`;
    await this.writeFile(uri, bytes);
    return uri;
  }

  checkFreeSpace(): Promise<void> {
    return this.isFull ? Promise.reject(new Error('No space left on device')) : Promise.resolve();
  }
}
