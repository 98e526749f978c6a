import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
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

export function AppNavigator() {
  const colors = useTheme();
  const { draft } = useAppStore();
  const { hideSplashScreen } = useServices();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<StackParams>();

  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // A half-typed form opens the Sizer. As an initial state, its Back handler would be registered
  // before the container's, and so never run.
  function handleReady() {
    if (hasChanges(draft.state.getState())) navigationRef.navigate('Tabs', { screen: 'Sizer' });
    hideSplashScreen();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady}>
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
          {/* Only the screen's edge swipes back, which leaves the rain slider its drag. */}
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
