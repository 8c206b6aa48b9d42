import { memo } from 'react';

import type { SymbolName } from '@/engine/radar/symbolShapes';
import { getSymbolName, getSymbolTone, type SymbolTone } from '@/engine/radar/targetAppearance';
import type { Target } from '@/engine/traffic/types';
import { SYMBOL_COLORS } from '@/theme/tones';

import { Tile } from '../controls/Tile';
import { PlotCanvas } from '../plot/PlotCanvas';
import { SymbolPath } from '../plot/SymbolPath';

interface TargetTileProps {
  target: Target;
  isConnectionDown?: boolean;
  isLarge?: boolean;
}

export function TargetTile({ target, isConnectionDown = false, isLarge = false }: TargetTileProps) {
  return (
    <SymbolTile
      name={getSymbolName(target)}
      tone={getSymbolTone(target, isConnectionDown)}
      isLarge={isLarge}
    />
  );
}

const SymbolTile = memo(function SymbolTile({
  name,
  tone,
  isLarge,
}: {
  name: SymbolName;
  tone: SymbolTone;
  isLarge: boolean;
}) {
  return (
    <Tile background={tone === 'danger' ? 'alarmTint' : 'controlBackground'} isLarge={isLarge}>
      <PlotCanvas sizePt={36} scale={isLarge ? 1.5 : 0.95}>
        <SymbolPath name={name} color={SYMBOL_COLORS[tone]} />
      </PlotCanvas>
    </Tile>
  );
});
