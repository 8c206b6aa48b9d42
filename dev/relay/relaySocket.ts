import type { SocketOpener } from '@/services/connection/createLineSource';

import { LOOPBACK_HOST, RELAY_PORT } from '../ports';
import type { RelayEvent } from './relayEvent';

export const openRelaySocket: SocketOpener = ({ protocol, host, port }, { onText, onState }) => {
  const query = new URLSearchParams({ protocol, host: host ?? LOOPBACK_HOST, port: String(port) });
  const webSocket = new WebSocket(`ws://${LOOPBACK_HOST}:${RELAY_PORT}/?${query}`);
  const opening = new Promise((resolve) => webSocket.addEventListener('open', resolve));
  const closing = new Promise((resolve) => webSocket.addEventListener('close', resolve));

  webSocket.addEventListener('close', () =>
    onState({ type: 'error', message: 'The development relay is not running' }),
  );
  webSocket.addEventListener('message', ({ data }) => {
    const event: RelayEvent = JSON.parse(data);
    if (event.type === 'text') onText(event.text);
    else onState(event);
  });

  return async () => {
    // Browsers log a warning when a WebSocket is closed before it has opened.
    await Promise.race([opening, closing]);
    webSocket.close();
    await closing;
  };
};
