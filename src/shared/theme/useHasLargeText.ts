import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.1;
const EXTRA_LARGE_FONT_SCALE = 1.4;

/** True when the system text size is too large for a layout with side-by-side columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** True when the system text size also leaves no width for an icon beside the text. */
export function useHasExtraLargeText(): boolean {
  return useWindowDimensions().fontScale > EXTRA_LARGE_FONT_SCALE;
}
