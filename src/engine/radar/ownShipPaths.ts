import type { OwnShip } from '../traffic/types';
import { MINUTES_PER_HOUR } from '../units';
import { formatLine, formatMove } from './pathData';
import { getSymbolPath } from './symbolPaths';
import { getBowDirectionDeg } from './targetAppearance';
import { predictPoint, type VectorFrame } from './vectorFrame';
import { CENTER_POINT, createPolarPoint } from './viewport';

export interface OwnShipPaths {
  symbol: string;
  headingLine: string;
  vector: string;
}

/** Returns null while the own position is unknown. */
export function createOwnShipPaths(
  ownShip: OwnShip,
  vectorMin: number,
  frame: VectorFrame,
): OwnShipPaths | null {
  if (ownShip.position === null) return null;

  const { radiusPt, upDirectionDeg } = frame.viewport;
  const directionDeg = getBowDirectionDeg(ownShip);
  const angleDeg = (directionDeg ?? 0) - upDirectionDeg;
  const symbolName = directionDeg === null ? 'ownShipWithoutDirection' : 'ownShip';
  const vectorEnd =
    ownShip.velocityKn &&
    predictPoint(CENTER_POINT, ownShip.velocityKn, vectorMin / MINUTES_PER_HOUR, frame);
  return {
    symbol: formatMove(CENTER_POINT) + getSymbolPath(symbolName, angleDeg, 'regular'),
    headingLine:
      ownShip.heading === null
        ? ''
        : formatLine(CENTER_POINT, createPolarPoint(angleDeg, radiusPt)),
    vector: vectorEnd === null ? '' : formatLine(CENTER_POINT, vectorEnd),
  };
}
