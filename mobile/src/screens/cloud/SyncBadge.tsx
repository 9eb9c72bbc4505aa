import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { getSyncAppearance, getSyncHeadline } from './syncStatusAppearance';
import { useSyncStatus } from './useSyncStatus';

export function SyncBadge() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  return (
    <Pill
      {...getSyncAppearance(status)}
      label={t(`cloud.badge.${status.state}`, { pendingCount: status.pendingCount })}
      accessibilityLabel={getSyncHeadline(status, t)}
      onPress={() => router.navigate('/cloud')}
    />
  );
}
