import { useEffect, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTables } from '../../hooks/useTables';
import { getFileStatus } from '../../services/attachments/fileStatus';
import {
  FileUnavailableError,
  type UnavailableReason,
} from '../../services/attachments/FileUnavailableError';

export interface DownloadState {
  fraction: number;
  failure?: UnavailableReason;
}

export const INITIAL_DOWNLOAD_STATE: DownloadState = { fraction: 0 };

/** Downloads the file of the attachment on screen, unless it is already on this phone. */
export function useDownload(attachmentId: string) {
  const { attachments, sync } = useAccount();
  const isNeeded = useTables((tables) => getFileStatus(tables, attachmentId) === 'remote');
  const remoteKey = useTables((tables) => tables.attachment.get(attachmentId)?.remoteKey);
  const [state, setState] = useState(INITIAL_DOWNLOAD_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isNeeded) return;
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (newState: DownloadState) => {
      if (!signal.aborted) setState(newState);
    };
    // The other phone may have uploaded the file since the latest sync.
    if (!remoteKey) void sync.syncNow();
    attachments
      .ensureLocalFile(attachmentId, {
        signal,
        onProgress: (fraction) => updateState({ fraction }),
      })
      .catch((error: unknown) => {
        const failure = error instanceof FileUnavailableError ? error.reason : 'failed';
        updateState({ fraction: 0, failure });
      });
    return () => {
      controller.abort();
      setState(INITIAL_DOWNLOAD_STATE);
    };
  }, [attachments, sync, attachmentId, isNeeded, remoteKey, retryCount]);

  const isWaitingForConnection = state.failure === 'offline' || state.failure === 'sessionExpired';
  useEffect(() => {
    if (!isWaitingForConnection) return;
    return sync.store.subscribe(({ isConnected, isSyncing, error }) => {
      if (isConnected && !isSyncing && !error) setRetryCount((count) => count + 1);
    });
  }, [sync, isWaitingForConnection]);

  const retry = useAsyncAction(async () => {
    await sync.syncNow();
    setRetryCount((count) => count + 1);
  });

  return { state, retryDownload: retry.run, isRetrying: retry.isRunning };
}
