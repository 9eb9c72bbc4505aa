import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useColors } from '../theme';

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.xxl } });
