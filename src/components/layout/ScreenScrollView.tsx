import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { useContentPadding } from '../../hooks/useContentPadding';

/** Room between the focused input and the keyboard, for the input's error. */
const KEYBOARD_CLEARANCE = 56;

/** The scrolling body of a screen. It keeps the focused input above the keyboard. */
export function ScreenScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      // A screen with no control in it can then still be scrolled from a hardware keyboard.
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
      style={styles.scrollView}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
});
