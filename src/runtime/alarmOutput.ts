import { getAlarmKey } from '@/engine/alarms/alarmMonitor';
import type { AlarmTone } from '@/engine/alarms/types';
import { describeAlarm } from '@/i18n/format/alarmText';
import type { AppServices } from '@/services/types';
import type { AppStores } from '@/store/appStores';

import type { DeviceCallQueue } from './deviceCallQueue';

/** Android stops background playback after some minutes, but sounds each notification. */
const NOTIFICATION_REPEAT_INTERVAL_MS = 10_000;

/** Keeps the sound, vibration and alarm notification in step with the alarms store. */
export function bindAlarmOutput(
  services: AppServices,
  stores: AppStores,
  enqueueCall: DeviceCallQueue,
): void {
  let isVibrating = false;
  let playingTone: AlarmTone | null = null;
  let notification: { alarmKey: string; shownAtMs: number } | null = null;

  function updateSoundAndVibration(): void {
    const { tone: alarmTone, isTestActive } = stores.alarms.getState();
    const tone = alarmTone ?? (isTestActive ? 'collision' : null);
    if (isVibrating !== (tone !== null)) {
      isVibrating = !isVibrating;
      services.alarmOutput.setVibrating(isVibrating);
    }

    const audibleTone = stores.settings.getState().settings.isSoundEnabled ? tone : null;
    const shouldRetry = audibleTone !== null && stores.device.getState().faults.sound !== undefined;
    if (audibleTone === playingTone && !shouldRetry) return;
    playingTone = audibleTone;
    void enqueueCall('sound', () => services.alarmOutput.setTone(audibleTone));
  }

  function updateNotification(): void {
    const { isForeground, permissions } = stores.device.getState();
    const [alarm] = stores.alarms.getState().alarms;
    if (alarm === undefined || isForeground || permissions.notifications !== 'granted') {
      if (notification !== null)
        void enqueueCall('notifications', services.notifications.dismissAlarm);
      notification = null;
      return;
    }

    const nowMs = services.clock.getNowMs();
    const alarmKey = getAlarmKey(alarm);
    if (notification?.alarmKey === alarmKey) {
      const isRepeatDue = nowMs - notification.shownAtMs >= NOTIFICATION_REPEAT_INTERVAL_MS;
      if (playingTone === null || !isRepeatDue) return;
    }
    notification = { alarmKey, shownAtMs: nowMs };
    const { title, subject, detail } = describeAlarm(
      alarm,
      stores.settings.getState().settings.units,
    );
    const text = { title, body: `${subject} · ${detail}` };
    void enqueueCall('notifications', () => services.notifications.showAlarm(text, playingTone));
  }

  // Every refresh, settings change and lifecycle change updates the alarms store.
  stores.alarms.subscribe(() => {
    updateSoundAndVibration();
    updateNotification();
  });
}
