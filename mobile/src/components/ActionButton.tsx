import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { COMPACT_FONT_SCALE, RADIUS, TOUCH_TARGET, useColors } from '../theme';

const PAPER_MODES = { primary: 'contained', tonal: 'contained-tonal', text: 'text' } as const;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof PAPER_MODES;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isDestructive,
  isLoading,
  isDisabled,
  style,
}: ActionButtonProps) {
  const colors = useColors();
  return (
    <Button
      mode={PAPER_MODES[variant]}
      theme={
        isDestructive ? { colors: { primary: colors.error, onPrimary: colors.onError } } : undefined
      }
      icon={Icon && (({ color }) => <Icon size={20} color={color} />)}
      loading={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      accessibilityLabel={label}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={variant === 'text' ? styles.textContent : styles.content}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  content: { minHeight: 52 },
  textContent: { minHeight: TOUCH_TARGET },
  label: { fontSize: 16 },
});
