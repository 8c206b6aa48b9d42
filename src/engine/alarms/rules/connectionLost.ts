import { isUnderWay } from '../../geo/motion';
import { computeDistanceNm, type Position } from '../../geo/projection';
import { getStaleAgeMs } from '../../traffic/staleness';
import { isVessel } from '../../traffic/targetKind';
import type { Target } from '../../traffic/types';
import type { AlarmRule } from '../types';

const CONFIRMATION_DELAY_MS = 30_000;
const NEARBY_DISTANCE_NM = 6;

/** A source that was delivering has stopped. Silence alone is normal on an empty sea. */
export function createConnectionLostRule(): AlarmRule {
  let downSinceMs: number | null = null;
  let hadWifi = false;
  let isSilentAmongTraffic = false;

  return ({ snapshot: { nowMs, ownShip, targets }, settings, connection, hasWifi }) => {
    downSinceMs = connection.isDown ? (downSinceMs ?? nowMs) : null;
    if (hasWifi) hadWifi = true;
    if (connection.lastSentenceAt === null) return [];

    const idleDurationMs = nowMs - connection.lastSentenceAt;
    // Stays true until data arrives, although the silent vessels are removed in the meantime.
    isSilentAmongTraffic =
      idleDurationMs >= getStaleAgeMs(settings) &&
      (isSilentAmongTraffic || targets.some((target) => wasMovingNearby(target, ownShip.position)));
    const isDownTooLong = downSinceMs !== null && nowMs - downSinceMs >= CONFIRMATION_DELAY_MS;
    const isSilentWithoutWifi = hadWifi && !hasWifi && idleDurationMs >= CONFIRMATION_DELAY_MS;

    const isLost = isDownTooLong || isSilentWithoutWifi || isSilentAmongTraffic;
    return isLost
      ? [{ kind: 'connectionLost', mmsi: null, target: null, isConditionMet: true }]
      : [];
  };
}

function wasMovingNearby({ kind, report }: Target, ownPosition: Position | null): boolean {
  if (ownPosition === null || !isVessel(kind) || !isUnderWay(report)) return false;
  return computeDistanceNm(report, ownPosition) <= NEARBY_DISTANCE_NM;
}
