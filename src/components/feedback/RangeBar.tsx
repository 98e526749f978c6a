import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface RangeBarProps {
  /** Fractions of the bar's width, from 0 to 1. */
  start?: number;
  end: number;
}

/** Decorative: the figure beside it gives the value. */
export function RangeBar({ start = 0, end }: RangeBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { left: `${start * 100}%`, width: `${(end - start) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
