import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { RowLabel, rowStyles } from '../layout/Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which a platform switch alone is too small to be. */
export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <RowLabel label={label} detail={detail} />
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  onTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  onThumb: { backgroundColor: colors.onAccent },
}));
