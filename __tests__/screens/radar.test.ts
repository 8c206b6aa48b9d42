import { act, screen } from '@testing-library/react-native';

import { encodeHdt } from '../../dev/nmea/encodeSentences';
import {
  BEACON_MMSI,
  createFixLine,
  createStationLines,
  OWN_POSITION,
} from '../../testSupport/lines';
import { listDrawnPoints, tapPlot } from '../../testSupport/plot';
import { fillFields, pressControl, renderApp } from '../../testSupport/renderApp';
import { advanceSeconds } from '../../testSupport/runtime';

const TWO_NM_NORTH = { x: 0, y: -60 };

async function renderTraffic(lines = [createFixLine(), createStationLines()], options = {}) {
  const app = await renderApp(options);
  await app.receiveLines(lines);
  return app;
}

it.each([
  [1, '-40deg'],
  [2, '-50deg'],
  [3, '0deg'],
])('turns the bearing scale, after %i orientation press(es), by %s', async (pressCount, rotate) => {
  await renderTraffic([createFixLine({ sog: 5, cog: 40 }), encodeHdt(50)]);

  for (let index = 0; index < pressCount; index++) await pressControl(/^Orientation/);

  expect(screen.getByTestId('bearing-scale')).toHaveStyle({ transform: [{ rotate }] });
});

it('says how many targets hide slow hides', async () => {
  await renderTraffic([createFixLine(), createStationLines({ sog: 0 })], {
    settings: { hideSlow: true },
  });

  expect(screen.getByText('1 hidden')).toBeOnTheScreen();
});

it('clears the selection on a tap on open water', async () => {
  await renderTraffic();
  await tapPlot(TWO_NM_NORTH);

  await tapPlot({ x: 100, y: 100 });

  expect(screen.getByText('Nearest')).toBeOnTheScreen();
});

it.each([
  [29, 0],
  [30, 1],
])(
  'shows, %i s after the first refresh, %i report age(s) in the strip',
  async (durationS, expectedCount) => {
    const { receiveLines } = await renderTraffic();
    await tapPlot(TWO_NM_NORTH);

    await receiveLines([createFixLine()], durationS);

    expect(screen.queryAllByText(/ s ago$/)).toHaveLength(expectedCount);
  },
);

it('says where the selected target crosses', async () => {
  await renderTraffic([
    createFixLine({ sog: 6 }),
    createStationLines({ lat: 60 + 1.7 / 60, lon: 5 + 1.6 / 30, cog: 270, sog: 8 }),
  ]);

  await tapPlot({ x: 48, y: -51 });

  expect(screen.getByText('Crosses 0.50 nm ahead')).toBeOnTheScreen();
});

it('names the chosen vectors', async () => {
  await renderTraffic();

  await pressControl(/^Vectors/);
  await pressControl('Relative', 'radio');
  await pressControl('12 min', 'radio');
  await pressControl('Close');

  expect(screen.getByText('Rel 12 min')).toBeOnTheScreen();
});

it('labels the rings in metric units', async () => {
  await renderTraffic(undefined, { settings: { units: 'metric' } });

  expect(screen.getByLabelText(/^Radar, range 11.1 km/)).toHaveTextContent(/2\.785\.568\.33/);
});

it('gives a quiet notice of a test beacon', async () => {
  await renderTraffic([createFixLine(), createStationLines({ mmsi: BEACON_MMSI })]);

  expect(screen.getByText('A distress beacon is being tested')).toBeOnTheScreen();
});

it('shares the selection with the list on a tablet', async () => {
  await renderTraffic(undefined, { windowSize: { width: 1180, height: 820 } });

  await tapPlot(TWO_NM_NORTH);

  expect(screen.getByTestId('selected-row-marker')).toBeOnTheScreen();
});

describe('while the connection is down', () => {
  async function dropConnection() {
    const { device } = await renderTraffic();
    await act(async () => device.emitSocketState({ type: 'closedByPeer' }));
    await advanceSeconds(2);
  }

  it('keeps its targets, grey', async () => {
    await dropConnection();

    expect(listDrawnPoints('stale-filled-symbols')).toEqual([[0, -60]]);
  });

  it('shows "Connection lost" in the traffic summary', async () => {
    await dropConnection();

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  });

  it('counts down to the next attempt', async () => {
    await dropConnection();

    expect(screen.getByText('Connection lost · Trying again in 3 s')).toBeOnTheScreen();
  });
});

it('shows "No source connected" with only a manual position', async () => {
  await renderApp({ profile: null, settings: { manualPosition: OWN_POSITION } });

  await pressControl('Back');

  expect(screen.getByText('No source connected')).toBeOnTheScreen();
});

describe('without an own position', () => {
  async function centerOnFeed() {
    await renderTraffic(undefined, { profile: { sourceType: 'feed' } });
    await pressControl('Centre on traffic');
  }

  it('centres on the traffic', async () => {
    await centerOnFeed();

    expect(listDrawnPoints('vessel-filled-symbols')).toEqual([[0, 0]]);
  });

  it('frames a target received since the last refresh', async () => {
    const { device } = await renderTraffic(undefined, { profile: { sourceType: 'feed' } });
    device.emitLines(createStationLines({ mmsi: 244000002, distanceNm: 15 }));

    await pressControl('Centre on traffic');

    expect(listDrawnPoints('vessel-filled-symbols')).toHaveLength(2);
  });

  it.each(['Own position unknown', 'Alarms off'])(
    'still says %s on a centred feed',
    async (text) => {
      await centerOnFeed();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('offers the phone’s GPS', async () => {
    const { device } = await renderTraffic([createStationLines()]);

    await pressControl('Use phone GPS');
    act(() => device.emitFix({ ...OWN_POSITION, sog: 0, cog: null }));
    await advanceSeconds(1);

    expect(screen.getByLabelText('Position Phone GPS')).toBeOnTheScreen();
  });

  it('shows the waiting message before the phone’s first fix', async () => {
    await renderTraffic([createStationLines()]);

    await pressControl('Use phone GPS');

    expect(screen.getAllByText('Waiting for the phone’s GPS…')).not.toEqual([]);
  });

  it('removes the waiting message from the open sheet after the first fix', async () => {
    const { device } = await renderTraffic(undefined, { profile: { sourceType: 'feed' } });
    await pressControl('Centre on traffic');
    await pressControl('Own position unknown');
    await pressControl('Use phone GPS', 'switch');

    act(() => device.emitFix({ ...OWN_POSITION, sog: 0, cog: null }));
    await advanceSeconds(1);

    expect(screen.queryByText('Waiting for the phone’s GPS…')).toBeNull();
  });

  it('takes a manual position, labelled in amber', async () => {
    await renderTraffic([createStationLines()], { settings: { theme: 'dark' } });
    await pressControl('Other options');
    await pressControl('Enter a position');

    fillFields({ Latitude: '60 N', Longitude: '5,0' });
    await pressControl('Save');

    expect(screen.getByText('Manual')).toHaveStyle({ color: '#fbbf24' });
  });
});
