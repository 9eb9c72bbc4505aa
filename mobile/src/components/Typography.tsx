import type { ComponentProps } from 'react';
import { Text } from 'react-native-paper';
import { COMPACT_FONT_SCALE, FONT_FAMILIES, useColors, type ColorRole } from '../theme';

const MAX_FONT_SCALE = 2;
/** Headings start large, and at twice their size a single word is wider than the screen. */
const MAX_HEADING_FONT_SCALE = 1.5;

type TypographyProps = ComponentProps<typeof Text> & {
  color?: ColorRole;
  weight?: 'medium' | 'bold';
  /** One line that shrinks to fit, for text in a frame that cannot grow. */
  isCompact?: boolean;
};

const COMPACT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

export function Typography({
  variant = 'bodyMedium',
  color = 'onSurface',
  weight,
  isCompact,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={
        /^(body|label)/.test(variant) ? MAX_FONT_SCALE : MAX_HEADING_FONT_SCALE
      }
      style={[{ color: colors[color] }, weight && { fontFamily: FONT_FAMILIES[weight] }, style]}
      {...(isCompact && COMPACT_PROPS)}
      {...textProps}
    />
  );
}
