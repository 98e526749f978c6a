import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SCRIM_COLOR, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from '../Text';

interface DialogProps {
  title: string;
  message: string;
  /** Runs on Android's Back and on the screen reader's escape gesture. */
  onDismiss(): void;
  /** The buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <View onAccessibilityEscape={onDismiss} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="figure">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            <View style={styles.buttons}>{children}</View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, padding: SPACING.xl, backgroundColor: SCRIM_COLOR, justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    alignSelf: 'center',
  },
  content: { padding: SPACING.xl, gap: SPACING.sm },
  buttons: { marginTop: SPACING.md, gap: SPACING.sm },
}));
