import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '@/runtime/hooks';
import { PALETTES } from '@/theme/palettes';
import { ThemeContext } from '@/theme/ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = useSetting('theme');
  const dayTheme = preference === 'system' ? systemTheme : preference;
  const themeName = useSetting('isNightThemeEnabled') ? 'night' : dayTheme;

  // The window's own background shows during a rotation.
  useEffect(() => void setBackgroundColorAsync(PALETTES[themeName].screenBackground), [themeName]);

  return (
    <ThemeContext value={themeName}>
      {/* The status bar is white or black. At night it is black on black, which keeps its space. */}
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
