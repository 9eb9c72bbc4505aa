import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, useColors } from '../theme';
import { FIELD_HEIGHT, FIELD_LABEL_OFFSET } from './FieldFrame';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Lines up with a field. Paper's segmented buttons are too low for a glove and too wide to share a
 * row.
 */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const borderColor = colors.outlineVariant;
  return (
    <View role="radiogroup" style={[styles.group, { borderColor }, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: 1, borderColor },
              isSelected && { backgroundColor: colors.secondaryContainer },
            ]}
          >
            <Typography
              variant="labelLarge"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'onSecondaryContainer' : 'onSurface'}
              isCompact
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    height: FIELD_HEIGHT,
    marginTop: FIELD_LABEL_OFFSET,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
