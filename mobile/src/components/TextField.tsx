import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, SPACING, TOUCH_TARGET, useColors } from '../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Typography } from './Typography';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet supplies its own input component, which tells it to rise above the keyboard. */
export const InputComponentContext = createContext<ComponentType<InputProps>>(TextInput);

export interface TextFieldProps extends FieldFrameProps, Omit<InputProps, 'style'> {
  /** A unit, or a button. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  style,
  suffix,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const Input = use(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, isFocused, style }}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.5}
        // Android also selects the text when a focused input is resized, and the next key erases it.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.onSurface },
          suffix !== undefined && styles.inputBeforeSuffix,
          inputProps.multiline && styles.multilineInput,
        ]}
        {...inputProps}
      />
      {typeof suffix === 'string' ? (
        <Typography color="onSurfaceVariant" isCompact style={styles.unit}>
          {suffix}
        </Typography>
      ) : (
        suffix
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: 14,
    paddingRight: 14,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  inputBeforeSuffix: { paddingRight: SPACING.xs },
  multilineInput: {
    minHeight: 72,
    maxHeight: 160,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: SPACING.md },
});
