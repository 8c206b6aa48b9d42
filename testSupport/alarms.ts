import { createAlarmMonitor, SHORT_SILENCE_MS } from '@/engine/alarms/alarmMonitor';
import type { AlarmKind } from '@/engine/alarms/types';
import { DEFAULT_SETTINGS } from '@/store/settingsSchema';

import { createTestTraffic, type Lines, type TrafficOptions } from './traffic';

/** The real tracker and alarm monitor, refreshed once a second. */
export function createTestWatch(options: TrafficOptions = {}) {
  const traffic = createTestTraffic(options);
  const monitor = createAlarmMonitor();
  const settings = { ...DEFAULT_SETTINGS, ...options.settings };
  let lastSentenceAt: number | null = null;
  let timeS = 0;

  return {
    /** Receives `lines` in each of the next `durationS` seconds. Returns the kinds that were raised. */
    runSeconds(
      durationS: number,
      lines: Lines,
      { isDown = false, hasWifi = true } = {},
    ): AlarmKind[] {
      return Array.from({ length: durationS }).flatMap(() => {
        traffic.receiveLines(lines, ++timeS);
        if (lines.length > 0) lastSentenceAt = timeS * 1000;
        const input = {
          snapshot: traffic.getSnapshot(timeS),
          settings,
          connection: { isDown, lastSentenceAt },
          hasWifi,
        };
        return monitor.updateAlarms(input).map(({ kind }) => kind);
      });
    },
    acknowledgeAlarms: (silenceMs = SHORT_SILENCE_MS) =>
      monitor.acknowledgeAlarms(silenceMs, timeS * 1000),
    getStatus: monitor.getStatus,
  };
}
