import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TONE_COLORS = {
  neutral: 'textSecondary',
  accent: 'accent',
  warning: 'warningText',
  danger: 'dangerText',
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const styles = useStyles();
  const color = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, styles[tone]]}>
      {(tone === 'warning' || tone === 'danger') && (
        <Icon glyph={TriangleAlert} color={color} size={13} />
      )}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  neutral: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accentMuted },
  warning: { backgroundColor: colors.warningMuted },
  danger: { backgroundColor: colors.dangerMuted },
}));
