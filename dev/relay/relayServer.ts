import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

import { WebSocketServer } from 'ws';

import { LOOPBACK_HOST } from '../ports';
import type { RelayEvent } from './relayEvent';

const LOOPBACK_NAMES = [LOOPBACK_HOST, 'localhost'];

type SendEvent = (event: RelayEvent) => void;

/** Gives the page served on `webPort` read access to loopback sockets, which a browser cannot open. */
export async function startRelayServer(
  relayPort: number,
  webPort: number,
): Promise<WebSocketServer> {
  const allowedOrigins = LOOPBACK_NAMES.map((name) => `http://${name}:${webPort}`);
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port: relayPort,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });

  server.on('connection', (webSocket, request) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const closeSocket = openSocket(query, (event) => webSocket.send(JSON.stringify(event)));
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('close', () => closeSocket?.());
  });
  await once(server, 'listening');
  return server;
}

/** Returns the function that closes the socket, or null when the request is refused. */
function openSocket(query: URLSearchParams, sendEvent: SendEvent): (() => void) | null {
  const host = query.get('host') ?? LOOPBACK_HOST;
  const port = Number(query.get('port'));
  if (!LOOPBACK_NAMES.includes(host)) {
    sendEvent({
      type: 'error',
      message: `The browser preview connects only to ${LOOPBACK_HOST}, received host ${host}`,
    });
    return null;
  }
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    sendEvent({ type: 'error', message: `port must be 1-65535, received ${query.get('port')}` });
    return null;
  }
  return query.get('protocol') === 'udp'
    ? bindUdpSocket(port, sendEvent)
    : connectTcpSocket(port, sendEvent);
}

function connectTcpSocket(port: number, sendEvent: SendEvent): () => void {
  const socket = net.connect(port, LOOPBACK_HOST, () => sendEvent({ type: 'open' }));
  socket.on('data', (data) => sendEvent({ type: 'text', text: data.toString() }));
  socket.on('end', () => sendEvent({ type: 'closedByPeer' }));
  socket.on('error', ({ message }) => sendEvent({ type: 'error', message }));
  return () => socket.destroy();
}

function bindUdpSocket(port: number, sendEvent: SendEvent): () => void {
  const socket = dgram.createSocket('udp4', (data) =>
    sendEvent({ type: 'text', text: data.toString() }),
  );
  socket.on('error', ({ message }) => sendEvent({ type: 'error', message }));
  socket.bind(port, LOOPBACK_HOST, () => sendEvent({ type: 'open' }));
  return () => socket.close();
}
