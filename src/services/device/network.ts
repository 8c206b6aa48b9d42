import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { NetworkInterface } from '../connection/tcpSocket';
import type { NetworkService } from '../types';

const NETWORK_INTERFACES: readonly NetworkInterface[] = ['wifi', 'cellular', 'ethernet'];

interface NativeNetworkService extends NetworkService {
  /** The interface of the system's default network, as last reported to a subscriber. */
  getDefaultInterface(): NetworkInterface | undefined;
}

export function createNetworkService(): NativeNetworkService {
  let latestState: NetInfoState | null = null;

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        latestState = state;
        void detectWifi(state).then((hasWifi) => {
          if (state === latestState) listener(hasWifi);
        });
      }),
    getDefaultInterface: () => NETWORK_INTERFACES.find((name) => name === latestState?.type),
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
