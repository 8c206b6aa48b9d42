import { computeClosestApproach } from '../collision/closestApproach';
import { isDangerousApproach } from '../collision/dangerRule';
import type { ClosestApproach } from '../collision/types';
import { advancePosition, projectPosition } from '../geo/projection';
import { getDirectionDeg, getMagnitude, subtractVectors } from '../geo/vector';
import type { BeaconRegistry } from './beaconRegistry';
import { getStaleAgeMs } from './staleness';
import { isVessel } from './targetKind';
import type { TargetRecord } from './targetTable';
import type { OwnShip, Target, TrafficSettings } from './types';

export interface TrafficContext {
  nowMs: number;
  ownShip: OwnShip;
  settings: TrafficSettings;
  beacons: BeaconRegistry;
}

/** Advances `record` to `context.nowMs` and relates it to own ship. */
export function deriveTarget(record: TargetRecord, context: TrafficContext): Target {
  const { nowMs, ownShip, settings, beacons } = context;
  const staleAgeMs = getStaleAgeMs(settings);
  const ageMs = nowMs - record.lastSeen;
  const isStale = ageMs >= staleAgeMs;
  const isBeacon = record.kind === 'distressBeacon';
  const isActiveBeacon = isBeacon && beacons.isActive(record.mmsi);

  // A search starts from a beacon's last reported position, so it is never advanced.
  const position =
    record.velocityKn === null || isActiveBeacon
      ? record.report
      : advancePosition(record.report, record.velocityKn, isStale ? staleAgeMs : ageMs);
  const velocityKn = isStale ? null : record.velocityKn;
  const relativePositionNm = ownShip.position && projectPosition(position, ownShip.position);
  const distanceNm = relativePositionNm && getMagnitude(relativePositionNm);
  const approach =
    relativePositionNm && velocityKn && ownShip.velocityKn
      ? computeClosestApproach(relativePositionNm, subtractVectors(velocityKn, ownShip.velocityKn))
      : null;
  const isTestBeacon = isBeacon && !isActiveBeacon;

  return {
    mmsi: record.mmsi,
    kind: record.kind,
    report: record.report,
    staticData: record.staticData,
    lastSeen: record.lastSeen,
    trail: record.trail,
    position,
    velocityKn,
    relativePositionNm,
    distanceNm,
    bearingDeg: relativePositionNm && getDirectionDeg(relativePositionNm),
    cpaNm: approach && approach.cpaNm,
    tcpaMin: approach && approach.tcpaMin,
    isDangerous: !isStale && !isTestBeacon && isDangerous(record, approach, distanceNm, settings),
    isStale,
    isActiveBeacon,
  };
}

function isDangerous(
  record: TargetRecord,
  approach: ClosestApproach | null,
  distanceNm: number | null,
  settings: TrafficSettings,
): boolean {
  if (approach !== null) return isDangerousApproach(approach, settings);
  return isVessel(record.kind) && distanceNm !== null && distanceNm < settings.cpaAlarmNm;
}
