import { isVessel } from './targetKind';
import type { Target, TargetSort, TrafficSnapshot } from './types';

type TargetComparator = (first: Target, second: Target) => number;

/** Sorts unknown values last. Unlike `Infinity`, it can be subtracted from itself. */
const UNKNOWN_VALUE = Number.MAX_SAFE_INTEGER;

const compareDistance: TargetComparator = (first, second) =>
  (first.distanceNm ?? UNKNOWN_VALUE) - (second.distanceNm ?? UNKNOWN_VALUE) ||
  first.mmsi - second.mmsi;

const compareCpa: TargetComparator = (first, second) =>
  (first.cpaNm ?? UNKNOWN_VALUE) - (second.cpaNm ?? UNKNOWN_VALUE) ||
  compareDistance(first, second);

/** AIS names are upper-case ASCII, so code unit order is alphabetical. Unnamed targets go last. */
const compareName: TargetComparator = (first, second) => {
  const firstName = first.staticData.name;
  const secondName = second.staticData.name;
  if (firstName === secondName) return first.mmsi - second.mmsi;
  if (firstName === null) return 1;
  return secondName === null || firstName < secondName ? -1 : 1;
};

/** A dangerous vessel without a TCPA is already inside the alarm distance. */
const compareUrgency: TargetComparator = (first, second) =>
  getUrgencyRank(first) - getUrgencyRank(second) ||
  (first.tcpaMin ?? 0) - (second.tcpaMin ?? 0) ||
  compareDistance(first, second);

const COMPARATORS: Record<TargetSort, TargetComparator> = {
  distance: compareDistance,
  cpa: compareCpa,
  name: compareName,
};

function getUrgencyRank(target: Target): number {
  if (target.isActiveBeacon) return 0;
  return isVessel(target.kind) ? 1 : 2;
}

export function isUrgent(target: Target): boolean {
  return target.isDangerous || target.isActiveBeacon;
}

export function listUrgentTargets(targets: readonly Target[]): Target[] {
  return targets.filter(isUrgent).sort(compareUrgency);
}

/** Without an own position there is no distance or CPA to sort by. */
export function getEffectiveSort(snapshot: TrafficSnapshot, sort: TargetSort): TargetSort {
  return snapshot.ownShip.position === null ? 'name' : sort;
}

/** Urgent targets first, then the others by `sort`. */
export function sortTargets(snapshot: TrafficSnapshot, sort: TargetSort): Target[] {
  const otherTargets = snapshot.targets.filter((target) => !isUrgent(target));
  otherTargets.sort(COMPARATORS[getEffectiveSort(snapshot, sort)]);
  return snapshot.urgentTargets.concat(otherTargets);
}

export function findNearestTarget(targets: readonly Target[]): Target | null {
  let nearestTarget: Target | null = null;
  for (const target of targets) {
    if (target.distanceNm === null) continue;
    if (nearestTarget === null || compareDistance(target, nearestTarget) < 0)
      nearestTarget = target;
  }
  return nearestTarget;
}
