import { getAlarmKey } from '@/engine/alarms/alarmMonitor';
import type { AlarmTone } from '@/engine/alarms/types';
import { describeAlarm } from '@/i18n/format/alarmText';
import { joinParts } from '@/i18n/format/text';
import type { AppServices } from '@/services/types';
import type { AppStores } from '@/store/appStores';

import type { DeviceCallQueue } from './deviceCallQueue';

const NOTIFICATION_REPEAT_INTERVAL_MS = 10_000;

interface AlarmSignals {
  tone: AlarmTone | null;
  shouldVibrate: boolean;
}

/** Keeps the sound, vibration and alarm notification in step with the alarms store. */
export function bindAlarmOutput(
  { alarmOutput, notifications, clock }: AppServices,
  stores: AppStores,
  enqueueCall: DeviceCallQueue,
): void {
  let previousSignals: AlarmSignals = { tone: null, shouldVibrate: false };
  let shownNotification: { alarmKey: string; shownAtMs: number } | null = null;

  function selectSignals(): AlarmSignals {
    const { tone: alarmTone, isTestActive } = stores.alarms.getState();
    const tone = alarmTone ?? (isTestActive ? 'collision' : null);
    const { isSoundEnabled } = stores.settings.getState().settings;
    return { tone: isSoundEnabled ? tone : null, shouldVibrate: tone !== null };
  }

  function updateSoundAndVibration({ tone, shouldVibrate }: AlarmSignals): void {
    if (shouldVibrate !== previousSignals.shouldVibrate) alarmOutput.setVibrating(shouldVibrate);
    // Repeated on every refresh, which restarts a tone that failed or was interrupted.
    if (tone !== null || previousSignals.tone !== null)
      void enqueueCall('sound', () => alarmOutput.setTone(tone));
  }

  /**
   * Android plays the tone at media volume, which may be zero, and stops it in the background
   * after some minutes. A notification uses the alarm volume, so a sounding alarm repeats one.
   */
  function updateNotification(signals: AlarmSignals): void {
    const { isForeground, permissions } = stores.device.getState();
    const [alarm] = stores.alarms.getState().alarms;
    const isNeeded = alarm !== undefined && (!isForeground || signals.tone !== null);
    if (!isNeeded || permissions.notifications !== 'granted') {
      if (shownNotification !== null) void enqueueCall('notifications', notifications.dismissAlarm);
      shownNotification = null;
      return;
    }

    const nowMs = clock.getNowMs();
    const alarmKey = getAlarmKey(alarm);
    if (shownNotification?.alarmKey === alarmKey) {
      const isRepeatDue = nowMs - shownNotification.shownAtMs >= NOTIFICATION_REPEAT_INTERVAL_MS;
      if (!signals.shouldVibrate || !isRepeatDue) return;
    }
    shownNotification = { alarmKey, shownAtMs: nowMs };
    const { title, subject, detail } = describeAlarm(
      alarm,
      stores.settings.getState().settings.units,
    );
    const notification = { title, body: joinParts([subject, detail]), isForeground, ...signals };
    void enqueueCall('notifications', () => notifications.showAlarm(notification));
  }

  // Every refresh, settings change and lifecycle change updates the alarms store.
  stores.alarms.subscribe(() => {
    const signals = selectSignals();
    updateSoundAndVibration(signals);
    updateNotification(signals);
    previousSignals = signals;
  });
}
