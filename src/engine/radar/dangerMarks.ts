import type { Target } from '../traffic/types';
import { formatCircle, formatMove } from './pathData';
import { getSymbolPath } from './symbolPaths';
import type { PlottedTarget, RadarInput } from './types';
import { CENTER_POINT, createPolarPoint, type Viewport } from './viewport';

export const DANGER_RING_RADIUS_PT = 13.5;
const MAX_DANGER_RING_COUNT = 5;
const POINTER_INSET_PT = 12;

/** Rings the most urgent targets. `prominentTargets` is in order of priority. */
export function formatDangerRings(prominentTargets: readonly PlottedTarget[]): string {
  return prominentTargets
    .filter(({ target }) => target.isDangerous)
    .slice(0, MAX_DANGER_RING_COUNT)
    .map((point) => formatCircle(point, DANGER_RING_RADIUS_PT))
    .join('');
}

/** Points from the outer ring towards each urgent target that is beyond the range. */
export function formatPointers(urgentTargets: readonly Target[], viewport: Viewport): string {
  let pathData = '';
  for (const { bearingDeg, distanceNm } of urgentTargets) {
    if (bearingDeg === null || distanceNm === null) continue;
    if (distanceNm * viewport.pointsPerNm <= viewport.radiusPt) continue;
    const angleDeg = bearingDeg - viewport.upDirectionDeg;
    const point = createPolarPoint(angleDeg, viewport.radiusPt - POINTER_INSET_PT);
    pathData += formatMove(point) + getSymbolPath('pointer', angleDeg, 'regular');
  }
  return pathData;
}

/** Returns an empty path unless the guard zone is armed and within the range. */
export function formatGuardZone({ settings, snapshot }: RadarInput, viewport: Viewport): string {
  const isArmed =
    settings.isGuardZoneEnabled &&
    snapshot.sourceType === 'device' &&
    snapshot.ownShip.position !== null;
  if (!isArmed || settings.guardZoneNm > settings.rangeNm) return '';
  return formatCircle(CENTER_POINT, settings.guardZoneNm * viewport.pointsPerNm);
}
