import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { describeError } from '../../i18n/describeError';
import { ApiError } from '../../services/api/ApiError';
import type { SyncStatus } from '../../services/sync/syncStatus';
import type { Tone } from '../../theme';

const APPEARANCES: Record<SyncStatus['state'], { icon: LucideIcon; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'neutral' },
  syncing: { icon: RefreshCw, tone: 'neutral' },
  pending: { icon: CloudUpload, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
  error: { icon: CloudAlert, tone: 'error' },
};

export function getSyncAppearance({ state, isOffline }: SyncStatus) {
  return state === 'pending' && isOffline
    ? { ...APPEARANCES.pending, icon: CloudOff }
    : APPEARANCES[state];
}

export function getSyncHeadline(status: SyncStatus, t: TFunction): string {
  return t(`cloud.state.${status.state}`, { count: status.pendingCount });
}

function describeSyncError({ needsSignIn, error, blockedCount }: SyncStatus, t: TFunction): string {
  if (needsSignIn) return t('cloud.detail.sessionExpired');
  if (error instanceof ApiError) return t('cloud.detail.refused', { message: error.message });
  return error === undefined
    ? t('cloud.detail.blocked', { count: blockedCount })
    : describeError(error);
}

export function getSyncDetail(status: SyncStatus, t: TFunction): string {
  if (status.state === 'error') return describeSyncError(status, t);
  if (status.state === 'pending' && status.isOffline) return t('cloud.detail.pendingOffline');
  return t(`cloud.detail.${status.state}`);
}
