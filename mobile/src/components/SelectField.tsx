import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { COMPACT_FONT_SCALE, SPACING, TOUCH_TARGET, useColors } from '../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SelectFieldProps extends FieldFrameProps {
  value: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  isReadOnly?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder = '',
  icon: Icon = ChevronDown,
  isReadOnly,
  onPress,
  ...frameProps
}: SelectFieldProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${value ?? placeholder}`}
        disabled={isReadOnly}
        onPress={() => onPress()}
        style={styles.button}
      >
        <Typography
          variant="bodyLarge"
          color={value ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value ?? placeholder}
        </Typography>
        {!isReadOnly && !isLargeText && <Icon size={20} color={colors.onSurface} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET,
    paddingLeft: 14,
    paddingRight: 10,
  },
  value: { flex: 1 },
});
