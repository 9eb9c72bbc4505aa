import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useTables } from '../../hooks/useTables';
import { listPendingChanges } from '../../services/sync/pendingChanges';
import { getSyncStatus, type SyncStatus } from '../../services/sync/syncStatus';

export function useSyncStatus(): SyncStatus {
  return getSyncStatus(useStore(useAccount().sync.store), useTables(listPendingChanges));
}
