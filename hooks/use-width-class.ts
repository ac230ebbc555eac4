import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 280;

/**
 * Classifies the window's width divided by the font scale. `isNarrow` holds on the smallest phones and with enlarged
 * text. `isLargeText` holds from a font scale of about 1.4 at 390 points, and implies `isNarrow`.
 */
export function useWidthClass(): { isNarrow: boolean; isLargeText: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isLargeText: width / fontScale < MIN_NARROW_WIDTH };
}
