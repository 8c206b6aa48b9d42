import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from '@/services/device/network';

import { registerCleanup } from '../../../testSupport/cleanup';
import { setAndroidPlatform } from '../../../testSupport/platform';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('switches off the reachability requests to a hosted server', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ ipAddress: '127.0.0.1' }, true],
  [{}, false],
])(
  'reads the WiFi details %j on Android, with mobile data as the default network, as %s',
  async (details, expected) => {
    setAndroidPlatform();
    NetInfo.fetch.mockResolvedValue({ type: 'wifi', details });
    const hasWifi = new Promise((resolve) =>
      registerCleanup(createNetworkService().subscribe(resolve)),
    );

    NetInfo.addEventListener.mock.lastCall[0]({ type: 'cellular' });

    await expect(hasWifi).resolves.toBe(expected);
  },
);
