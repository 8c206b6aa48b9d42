import { createFakeDevice } from '../../../dev/fakeDevice';
import { OPEN_SCRIPT } from '../../../dev/fakeLineSource';
import { createFixLine, createStationLines } from '../../../testSupport/lines';
import { advanceSeconds, startRuntime } from '../../../testSupport/runtime';

const REFUSED_SCRIPT = [{ delayMs: 0, state: { type: 'error', message: 'Connection refused' } }];

async function connectWithScript(script, profile) {
  const device = createFakeDevice();
  device.state.script = script;
  const app = await startRuntime({ device, profile });
  await advanceSeconds(0);
  return { ...app, getState: app.stores.connection.getState };
}

it.each([
  ['connecting', 'before the socket opens', []],
  ['connected', 'once it is open', OPEN_SCRIPT],
  ['connected', 'after an invalid line', [...OPEN_SCRIPT, { delayMs: 0, line: 'noise' }]],
  ['receiving', 'after a valid sentence', [...OPEN_SCRIPT, { delayMs: 0, line: createFixLine() }]],
  ['error', 'after a socket error', REFUSED_SCRIPT],
  [
    'stale',
    'after the peer closes',
    [...OPEN_SCRIPT, { delayMs: 0, state: { type: 'closedByPeer' } }],
  ],
])('has the status %s %s', async (expectedStatus, _description, script) => {
  const { getState } = await connectWithScript(script);

  expect(getState().status).toBe(expectedStatus);
});

it('gives up a connect after 10 s', async () => {
  const { getState } = await connectWithScript([]);

  await advanceSeconds(10);

  expect(getState()).toMatchObject({ status: 'error', errorCause: 'timeout' });
});

it('retries after 5, 10, 20, then every 30 s', async () => {
  const { device, stores } = await connectWithScript(OPEN_SCRIPT);
  const delaysS = [];
  stores.connection.subscribe(({ retryAtMs }, previous) => {
    if (retryAtMs !== null && previous.retryAtMs === null)
      delaysS.push((retryAtMs - device.services.clock.getNowMs()) / 1000);
  });

  device.state.script = REFUSED_SCRIPT;
  device.emitSocketState({ type: 'closedByPeer' });
  await advanceSeconds(80);

  expect(delaysS).toEqual([5, 10, 20, 30, 30]);
});

it('resets the retry schedule when data arrives', async () => {
  const { device, getState, receiveLines } = await connectWithScript(REFUSED_SCRIPT);
  device.state.script = OPEN_SCRIPT;
  await advanceSeconds(6);

  await receiveLines([createFixLine()]);

  expect(getState().retryCount).toBe(0);
});

it.each(['emitForeground', 'emitWifi'])(
  'retries at once when %s turns true again',
  async (emitterName) => {
    const { device } = await connectWithScript(REFUSED_SCRIPT);

    device[emitterName](false);
    device[emitterName](true);

    expect(device.lineSources).toHaveLength(2);
  },
);

describe.each([31, 70])('after %i s of silence', (durationS) => {
  it.each([
    ['with GPS', true, [createFixLine()]],
    ['without GPS', false, createStationLines()],
  ])('a receiver %s has isDown %s', async (_description, isDown, lines) => {
    const { getState, receiveLines } = await connectWithScript(OPEN_SCRIPT);
    await receiveLines(lines);

    await advanceSeconds(durationS);

    expect(getState()).toMatchObject({ status: 'stale', isDown });
  });
});

it.each([
  ['tcp', 2],
  ['udp', 1],
])('has opened, after 60 s of silence on %s, %i socket(s)', async (protocol, expectedCount) => {
  const { device } = await connectWithScript(OPEN_SCRIPT, { protocol });

  await advanceSeconds(61);

  expect(device.lineSources).toHaveLength(expectedCount);
});

it.each([
  [7, true],
  [12, false],
])(
  'reports, %i s after a quiet receiver closed and came back, isDown %s',
  async (durationS, isDown) => {
    const { device, getState } = await connectWithScript(OPEN_SCRIPT);

    device.emitSocketState({ type: 'closedByPeer' });
    await advanceSeconds(durationS);

    expect(getState()).toMatchObject({ status: 'connected', isDown });
  },
);

it('stays down while a device keeps accepting and closing without data', async () => {
  const { getState } = await connectWithScript([
    ...OPEN_SCRIPT,
    { delayMs: 10_000, state: { type: 'closedByPeer' } },
  ]);

  await advanceSeconds(43);

  expect(getState()).toMatchObject({ status: 'connected', isDown: true });
});
