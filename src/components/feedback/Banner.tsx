import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TONES = {
  info: { glyph: Info, color: 'accent' },
  warning: { glyph: TriangleAlert, color: 'warningText' },
  danger: { glyph: TriangleAlert, color: 'dangerText' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  /** Squares the lower corners, for a banner that heads a card. */
  isCardHeader?: boolean;
}

export function Banner({ tone, title, message, action, isCardHeader }: BannerProps) {
  const styles = useStyles();
  const { glyph, color } = TONES[tone];
  return (
    <View style={[styles.banner, styles[tone], isCardHeader && styles.cardHeader]}>
      <View style={title !== undefined && styles.titleIcon}>
        <Icon glyph={glyph} color={color} size={22} />
      </View>
      <View style={styles.body}>
        {title && (
          <Text role="heading" variant="heading" color={color}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { padding: SPACING.lg, borderRadius: RADIUS.card, flexDirection: 'row', gap: SPACING.md },
  cardHeader: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  info: { backgroundColor: colors.accentMuted },
  warning: { backgroundColor: colors.warningMuted },
  danger: { backgroundColor: colors.dangerMuted },
  titleIcon: { paddingTop: 3 },
  body: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
}));
