import { memo } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { DIAGRAM_COLORS, RADIUS, TOUCH_TARGET } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { createStylesHook } from '../../../hooks/useTheme';
import { convertToInches } from '../../../models/arithmetic';
import { DIAGRAM_METRICS } from '../../../models/diagram/buildDiagram';
import { formatLength } from '../../../models/format';
import { useOutletActions } from './useOutletActions';

const THUMB_SIZE = 28;
const ACCESSIBILITY_STEP_FT = 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface OutletHandleProps {
  index: number;
  positionFt: number;
  lengthFt: number;
  pixelsPerFoot: number;
}

/** The numbered thumb that drags one outlet along the diagram. */
export const OutletHandle = memo(function OutletHandle({
  index,
  positionFt,
  lengthFt,
  pixelsPerFoot,
}: OutletHandleProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { moveOutlet } = useOutletActions();
  const dragStartFt = useSharedValue(positionFt);

  // The callbacks run on the JavaScript thread, since each step sizes the edge again.
  const dragGesture = Gesture.Pan()
    .withTestId(`outlet-drag-${index}`)
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      dragStartFt.set(positionFt);
      haptics.playTick();
    })
    .onUpdate(({ translationX }) =>
      moveOutlet(index, dragStartFt.get() + translationX / pixelsPerFoot),
    );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveOutlet(index, positionFt + direction * ACCESSIBILITY_STEP_FT);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Outlet ${index + 1} position`}
        aria-valuemin={0}
        aria-valuemax={convertToInches(lengthFt)}
        aria-valuenow={convertToInches(positionFt)}
        aria-valuetext={formatLength(positionFt)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, { transform: [{ translateX: positionFt * pixelsPerFoot }] }]}
      >
        <View style={styles.thumb}>
          <Text variant="bodyStrong" color="diagramBackground" allowFontScaling={false}>
            {index + 1}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStylesHook((colors) => ({
  target: {
    position: 'absolute',
    top: DIAGRAM_METRICS.gutterTop,
    left: DIAGRAM_METRICS.margin - TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: 76,
    paddingBottom: 10,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: DIAGRAM_COLORS.gutter,
    backgroundColor: colors.diagramText,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
