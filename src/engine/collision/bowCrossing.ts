import { isUnderWay } from '../geo/motion';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  createPolarVector,
  scaleVector,
  subtractVectors,
} from '../geo/vector';
import type { OwnShip, Target } from '../traffic/types';
import type { BowCrossing } from './types';

/** On nearly parallel courses the crossing point is dominated by noise. */
const MIN_LATERAL_SPEED_KN = 0.1;
const MAX_CROSSING_TIME_HOURS = 1;
const MAX_CROSSING_DISTANCE_NM = 6;

/** Returns null when own ship is not under way, or the target will not cross soon and nearby. */
export function computeBowCrossing(target: Target, ownShip: OwnShip): BowCrossing | null {
  if (target.relativePositionNm === null || target.velocityKn === null) return null;
  if (ownShip.velocityKn === null || ownShip.cog === null || !isUnderWay(ownShip)) return null;

  const courseDirection = createPolarVector(ownShip.cog, 1);
  const relativeVelocityKn = subtractVectors(target.velocityKn, ownShip.velocityKn);
  const lateralOffsetNm = computeCrossProduct(courseDirection, target.relativePositionNm);
  const lateralSpeedKn = computeCrossProduct(courseDirection, relativeVelocityKn);
  if (Math.abs(lateralSpeedKn) < MIN_LATERAL_SPEED_KN) return null;

  const crossingTimeHours = -lateralOffsetNm / lateralSpeedKn;
  if (crossingTimeHours < 0 || crossingTimeHours > MAX_CROSSING_TIME_HOURS) return null;

  const displacementNm = scaleVector(relativeVelocityKn, crossingTimeHours);
  const crossingPositionNm = addVectors(target.relativePositionNm, displacementNm);
  const distanceAheadNm = computeDotProduct(crossingPositionNm, courseDirection);
  if (Math.abs(distanceAheadNm) > MAX_CROSSING_DISTANCE_NM) return null;
  return { side: distanceAheadNm >= 0 ? 'ahead' : 'astern', distanceNm: Math.abs(distanceAheadNm) };
}
