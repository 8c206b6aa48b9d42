import { computeClosestApproach } from '../collision/closestApproach';
import { subtractVectors, type Vector } from '../geo/vector';
import type { Target } from '../traffic/types';
import { MINUTES_PER_HOUR } from '../units';
import { formatCircle, formatLine } from './pathData';
import type { VectorMode } from './types';
import { createVectorFrame, predictPoint } from './vectorFrame';
import { CENTER_POINT, computeDistancePt, convertToPoint, type Viewport } from './viewport';

const MARKER_RADIUS_PT = 3;

export interface EncounterPaths {
  /** From the target to its position at CPA. */
  track: string;
  /** Joins the two positions at CPA. */
  separation: string;
  markers: string;
}

/** Returns null when the target is not closing, or both positions at CPA are beyond the range. */
export function createEncounterPaths(
  { relativePositionNm, velocityKn }: Target,
  ownVelocityKn: Vector | null,
  vectorMode: VectorMode,
  viewport: Viewport,
): EncounterPaths | null {
  if (relativePositionNm === null || velocityKn === null || ownVelocityKn === null) return null;
  const { tcpaMin } = computeClosestApproach(
    relativePositionNm,
    subtractVectors(velocityKn, ownVelocityKn),
  );
  if (tcpaMin === null) return null;

  const frame = createVectorFrame(viewport, vectorMode, ownVelocityKn);
  const tcpaHours = tcpaMin / MINUTES_PER_HOUR;
  const targetPoint = convertToPoint(relativePositionNm, viewport);
  const targetCpaPoint = predictPoint(targetPoint, velocityKn, tcpaHours, frame);
  const ownCpaPoint = predictPoint(CENTER_POINT, ownVelocityKn, tcpaHours, frame);
  const cpaPoints = [ownCpaPoint, targetCpaPoint];
  if (cpaPoints.every((point) => computeDistancePt(point, CENTER_POINT) > viewport.radiusPt))
    return null;

  return {
    track: formatLine(targetPoint, targetCpaPoint),
    separation: formatLine(ownCpaPoint, targetCpaPoint),
    markers: cpaPoints.map((point) => formatCircle(point, MARKER_RADIUS_PT)).join(''),
  };
}
