import { on, once } from 'node:events';

import WebSocket from 'ws';

import { startRelayServer } from '../../dev/relay/relayServer';
import { registerCleanup } from '../../testSupport/cleanup';
import { startTestServer } from '../../testSupport/loopbackServers';

async function connectToRelay(query, origin = 'http://localhost:8081') {
  const relay = await startRelayServer(0, 8081);
  const webSocket = new WebSocket(`ws://127.0.0.1:${relay.address().port}/?${query}`, { origin });
  registerCleanup(() => relay.close());
  registerCleanup(() => webSocket.terminate());
  return webSocket;
}

async function readEvents(webSocket, count) {
  const events = [];
  for await (const [data] of on(webSocket, 'message')) {
    if (events.push(JSON.parse(data)) === count) return events;
  }
}

it('relays a loopback TCP stream', async () => {
  const { port } = await startTestServer((socket) => socket.end('line\r\n'));

  const events = await readEvents(
    await connectToRelay(`protocol=tcp&host=localhost&port=${port}`),
    3,
  );

  expect(events).toEqual([
    { type: 'open' },
    { type: 'text', text: 'line\r\n' },
    { type: 'closedByPeer' },
  ]);
});

it('answers any other host with an error', async () => {
  const { port } = await startTestServer((socket) => socket.end());

  const events = await readEvents(
    await connectToRelay(`protocol=tcp&host=127.0.0.2&port=${port}`),
    1,
  );

  expect(events).toEqual([
    { type: 'error', message: expect.stringContaining('connects only to 127.0.0.1') },
  ]);
});

it('refuses a page from another origin', async () => {
  const [error] = await once(await connectToRelay('', 'http://localhost:9999'), 'error');

  expect(error.message).toContain('401');
});
