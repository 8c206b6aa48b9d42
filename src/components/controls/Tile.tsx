import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeContext';
import { TONE_COLORS, type Tone } from '@/theme/tones';

import { useHasLargeText } from './AppText';
import { Icon } from './Icon';

const MUTED_COLORS = { background: 'controlBackground', foreground: 'secondaryText' } as const;

interface TileProps {
  background: ColorName;
  isLarge?: boolean;
  children: ReactNode;
}

export function Tile({ background, isLarge, children }: TileProps) {
  const palette = usePalette();
  return (
    <View
      style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: palette[background] }]}
    >
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'brand', isLarge }: IconTileProps) {
  // A row's icon is decoration, and large text needs its room.
  if (useHasLargeText() && !isLarge) return null;

  const { background, foreground } = tone === 'neutral' ? MUTED_COLORS : TONE_COLORS[tone];
  return (
    <Tile background={background} isLarge={isLarge}>
      <Icon icon={icon} color={foreground} size={isLarge ? 26 : 20} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  largeTile: { width: 56, height: 56, borderRadius: 16 },
});
