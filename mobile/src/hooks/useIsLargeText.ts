import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_PER_FONT_SCALE = 300;

/** Whether the system's text size leaves the screen too narrow for texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
