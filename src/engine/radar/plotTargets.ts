import { projectPosition, type Position } from '../geo/projection';
import { getMagnitude } from '../geo/vector';
import { isHiddenAsSlow } from '../traffic/slowFilter';
import type { Target } from '../traffic/types';
import type { PlottedTarget, RadarInput } from './types';
import { convertToPoint, type Viewport } from './viewport';

interface PlottedTraffic {
  plottedTargets: PlottedTarget[];
  /** The targets within range that hide slow removes. */
  hiddenCount: number;
}

export function plotTargets(
  input: RadarInput,
  center: Position,
  viewport: Viewport,
): PlottedTraffic {
  const plottedTargets: PlottedTarget[] = [];
  let hiddenCount = 0;
  for (const target of input.snapshot.targets) {
    const plottedTarget = plotTarget(target, center, viewport);
    if (plottedTarget === null) continue;
    if (isHiddenAsSlow(target, input.settings, input.selectedMmsi)) hiddenCount++;
    else plottedTargets.push(plottedTarget);
  }
  return { plottedTargets, hiddenCount };
}

/** Returns null for a target beyond the range. */
function plotTarget(target: Target, center: Position, viewport: Viewport): PlottedTarget | null {
  const offsetNm = target.relativePositionNm ?? projectPosition(target.position, center);
  const centerDistancePt = (target.distanceNm ?? getMagnitude(offsetNm)) * viewport.pointsPerNm;
  if (centerDistancePt > viewport.radiusPt) return null;
  const { x, y } = convertToPoint(offsetNm, viewport);
  return { x, y, target, centerDistancePt };
}
