import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useActiveProfile } from '@/runtime/hooks';
import { AboutScreen } from '@/screens/AboutScreen';
import { ConnectionEditorScreen } from '@/screens/ConnectionEditorScreen';
import { ConnectionsScreen } from '@/screens/ConnectionsScreen';
import { DiagnosticsScreen } from '@/screens/DiagnosticsScreen';
import { TargetDetailScreen } from '@/screens/TargetDetailScreen';
import { usePalette } from '@/theme/ThemeContext';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const CONNECTIONS_STATE = { routes: [{ name: 'Tabs' }, { name: 'Connections' }] };

export function RootNavigator() {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const activeProfile = useActiveProfile();
  const [initialState] = useState(activeProfile === null ? CONNECTIONS_STATE : undefined);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.screenBackground },
  };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="ConnectionEditor" component={ConnectionEditorScreen} />
        <Stack.Screen name="TargetDetail" component={TargetDetailScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
