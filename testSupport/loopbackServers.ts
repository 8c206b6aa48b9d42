import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_HOST } from '../dev/ports';
import { registerCleanup } from './cleanup';
import type { Lines } from './traffic';

export function joinLines(lines: Lines): string {
  return `${lines.flat().join('\r\n')}\r\n`;
}

/** Port 0 takes a free port. */
export async function startTestServer(onConnection: (socket: net.Socket) => void, port = 0) {
  const sockets: net.Socket[] = [];
  const server = net.createServer({ noDelay: true }, (socket) => {
    sockets.push(socket);
    socket.on('error', () => socket.destroy());
    onConnection(socket);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  function stopServer(): void {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  registerCleanup(stopServer);
  return { port: (server.address() as net.AddressInfo).port, sockets, stopServer };
}

export async function bindUdpSocket(): Promise<dgram.Socket> {
  const socket = dgram.createSocket('udp4').unref();
  await once(socket.bind(0, LOOPBACK_HOST), 'listening');
  return socket;
}

export async function findFreeUdpPort(): Promise<number> {
  const socket = await bindUdpSocket();
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

export async function sendDatagram(port: number, text: string): Promise<void> {
  const socket = await bindUdpSocket();
  await new Promise((resolve) => socket.send(text, port, LOOPBACK_HOST, resolve));
  socket.close();
}
