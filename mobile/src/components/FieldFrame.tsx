import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE, RADIUS, SPACING, useColors, type ColorRole } from '../theme';
import { Typography } from './Typography';

export const FIELD_HEIGHT = 52;
/** The space above a field's box that its label overlaps. */
export const FIELD_LABEL_OFFSET = SPACING.sm;

export const IsInFieldRowContext = createContext(false);

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The box, label and message that text and select fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  style,
  children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }) {
  const colors = useColors();
  const isInFieldRow = use(IsInFieldRowContext);
  const focusColor: ColorRole | undefined = isFocused ? 'primary' : undefined;
  const accentColor = error ? 'error' : focusColor;
  return (
    <View style={[styles.field, isInFieldRow && styles.fieldInRow, style]}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: colors[accentColor ?? 'outlineVariant'] },
          accentColor && styles.accentedBox,
        ]}
      >
        {children}
      </View>
      <View aria-hidden style={styles.label}>
        <View style={[styles.borderGap, { backgroundColor: colors.card }]} />
        <Typography
          variant="bodySmall"
          color={accentColor ?? 'onSurfaceVariant'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Typography>
      </View>
      {!isInFieldRow && <FieldMessage error={error} hint={hint} />}
    </View>
  );
}

export function FieldMessage({ error, hint }: Pick<FieldFrameProps, 'error' | 'hint'>) {
  if (!error && !hint) return null;
  return (
    <Typography
      role={error ? 'alert' : undefined}
      aria-live="polite"
      color={error ? 'error' : 'onSurfaceVariant'}
      style={styles.message}
    >
      {error ?? hint}
    </Typography>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: FIELD_LABEL_OFFSET },
  fieldInRow: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  accentedBox: { padding: 0, borderWidth: 2 },
  label: {
    position: 'absolute',
    top: 0,
    left: SPACING.md,
    maxWidth: '85%',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  borderGap: { position: 'absolute', top: FIELD_LABEL_OFFSET, left: 0, right: 0, height: 2 },
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs, fontSize: 13, lineHeight: 18 },
});
