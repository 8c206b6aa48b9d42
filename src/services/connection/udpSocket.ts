import { Platform } from 'react-native';
import UdpSockets from 'react-native-udp';

import type { SocketListeners } from './createLineSource';
import { resetNetworkBinding } from './networkBinding';
import type { SourceEndpoint } from './types';

const ALL_HOSTS_GROUP = '224.0.0.1';

/** Listens on `endpoint.port` on all interfaces. */
export function openUdpSocket(
  endpoint: SourceEndpoint,
  { onText, onState }: SocketListeners,
): () => Promise<void> {
  // iOS needs `reusePort` to share the port with a chart plotter app.
  const socket = UdpSockets.createSocket({ type: 'udp4', reusePort: true });

  const bindCompletion = new Promise<void>((resolve) => {
    socket.on('listening', () => {
      // Some Android phones drop broadcasts without a multicast lock, and the library takes that
      // lock only in `addMembership`.
      if (Platform.OS === 'android') socket.addMembership(ALL_HOSTS_GROUP);
      resolve();
      onState({ type: 'open' });
    });
    // An `Error` on iOS, and a plain object on Android.
    socket.on('error', (error: { message?: string }) => {
      resolve();
      onState({ type: 'error', message: error.message ?? '' });
    });
  });
  socket.on('message', (datagram: Buffer) => onText(datagram.toString('latin1')));
  resetNetworkBinding();
  socket.bind(endpoint.port);

  return async () => {
    // Android binds and closes on different threads, so an early close could leave the port bound.
    await bindCompletion;
    await new Promise<void>((resolve) => {
      socket.once('error', resolve);
      socket.close(resolve);
    });
  };
}
