import { ApiError } from '../api/ApiError';
import { isChangeBlocked, type PendingChange } from './pendingChanges';
import type { SyncActivity } from './SyncScheduler';

export interface SyncStatus {
  state: 'synced' | 'syncing' | 'pending' | 'offline' | 'error';
  pendingCount: number;
  blockedCount: number;
  isOffline: boolean;
  needsSignIn: boolean;
  /** Why the latest run failed, unless the server was merely unreachable. */
  error?: unknown;
}

function selectState(isSyncing: boolean, status: Omit<SyncStatus, 'state'>): SyncStatus['state'] {
  if (isSyncing) return 'syncing';
  if (!status.isOffline && (status.error !== undefined || status.blockedCount > 0)) return 'error';
  if (status.pendingCount > 0) return 'pending';
  return status.isOffline ? 'offline' : 'synced';
}

export function getSyncStatus(
  { isSyncing, isConnected, error }: SyncActivity,
  pendingChanges: readonly PendingChange[],
): SyncStatus {
  const errorCode = error instanceof ApiError ? error.code : undefined;
  const status = {
    pendingCount: pendingChanges.length,
    blockedCount: pendingChanges.filter(isChangeBlocked).length,
    isOffline: !isConnected || errorCode === 'unreachable',
    needsSignIn: errorCode === 'sessionExpired',
    error: errorCode === 'unreachable' ? undefined : error,
  };
  return { ...status, state: selectState(isSyncing && isConnected, status) };
}
