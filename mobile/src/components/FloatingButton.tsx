import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE, SPACING, useColors } from '../theme';

/**
 * A list screen's "add" action. It stays above the keyboard, for adding what a search did not find.
 */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.button, { bottom: insets.bottom + SPACING.lg }]}
    >
      <FAB
        icon={renderPlusIcon}
        label={label}
        onPress={() => onPress()}
        color={colors.onPrimary}
        labelMaxFontSizeMultiplier={COMPACT_FONT_SCALE}
        theme={LARGE_LABEL_THEME}
        style={{ backgroundColor: colors.primary }}
      />
    </KeyboardStickyView>
  );
}

function renderPlusIcon({ size, color }: { size: number; color: string }) {
  return <Plus size={size} color={color} />;
}

const LARGE_LABEL_THEME = { fonts: { labelLarge: { fontSize: 16 } } };

const styles = StyleSheet.create({ button: { position: 'absolute', right: SPACING.lg } });
