import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { getSyncAppearance, getSyncHeadline } from './syncStatusAppearance';
import { useSyncStatus } from './useSyncStatus';

export function SyncBadge() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  // Unlike other errors, an expired session does not clear by itself, so the badge names the action.
  const isSignInRequired = status.needsSignIn && status.state === 'error';
  return (
    <Pill
      {...getSyncAppearance(status)}
      label={t(`cloud.badge.${isSignInRequired ? 'signIn' : status.state}`, {
        pendingCount: status.pendingCount,
      })}
      accessibilityLabel={isSignInRequired ? t('account.signInAgain') : getSyncHeadline(status, t)}
      onPress={() => router.navigate('/cloud')}
    />
  );
}
