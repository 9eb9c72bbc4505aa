import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { RADIUS, SPACING, TONES, TOUCH_TARGET, useColors, type Tone } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  tone = 'neutral',
  icon: Icon = tone === 'error' ? CircleAlert : Info,
  action,
}: NoticeProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        isLargeText && styles.wrapping,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon size={18} color={colors[foreground]} />
      <Typography color={foreground} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, isLargeText && styles.actionOnOwnLine]}
        >
          <Typography weight="bold" color={foreground} isCompact>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionOnOwnLine: { width: '100%', alignItems: 'flex-end' },
});
