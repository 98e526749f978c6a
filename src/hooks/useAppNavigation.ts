import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = {
  Sizer: { shouldFocusLength?: boolean } | undefined;
  Roofline: undefined;
  Order: undefined;
  Profiles: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RoofArea: undefined;
  Outlets: undefined;
  HangingPlan: undefined;
  Calculation: undefined;
  SizingMethod: undefined;
  Jobs: undefined;
  JobDetails: { jobId?: string };
  OrderEdges: undefined;
  StockLengths: undefined;
  Prices: undefined;
  CustomLine: { lineId?: string };
  Backup: undefined;
};

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** For a screen in a tab. Going straight to another tab spares the stack a render. */
export function useTabNavigation() {
  return useNavigation<BottomTabNavigationProp<TabParams>>();
}
