import type { Position } from '../geo/projection';
import { MS_PER_MINUTE } from '../units';
import type { TrailPoint } from './types';

const TRAIL_DURATION_MS = 6 * MS_PER_MINUTE;
const TRAIL_INTERVAL_MS = MS_PER_MINUTE;

export function isTrailPointCurrent(point: TrailPoint, nowMs: number): boolean {
  return nowMs - point.timeMs <= TRAIL_DURATION_MS;
}

/** Returns `trail` itself until the next point is due. Snapshots share it, so it is never mutated. */
export function extendTrail(
  trail: readonly TrailPoint[],
  position: Position,
  nowMs: number,
): readonly TrailPoint[] {
  const lastPoint = trail[trail.length - 1];
  if (lastPoint !== undefined && nowMs - lastPoint.timeMs < TRAIL_INTERVAL_MS) return trail;

  const extendedTrail = trail.filter((point) => isTrailPointCurrent(point, nowMs));
  extendedTrail.push({ lat: position.lat, lon: position.lon, timeMs: nowMs });
  return extendedTrail;
}
