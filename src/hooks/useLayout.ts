import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;
const MAX_REGULAR_FONT_SCALE = 1.3;

export function useLayout(): { isCompact: boolean; hasLargeText: boolean } {
  const { height, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale > MAX_REGULAR_FONT_SCALE;
  return { isCompact: height < MIN_REGULAR_HEIGHT || hasLargeText, hasLargeText };
}
