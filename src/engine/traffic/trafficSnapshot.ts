import { computeDangerSectors } from '../collision/dangerSectors';
import type { DangerSector } from '../collision/types';
import { isUnderWay } from '../geo/motion';
import type { TrafficContext } from './deriveTarget';
import { MAX_TARGET_COUNT } from './targetLimit';
import { listUrgentTargets } from './targetOrder';
import type { SourceType, Target, TrafficSnapshot } from './types';

export const EMPTY_SNAPSHOT: TrafficSnapshot = {
  nowMs: 0,
  sourceType: 'device',
  ownShip: {
    mmsi: null,
    source: 'none',
    position: null,
    sog: null,
    cog: null,
    lastUnderWayCog: null,
    heading: null,
    velocityKn: null,
    isFixExpired: false,
    updatedAt: 0,
    headingUpdatedAtMs: null,
  },
  targets: [],
  targetsByMmsi: new Map(),
  urgentTargets: [],
  activeBeaconMmsis: [],
  testBeaconMmsis: [],
  dangerSectors: [],
  isTargetLimitReached: false,
};

export function createTrafficSnapshot(
  targets: readonly Target[],
  sourceType: SourceType,
  context: TrafficContext,
): TrafficSnapshot {
  const targetsByMmsi = new Map<number, Target>();
  for (const target of targets) targetsByMmsi.set(target.mmsi, target);

  return {
    nowMs: context.nowMs,
    sourceType,
    ownShip: context.ownShip,
    targets,
    targetsByMmsi,
    urgentTargets: listUrgentTargets(targets),
    activeBeaconMmsis: context.beacons.listActiveMmsis(),
    testBeaconMmsis: context.beacons.listTestMmsis(),
    // A feed can be minutes late, which is no basis for choosing a course.
    dangerSectors: sourceType === 'feed' ? [] : computeOwnShipSectors(targets, context),
    isTargetLimitReached: targets.length >= MAX_TARGET_COUNT,
  };
}

export function findTarget(snapshot: TrafficSnapshot, mmsi: number | null): Target | null {
  return mmsi === null ? null : (snapshot.targetsByMmsi.get(mmsi) ?? null);
}

function computeOwnShipSectors(
  targets: readonly Target[],
  { ownShip, settings }: TrafficContext,
): DangerSector[] {
  if (ownShip.sog === null || !isUnderWay(ownShip)) return [];
  return computeDangerSectors(targets, ownShip.sog, settings);
}

/** The active beacons that have sent no position, and so are not targets yet. */
export function listUnlocatedBeaconMmsis(snapshot: TrafficSnapshot): number[] {
  return snapshot.activeBeaconMmsis.filter((mmsi) => !snapshot.targetsByMmsi.has(mmsi));
}
