import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessagesScreen } from '@/screens/MessagesScreen';
import { RadarScreen } from '@/screens/RadarScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TargetsScreen } from '@/screens/TargetsScreen';
import { useLayout } from '@/theme/useLayout';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  // A phone in landscape needs its full height for the plot.
  const isVertical = useLayout().isLandscapePhone;
  const screenInsets = isVertical ? { ...insets, left: 0 } : { ...insets, bottom: 0 };

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} isVertical={isVertical} />}
      screenOptions={{ headerShown: false, tabBarPosition: isVertical ? 'left' : 'bottom' }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    >
      <Tab.Screen name="Radar" component={RadarScreen} />
      <Tab.Screen name="Targets" component={TargetsScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
