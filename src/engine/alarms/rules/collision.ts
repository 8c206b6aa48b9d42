import { isDangerousApproach } from '../../collision/dangerRule';
import type { DangerLimits } from '../../collision/types';
import { isStationary, isUnderWay } from '../../geo/motion';
import { isVessel } from '../../traffic/targetKind';
import type { OwnShip, Target } from '../../traffic/types';
import { createEpisodeSet } from '../episodeSet';
import type { AlarmRule } from '../types';

const CONFIRMATION_DELAY_MS = 3000;
const HYSTERESIS_FACTOR = 1.2;

/** A vessel has been dangerous for 3 s. Raised once per encounter. */
export function createCollisionRule(): AlarmRule {
  const encounters = createEpisodeSet();
  let dangerousSinceMs = new Map<number, number>();

  return ({ snapshot, settings }) => {
    const { nowMs, ownShip, urgentTargets } = snapshot;
    const previousSinceMs = dangerousSinceMs;
    dangerousSinceMs = new Map();
    for (const target of urgentTargets) {
      if (!isCollisionRisk(target, ownShip)) continue;
      const sinceMs = previousSinceMs.get(target.mmsi) ?? nowMs;
      dangerousSinceMs.set(target.mmsi, sinceMs);
      if (nowMs - sinceMs >= CONFIRMATION_DELAY_MS) encounters.openEpisode(target.mmsi, nowMs);
    }

    const isOngoing = (target: Target) =>
      isNearlyDangerous(target, settings) || (target.distanceNm ?? Infinity) < settings.cpaAlarmNm;
    return encounters.updateEpisodes(snapshot, isOngoing).map((target) => ({
      kind: 'collision',
      mmsi: target.mmsi,
      target,
      isConditionMet: isNearlyDangerous(target, settings) && !areBothStationary(target, ownShip),
    }));
  };
}

export function isCollisionRisk(target: Target, ownShip: OwnShip): boolean {
  return target.isDangerous && isVessel(target.kind) && !areBothStationary(target, ownShip);
}

/** A moored boat's speed is often unknown for a moment. `positionExpired` covers a longer gap. */
function areBothStationary(target: Target, ownShip: OwnShip): boolean {
  return isStationary(target.report) && !isUnderWay(ownShip);
}

function isNearlyDangerous(target: Target, limits: DangerLimits): boolean {
  return (
    target.isDangerous ||
    isDangerousApproach(target, {
      cpaAlarmNm: limits.cpaAlarmNm * HYSTERESIS_FACTOR,
      tcpaLimitMin: limits.tcpaLimitMin * HYSTERESIS_FACTOR,
    })
  );
}
