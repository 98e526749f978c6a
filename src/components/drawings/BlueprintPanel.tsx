import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DIAGRAM_COLORS, RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { createIndexes } from '../../models/arithmetic';

const GRID_STEP = 14;

/** Larger than any panel; the panel clips it. */
const GRID_SIZE = 840;

const GRID_PATH = createIndexes(GRID_SIZE / GRID_STEP)
  .map((index) => `M${index * GRID_STEP} 0V${GRID_SIZE}M0 ${index * GRID_STEP}H${GRID_SIZE}`)
  .join('');

function Grid() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={GRID_PATH} stroke={DIAGRAM_COLORS.grid} />
      </Svg>
    </View>
  );
}

interface BlueprintPanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Navy grid paper, the ground of every drawing. */
export function BlueprintPanel({ style, children }: BlueprintPanelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <Grid />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.diagramBackground,
    overflow: 'hidden',
  },
}));
