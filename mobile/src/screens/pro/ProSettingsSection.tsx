import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { MenuRow } from '../../components/MenuRow';
import { SectionHeader } from '../../components/SectionHeader';
import { openPaywall } from '../../stores/paywallStore';
import { useEntitlement } from './useEntitlement';
import { useRestorePurchase } from './useRestorePurchase';

export function ProSettingsSection() {
  const { t } = useTranslation();
  const { status, trialDaysLeft, isPurchasePending } = useEntitlement();
  const restore = useRestorePurchase();
  const statusText = t(`pro.status.${status}`, { count: trialDaysLeft });
  return (
    <>
      <SectionHeader title={t('pro.title')} />
      {status === 'pro' ? (
        <ListRow
          leading={<Avatar icon={BadgeCheck} tone="warning" />}
          title={statusText}
          subtitle={t('pro.ownedDetail')}
        />
      ) : (
        <MenuRow
          icon={LockOpen}
          label={t('pro.unlock')}
          description={isPurchasePending ? t('pro.pending') : statusText}
          onPress={() => openPaywall()}
        />
      )}
      <MenuRow
        icon={RotateCcw}
        label={t('pro.restore')}
        description={t(restore.isRunning ? 'pro.restoring' : 'pro.restoreHint')}
        isDisabled={restore.isRunning}
        onPress={restore.run}
      />
    </>
  );
}
