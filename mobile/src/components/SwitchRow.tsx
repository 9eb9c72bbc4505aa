import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING, TOUCH_TARGET } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Typography variant="bodyLarge" style={styles.label}>
        {label}
      </Typography>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: TOUCH_TARGET },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
