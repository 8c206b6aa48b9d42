import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlarmTone } from '@/engine/alarms/types';
import { strings } from '@/i18n/strings';

import type { NotificationService, NotificationText } from '../types';
import { convertPermissionResponse } from './permissionStatus';

const ALARM_NOTIFICATION_ID = 'alarm';
const WATCHDOG_NOTIFICATION_ID = 'watchdog';
const WATCHDOG_TONE: AlarmTone = 'caution';

export function createNotificationService(): NotificationService {
  return {
    getPermission: () => Notifications.getPermissionsAsync().then(convertPermissionResponse),

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await registerChannel(WATCHDOG_TONE);
      const ios = { allowAlert: true, allowSound: true };
      return convertPermissionResponse(await Notifications.requestPermissionsAsync({ ios }));
    },

    async showAlarm(text, tone) {
      const channelId = await registerChannel(tone);
      await Notifications.scheduleNotificationAsync({
        identifier: ALARM_NOTIFICATION_ID,
        content: createContent(text, tone),
        trigger: { channelId },
      });
    },

    dismissAlarm: () => Notifications.dismissNotificationAsync(ALARM_NOTIFICATION_ID),

    async scheduleWatchdog(text, delayMs) {
      const channelId = await registerChannel(WATCHDOG_TONE);
      await Notifications.scheduleNotificationAsync({
        identifier: WATCHDOG_NOTIFICATION_ID,
        content: createContent(text, WATCHDOG_TONE),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: delayMs / 1000,
          channelId,
        },
      });
      // One that was delivered is no longer true.
      await Notifications.dismissNotificationAsync(WATCHDOG_NOTIFICATION_ID);
    },

    cancelWatchdog: () => Notifications.cancelScheduledNotificationAsync(WATCHDOG_NOTIFICATION_ID),
  };
}

function getSoundFileName(tone: AlarmTone | null): string | null {
  return tone && `${tone}.wav`;
}

function createContent(
  text: NotificationText,
  tone: AlarmTone | null,
): Notifications.NotificationContentInput {
  return { ...text, sound: getSoundFileName(tone) ?? false };
}

/** An Android channel has one fixed sound, so each tone has its own. Returns the channel id. */
async function registerChannel(tone: AlarmTone | null): Promise<string> {
  const channelId = tone ?? 'silent';
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: strings.alarms.channelNames[channelId],
      importance: Notifications.AndroidImportance.HIGH,
      sound: getSoundFileName(tone),
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    });
  }
  return channelId;
}
