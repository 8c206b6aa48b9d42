import { waitFor } from '@testing-library/react-native';

import { createLineSource } from '@/services/connection/createLineSource';
import { openTcpSocket } from '@/services/connection/tcpSocket';
import { openUdpSocket } from '@/services/connection/udpSocket';

import { createFakeDevice, type FakeDevice } from '../dev/fakeDevice';
import { registerCleanup } from './cleanup';
import { nativeSockets } from './nativeSocketModules';

/** A fake device with the real socket adapters. It switches the test to real timers. */
export function createSocketDevice(): FakeDevice {
  jest.useRealTimers();
  // react-native-udp logs every step in development.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  Object.assign(nativeSockets, {
    maxOpenCount: 0,
    availableInterfaces: ['wifi'],
    boundInterface: null,
  });
  registerCleanup(() => waitUntil(() => expect(nativeSockets.getOpenCount()).toBe(0)));

  const device = createFakeDevice();
  device.services.createLineSource = (protocol) =>
    createLineSource(protocol === 'tcp' ? openTcpSocket : openUdpSocket);
  return device;
}

/** Retries `assertion` in real time, with a timeout that allows for a busy machine. */
export function waitUntil(assertion: () => void): Promise<void> {
  return waitFor(assertion, { timeout: 30_000, interval: 10 });
}
