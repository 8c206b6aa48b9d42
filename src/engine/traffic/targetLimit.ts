import { isUrgent, listUrgentTargets } from './targetOrder';
import type { Target } from './types';

export const MAX_TARGET_COUNT = 1000;

/** The longest radar range. */
const FAR_DISTANCE_NM = 48;

/**
 * Returns the targets to drop so that `MAX_TARGET_COUNT` remain: the oldest far ones, then the
 * oldest near ones. `targets` is ordered oldest first. Dangerous and distress targets are dropped
 * only when they alone exceed the limit, least urgent first.
 */
export function selectExcessTargets(
  targets: readonly Target[],
  selectedMmsi: number | null,
): Target[] {
  const excessCount = targets.length - MAX_TARGET_COUNT;
  if (excessCount <= 0) return [];

  const farTargets: Target[] = [];
  const nearTargets: Target[] = [];
  const urgentTargets: Target[] = [];
  for (const target of targets) {
    if (target.mmsi === selectedMmsi) continue;
    if (isUrgent(target)) urgentTargets.push(target);
    else if ((target.distanceNm ?? 0) > FAR_DISTANCE_NM) farTargets.push(target);
    else nearTargets.push(target);
  }
  return farTargets
    .concat(nearTargets, listUrgentTargets(urgentTargets).reverse())
    .slice(0, excessCount);
}
