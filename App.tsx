import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/launch/ThemeProvider';
import { LaunchGate } from '@/navigation/LaunchGate';
import type { AppRuntime } from '@/runtime/appRuntime';
import { RuntimeContext } from '@/runtime/hooks';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <LaunchGate />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
