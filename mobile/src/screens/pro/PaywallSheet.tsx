import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { PaywallHeading } from './PaywallHeading';
import { usePaywall } from './usePaywall';

const FEATURES = [
  { name: 'voice', icon: Mic },
  { name: 'summaries', icon: Share2 },
  { name: 'exports', icon: FolderArchive },
] as const;

export function PaywallSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { price, notice, isPurchasing, isRestoring, reloadPrice, purchasePro, restorePurchase } =
    usePaywall();
  return (
    <Sheet title={t('pro.title')} hasOwnHeading onClose={onClose}>
      <PaywallHeading />
      <View>
        {FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<Avatar icon={icon} />}
            title={t(`pro.feature.${name}`)}
            subtitle={t(`pro.featureDetail.${name}`)}
          />
        ))}
      </View>
      {notice && <Notice {...notice} />}
      {price.status === 'loaded' ? (
        <ActionButton
          label={t('pro.unlockWithPrice', { price: price.text })}
          isLoading={isPurchasing}
          onPress={purchasePro}
        />
      ) : (
        <ActionButton
          variant="tonal"
          icon={RefreshCw}
          label={t(price.status === 'loading' ? 'pro.loadingPrice' : 'common.tryAgain')}
          isLoading={price.status === 'loading'}
          isDisabled={price.status === 'loading'}
          onPress={reloadPrice}
        />
      )}
      <ActionButton
        variant="text"
        label={t('pro.restore')}
        isLoading={isRestoring}
        onPress={restorePurchase}
      />
    </Sheet>
  );
}
