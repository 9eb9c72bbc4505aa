import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Avatar, getInitials } from './Avatar';
import { Typography } from './Typography';

/** The first line of a card about a client. `children` go at its end. */
export function ClientHeading({
  name,
  subtitle,
  children,
}: {
  name: string;
  subtitle: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.row}>
      <Avatar text={getInitials(name)} />
      <View style={styles.texts}>
        <Typography role="heading" variant="titleLarge" numberOfLines={3} style={styles.name}>
          {name}
        </Typography>
        <Typography color="onSurfaceVariant">{subtitle}</Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  name: { fontSize: 20, lineHeight: 26 },
});
