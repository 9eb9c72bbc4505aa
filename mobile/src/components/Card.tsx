import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useColors } from '../theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
});
