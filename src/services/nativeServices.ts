import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { createMonotonicClock } from './clock';
import { createLineSource, type SocketOpener } from './connection/createLineSource';
import { openTcpSocket } from './connection/tcpSocket';
import type { Protocol } from './connection/types';
import { openUdpSocket } from './connection/udpSocket';
import { createAlarmOutputService } from './device/alarmOutput';
import { createExactAlarmsService } from './device/exactAlarms';
import { createLifecycleService } from './device/lifecycle';
import { createLocationService } from './device/location';
import { createNetworkService } from './device/network';
import { createNotificationService } from './device/notifications';
import type { AppServices } from './types';

const KEEP_AWAKE_TAG = 'searoom-watch';
const SOCKET_OPENERS: Record<Protocol, SocketOpener> = { tcp: openTcpSocket, udp: openUdpSocket };

export function createNativeServices(): AppServices {
  return {
    clock: createMonotonicClock(),
    storage: AsyncStorage,
    network: createNetworkService(),
    lifecycle: createLifecycleService(),
    location: createLocationService(),
    alarmOutput: createAlarmOutputService(),
    notifications: createNotificationService(),
    exactAlarms: createExactAlarmsService(),
    createLineSource: (protocol) => createLineSource(SOCKET_OPENERS[protocol]),
    createId: randomUUID,
    async copyText(text) {
      await setStringAsync(text);
    },
    async setKeepAwake(isEnabled) {
      // Android skips an activation while the tag is held, even by an activity that has gone.
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
      if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    },
    playSelectionHaptic: () => void selectionAsync(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
