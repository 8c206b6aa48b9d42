import { createContext, use } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeContext';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

/** The limit for areas whose size is fixed: the radar, headers and the tab bar. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.2;

/** How far the system's text size setting may enlarge text. */
export const MaxFontScaleContext = createContext(2);

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** True when text is so large that side-by-side content must stack. */
export function useHasLargeText(): boolean {
  return useFontScale() > FIXED_LAYOUT_MAX_FONT_SCALE;
}

export interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
}

export function AppText({ variant, color = 'primaryText', style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
