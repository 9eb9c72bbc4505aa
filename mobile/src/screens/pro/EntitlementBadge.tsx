import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { openPaywall } from '../../stores/paywallStore';
import { COMPACT_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET, useColors } from '../../theme';
import { useEntitlement } from './useEntitlement';

/** A narrower header cannot hold one line of the trial's text beside the longest sync badge. */
const MIN_WIDTH_FOR_ONE_LINE = 390;

export function EntitlementBadge() {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const { status, trialDaysLeft: count } = useEntitlement();
  const label = t(`pro.badge.${status}`, { count });
  const accessibilityLabel = t(`pro.status.${status}`, { count });

  if (status === 'pro') {
    return (
      <Pill
        icon={BadgeCheck}
        tone="primary"
        label={label}
        accessibilityLabel={accessibilityLabel}
        onPress={() => router.navigate('/settings')}
      />
    );
  }
  if (width / fontScale >= MIN_WIDTH_FOR_ONE_LINE) {
    return (
      <Pill
        tone="warning"
        label={label}
        accessibilityLabel={accessibilityLabel}
        onPress={() => openPaywall()}
      />
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => openPaywall()} style={styles.button}>
      <View style={[styles.badge, { backgroundColor: colors.tertiaryContainer }]}>
        <Typography
          variant="labelMedium"
          color="onTertiaryContainer"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {t(`pro.narrowBadge.${status}`, { count })}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  badge: { paddingHorizontal: 14, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  text: { lineHeight: 14, textAlign: 'center' },
});
