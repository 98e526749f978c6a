import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '../../hooks/store/useAppStore';
import type { StackParams } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { hasChanges } from '../../models/form/edgeDraft';
import { JobDetailsScreen } from '../jobs/JobDetailsScreen';
import { JobsScreen } from '../jobs/JobsScreen';
import { SizingMethodScreen } from '../jobs/SizingMethodScreen';
import { CustomLineScreen } from '../order/CustomLineScreen';
import { OrderEdgesScreen } from '../order/OrderEdgesScreen';
import { PricesScreen } from '../order/PricesScreen';
import { StockLengthsScreen } from '../order/StockLengthsScreen';
import { BackupScreen } from '../settings/BackupScreen';
import { OutletsScreen } from '../sizer/outlets/OutletsScreen';
import { CalculationScreen } from '../sizer/plan/CalculationScreen';
import { HangingPlanScreen } from '../sizer/plan/HangingPlanScreen';
import { RoofAreaScreen } from '../sizer/roofArea/RoofAreaScreen';
import { SheetProvider } from './SheetProvider';
import { TabNavigator } from './TabNavigator';
import { ToastHost } from './ToastHost';

const Stack = createNativeStackNavigator<StackParams>();

/** The app opens on Roofline, unless a half-typed form is waiting in the Sizer. */
const SIZER_STATE = { routes: [{ name: 'Tabs', params: { screen: 'Sizer' } }] };

export function AppNavigator() {
  const colors = useTheme();
  const { draft } = useAppStore();
  const { hideSplashScreen } = useServices();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [initialState] = useState(() =>
    hasChanges(draft.state.getState()) ? SIZER_STATE : undefined,
  );
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={hideSplashScreen}
    >
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RoofArea" component={RoofAreaScreen} />
          {/* A swipe back would compete with dragging an outlet. */}
          <Stack.Screen
            name="Outlets"
            component={OutletsScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="HangingPlan" component={HangingPlanScreen} />
          <Stack.Screen name="Calculation" component={CalculationScreen} />
          <Stack.Screen
            name="SizingMethod"
            component={SizingMethodScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Jobs" component={JobsScreen} />
          <Stack.Screen name="JobDetails" component={JobDetailsScreen} />
          <Stack.Screen name="OrderEdges" component={OrderEdgesScreen} />
          <Stack.Screen name="StockLengths" component={StockLengthsScreen} />
          <Stack.Screen name="Prices" component={PricesScreen} />
          <Stack.Screen name="CustomLine" component={CustomLineScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
        </Stack.Navigator>
      </SheetProvider>
      <ToastHost navigationRef={navigationRef} />
    </NavigationContainer>
  );
}
