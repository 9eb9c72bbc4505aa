import type { FileStore } from '@mastrino/mobile/src/adapters/attachments/fileStore';
import type {
  MediaClient,
  MediaRequest,
} from '@mastrino/mobile/src/adapters/attachments/mediaClient';
import type { InMemoryDisk } from './InMemoryDisk';

/** Keeps uploaded files in a map. A file's `remoteKey` is its attachment's id. */
export class FakeMediaClient implements MediaClient {
  readonly remoteFiles = new Map<string, Uint8Array>();
  readonly requests: MediaRequest[] = [];
  /** `hang` sends no response until the request is aborted. */
  behaviour: 'succeed' | 'refuse' | 'disconnect' | 'hang' = 'succeed';

  constructor(
    private readonly disk: InMemoryDisk,
    private readonly cacheFiles: FileStore,
  ) {}

  async uploadFile(request: MediaRequest, fileUri: string) {
    const remoteKey = await this.receiveRequest(request);
    if (this.behaviour === 'refuse') return { status: 503, body: '' };
    this.remoteFiles.set(remoteKey, await this.disk.readFile(fileUri));
    return { status: 200, body: JSON.stringify({ remoteKey }) };
  }

  async downloadFile(
    request: MediaRequest,
    cachePath: string,
    onProgress: (byteCount: number) => void,
  ): Promise<void> {
    const bytes = this.remoteFiles.get(await this.receiveRequest(request));
    if (!bytes || this.behaviour === 'refuse') throw new Error(`GET ${request.path} was refused`);
    onProgress(bytes.length / 2);
    await this.disk.writeFile(this.cacheFiles.getUri(cachePath), bytes);
    onProgress(bytes.length);
  }

  /** Resolves with the last segment of the request's path. */
  private receiveRequest(request: MediaRequest): Promise<string> {
    this.requests.push(request);
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
      if (this.behaviour === 'disconnect') reject(new Error('The connection was lost'));
      if (this.behaviour !== 'hang') resolve(request.path.replace('/media/', ''));
    });
  }
}
