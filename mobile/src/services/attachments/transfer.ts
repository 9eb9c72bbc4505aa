import type { MediaRequest } from '../../adapters/attachments/mediaClient';
import type { SyncScheduler } from '../sync/SyncScheduler';
import { getSyncStatus } from '../sync/syncStatus';
import type { AttachmentContext } from './attachmentContext';

const BASE_TIMEOUT_MS = 15_000;
/** 128 kbit/s. */
const MIN_BYTES_PER_MS = 16;

function calculateTransferTimeout(sizeBytes: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_MS);
}

/**
 * Runs `sendRequest` with a request that aborts on timeout, on `signal` and when the account
 * closes.
 */
export async function runTransfer<Result>(
  { getToken, stopSignal }: AttachmentContext,
  { mediaId, sizeBytes, signal }: { mediaId: string; sizeBytes: number; signal?: AbortSignal },
  sendRequest: (request: MediaRequest) => Promise<Result>,
): Promise<Result> {
  const signals = signal ? [signal, stopSignal] : [stopSignal];
  if (signals.some(({ aborted }) => aborted)) throw new Error(`Transfer of ${mediaId} was aborted`);

  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  const timer = setTimeout(abortTransfer, calculateTransferTimeout(sizeBytes));
  for (const source of signals) source.addEventListener('abort', abortTransfer);
  try {
    return await sendRequest({
      path: `/media/${encodeURIComponent(mediaId)}`,
      headers: { Authorization: `Bearer ${getToken()}` },
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
    for (const source of signals) source.removeEventListener('abort', abortTransfer);
  }
}

/** Why no transfer can succeed now, according to the latest record sync. */
export function findConnectionProblem(
  sync: SyncScheduler,
): 'offline' | 'sessionExpired' | undefined {
  const { isOffline, needsSignIn } = getSyncStatus(sync.store.getState(), []);
  if (isOffline) return 'offline';
  return needsSignIn ? 'sessionExpired' : undefined;
}

/**
 * A native transfer error does not tell whether the server is reachable, so a record sync checks.
 */
export async function diagnoseConnection(sync: SyncScheduler) {
  if (!findConnectionProblem(sync)) await sync.syncNow();
  return findConnectionProblem(sync);
}
