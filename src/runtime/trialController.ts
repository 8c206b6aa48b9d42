import type { TrialMotion } from '@/engine/collision/types';
import { normalizeDegrees } from '@/engine/geo/angle';
import { isUnderWay } from '@/engine/geo/motion';
import type { TrafficSnapshot } from '@/engine/traffic/types';
import type { Clock } from '@/services/clock';
import type { AppStores } from '@/store/appStores';

const IDLE_TIMEOUT_MS = 60_000;
const MAX_TRIAL_SPEED_KN = 60;

export interface TrialController {
  startTrial(): void;
  updateTrial(changes: Partial<TrialMotion>): void;
  /** Restarts the idle timeout. */
  recordTouch(): void;
  endTrial(): void;
  endTrialIfExpired(nowMs: number): void;
}

/** A trial needs the own motion and current targets, which a feed or a lost connection lacks. */
export function isTrialAvailable(snapshot: TrafficSnapshot, isConnectionDown: boolean): boolean {
  return (
    snapshot.ownShip.velocityKn !== null && snapshot.sourceType === 'device' && !isConnectionDown
  );
}

export function createTrialController(stores: AppStores, clock: Clock): TrialController {
  let lastTouchAtMs = 0;

  function recordTouch(): void {
    lastTouchAtMs = clock.getNowMs();
  }

  function setTrial({ courseDeg, speedKn }: TrialMotion): void {
    recordTouch();
    const trial = {
      courseDeg: normalizeDegrees(Math.round(courseDeg)),
      speedKn: Math.min(Math.max(speedKn, 0), MAX_TRIAL_SPEED_KN),
    };
    stores.radarUi.setState({ trial });
  }

  function endTrial(): void {
    stores.radarUi.setState({ trial: null });
  }

  return {
    recordTouch,
    endTrial,
    startTrial() {
      const { ownShip } = stores.traffic.getState();
      const courseDeg = isUnderWay(ownShip) ? ownShip.cog : ownShip.heading;
      setTrial({ courseDeg: courseDeg ?? 0, speedKn: ownShip.sog ?? 0 });
    },
    updateTrial(changes) {
      const { trial } = stores.radarUi.getState();
      if (trial !== null) setTrial({ ...trial, ...changes });
    },
    endTrialIfExpired(nowMs) {
      if (stores.radarUi.getState().trial === null) return;
      const isAvailable = isTrialAvailable(
        stores.traffic.getState(),
        stores.connection.getState().isDown,
      );
      if (!isAvailable || nowMs - lastTouchAtMs >= IDLE_TIMEOUT_MS) endTrial();
    },
  };
}
