import { isReportOverdue } from '../../traffic/staleness';
import type { Target } from '../../traffic/types';
import type { AlarmEpisode, AlarmRule } from '../types';

/** A vessel that was dangerous at its last report has stopped reporting. */
export function createTargetLostRule(): AlarmRule {
  const dangerousReports = new Map<number, Target['report']>();
  let previousUpdateAtMs = -Infinity;

  return ({ snapshot: { nowMs, urgentTargets, targetsByMmsi } }) => {
    for (const { mmsi, report, lastSeen } of urgentTargets) {
      const isNewReport = lastSeen >= previousUpdateAtMs;
      if (isNewReport) dangerousReports.set(mmsi, report);
    }
    previousUpdateAtMs = nowMs;

    const episodes: AlarmEpisode[] = [];
    dangerousReports.forEach((report, mmsi) => {
      const target = targetsByMmsi.get(mmsi);
      if (target?.report !== report) {
        dangerousReports.delete(mmsi);
      } else if (isReportOverdue(target, nowMs)) {
        episodes.push({ kind: 'targetLost', mmsi, target, isConditionMet: true });
      }
    });
    return episodes;
  };
}
