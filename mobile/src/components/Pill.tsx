import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import {
  COMPACT_FONT_SCALE,
  RADIUS,
  SPACING,
  TONES,
  TOUCH_TARGET,
  useColors,
  type Tone,
} from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PillProps {
  label: string;
  /** Follows the label, and stays whole when the label is cut short. */
  detail?: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Fills the pill. Without a tone it is outlined, unless it is selected. */
  tone?: Tone;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

/** A chip: a suggestion, a filter, a small action or a status badge. */
export function Pill({
  label,
  detail,
  onPress,
  icon: Icon,
  isSelected,
  tone = isSelected ? 'neutral' : undefined,
  accessibilityLabel = detail ? `${label} · ${detail}` : label,
}: PillProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  // A badge sits in a header, where large text needs the room of its icon.
  const showsIcon = !(isLargeText && tone);
  const foreground = tone ? TONES[tone].foreground : 'onSurface';
  const backgroundColor = tone && colors[TONES[tone].background];
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      style={styles.touchArea}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor, borderColor: backgroundColor ?? colors.outlineVariant },
        ]}
      >
        {Icon && showsIcon && <Icon size={16} color={colors[foreground]} />}
        <Typography
          variant="labelLarge"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Typography>
        {detail !== undefined && (
          <Typography variant="labelLarge" color={foreground} isCompact style={styles.detail}>
            · {detail}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

/** One line of pills that scrolls sideways, out to the edges of a padded screen or sheet. */
export function PillRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 280,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: 140 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
  },
});
