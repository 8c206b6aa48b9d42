import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

/** Returns the lines of one second of a stream. */
export type LineStream = (elapsedS: number) => readonly string[];

const LINK_UP_DURATION_MS = 30_000;
const LINK_DOWN_DURATION_MS = 40_000;

/** Plays `stream` to each client from its start. */
export async function startTcpServer(
  host: string,
  port: number,
  stream: LineStream,
): Promise<net.Server> {
  const server = net.createServer((socket) => {
    const stopPlayback = startPlayback(stream, (lines) =>
      socket.write(lines.map((line) => `${line}\r\n`).join('')),
    );
    socket.on('close', stopPlayback);
    socket.on('error', stopPlayback);
    socket.resume();
  });
  await once(server.listen(port, host), 'listening');
  return server;
}

/** Closes each connection after 30 s, then refuses connections for 40 s. */
export async function startDroppingTcpServer(
  host: string,
  port: number,
  stream: LineStream,
): Promise<void> {
  const server = await startTcpServer(host, port, stream);
  server.on('connection', (socket) => {
    const dropTimer = setTimeout(() => {
      socket.end();
      if (!server.listening) return;
      server.close();
      setTimeout(() => server.listen(port, host), LINK_DOWN_DURATION_MS);
    }, LINK_UP_DURATION_MS);
    socket.on('close', () => clearTimeout(dropTimer));
  });
}

/** Sends each line of `stream` as one datagram from `sourceHost` to `destinationHost`. */
export async function startUdpSender(
  sourceHost: string,
  destinationHost: string,
  port: number,
  stream: LineStream,
): Promise<void> {
  const socket = dgram.createSocket('udp4');
  await once(socket.bind(0, sourceHost), 'listening');
  startPlayback(stream, (lines) => {
    for (const line of lines) socket.send(`${line}\r\n`, port, destinationHost);
  });
}

/** Follows the clock rather than counting ticks, which would drift. Returns the stop function. */
function startPlayback(
  stream: LineStream,
  sendLines: (lines: readonly string[]) => void,
): () => void {
  const startedAtMs = performance.now();
  let timer: NodeJS.Timeout;

  function sendSecond(elapsedS: number): void {
    sendLines(stream(elapsedS));
    const delayMs = startedAtMs + (elapsedS + 1) * 1000 - performance.now();
    timer = setTimeout(sendSecond, Math.max(0, delayMs), elapsedS + 1);
  }

  sendSecond(0);
  return () => clearTimeout(timer);
}
