import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Typography } from './Typography';

/** A label and its value, which can be copied. A long value moves below the label. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Typography color="onSurfaceVariant">{label}</Typography>
      <Typography weight="medium" selectable style={styles.value}>
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
});
