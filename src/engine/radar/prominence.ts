import { isUrgent } from '../traffic/targetOrder';
import type { PlottedTarget, RadarInput } from './types';

/** With more targets than this in view, the less urgent ones are dimmed. */
const DIMMING_THRESHOLD_COUNT = 30;
const DENSE_PROMINENT_COUNT = 8;

/** The targets drawn at full strength and offered a label: selected, then urgent, then nearest. */
export function listProminentTargets(
  plottedTargets: readonly PlottedTarget[],
  { snapshot, selectedMmsi }: RadarInput,
): PlottedTarget[] {
  const isDense = plottedTargets.length > DIMMING_THRESHOLD_COUNT;
  const maxCount = isDense ? DENSE_PROMINENT_COUNT : DIMMING_THRESHOLD_COUNT;

  const selectedTargets: PlottedTarget[] = [];
  const urgentTargetsByMmsi = new Map<number, PlottedTarget>();
  const nearestTargets: PlottedTarget[] = [];
  for (const plottedTarget of plottedTargets) {
    const { target } = plottedTarget;
    if (target.mmsi === selectedMmsi) selectedTargets.push(plottedTarget);
    else if (isUrgent(target)) urgentTargetsByMmsi.set(target.mmsi, plottedTarget);
    else insertIfNearest(nearestTargets, plottedTarget, maxCount);
  }

  const urgentTargets = snapshot.urgentTargets.flatMap(
    ({ mmsi }) => urgentTargetsByMmsi.get(mmsi) ?? [],
  );
  return selectedTargets.concat(urgentTargets, nearestTargets).slice(0, maxCount);
}

/** Keeps the `maxCount` nearest targets in order, without sorting all of them. */
function insertIfNearest(
  nearestTargets: PlottedTarget[],
  candidate: PlottedTarget,
  maxCount: number,
): void {
  const farthestTarget = nearestTargets[maxCount - 1];
  if (farthestTarget !== undefined && farthestTarget.centerDistancePt <= candidate.centerDistancePt)
    return;

  const index = nearestTargets.findIndex(
    (other) => other.centerDistancePt > candidate.centerDistancePt,
  );
  nearestTargets.splice(index < 0 ? nearestTargets.length : index, 0, candidate);
  if (nearestTargets.length > maxCount) nearestTargets.pop();
}
