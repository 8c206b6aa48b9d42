import { formatMmsi, getBeaconType, getMid } from '@/engine/ais/mmsi';
import { computeBowCrossing } from '@/engine/collision/bowCrossing';
import type { OwnShip, Target } from '@/engine/traffic/types';

import { MIDS_BY_COUNTRY } from '../en/countries';
import { strings } from '../strings';
import { formatDistance, type Units } from './quantities';

export function formatTargetName({ mmsi, isActiveBeacon, staticData }: Target): string {
  const beaconType = getBeaconType(mmsi);
  if (beaconType === null) return staticData.name ?? formatMmsi(mmsi);
  return (isActiveBeacon ? strings.targets.activeBeacons : strings.targets.testBeacons)[beaconType];
}

export function formatTargetKind({ kind, staticData }: Target): string {
  return kind === 'aton' && staticData.virtualAid
    ? strings.targets.virtualAid
    : strings.targets.kinds[kind];
}

/** The type of beacon, aid or ship. Returns null when none was received. */
export function formatTargetType({
  mmsi,
  staticData: { aidType, shipType },
}: Target): string | null {
  const beaconType = getBeaconType(mmsi);
  if (beaconType !== null) return strings.targets.beaconTypes[beaconType];
  if (aidType !== null) return formatCode(aidType, strings.aidTypes);
  if (shipType === null) return null;
  return getShipTypeGroup(shipType) ?? formatCode(shipType, strings.shipTypes);
}

export function formatHazardCategory(shipType: number): string | null {
  return getShipTypeGroup(shipType) ? (strings.hazardCategories[shipType % 10] ?? null) : null;
}

export function formatCode(code: number, namesByCode: Record<number, string>): string {
  return namesByCode[code] ?? strings.targetDetail.formatUnknownCode(code);
}

export function findFlagCountry(mmsi: number): string | null {
  const mid = getMid(mmsi);
  if (mid === null) return null;
  return Object.entries(MIDS_BY_COUNTRY).find(([, mids]) => mids.includes(mid))?.[0] ?? null;
}

export function formatBowCrossing(target: Target, ownShip: OwnShip, units: Units): string | null {
  const crossing = computeBowCrossing(target, ownShip);
  if (crossing === null) return null;
  return strings.targets.formatCrossing(
    formatDistance(crossing.distanceNm, units),
    strings.targets.crossingSides[crossing.side],
  );
}

function getShipTypeGroup(shipType: number): string | undefined {
  return strings.shipTypeGroups[Math.floor(shipType / 10)];
}
