import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, useColors, type Tone } from '../theme';
import { Typography } from './Typography';

interface AvatarProps {
  icon?: LucideIcon;
  text?: string;
  tone?: Tone;
  size?: number;
}

/** A tinted circle that holds an icon, initials or a day number. */
export const Avatar = memo(function Avatar({
  icon: Icon,
  text,
  tone = 'primary',
  size = 40,
}: AvatarProps) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] },
      ]}
    >
      {Icon ? (
        <Icon size={size / 2} color={colors[foreground]} />
      ) : (
        <Typography variant="titleSmall" color={foreground} isCompact>
          {text}
        </Typography>
      )}
    </View>
  );
});

export function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
