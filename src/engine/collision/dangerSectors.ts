import { createPolarVector, getMagnitude, subtractVectors } from '../geo/vector';
import { isVessel } from '../traffic/targetKind';
import type { Target } from '../traffic/types';
import { computeClosestApproach } from './closestApproach';
import { getManoeuvreLimits, isDangerousApproach } from './dangerRule';
import { findEdgeCourses, getTimeLimitHours, type Encounter } from './sectorEdges';
import type { DangerLimits, DangerSector } from './types';

/**
 * Returns the own courses that, at `ownSpeedKn`, would make a class A or B vessel dangerous.
 * A vessel with unknown motion has no CPA on any course, and so no sector.
 */
export function computeDangerSectors(
  targets: readonly Target[],
  ownSpeedKn: number,
  limits: DangerLimits,
): DangerSector[] {
  let sectors: DangerSector[] = [];
  for (const target of targets) {
    const { relativePositionNm, velocityKn } = target;
    if (relativePositionNm === null || velocityKn === null || !isVessel(target.kind)) continue;

    const encounter: Encounter = {
      relativePositionNm,
      targetVelocityKn: velocityKn,
      ownSpeedKn,
      limits: getManoeuvreLimits(target.isDangerous, limits),
    };
    if (!isReachableInTime(encounter)) continue;

    const vesselSectors = computeVesselSectors(encounter);
    if (vesselSectors.length > 0) sectors = mergeSectors(sectors.concat(vesselSectors));
    if (isFullRing(sectors)) break;
  }
  return joinAcrossNorth(sectors);
}

export function isFullRing(sectors: readonly DangerSector[]): boolean {
  return sectors[0]?.startDeg === 0 && sectors[0].endDeg === 360;
}

function isReachableInTime(encounter: Encounter): boolean {
  const { relativePositionNm, targetVelocityKn, ownSpeedKn, limits } = encounter;
  if (limits.tcpaLimitMin === Infinity) return true;
  const maxClosingSpeedKn = ownSpeedKn + getMagnitude(targetVelocityKn);
  const maxClosingDistanceNm = maxClosingSpeedKn * getTimeLimitHours(limits);
  return getMagnitude(relativePositionNm) - maxClosingDistanceNm < limits.cpaAlarmNm;
}

/** The rule is constant between two edges, so one course decides each interval. None crosses north. */
function computeVesselSectors(encounter: Encounter): DangerSector[] {
  const edgesDeg = findEdgeCourses(encounter).sort((first, second) => first - second);
  edgesDeg.push(360);

  const sectors: DangerSector[] = [];
  let startDeg = 0;
  for (const endDeg of edgesDeg) {
    if (endDeg > startDeg && isDangerousCourse(encounter, (startDeg + endDeg) / 2)) {
      sectors.push({ startDeg, endDeg });
    }
    startDeg = endDeg;
  }
  return sectors;
}

function isDangerousCourse(encounter: Encounter, courseDeg: number): boolean {
  const ownVelocityKn = createPolarVector(courseDeg, encounter.ownSpeedKn);
  const relativeVelocityKn = subtractVectors(encounter.targetVelocityKn, ownVelocityKn);
  const approach = computeClosestApproach(encounter.relativePositionNm, relativeVelocityKn);
  return isDangerousApproach(approach, encounter.limits);
}

/** Rounding separates edges that coincide, and such a gap is not a clear course. */
const MIN_GAP_DEG = 0.01;

function mergeSectors(sectors: DangerSector[]): DangerSector[] {
  const mergedSectors: DangerSector[] = [];
  for (const sector of sectors.sort((first, second) => first.startDeg - second.startDeg)) {
    const previousSector = mergedSectors[mergedSectors.length - 1];
    if (previousSector === undefined || sector.startDeg - previousSector.endDeg > MIN_GAP_DEG) {
      mergedSectors.push(sector);
    } else if (sector.endDeg > previousSector.endDeg) {
      previousSector.endDeg = sector.endDeg;
    }
  }
  return mergedSectors;
}

function joinAcrossNorth(sectors: DangerSector[]): DangerSector[] {
  const firstSector = sectors[0];
  const lastSector = sectors[sectors.length - 1];
  if (sectors.length < 2 || firstSector?.startDeg !== 0 || lastSector?.endDeg !== 360) {
    return sectors;
  }
  return [...sectors.slice(1, -1), { startDeg: lastSector.startDeg, endDeg: firstSector.endDeg }];
}
