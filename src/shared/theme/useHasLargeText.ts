import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.1;

/** True when the system text size is too large for a layout with side-by-side columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
