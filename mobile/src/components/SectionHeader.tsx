import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { SPACING, useColors } from '../theme';
import { Typography } from './Typography';

interface SectionHeaderProps {
  title: string;
  amount?: string;
  /** Gives the header the screen's background, to cover the rows that scroll beneath it. */
  isSticky?: boolean;
  /** Actions at the end of the line. */
  children?: ReactNode;
}

export function SectionHeader({ title, amount, isSticky, children }: SectionHeaderProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.header,
        !children && styles.textOnly,
        (amount === undefined || isLargeText) && styles.wrapping,
        isSticky && { backgroundColor: colors.surface },
      ]}
    >
      <Typography
        role="heading"
        variant="titleMedium"
        color="primary"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Typography>
      {amount !== undefined && (
        <Typography variant="titleMedium" color="primary" isCompact style={styles.amount}>
          {amount}
        </Typography>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm, minHeight: 40 },
  textOnly: { paddingTop: SPACING.md },
  wrapping: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  amount: { flexShrink: 0 },
  actions: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
});
