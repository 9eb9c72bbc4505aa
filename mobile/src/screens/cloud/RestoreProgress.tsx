import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { useHasCompletedFirstSync, useTables } from '../../hooks/useTables';
import { listActiveRecords } from '../../stores/selectors';
import { useSyncStatus } from './useSyncStatus';

/** Shown until the first sync on this device has ended. */
export function RestoreProgress() {
  const isRestored = useHasCompletedFirstSync();
  return isRestored ? null : <RestoreProgressCard />;
}

function RestoreProgressCard() {
  const { t } = useTranslation();
  const isSyncing = useSyncStatus().state === 'syncing';
  const jobCount = useTables((tables) => listActiveRecords(tables.job).length);
  return (
    <Card aria-live="polite">
      <Typography variant="titleMedium">
        {t(isSyncing ? 'cloud.restoring' : 'cloud.restorePaused')}
      </Typography>
      {isSyncing && (
        <View>
          <ProgressBar indeterminate aria-label={t('cloud.restoring')} />
        </View>
      )}
      <Typography color="onSurfaceVariant">
        {t('cloud.restoredJobs', { count: jobCount })}{' '}
        {t(isSyncing ? 'cloud.restoringHint' : 'cloud.restorePausedHint')}
      </Typography>
    </Card>
  );
}
