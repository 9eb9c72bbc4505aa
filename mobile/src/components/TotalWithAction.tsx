import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../theme';
import { Typography } from './Typography';

/** Amounts longer than this, such as "€123,456.00", are set smaller to fit beside a button. */
const LONG_AMOUNT_LENGTH = 10;

interface TotalWithActionProps {
  caption: string;
  amount: string;
  hasDivider?: boolean;
  testID?: string;
  /** The buttons. */
  children?: ReactNode;
}

/** The closing line of a form: a live amount beside the button that confirms it. */
export function TotalWithAction({
  caption,
  amount,
  hasDivider,
  testID,
  children,
}: TotalWithActionProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.row, hasDivider && styles.dividedRow, { borderColor: colors.outlineVariant }]}
    >
      <View accessible style={styles.total}>
        <Typography variant="bodySmall" color="onSurfaceVariant" isCompact>
          {caption}
        </Typography>
        <Typography
          variant="headlineMedium"
          isCompact
          testID={testID}
          style={amount.length > LONG_AMOUNT_LENGTH && styles.longAmount}
        >
          {amount}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dividedRow: { borderTopWidth: 1, paddingTop: SPACING.sm },
  total: { flex: 1 },
  longAmount: { fontSize: 20 },
});
