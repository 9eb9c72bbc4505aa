import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorRole } from '../theme';
import { Typography } from './Typography';

interface AmountRowProps {
  label: string;
  amount: string;
  color?: ColorRole;
  weight?: 'medium' | 'bold';
  isCompact?: boolean;
}

/** One line of a breakdown. */
export function AmountRow({
  label,
  amount,
  color = 'onSurfaceVariant',
  ...textProps
}: AmountRowProps) {
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={styles.row}>
      <Typography color={color} style={styles.label} {...textProps}>
        {label}
      </Typography>
      <Typography color={color} {...textProps}>
        {amount}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
