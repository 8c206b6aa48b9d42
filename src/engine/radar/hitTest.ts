import type { Target } from '../traffic/types';
import type { PlottedTarget } from './types';
import { computeDistancePt, type Point } from './viewport';

const HIT_RADIUS_PT = 24;

export function findTargetAtPoint(
  plottedTargets: readonly PlottedTarget[],
  point: Point,
): Target | null {
  let nearestTarget: Target | null = null;
  let nearestDistancePt = HIT_RADIUS_PT;
  for (const plottedTarget of plottedTargets) {
    const distancePt = computeDistancePt(plottedTarget, point);
    if (distancePt > nearestDistancePt) continue;
    nearestTarget = plottedTarget.target;
    nearestDistancePt = distancePt;
  }
  return nearestTarget;
}
