import { isStationary } from '../geo/motion';
import { projectPosition, type Position } from '../geo/projection';
import { isTrailPointCurrent } from '../traffic/trail';
import type { Target } from '../traffic/types';
import { METRES_PER_NM } from '../units';
import { createHullOutline, getHullSize } from './hullOutline';
import { formatMove, formatPolygon } from './pathData';
import type { PlottedTarget } from './types';
import { convertToPoint, rotatePoint, type Viewport } from './viewport';

const SYMBOL_LENGTH_PT = 19;

/** Returns the hull to scale, or an empty path while it is no larger than the symbol. */
export function formatHull({ x, y, target }: PlottedTarget, viewport: Viewport): string {
  const { heading } = target.report;
  if (heading === null || target.isStale) return '';
  const pointsPerMetre = viewport.pointsPerNm / METRES_PER_NM;
  const hullSize = getHullSize(target.staticData);
  if (hullSize === null || hullSize.lengthM * pointsPerMetre <= SYMBOL_LENGTH_PT) return '';

  const corners = createHullOutline(target.staticData, pointsPerMetre)
    .map((corner) => rotatePoint(corner, heading - viewport.upDirectionDeg))
    .map((corner) => ({ x: x + corner.x, y: y + corner.y }));
  return formatPolygon(corners);
}

/** Each past position is a very short line, which a round cap turns into a dot. */
export function formatTrail(
  target: Target,
  center: Position,
  viewport: Viewport,
  nowMs: number,
): string {
  if (isStationary(target.report)) return '';
  let pathData = '';
  for (const trailPoint of target.trail) {
    if (!isTrailPointCurrent(trailPoint, nowMs)) continue;
    pathData += `${formatMove(convertToPoint(projectPosition(trailPoint, center), viewport))}h1`;
  }
  return pathData;
}
