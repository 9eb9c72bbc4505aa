import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { RADIUS, SPACING, useColors } from '../../theme';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button with its label below its icon, for a `TileRow`. */
export function ActionTile({
  icon: Icon,
  label,
  accessibilityLabel = label,
  isPrimary,
  isDisabled,
  onPress,
}: ActionTileProps) {
  const colors = useColors();
  const foreground = isPrimary ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { backgroundColor: isPrimary ? colors.primary : colors.card },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={isPrimary ? colors.onPrimary : colors.primary} />
      <Typography variant="labelMedium" color={foreground} isCompact>
        {label}
      </Typography>
    </Touchable>
  );
}

export function TileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 68,
    borderRadius: RADIUS.field,
  },
  disabled: { opacity: 0.5 },
});
