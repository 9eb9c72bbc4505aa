import { mapValues } from 'es-toolkit/object';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONT_FAMILIES } from './fonts';

export { TONES, type ColorRole, type Tone } from './colors';
export { FONT_ASSETS, FONT_FAMILIES } from './fonts';
export * from './metrics';

function getFontFamily(variant: string): string {
  if (variant.startsWith('label')) return FONT_FAMILIES.medium;
  return /^(display|headline|title)/.test(variant) ? FONT_FAMILIES.display : FONT_FAMILIES.regular;
}

const fonts = mapValues(MD3LightTheme.fonts, (font, variant) => ({
  ...font,
  fontFamily: getFontFamily(variant),
  fontWeight: '400' as const,
  letterSpacing: 0,
}));

function createTheme(baseTheme: MD3Theme, colors: typeof LIGHT_COLORS) {
  const elevation = {
    ...mapValues(baseTheme.colors.elevation, () => colors.overlay),
    level0: 'transparent',
  };
  return { ...baseTheme, fonts, colors: { ...baseTheme.colors, ...colors, elevation } };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useColors() {
  return useTheme<typeof LIGHT_THEME>().colors;
}
