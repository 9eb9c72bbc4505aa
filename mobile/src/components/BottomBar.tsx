import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, useColors } from '../theme';

/** The panel at the bottom of a screen that holds its main action. */
export function BottomBar(viewProps: Omit<ViewProps, 'style'>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.md },
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.1)',
  },
});
