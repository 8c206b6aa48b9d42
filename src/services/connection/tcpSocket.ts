import TcpSockets from 'react-native-tcp-socket';

import type { SocketListeners } from './createLineSource';
import { resetNetworkBinding } from './networkBinding';
import { CONNECT_TIMEOUT_MS } from './timeouts';
import type { SourceEndpoint } from './types';

const MISSING_INTERFACE_PATTERN = /^Interface \w+ unreachable/;

/**
 * Android routes around a WiFi network that has no internet, so an onboard device is reached by
 * naming `wifi`. A feed uses the default network. iOS ignores the option.
 */
export function openTcpSocket(
  endpoint: SourceEndpoint,
  listeners: SocketListeners,
): () => Promise<void> {
  const preferredInterface = endpoint.sourceType === 'device' ? 'wifi' : undefined;
  let isClosed = false;
  let closeSocket = connectSocket(endpoint, preferredInterface, {
    onText: listeners.onText,
    onState(state) {
      // A device that has joined the phone's own hotspot is on no named interface.
      const isInterfaceMissing =
        state.type === 'error' && MISSING_INTERFACE_PATTERN.test(state.message);
      if (isInterfaceMissing && !isClosed)
        closeSocket = connectSocket(endpoint, undefined, listeners);
      else listeners.onState(state);
    },
  });

  return () => {
    isClosed = true;
    return closeSocket();
  };
}

function connectSocket(
  { host, port }: SourceEndpoint,
  networkInterface: 'wifi' | undefined,
  { onText, onState }: SocketListeners,
): () => Promise<void> {
  const socket = new TcpSockets.Socket();
  let isReleased = false;
  let resolveRelease = () => {};

  // Android reports some failures as `error` with no `close`.
  function handleRelease(): void {
    isReleased = true;
    resolveRelease();
  }

  socket.on('connect', () => onState({ type: 'open' }));
  socket.on('data', (data) => onText(data.toString('latin1')));
  socket.on('error', (error) => {
    handleRelease();
    onState({ type: 'error', message: error.message });
  });
  // The library closes on `end` itself, unless `end` overtakes `connect`, as it can on Android.
  socket.on('end', () => socket.destroy());
  socket.on('close', () => {
    const isClosedByPeer = !isReleased;
    handleRelease();
    if (isClosedByPeer) onState({ type: 'closedByPeer' });
  });
  resetNetworkBinding();
  socket.connect({
    host: host ?? undefined,
    port,
    interface: networkInterface,
    connectTimeout: CONNECT_TIMEOUT_MS,
  });

  return async () => {
    if (isReleased) return;
    await new Promise<void>((resolve) => {
      resolveRelease = resolve;
      socket.destroy();
    });
  };
}
