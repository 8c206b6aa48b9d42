import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_SECOND } from '@/engine/units';
import { strings } from '@/i18n/strings';

import type { AlarmNotification, NotificationService, NotificationText } from '../types';
import { convertPermissionResponse } from './permissionStatus';

type Delivery = Omit<AlarmNotification, keyof NotificationText>;

const ALARM_NOTIFICATION_ID = 'alarm';
const WATCHDOG_NOTIFICATION_ID = 'watchdog';
const WATCHDOG_DELIVERY: Delivery = { tone: 'caution', shouldVibrate: true, isForeground: false };
const VIBRATION_PATTERN_MS = [0, 700, 500, 700, 500, 700];

export function createNotificationService(): NotificationService {
  // In the foreground only Android needs the notification, for its sound at alarm volume.
  const isAndroid = Platform.OS === 'android';
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: isAndroid,
      shouldShowList: isAndroid,
      shouldShowBanner: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(convertPermissionResponse),

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await registerChannel(WATCHDOG_DELIVERY);
      const ios = { allowAlert: true, allowSound: true };
      return convertPermissionResponse(await Notifications.requestPermissionsAsync({ ios }));
    },

    async showAlarm(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: ALARM_NOTIFICATION_ID,
        content: createContent(notification),
        trigger: { channelId: await registerChannel(notification) },
      });
    },

    dismissAlarm: () => Notifications.dismissNotificationAsync(ALARM_NOTIFICATION_ID),

    async scheduleWatchdog(text, delayMs) {
      await Notifications.scheduleNotificationAsync({
        identifier: WATCHDOG_NOTIFICATION_ID,
        content: createContent({ ...text, ...WATCHDOG_DELIVERY }),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: delayMs / MS_PER_SECOND,
          channelId: await registerChannel(WATCHDOG_DELIVERY),
        },
      });
      // A watchdog notification that was delivered is out of date once the watch runs again.
      await Notifications.dismissNotificationAsync(WATCHDOG_NOTIFICATION_ID);
    },

    cancelWatchdog: () => Notifications.cancelScheduledNotificationAsync(WATCHDOG_NOTIFICATION_ID),
  };
}

function getSoundFileName({ tone }: Delivery): string | null {
  return tone && `${tone}.wav`;
}

function createContent(notification: AlarmNotification): Notifications.NotificationContentInput {
  return {
    title: notification.title,
    body: notification.body,
    sound: getSoundFileName(notification) ?? false,
    // Passes through the Sleep focus on iOS.
    interruptionLevel: 'timeSensitive',
    ...(notification.shouldVibrate && { vibrate: VIBRATION_PATTERN_MS }),
  };
}

/** An Android channel has a fixed sound and importance, so each pair has its own. Returns its id. */
async function registerChannel(delivery: Delivery): Promise<string> {
  const { isForeground } = delivery;
  const toneName = delivery.tone ?? 'silent';
  const channelId = isForeground ? `${toneName}-foreground` : toneName;
  if (Platform.OS !== 'android') return channelId;

  const { AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;
  const name = strings.alarms.channelNames[toneName];
  await Notifications.setNotificationChannelAsync(channelId, {
    name: isForeground ? strings.alarms.formatForegroundChannelName(name) : name,
    // High importance shows a pop-up over the screen.
    importance: isForeground ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    sound: getSoundFileName(delivery),
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
  return channelId;
}
