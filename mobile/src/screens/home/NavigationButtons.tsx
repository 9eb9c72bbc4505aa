import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING, TOUCH_TARGET, useColors } from '../../theme';

const DESTINATIONS = [
  { href: '/clients', icon: Users, feature: 'clients' },
  { href: '/price-list', icon: Tags, feature: 'priceList' },
  { href: '/summaries', icon: FileText, feature: 'summaries' },
  { href: '/archive', icon: Archive, feature: 'archive' },
  { href: '/cloud', icon: Cloud, feature: 'cloud' },
  { href: '/settings', icon: Settings, feature: 'settings' },
] as const;

export const NavigationButtons = memo(function NavigationButtons() {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {DESTINATIONS.map(({ href, icon: Icon, feature }) => (
        <Touchable
          key={href}
          onPress={() => router.navigate(href)}
          style={[styles.button, isLargeText && styles.wideButton]}
        >
          <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
            <Icon size={22} color={colors.onPrimaryContainer} />
          </View>
          <Typography variant="labelSmall" isCompact>
            {t(`${feature}.title`)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginTop: SPACING.xs,
    marginHorizontal: -SPACING.sm,
  },
  button: { flexGrow: 1, minWidth: '15%', alignItems: 'center', gap: SPACING.xs },
  wideButton: { minWidth: '33%' },
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
});
