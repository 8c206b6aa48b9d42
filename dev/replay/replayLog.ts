import { createAisDecoder } from '@/engine/ais/aisDecoder';
import type { AisMessage } from '@/engine/ais/types';
import { createAlarmMonitor } from '@/engine/alarms/alarmMonitor';
import type { Alarm } from '@/engine/alarms/types';
import { mergeSafetyMessages, type SafetyMessage } from '@/engine/messages/safetyMessages';
import { createTrafficTracker } from '@/engine/traffic/trafficTracker';
import type { SourceType, TrafficSnapshot } from '@/engine/traffic/types';
import { DEFAULT_SETTINGS } from '@/store/settingsSchema';

import { readLog } from './readLog';

export async function replayMessages(
  filePath: string,
  onMessage: (message: AisMessage) => void,
): Promise<void> {
  const decoder = createAisDecoder();
  await readLog(filePath, ({ parsedLine, nowMs }) => {
    const message = parsedLine.kind === 'ais' ? decoder.decodeSentence(parsedLine, nowMs) : null;
    if (message !== null) onMessage(message);
  });
}

/**
 * Runs a log through the engine with the default settings. There is a refresh at the end of each
 * second in the log, and every alarm is acknowledged at once.
 */
export async function replayTraffic(
  filePath: string,
  sourceType: SourceType,
  onRefresh?: (raisedAlarms: Alarm[], snapshot: TrafficSnapshot) => void,
): Promise<{ snapshot: TrafficSnapshot; safetyMessages: SafetyMessage[] }> {
  const settings = DEFAULT_SETTINGS;
  const alarmMonitor = createAlarmMonitor();
  let safetyMessages: SafetyMessage[] = [];
  let messageCount = 0;
  let nowMs = 0;

  const tracker = createTrafficTracker({
    sourceType,
    settings,
    magneticModelDate: new Date(),
    onSafetyMessage({ mmsi, destMmsi, text }, sourceName) {
      const message = { sourceMmsi: mmsi, sourceName, destMmsi, text, receivedAt: nowMs };
      safetyMessages = mergeSafetyMessages(safetyMessages, [message], () => String(++messageCount));
    },
  });

  function refreshTraffic(): TrafficSnapshot {
    const snapshot = tracker.createSnapshot(nowMs);
    const connection = { isDown: false, lastSentenceAt: nowMs };
    const raisedAlarms = alarmMonitor.updateAlarms({
      snapshot,
      settings,
      connection,
      hasWifi: true,
    });
    alarmMonitor.acknowledgeAlarms(0, nowMs);
    onRefresh?.(raisedAlarms, snapshot);
    return snapshot;
  }

  await readLog(filePath, (entry) => {
    if (Math.floor(entry.nowMs / 1000) > Math.floor(nowMs / 1000)) refreshTraffic();
    nowMs = entry.nowMs;
    if (entry.parsedLine.kind !== 'invalid') tracker.applySentence(entry.parsedLine, nowMs);
  });
  return { snapshot: refreshTraffic(), safetyMessages };
}
