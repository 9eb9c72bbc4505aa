import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { SPACING } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A string is set as an amount. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox for screen readers. */
  isChecked?: boolean;
}

export function ListRow({ title, subtitle, leading, trailing, onPress, isChecked }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const amount = typeof trailing === 'string' && (
    <Typography
      variant="bodyLarge"
      weight="bold"
      isCompact={!isLargeText}
      style={!isLargeText && styles.trailingAmount}
    >
      {trailing}
    </Typography>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Typography variant="bodyLarge" weight="medium" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
        {typeof subtitle !== 'string'
          ? subtitle
          : subtitle !== '' && (
              <Typography color="onSurfaceVariant" numberOfLines={2}>
                {subtitle}
              </Typography>
            )}
        {isLargeText && amount}
      </View>
      {amount ? !isLargeText && amount : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  title: { lineHeight: 21 },
  trailingAmount: { maxWidth: '45%' },
});
