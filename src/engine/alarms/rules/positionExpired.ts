import type { AlarmRule } from '../types';

const UNKNOWN_MOTION_TIMEOUT_MS = 30_000;

/** CPA can no longer be computed: the live own position has expired, or own motion is unknown. */
export function createPositionExpiredRule(): AlarmRule {
  let unknownMotionSinceMs: number | null = null;

  return ({ snapshot: { nowMs, ownShip } }) => {
    const isMotionUnknown = ownShip.position !== null && ownShip.velocityKn === null;
    unknownMotionSinceMs = isMotionUnknown ? (unknownMotionSinceMs ?? nowMs) : null;
    const isMotionExpired =
      unknownMotionSinceMs !== null && nowMs - unknownMotionSinceMs >= UNKNOWN_MOTION_TIMEOUT_MS;

    if (!ownShip.isFixExpired && !isMotionExpired) return [];
    return [{ kind: 'positionExpired', mmsi: null, target: null, isHolding: true }];
  };
}
