import { DARK_COLORS, LIGHT_COLORS, TONES, type ColorRole } from './colors';

const TEXT_ROLES: ColorRole[] = ['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'error'];
const BACKGROUND_ROLES: ColorRole[] = ['surface', 'header', 'card', 'overlay'];
const COLOR_PAIRS: { foreground: ColorRole; background: ColorRole }[] = [
  ...TEXT_ROLES.flatMap((foreground) =>
    BACKGROUND_ROLES.map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onError', background: 'error' },
  { foreground: 'inverseOnSurface', background: 'inverseSurface' },
];

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('all text of the %s theme has a contrast of at least 4.5', (_name, colors) => {
  const lowContrastPairs = COLOR_PAIRS.filter(({ foreground, background }) => {
    const luminances = [colors[foreground], colors[background]].map(
      (color) => getLuminance(color) + 0.05,
    );
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(lowContrastPairs).toEqual([]);
});
