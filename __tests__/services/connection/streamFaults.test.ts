import { createFixLine, createStationLines } from '../../../testSupport/lines';
import {
  findFreeUdpPort,
  joinLines,
  sendDatagram,
  startTestServer,
} from '../../../testSupport/loopbackServers';
import { startRuntime } from '../../../testSupport/runtime';
import { createSocketDevice, waitUntil } from '../../../testSupport/socketDevice';

const VALID_TEXT = joinLines([
  createFixLine(),
  createStationLines({ type: 5, name: 'HELGA' }),
  createStationLines(),
]);

const expectVessel = (stores) =>
  waitUntil(() =>
    expect(stores.traffic.getState().targets).toMatchObject([{ staticData: { name: 'HELGA' } }]),
  );

async function writeChunks(socket, chunks) {
  for (const chunk of chunks) {
    socket.write(chunk);
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}

it.each([
  ['chunks of one byte', [...VALID_TEXT]],
  [
    'binary noise',
    [
      Uint8Array.from({ length: 50_000 }, (_, index) => (index * index * 31 + index) % 256),
      '\n',
      VALID_TEXT,
    ],
  ],
  [
    'an HTTP response',
    ['HTTP/1.1 400 Bad Request\r\nContent-Type: text/html\r\n\r\n<!DOCTYPE html>\r\n', VALID_TEXT],
  ],
  ['10 MB without a line ending', ['x'.repeat(10_000_000), '\n', VALID_TEXT]],
])('decodes the valid lines of a TCP stream with %s', async (_description, chunks) => {
  const device = createSocketDevice();
  const { port } = await startTestServer((socket) => writeChunks(socket, chunks));

  const { stores } = await startRuntime({ device, profile: { port } });

  await expectVessel(stores);
});

it('decodes a datagram of several sentences, the last without a line ending', async () => {
  const device = createSocketDevice();
  const port = await findFreeUdpPort();
  const { stores } = await startRuntime({ device, profile: { protocol: 'udp', host: null, port } });
  await waitUntil(() => expect(stores.connection.getState().status).toBe('connected'));

  await sendDatagram(port, VALID_TEXT.trimEnd());

  await expectVessel(stores);
});
