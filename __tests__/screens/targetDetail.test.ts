import { act, screen } from '@testing-library/react-native';

import { ACTIVE_BEACON, createFixLine, createStationLines } from '../../testSupport/lines';
import { listDrawnPoints } from '../../testSupport/plot';
import { openTab, pressControl, renderApp } from '../../testSupport/renderApp';
import { advanceSeconds } from '../../testSupport/runtime';

async function openDetail(stations = [{}], options = {}) {
  const app = await renderApp(options);
  await app.receiveLines([
    createFixLine(),
    ...stations.map((station) => createStationLines(station)),
  ]);
  await openTab('Targets');
  await pressControl(/, CPA /);
  return app;
}

it('shows the decoded fields in plain words', async () => {
  await openDetail([
    { navStatus: 3, rot: -10 },
    {
      type: 5,
      shipType: 81,
      eta: { month: 3, day: 5, hour: 6, minute: 0 },
      dimA: 100,
      dimB: 20,
      dimC: 8,
      dimD: 9,
    },
  ]);

  const expectedTexts = [
    'Tanker · Class A · Netherlands',
    'Restricted manoeuvrability',
    '10.0°/min to port',
    '5 Mar, 06:00 UTC',
    'Hazardous, category X',
    '60° 02.000′ N',
    '120 m × 17 m',
  ];
  expect(expectedTexts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
});

it('hides the sections that have no fields', async () => {
  await openDetail();

  expect(screen.queryByText(/^(Voyage|Dimensions|Call sign)$/)).toBeNull();
});

it('copies the MMSI with its leading zeros', async () => {
  const { device } = await openDetail([{ type: 4, mmsi: 2440001 }]);

  await pressControl(/^Copy MMSI/);

  expect(device.state.clipboardText).toBe('002440001');
});

it('widens the range to show a distant target on the radar', async () => {
  await openDetail([{ distanceNm: 20 }]);

  await pressControl('Show on radar');

  expect(listDrawnPoints('vessel-filled-symbols')).toEqual([[0, -150]]);
});

it('centres the radar on the target when there is no own position', async () => {
  await openDetail([{}], { profile: { sourceType: 'feed' } });

  await pressControl('Show on radar');

  expect(listDrawnPoints('vessel-filled-symbols')).toEqual([[0, 0]]);
});

it('says when the target has been removed', async () => {
  const { device } = await openDetail();

  device.state.clockOffsetMs += 18 * 60_000;
  await advanceSeconds(1);

  expect(screen.getByText('No longer tracked')).toBeOnTheScreen();
});

it('says when the connection is lost', async () => {
  const { device } = await openDetail();

  await act(async () => device.emitSocketState({ type: 'closedByPeer' }));

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
});

it('dismisses a beacon after confirmation', async () => {
  const { stores } = await openDetail([ACTIVE_BEACON]);

  await pressControl('Dismiss beacon');
  await pressControl('Remove beacon');

  expect(stores.traffic.getState().activeBeaconMmsis).toEqual([]);
});
