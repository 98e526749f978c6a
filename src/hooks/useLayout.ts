import { useWindowDimensions } from 'react-native';

import { SPACING } from '../constants/theme';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.25;

export interface Layout {
  /** The width inside the screen's margins. */
  contentWidth: number;
  /** The window's width divided by the text scale: the room there is for text. */
  scaledWidth: number;
  isLargeText: boolean;
  /** A narrow phone or large text: what stands side by side is stacked instead. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = fontScale > LARGE_FONT_SCALE;
  const scaledWidth = width / fontScale;
  return {
    contentWidth: width - 2 * SPACING.lg,
    scaledWidth,
    isLargeText,
    isCompact: isLargeText || scaledWidth < NARROW_WIDTH,
  };
}
