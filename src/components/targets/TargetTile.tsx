import { memo } from 'react';

import type { SymbolName } from '@/engine/radar/symbolShapes';
import { getSymbolName, getSymbolTone, type SymbolTone } from '@/engine/radar/targetAppearance';
import type { Target } from '@/engine/traffic/types';
import type { ColorName } from '@/theme/palettes';
import { SYMBOL_COLORS } from '@/theme/tones';

import { Tile } from '../controls/Tile';
import { PlotCanvas } from '../plot/PlotCanvas';
import { SymbolPath } from '../plot/SymbolPath';

interface TargetTileProps {
  target: Target;
  isConnectionDown?: boolean;
  isLarge?: boolean;
  /** The default contrasts with a card only. */
  background?: ColorName;
}

export function TargetTile({
  target,
  isConnectionDown = false,
  isLarge = false,
  background,
}: TargetTileProps) {
  const tone = getSymbolTone(target, isConnectionDown);
  const defaultBackground = tone === 'danger' ? 'alarmTint' : 'controlBackground';
  return (
    <SymbolTile
      name={getSymbolName(target)}
      tone={tone}
      background={background ?? defaultBackground}
      isLarge={isLarge}
    />
  );
}

interface SymbolTileProps {
  name: SymbolName;
  tone: SymbolTone;
  background: ColorName;
  isLarge: boolean;
}

const SymbolTile = memo(function SymbolTile({ name, tone, background, isLarge }: SymbolTileProps) {
  return (
    <Tile background={background} isLarge={isLarge}>
      <PlotCanvas sizePt={36} scale={isLarge ? 1.5 : 0.95}>
        <SymbolPath name={name} color={SYMBOL_COLORS[tone]} />
      </PlotCanvas>
    </Tile>
  );
});
