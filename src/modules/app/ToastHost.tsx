import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { SPACING, TAB_BAR_HEIGHT } from '../../constants/theme';
import type { StackParams } from '../../hooks/useAppNavigation';
import { SHARE_BAR_HEIGHT } from '../order/ShareBar';

/** Shows toasts above the tab bar, and on Order also above its share buttons. */
export function ToastHost({
  navigationRef,
}: {
  navigationRef: NavigationContainerRefWithCurrent<StackParams>;
}) {
  const insets = useSafeAreaInsets();
  const isOnOrder = useSyncExternalStore(
    (onChange) => navigationRef.addListener('state', onChange),
    () => navigationRef.isReady() && String(navigationRef.getCurrentRoute()?.name) === 'Order',
  );
  const barHeight = TAB_BAR_HEIGHT + (isOnOrder ? SHARE_BAR_HEIGHT : 0);
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + barHeight + SPACING.sm}
      gap={SPACING.sm}
    />
  );
}
