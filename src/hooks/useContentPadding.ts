import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';

/** The padding of scrolling content: the screen's margins, and room to scroll clear of the home bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg };
}
