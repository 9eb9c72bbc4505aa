import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { RADIUS, SPACING, useColors } from '../../theme';
import { useEntitlement } from './useEntitlement';

/** On a shorter screen the icon would push the buttons out of view. */
const MIN_HEIGHT_FOR_ICON = 720;

export function PaywallHeading() {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatShortDate, formatTime } = useFormatters();
  const { status, trialEndsAt } = useEntitlement();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {height / fontScale >= MIN_HEIGHT_FOR_ICON && (
        <View style={[styles.icon, { backgroundColor: colors.tertiaryContainer }]}>
          <LockOpen size={36} color={colors.onTertiaryContainer} />
        </View>
      )}
      <Typography role="heading" variant="headlineMedium" isCompact>
        {t('pro.title')}
      </Typography>
      <Typography color="onSurfaceVariant" style={styles.centered}>
        {t('pro.tagline')}
      </Typography>
      <Typography color="tertiary" weight="medium" style={styles.centered}>
        {status === 'trial'
          ? t('pro.trialEndsAt', {
              date: formatShortDate(trialEndsAt),
              time: formatTime(trialEndsAt),
            })
          : t('pro.trialEnded')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  icon: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
  },
  centered: { textAlign: 'center' },
});
