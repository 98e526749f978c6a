import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import type { TabParams } from '../../hooks/useAppNavigation';
import { OrderScreen } from '../order/OrderScreen';
import { ProfilesScreen } from '../profiles/ProfilesScreen';
import { RooflineScreen } from '../roofline/RooflineScreen';
import { SettingsSheet } from '../settings/SettingsSheet';
import { SizerScreen } from '../sizer/SizerScreen';
import { PausedWhileHidden } from './PausedWhileHidden';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function RooflineWithSettings() {
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  return (
    <>
      <RooflineScreen onOpenSettings={() => setIsSettingsOpen(true)} />
      {isSettingsOpen && <SettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Roofline"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <PausedWhileHidden>{children}</PausedWhileHidden>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Sizer" component={SizerScreen} />
      <Tab.Screen name="Roofline" component={RooflineWithSettings} />
      <Tab.Screen name="Order" component={OrderScreen} />
      <Tab.Screen name="Profiles" component={ProfilesScreen} />
    </Tab.Navigator>
  );
}
