import { partition } from 'es-toolkit/array';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomBar } from '../../components/BottomBar';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { useAccount } from '../../hooks/useAccount';
import { useTables } from '../../hooks/useTables';
import { isChangeBlocked, listPendingChanges } from '../../services/sync/pendingChanges';
import { SignInAgainSheet } from '../account/SignInAgainSheet';
import { PendingChangeRow } from './PendingChangeRow';
import { RestoreProgress } from './RestoreProgress';
import { SyncStatusCard } from './SyncStatusCard';
import { useSyncStatus } from './useSyncStatus';

export function CloudScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const status = useSyncStatus();
  const pendingChanges = useTables(listPendingChanges);
  const [isSignInOpen, setIsSignInOpen] = useState(false);

  const sections = useMemo(() => {
    const [blockedChanges, waitingChanges] = partition(pendingChanges, isChangeBlocked);
    return [
      { id: 'blocked', title: t('cloud.needsAttention'), items: blockedChanges },
      { id: 'waiting', title: t('cloud.waiting'), items: waitingChanges },
    ];
  }, [pendingChanges, t]);

  return (
    <Screen title={t('cloud.title')}>
      <SectionedList
        sections={sections}
        renderItem={(change) => <PendingChangeRow change={change} />}
        syncsOnPull
        header={
          <>
            <SyncStatusCard status={status} />
            <RestoreProgress />
          </>
        }
      />
      <BottomBar>
        {status.needsSignIn ? (
          <ActionButton
            icon={LogIn}
            label={t('account.signInAgain')}
            onPress={() => setIsSignInOpen(true)}
          />
        ) : (
          <ActionButton
            icon={RefreshCw}
            label={t('cloud.syncNow')}
            isLoading={status.state === 'syncing'}
            onPress={() => void sync.syncNow()}
          />
        )}
      </BottomBar>
      {isSignInOpen && <SignInAgainSheet onClose={() => setIsSignInOpen(false)} />}
    </Screen>
  );
}
