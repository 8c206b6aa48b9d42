import type { Target, TrafficSnapshot } from '../traffic/types';

/** GPS noise switches a condition on and off many times in one encounter. */
const REARM_DELAY_MS = 120_000;

/** The targets that have an open episode of one alarm kind. */
interface EpisodeSet {
  openEpisode(mmsi: number, nowMs: number): void;
  /** Closes episodes for which `isOngoing` has been false for 120 s. Returns the other targets. */
  updateEpisodes(snapshot: TrafficSnapshot, isOngoing: (target: Target) => boolean): Target[];
}

export function createEpisodeSet(): EpisodeSet {
  const lastOngoingAtMs = new Map<number, number>();

  return {
    openEpisode(mmsi, nowMs) {
      lastOngoingAtMs.set(mmsi, nowMs);
    },
    updateEpisodes({ nowMs, targetsByMmsi }, isOngoing) {
      const targets: Target[] = [];
      lastOngoingAtMs.forEach((previousTimeMs, mmsi) => {
        const target = targetsByMmsi.get(mmsi);
        const timeMs = target !== undefined && isOngoing(target) ? nowMs : previousTimeMs;
        if (target === undefined || nowMs - timeMs >= REARM_DELAY_MS) {
          lastOngoingAtMs.delete(mmsi);
          return;
        }
        lastOngoingAtMs.set(mmsi, timeMs);
        targets.push(target);
      });
      return targets;
    },
  };
}
