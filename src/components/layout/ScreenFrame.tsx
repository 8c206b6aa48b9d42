import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme/ThemeContext';

/** Fills the screen with the background colour and keeps its content inside the safe area. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const backgroundColor = usePalette().screenBackground;
  return (
    <View
      style={{
        flex: 1,
        backgroundColor,
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {children}
    </View>
  );
}
