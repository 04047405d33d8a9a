import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;
const MIN_REGULAR_WIDTH = 360;
const MAX_REGULAR_FONT_SCALE = 1.3;

export function useLayout(): { isCompact: boolean; hasLargeText: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale > MAX_REGULAR_FONT_SCALE;
  const isSmallWindow = width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
  return { isCompact: isSmallWindow || hasLargeText, hasLargeText };
}
