import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../theme';
import { Avatar } from './Avatar';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** Actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'neutral', children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} tone={tone} size={64} />
      <Typography variant="titleMedium" style={styles.text}>
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="onSurfaceVariant" style={styles.text}>
          {message}
        </Typography>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  text: { textAlign: 'center' },
});
