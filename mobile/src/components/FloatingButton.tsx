import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE, SPACING, useColors } from '../theme';

/** A list screen's "add" action. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <FAB
      icon={renderPlusIcon}
      label={label}
      onPress={() => onPress()}
      color={colors.onPrimary}
      labelMaxFontSizeMultiplier={COMPACT_FONT_SCALE}
      theme={LARGE_LABEL_THEME}
      style={[
        styles.button,
        { backgroundColor: colors.primary, bottom: insets.bottom + SPACING.lg },
      ]}
    />
  );
}

function renderPlusIcon({ size, color }: { size: number; color: string }) {
  return <Plus size={size} color={color} />;
}

const LARGE_LABEL_THEME = { fonts: { labelLarge: { fontSize: 16 } } };

const styles = StyleSheet.create({ button: { position: 'absolute', right: SPACING.lg } });
