import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_WIDTH = 320;
const MIN_COMPACT_FONT_SCALE = 1.4;

/** True on a narrow phone or with large text, where decorative icons give their space to the words. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width <= MAX_COMPACT_WIDTH || fontScale >= MIN_COMPACT_FONT_SCALE;
}
