import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  type ColorName,
} from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  spokenLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** In a header or footer, where text scales less. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'dangerText',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  spokenLabel,
  isDisabled = false,
  isBusy = false,
  isPinned = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useTheme();
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon glyph={icon} color={color} />
      )}
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={isPinned ? MAX_FONT_SCALE.pinned : MAX_FONT_SCALE.text}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentMuted },
  plain: { paddingHorizontal: SPACING.sm },
  danger: { backgroundColor: colors.dangerMuted },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
