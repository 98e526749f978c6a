import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable, type TouchableProps } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ANIMATION_DURATION_MS, MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';

const ACTION_WIDTH = 88;
const SWIPE_THRESHOLD = 64;
const TIMING = { duration: ANIMATION_DURATION_MS };

function SwipeAction({ kind }: { kind: 'copy' | 'delete' }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.action, styles[kind]]}>
      <Icon glyph={kind === 'copy' ? Copy : Trash} color="onAccent" size={22} />
      <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}>
        {kind === 'copy' ? 'Copy' : 'Delete'}
      </Text>
    </View>
  );
}

const renderCopyAction = () => <SwipeAction kind="copy" />;
const renderDeleteAction = () => <SwipeAction kind="delete" />;

interface SwipeableRowProps extends Omit<TouchableProps, 'onPress'> {
  onPress(): void;
  /** The list recycles rows, so a new id resets the swipe. */
  itemId: string;
  isAdded: boolean;
  onCopy(): void;
  /** Resolves to false when the deletion failed, and the row then slides back. */
  onDelete(): Promise<boolean>;
}

/**
 * Copies on a swipe to the right. On a swipe to the left it slides out, then deletes. A touch that
 * became a swipe is not also a press.
 */
export function SwipeableRow({
  itemId,
  isAdded,
  onCopy,
  onDelete,
  onPress,
  ...touchableProps
}: SwipeableRowProps) {
  const { haptics } = useServices();
  const { contentWidth } = useLayout();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const styles = useStyles();
  const isSwipingRef = useRef(false);
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    isSwipingRef.current = false;
    offsetX.set(0);
  }, [itemId, offsetX]);

  useLayoutEffect(() => {
    if (!isAdded) return;
    swipeableRef.current?.reset();
    offsetX.set(-contentWidth);
    offsetX.set(withTiming(0, TIMING));
  }, [isAdded, itemId, contentWidth, offsetX]);

  function clearSwipe() {
    isSwipingRef.current = false;
  }

  /** Returns false, so that the row inside still gets the touch. */
  function handleTouchStart() {
    clearSwipe();
    return false;
  }

  async function finishDelete() {
    if (await onDelete()) return;
    swipeableRef.current?.close();
    offsetX.set(withTiming(0, TIMING));
  }

  function handleSwipe(direction: SwipeDirection) {
    haptics.playImpact();
    if (direction === SwipeDirection.RIGHT) {
      swipeableRef.current?.close();
      onCopy();
      return;
    }
    offsetX.set(
      withTiming(-contentWidth, TIMING, () => {
        'worklet';
        scheduleOnRN(finishDelete);
      }),
    );
  }

  return (
    <Animated.View style={slideStyle} onStartShouldSetResponderCapture={handleTouchStart}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={renderCopyAction}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => {
          isSwipingRef.current = true;
        }}
        onSwipeableWillOpen={handleSwipe}
        onSwipeableClose={clearSwipe}
        childrenContainerStyle={styles.rowBackground}
      >
        <Touchable
          {...touchableProps}
          pressedStyle={styles.pressed}
          onPress={() => !isSwipingRef.current && onPress()}
          onLongPress={(event) => !isSwipingRef.current && touchableProps.onLongPress?.(event)}
        />
      </ReanimatedSwipeable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pressed: { backgroundColor: colors.surfaceMuted },
  rowBackground: { backgroundColor: colors.surface },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  copy: { backgroundColor: colors.accent },
  delete: { backgroundColor: colors.dangerText },
}));
