// Backs the socket libraries' native modules with Node's sockets, following the event order and
// error shapes of their Android code. Only loopback is reachable.
import dgram from 'node:dgram';
import net from 'node:net';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { LOOPBACK_HOST } from '../dev/ports';

type Callback = (error?: { code: string; message: string } | null, result?: unknown) => void;

const NO_NETWORK_MESSAGE = 'socket failed: ENONET (Machine is not on the network)';

const tcpSockets = new Map<number, net.Socket>();
const udpSockets = new Map<number, dgram.Socket>();

export const nativeSockets = {
  /** The names that the `interface` option accepts. */
  availableInterfaces: ['wifi'],
  /** The last `interface` that was accepted. Every new socket uses it until it is unbound. */
  boundInterface: null as string | null,
  maxOpenCount: 0,
  getOpenCount: () => tcpSockets.size + udpSockets.size,
};

function recordOpenCount(): void {
  nativeSockets.maxOpenCount = Math.max(nativeSockets.maxOpenCount, nativeSockets.getOpenCount());
}

function isBoundInterfaceMissing(): boolean {
  const { boundInterface, availableInterfaces } = nativeSockets;
  return boundInterface !== null && !availableInterfaces.includes(boundInterface);
}

function connectTcpSocket(
  id: number,
  host: string,
  port: number,
  options: { interface?: string },
): void {
  if (host !== LOOPBACK_HOST) throw new Error(`host must be ${LOOPBACK_HOST}, received ${host}`);
  const emitEvent = (name: string, fields = {}) => DeviceEventEmitter.emit(name, { id, ...fields });
  if (options.interface && !nativeSockets.availableInterfaces.includes(options.interface)) {
    setImmediate(() => emitEvent('error', { error: `Interface ${options.interface} unreachable` }));
    return;
  }
  nativeSockets.boundInterface = options.interface ?? nativeSockets.boundInterface;
  if (isBoundInterfaceMissing()) {
    setImmediate(() => emitEvent('error', { error: NO_NETWORK_MESSAGE }));
    return;
  }

  const socket = net.connect({ host, port, allowHalfOpen: true });
  tcpSockets.set(id, socket);
  recordOpenCount();
  let isConnected = false;
  socket.on('connect', () => {
    isConnected = true;
    emitEvent('connect', { connection: {} });
  });
  socket.on('data', (data) => emitEvent('data', { data: data.toString('base64') }));
  socket.on('end', () => emitEvent('end'));
  socket.on('error', ({ message }) => {
    // A read error, such as a reset, is never reported.
    if (!isConnected) emitEvent('error', { error: message });
  });
}

function destroyTcpSocket(id: number): void {
  setImmediate(() => {
    tcpSockets.get(id)?.destroy();
    if (tcpSockets.delete(id)) DeviceEventEmitter.emit('close', { id, hadError: false });
  });
}

NativeModules.TcpSockets = {
  connect: jest.fn(connectTcpSocket),
  end: destroyTcpSocket,
  destroy: destroyTcpSocket,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

NativeModules.UdpSockets = {
  createSocket(id: number) {
    const emitData = (data: Buffer) =>
      DeviceEventEmitter.emit(`udp-${id}-data`, { data: data.toString('base64') });
    udpSockets.set(id, dgram.createSocket('udp4', emitData));
    recordOpenCount();
  },
  bind(id: number, port: number, address: string, _options: unknown, callback: Callback) {
    if (isBoundInterfaceMissing()) {
      setImmediate(() =>
        callback({ code: 'socketAlreadyBoundError', message: NO_NETWORK_MESSAGE }),
      );
      return;
    }
    udpSockets
      .get(id)
      ?.once('error', ({ message }) => callback({ code: 'socketAlreadyBoundError', message }))
      .bind(port, LOOPBACK_HOST, () => callback(null, { address, port }));
  },
  close(id: number, callback: Callback) {
    udpSockets.get(id)?.close(() => {
      udpSockets.delete(id);
      callback();
    });
  },
  addMembership: jest.fn(),
};

globalThis.expo.modules.NetworkBinding = {
  unbindProcess() {
    nativeSockets.boundInterface = null;
  },
};
