import type { SymbolTone } from '@/engine/radar/targetAppearance';

import type { ColorName, Palette } from './palettes';

export type Tone = 'neutral' | 'brand' | 'caution' | 'alarm';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName; border: ColorName }
> = {
  neutral: { foreground: 'primaryText', background: 'cardBackground', border: 'dividerBorder' },
  brand: { foreground: 'brand', background: 'brandTint', border: 'brand' },
  caution: { foreground: 'caution', background: 'cautionTint', border: 'caution' },
  alarm: { foreground: 'alarm', background: 'alarmTint', border: 'alarm' },
};

export const SYMBOL_COLORS: Record<SymbolTone, ColorName> = {
  stale: 'staleSymbol',
  aid: 'atonSymbol',
  vessel: 'vesselSymbol',
  caution: 'caution',
  danger: 'alarm',
};

export function getSurfaceStyle(tone: Tone, palette: Palette) {
  const { background, border } = TONE_COLORS[tone];
  return { backgroundColor: palette[background], borderColor: palette[border] };
}
