import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasCompletedFirstSync, useSettings } from '../../hooks/useTables';
import { describePricePerUnit } from '../../i18n/describeLines';
import { SPACING } from '../../theme';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { ProSettingsSection } from '../pro/ProSettingsSection';
import { CurrencySheet } from './CurrencySheet';
import { PricingDefaultsSheet } from './PricingDefaultsSheet';
import { useSignOut } from './useSignOut';

export function SettingsScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const insets = useSafeAreaInsets();
  const settings = useSettings();
  const { email } = useAccount().session;
  const isEditable = useHasCompletedFirstSync();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'pricing' | 'currency' | 'deleteAccount'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Screen title={t('settings.title')}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <SectionHeader title={t('settings.work')} />
        {!isEditable && <Notice tone="warning" message={t('settings.lockedUntilFirstSync')} />}
        <MenuRow
          icon={Clock}
          label={t('settings.pricing')}
          description={t('settings.pricingSummary', {
            rate: settings.defaultRateCents
              ? describePricePerUnit(settings.defaultRateCents, 'h', formatters)
              : t('settings.noRate'),
            markup: formatters.formatPercent(settings.defaultMarkupPct),
          })}
          isDisabled={!isEditable}
          onPress={() => setOpenSheet('pricing')}
        />
        <MenuRow
          icon={Coins}
          label={t('settings.currency')}
          description={t(`settings.currencyName.${settings.currency}`)}
          isDisabled={!isEditable}
          onPress={() => setOpenSheet('currency')}
        />
        <MenuRow
          icon={Building}
          label={t('settings.business')}
          description={settings.name ?? t('settings.businessHint')}
          isDisabled={!isEditable}
          onPress={() => router.navigate('/settings/business')}
        />

        <ProSettingsSection />

        <SectionHeader title={t('cloud.account')} />
        <MenuRow icon={LogOut} label={t('account.signOut')} description={email} onPress={signOut} />
        <MenuRow
          icon={Trash}
          label={t('account.delete')}
          description={t('account.deleteHint')}
          isDestructive
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ScrollView>
      {openSheet === 'pricing' && <PricingDefaultsSheet onClose={closeSheet} />}
      {openSheet === 'currency' && <CurrencySheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
