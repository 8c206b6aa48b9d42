import { normalizeDegrees, RADIANS_PER_DEGREE } from '../geo/angle';
import {
  addVectors,
  computeDotProduct,
  createPolarVector,
  getDirectionDeg,
  getMagnitude,
  scaleVector,
  type Vector,
} from '../geo/vector';
import { MINUTES_PER_HOUR } from '../units';
import { TCPA_ROUNDING_MARGIN_MIN } from './dangerRule';
import type { DangerLimits } from './types';

export interface Encounter {
  relativePositionNm: Vector;
  targetVelocityKn: Vector;
  ownSpeedKn: number;
  limits: DangerLimits;
}

/**
 * Returns every own course at which the danger rule can change its result, in no order.
 *
 * At a fixed speed the own velocities form a circle. The velocities that give exactly the CPA
 * limit lie on two lines, and those that give exactly the TCPA limit on another circle. The edges
 * are the intersections of the first circle with these.
 */
export function findEdgeCourses(encounter: Encounter): number[] {
  return findCpaEdgeCourses(encounter).concat(findTcpaEdgeCourses(encounter));
}

export function getTimeLimitHours(limits: DangerLimits): number {
  return (limits.tcpaLimitMin + TCPA_ROUNDING_MARGIN_MIN) / MINUTES_PER_HOUR;
}

/** Inside the CPA limit the two lines coincide, and separate closing from opening. */
function findCpaEdgeCourses(encounter: Encounter): number[] {
  const { relativePositionNm, limits } = encounter;
  const bearingDeg = getDirectionDeg(relativePositionNm);
  const limitRatio = Math.min(1, limits.cpaAlarmNm / getMagnitude(relativePositionNm));
  const normalOffsetDeg = Math.acos(limitRatio) / RADIANS_PER_DEGREE;
  return findLineCourses(encounter, bearingDeg - normalOffsetDeg).concat(
    findLineCourses(encounter, bearingDeg + normalOffsetDeg),
  );
}

/** The courses on which the relative velocity has no component along `normalDeg`. */
function findLineCourses({ targetVelocityKn, ownSpeedKn }: Encounter, normalDeg: number): number[] {
  const targetComponentKn = computeDotProduct(targetVelocityKn, createPolarVector(normalDeg, 1));
  return solveCourses(normalDeg, targetComponentKn / ownSpeedKn);
}

function findTcpaEdgeCourses(encounter: Encounter): number[] {
  const { relativePositionNm, targetVelocityKn, ownSpeedKn, limits } = encounter;
  if (limits.tcpaLimitMin === Infinity) return [];

  const radiusVectorKn = scaleVector(relativePositionNm, 0.5 / getTimeLimitHours(limits));
  const centerKn = addVectors(targetVelocityKn, radiusVectorKn);
  const centerDistanceKn = getMagnitude(centerKn);
  // The law of cosines in the triangle of the two centres and an intersection.
  const cosine =
    (ownSpeedKn ** 2 + centerDistanceKn ** 2 - getMagnitude(radiusVectorKn) ** 2) /
    (2 * ownSpeedKn * centerDistanceKn);
  return solveCourses(getDirectionDeg(centerKn), cosine);
}

/** Solves cos(course − `axisDeg`) = `cosine`. */
function solveCourses(axisDeg: number, cosine: number): number[] {
  const hasSolution = cosine >= -1 && cosine <= 1;
  if (!hasSolution) return [];
  const offsetDeg = Math.acos(cosine) / RADIANS_PER_DEGREE;
  return [normalizeDegrees(axisDeg - offsetDeg), normalizeDegrees(axisDeg + offsetDeg)];
}
