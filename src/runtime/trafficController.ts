import { createAlarmMonitor } from '@/engine/alarms/alarmMonitor';
import type { ReceivedSafetyMessage } from '@/engine/messages/safetyMessages';
import { createLineStatistics, type LineSummary } from '@/engine/nmea/lineStatistics';
import type { ParsedLine } from '@/engine/nmea/types';
import type { Reading } from '@/engine/ownShip/reading';
import { createTrafficTracker } from '@/engine/traffic/trafficTracker';
import type { Fix, SourceType } from '@/engine/traffic/types';
import type { Clock } from '@/services/clock';
import type { ConnectionState } from '@/services/connection/types';
import type { AppStores } from '@/store/appStores';

/** Spray on the screen can look like an endless pinch, and must not freeze the radar. */
const MAX_SNAPSHOT_PAUSE_MS = 3000;

/** Feeds the engine, and publishes its snapshot, alarms and messages to the stores. */
export interface TrafficController {
  /** Forgets everything received from the previous source. */
  resetTraffic(sourceType: SourceType): void;
  applyLine(line: string, parsedLine: ParsedLine, nowMs: number): void;
  recordOverlongLine(): void;
  applyPhoneFix(fix: Fix): void;
  refreshTraffic(): void;
  /** Holds back snapshots, but not alarms, so that no render competes with a pinch. */
  setSnapshotsPaused(isPaused: boolean): void;
  acknowledgeAlarms(silenceMs: number): void;
  endSilence(): void;
  dismissBeacon(mmsi: number): void;
  getLineSummary(): LineSummary;
}

export function createTrafficController(
  stores: AppStores,
  clock: Clock,
  getConnectionState: () => ConnectionState,
): TrafficController {
  const receivedMessages: ReceivedSafetyMessage[] = [];
  let lastLiveFix: Reading<Fix> | null = null;
  let engine = createEngine('device');
  let pausedUntilMs = -Infinity;

  function createEngine(sourceType: SourceType) {
    const tracker = createTrafficTracker({
      sourceType,
      settings: stores.settings.getState().settings,
      magneticModelDate: new Date(),
      previousFix: sourceType === 'device' ? lastLiveFix : null,
      onSafetyMessage({ mmsi, destMmsi, text }, sourceName) {
        receivedMessages.push({
          sourceMmsi: mmsi,
          sourceName,
          destMmsi,
          text,
          receivedAt: Date.now(),
        });
      },
    });
    return {
      tracker,
      alarmMonitor: createAlarmMonitor(),
      statistics: createLineStatistics(clock.getNowMs()),
    };
  }

  function refreshTraffic(): void {
    const nowMs = clock.getNowMs();
    const { hasWifi, isForeground, resumedAtMs } = stores.device.getState();
    const { settings } = stores.settings.getState();
    const snapshot = engine.tracker.createSnapshot(nowMs);
    engine.alarmMonitor.updateAlarms({
      snapshot,
      settings,
      connection: getConnectionState(),
      hasWifi,
      resumedAtMs,
    });
    engine.statistics.updateRate(nowMs);

    if (isForeground && nowMs >= pausedUntilMs) stores.traffic.setState(snapshot, true);
    stores.alarms.setState(engine.alarmMonitor.getStatus());
    if (receivedMessages.length > 0) {
      stores.messages.getState().addMessages(receivedMessages.splice(0));
    }
  }

  stores.settings.subscribe(({ settings }) => {
    engine.tracker.applySettings(settings, clock.getNowMs());
    if (!settings.isPhoneGpsEnabled) engine.tracker.applyPhoneFix(null, clock.getNowMs());
    refreshTraffic();
  });
  stores.radarUi.subscribe(({ selectedMmsi }) => engine.tracker.setSelectedMmsi(selectedMmsi));

  return {
    refreshTraffic,
    resetTraffic(sourceType) {
      lastLiveFix = engine.tracker.getLastLiveFix() ?? lastLiveFix;
      engine = createEngine(sourceType);
      refreshTraffic();
    },
    applyLine(line, parsedLine, nowMs) {
      engine.statistics.recordLine(line, parsedLine);
      if (parsedLine.kind !== 'invalid') engine.tracker.applySentence(parsedLine, nowMs);
    },
    recordOverlongLine: () => engine.statistics.recordOverlongLine(),
    applyPhoneFix(fix) {
      // Watching with the screen off also delivers fixes, which the user may not want used.
      if (stores.settings.getState().settings.isPhoneGpsEnabled) {
        engine.tracker.applyPhoneFix(fix, clock.getNowMs());
      }
    },
    setSnapshotsPaused(isPaused) {
      pausedUntilMs = isPaused ? clock.getNowMs() + MAX_SNAPSHOT_PAUSE_MS : -Infinity;
    },
    acknowledgeAlarms(silenceMs) {
      engine.alarmMonitor.acknowledgeAlarms(silenceMs, clock.getNowMs());
      stores.alarms.setState({ isTestActive: false });
      refreshTraffic();
    },
    endSilence() {
      engine.alarmMonitor.endSilence();
      refreshTraffic();
    },
    dismissBeacon(mmsi) {
      engine.tracker.dismissBeacon(mmsi);
      refreshTraffic();
    },
    getLineSummary: () => engine.statistics.getSummary(),
  };
}
