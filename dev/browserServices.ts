import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLineSource } from '@/services/connection/createLineSource';
import { createAlarmOutputService } from '@/services/device/alarmOutput';
import type { AppServices } from '@/services/types';

import type { FakeDevice } from './fakeDevice';
import { openRelaySocket } from './relay/relaySocket';
import { createShoreFeedScenario } from './simulator/straitScenarios';

/** The phone lies still beside the shore feed's receiver. */
const PHONE_FIX = { ...createShoreFeedScenario(0).origin, sog: 0, cog: null };

/** The fake device, with the browser's own storage, sound, clipboard and offline state. */
export function createBrowserServices(device: FakeDevice): AppServices {
  const { setTone } = createAlarmOutputService();
  window.addEventListener('online', () => device.emitWifi(true));
  window.addEventListener('offline', () => device.emitWifi(false));
  setInterval(() => {
    if (device.state.locationMode !== 'off') device.emitFix(PHONE_FIX);
  }, 1000);

  return {
    ...device.services,
    storage: AsyncStorage,
    createLineSource: () => createLineSource(openRelaySocket),
    copyText: (text) => navigator.clipboard.writeText(text),
    alarmOutput: {
      ...device.services.alarmOutput,
      // A browser refuses to play sound until the page has been touched.
      setTone: (tone) => setTone(navigator.userActivation.hasBeenActive ? tone : null),
    },
  };
}
