import { File, Paths } from 'expo-file-system';

export interface MediaRequest {
  /** Relative to the server's address. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Streams files between the disk and the server. It has no timeout: abort the signal. */
export interface MediaClient {
  /** Sends a PUT, and resolves on any HTTP status. */
  uploadFile(request: MediaRequest, fileUri: string): Promise<{ status: number; body: string }>;
  /** Writes to `cachePath` in `cacheFiles`. A failure may leave a partial file there. */
  downloadFile(
    request: MediaRequest,
    cachePath: string,
    onProgress: (byteCount: number) => void,
  ): Promise<void>;
}

export function createMediaClient(serverUrl: string): MediaClient {
  return {
    uploadFile: ({ path, headers, signal }, fileUri) =>
      new File(fileUri).upload(serverUrl + path, {
        httpMethod: 'PUT',
        // A background session waits for the network instead of failing.
        sessionType: 'foreground',
        headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        signal,
      }),

    async downloadFile({ path, headers, signal }, cachePath, onProgress) {
      const destination = new File(Paths.cache, cachePath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(serverUrl + path, destination, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
  };
}
