import type { AlarmRule } from '../types';

const UNKNOWN_MOTION_TIMEOUT_MS = 30_000;
/** A fix that expired while the app was suspended gets this long to come back. */
const RESUME_GRACE_PERIOD_MS = 10_000;

/** CPA can no longer be computed: the live own position has expired, or own motion is unknown. */
export function createPositionExpiredRule(): AlarmRule {
  let unknownMotionSinceMs: number | null = null;
  let isRaised = false;

  return ({ snapshot: { nowMs, ownShip }, resumedAtMs = -Infinity }) => {
    const isMotionUnknown = ownShip.position !== null && ownShip.velocityKn === null;
    unknownMotionSinceMs = isMotionUnknown ? (unknownMotionSinceMs ?? nowMs) : null;
    const isMotionExpired =
      unknownMotionSinceMs !== null && nowMs - unknownMotionSinceMs >= UNKNOWN_MOTION_TIMEOUT_MS;

    const isResuming = nowMs - resumedAtMs < RESUME_GRACE_PERIOD_MS;
    isRaised = (ownShip.isFixExpired || isMotionExpired) && (isRaised || !isResuming);
    return isRaised
      ? [{ kind: 'positionExpired', mmsi: null, target: null, isConditionMet: true }]
      : [];
  };
}
