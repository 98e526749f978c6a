import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';

import { ANIMATION_DURATION_MS, DIAGRAM_COLORS } from '../../constants/theme';
import { DIAGRAM_METRICS } from '../../models/diagram/buildDiagram';
import {
  buildDropletPath,
  buildMarkerPath,
  buildPipePath,
  buildPolylinePath,
  interpolatePoints,
} from '../../models/diagram/paths';
import type { RunShape } from '../../models/diagram/runShape';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const { pipeBottom, dropletTop, gutterWidth } = DIAGRAM_METRICS;

/** The shape on its way to `target`. An interrupted transition continues from where it was. */
function useEasedShape(target: RunShape, durationMs: number) {
  const transition = useSharedValue({ from: target, to: target });
  const progress = useSharedValue(1);
  const shape = useDerivedValue<RunShape>(() => {
    const { from, to } = transition.get();
    return {
      vertices: interpolatePoints(from.vertices, to.vertices, progress.get()),
      outlets: interpolatePoints(from.outlets, to.outlets, progress.get()),
      highPoints: interpolatePoints(from.highPoints, to.highPoints, progress.get()),
    };
  });

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      transition.set({ from: shape.get(), to: target });
      progress.set(0);
      progress.set(withTiming(1, { duration: durationMs }));
    });
  }, [target, durationMs, transition, progress, shape]);

  return shape;
}

interface AnimatedRunProps {
  shape: RunShape;
  pipeWidth: number;
  hasDroplets: boolean;
  /** False while a finger drags an outlet, which the drawing must follow without delay. */
  isEased: boolean;
}

/** The moving parts of the pitch diagram: downspouts, gutter and high-point markers. */
export function AnimatedRun({ shape: target, pipeWidth, hasDroplets, isEased }: AnimatedRunProps) {
  const shape = useEasedShape(target, isEased ? ANIMATION_DURATION_MS : 0);
  const pipeProps = useAnimatedProps(() => ({ d: buildPipePath(shape.get().outlets, pipeBottom) }));
  const dropletProps = useAnimatedProps(() => ({
    d: buildDropletPath(shape.get().outlets, dropletTop),
  }));
  const gutterProps = useAnimatedProps(() => ({ d: buildPolylinePath(shape.get().vertices) }));
  const markerProps = useAnimatedProps(() => ({ d: buildMarkerPath(shape.get().highPoints) }));

  return (
    <>
      <AnimatedPath
        animatedProps={pipeProps}
        stroke={DIAGRAM_COLORS.downspout}
        strokeWidth={pipeWidth}
      />
      <AnimatedPath
        animatedProps={dropletProps}
        fill={hasDroplets ? DIAGRAM_COLORS.gutter : 'none'}
      />
      <AnimatedPath
        animatedProps={gutterProps}
        fill="none"
        stroke={DIAGRAM_COLORS.gutter}
        strokeWidth={gutterWidth}
        strokeLinejoin="round"
      />
      <AnimatedPath animatedProps={markerProps} fill={DIAGRAM_COLORS.highPoint} />
    </>
  );
}
