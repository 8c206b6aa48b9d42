import { MS_PER_HOUR } from '../units';
import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from './angle';
import { getMagnitude, scaleVector, type Vector } from './vector';

/** Degrees; north and east are positive. */
export interface Position {
  readonly lat: number;
  readonly lon: number;
}

const NM_PER_DEGREE = 60;

/** Equirectangular projection of `position` around `origin`, in nm. */
export function projectPosition(position: Position, origin: Position): Vector {
  const nmPerLongitudeDegree = NM_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    east: normalizeSignedDegrees(position.lon - origin.lon) * nmPerLongitudeDegree,
    north: (position.lat - origin.lat) * NM_PER_DEGREE,
  };
}

/** The inverse of `projectPosition`. */
export function offsetPosition(origin: Position, offsetNm: Vector): Position {
  const nmPerLongitudeDegree = NM_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + offsetNm.north / NM_PER_DEGREE,
    lon: normalizeSignedDegrees(origin.lon + offsetNm.east / nmPerLongitudeDegree),
  };
}

/** Dead reckoning: the position after `elapsedMs` at a constant `velocityKn`. */
export function advancePosition(origin: Position, velocityKn: Vector, elapsedMs: number): Position {
  return offsetPosition(origin, scaleVector(velocityKn, elapsedMs / MS_PER_HOUR));
}

/** Equipment without a fix often reports 0°, 0° instead of "not available". */
export function hasUsablePosition<Report extends { lat: number | null; lon: number | null }>(
  report: Report,
): report is Report & Position {
  return report.lat !== null && report.lon !== null && (report.lat !== 0 || report.lon !== 0);
}

export function computeDistanceNm(position: Position, origin: Position): number {
  return getMagnitude(projectPosition(position, origin));
}
