import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { buildPipePath, buildPolylinePath } from '../../models/diagram/paths';
import { buildRunShape } from '../../models/diagram/runShape';
import { isOverflowing } from '../../models/sizing/fill';
import type { SizedEdge } from '../../models/sizing/sizedEdges';

const WIDTH = 56;
const HEIGHT = 48;
const FRAME = { left: 9, right: WIDTH - 9, top: 15, dropHeight: 6 };
const PIPE_BOTTOM = 35;

/** A small pitch diagram for a list row, red when the edge overflows. */
export function RunThumbnail({ edge, result }: SizedEdge) {
  const styles = useStyles();
  const colors = useTheme();
  const shape = buildRunShape(result, edge.lengthFt, FRAME);
  const color = isOverflowing(result) ? colors.dangerText : colors.accent;
  const pipeWidth = Math.min(2.5, 16 / result.downspoutCount);
  return (
    <View aria-hidden style={[styles.tile, isOverflowing(result) && styles.overflowingTile]}>
      <Svg width={WIDTH} height={HEIGHT} fill="none" stroke={color} strokeLinecap="round">
        <Path d={buildPipePath(shape.outlets, PIPE_BOTTOM)} strokeWidth={pipeWidth} />
        <Path d={buildPolylinePath(shape.vertices)} strokeWidth={3.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { borderRadius: RADIUS.control, backgroundColor: colors.accentMuted },
  overflowingTile: { backgroundColor: colors.dangerMuted },
}));
