import { View } from 'react-native';

import {
  MAX_FONT_SCALE,
  RADIUS,
  RAISED_SHADOW,
  SPACING,
  TOUCH_TARGET,
} from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../Text';

interface ToastBarProps {
  message: string;
  onUndo?(): void;
}

export function ToastBar({ message, onUndo }: ToastBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Text color="toastText" maxFontSizeMultiplier={MAX_FONT_SCALE.display} style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={onUndo} style={styles.undo}>
          <Text
            variant="bodyStrong"
            color="toastAction"
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.toastBackground,
    boxShadow: RAISED_SHADOW,
    flexDirection: 'row',
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  undo: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, justifyContent: 'center' },
}));
