import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCRIM_COLOR, SPACING } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useSheetPresence } from '../../hooks/useSheetPresence';
import { createStylesHook } from '../../hooks/useTheme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { Stack } from './Section';

/** The sheet follows only vertical drags, which leaves horizontal ones to a slider inside it. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function Background({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Slides in when it is mounted and out when it is unmounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const sheetRef = useRef<BottomSheetModal>(null);

  useAndroidBack(onClose);
  useSheetPresence();
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // Otherwise VoiceOver treats the sheet as one element and hides its controls.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + SPACING.sm}
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // After an unmount the ref is null, and a late call must not close the sheet that came next.
      onDismiss={() => sheetRef.current && onClose()}
    >
      <BottomSheetScrollView contentContainerStyle={contentPadding} onAccessibilityEscape={onClose}>
        <View style={styles.header}>
          <Text role="heading" variant="figure" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <Stack>{children}</Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: SCRIM_COLOR },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    alignSelf: 'center',
  },
  header: {
    paddingLeft: SPACING.xs,
    paddingBottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
}));
