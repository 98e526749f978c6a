import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
  icon?: IconGlyph;
  spokenLabel?: string;
}

/** A checked radio is solid and a checked checkbox is tinted. The target is taller than the pill. */
export function Chip({ label, role, isChecked, onPress, icon, spokenLabel }: ChipProps) {
  const styles = useStyles();
  const checkedColor = role === 'radio' ? 'onAccent' : 'accent';
  const uncheckedColor = role === 'radio' ? 'textPrimary' : 'textSecondary';
  const color = isChecked ? checkedColor : uncheckedColor;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isChecked && styles[role]]}>
        {icon && <Icon glyph={icon} color={color} size={15} strokeWidth={2.5} />}
        <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1, fontSize: 15 },
  radio: { backgroundColor: colors.accent },
  checkbox: { backgroundColor: colors.accentMuted },
}));
