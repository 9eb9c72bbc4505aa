import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET, useColors, type ColorRole } from '../theme';

interface IconActionProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconAction({
  icon: Icon,
  label,
  onPress,
  color = 'primary',
  isFilled,
  isDisabled,
}: IconActionProps) {
  const colors = useColors();
  return (
    <IconButton
      icon={(iconProps) => <Icon size={iconProps.size} color={iconProps.color} />}
      iconColor={isFilled ? colors.onPrimaryContainer : colors[color]}
      containerColor={isFilled ? colors.primaryContainer : undefined}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
