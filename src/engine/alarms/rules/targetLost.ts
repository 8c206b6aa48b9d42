import { isVessel } from '../../traffic/targetKind';
import type { Target } from '../../traffic/types';
import type { AlarmEpisode, AlarmRule } from '../types';

/** Slower class B vessels report only every 3 minutes. */
const MIN_SPEED_KN = 3;
const SILENCE_TIMEOUT_MS = 130_000;

/** A vessel that was dangerous at its last report has stopped reporting. */
export function createTargetLostRule(): AlarmRule {
  const dangerousReports = new Map<number, Target['report']>();
  let previousUpdateAtMs = -Infinity;

  return ({ snapshot: { nowMs, urgentTargets, targetsByMmsi } }) => {
    for (const { mmsi, kind, report, lastSeen } of urgentTargets) {
      const isNewReport = lastSeen >= previousUpdateAtMs;
      if (isNewReport && isVessel(kind) && (report.sog ?? 0) > MIN_SPEED_KN) {
        dangerousReports.set(mmsi, report);
      }
    }
    previousUpdateAtMs = nowMs;

    const episodes: AlarmEpisode[] = [];
    dangerousReports.forEach((report, mmsi) => {
      const target = targetsByMmsi.get(mmsi);
      if (target?.report !== report) {
        dangerousReports.delete(mmsi);
      } else if (nowMs - target.lastSeen >= SILENCE_TIMEOUT_MS) {
        episodes.push({ kind: 'targetLost', mmsi, target, isConditionMet: true });
      }
    });
    return episodes;
  };
}
