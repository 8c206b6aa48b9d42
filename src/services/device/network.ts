import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { NetworkService } from '../types';

const POLL_INTERVAL_MS = 10_000;

export function createNetworkService(): NetworkService {
  // Otherwise NetInfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let latestState: NetInfoState | null = null;
      const removeListener = NetInfo.addEventListener((state) => {
        latestState = state;
        void detectWifi(state).then((hasWifi) => {
          if (state === latestState) listener(hasWifi);
        });
      });
      // Android reports changes of the default network only.
      const pollTimer = setInterval(() => void NetInfo.refresh(), POLL_INTERVAL_MS);
      return () => {
        removeListener();
        clearInterval(pollTimer);
      };
    },
  };
}

/**
 * NetInfo describes the default network. On Android that stays mobile data while the boat's WiFi
 * has no internet, so the WiFi interface is asked for its address.
 */
async function detectWifi(defaultNetwork: NetInfoState): Promise<boolean> {
  if (defaultNetwork.type === 'wifi') return true;
  if (Platform.OS !== 'android') return false;
  const wifiState = await NetInfo.fetch('wifi');
  return wifiState.type === 'wifi' && Boolean(wifiState.details.ipAddress);
}
