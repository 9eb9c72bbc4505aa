import { SUPPORTED_CURRENCIES, type Currency } from '@mastrino/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettings } from '../../hooks/useTables';
import { saveSettings } from '../../services/settings';
import { useColors } from '../../theme';

export function CurrencySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { database } = useAccount();
  const settings = useSettings();
  const selection = useAsyncAction(async (currency: Currency) => {
    await saveSettings(database, { baseline: settings, edited: { ...settings, currency } });
    onClose();
  });

  return (
    <Sheet title={t('settings.currency')} onClose={onClose}>
      <Notice tone="warning" message={t('settings.currencyHint')} />
      <View>
        {SUPPORTED_CURRENCIES.map((currency) => (
          <ListRow
            key={currency}
            leading={<Avatar text={currency} tone="neutral" size={44} />}
            title={t(`settings.currencyName.${currency}`)}
            isChecked={currency === settings.currency}
            trailing={currency === settings.currency && <Check size={22} color={colors.primary} />}
            onPress={() => selection.run(currency)}
          />
        ))}
      </View>
    </Sheet>
  );
}
