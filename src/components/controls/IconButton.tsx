import { RADIUS, TOUCH_TARGET, type ColorName } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconGlyph } from '../Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'primary' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const color: ColorName = variant === 'primary' ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} color={color} size={variant === 'plain' ? 20 : 22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  plain: {},
  disabled: { opacity: 0.3 },
}));
