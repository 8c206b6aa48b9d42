import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeDevice } from '../../dev/fakeDevice';
import {
  ACTIVE_BEACON,
  BEACON_MMSI,
  createFixLine,
  createStationLines,
  HEAD_ON_VESSEL,
} from '../../testSupport/lines';
import { openTab, pressControl, renderApp } from '../../testSupport/renderApp';

async function raiseAlarm(station = HEAD_ON_VESSEL, options = {}) {
  const app = await renderApp(options);
  await app.receiveLines([createFixLine(), createStationLines(station)], 5);
  return app;
}

it.each(['Radar', 'Targets', 'Messages', 'Settings'])('shows the banner on %s', async (tabName) => {
  await raiseAlarm();

  await openTab(tabName);

  expect(
    screen.getByLabelText('Collision risk, 244000001, CPA 0.00 nm in 6.0 min'),
  ).toBeOnTheScreen();
});

it.each([
  [ACTIVE_BEACON, '1.00 nm at 090°'],
  [{ type: 14, mmsi: BEACON_MMSI, text: 'MOB ACTIVE' }, 'No position yet'],
])('says where the beacon %j is', async (station, expectedDetail) => {
  await raiseAlarm(station);

  expect(screen.getByLabelText(`Man overboard, 972000001, ${expectedDetail}`)).toBeOnTheScreen();
});

it('counts a beacon without a position as dangerous', async () => {
  const { receiveLines } = await raiseAlarm({ type: 14, mmsi: BEACON_MMSI, text: 'MOB ACTIVE' });

  await receiveLines([createStationLines()]);

  expect(screen.getByLabelText('Dangerous 1')).toBeOnTheScreen();
});

it.each([/^Collision risk/, 'COG 000°'])('shows %s on a tablet during an alarm', async (label) => {
  await raiseAlarm(HEAD_ON_VESSEL, { windowSize: { width: 1180, height: 820 } });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

describe('a lost target', () => {
  async function loseTarget() {
    const { receiveLines } = await raiseAlarm();
    await pressControl('Acknowledge');
    await receiveLines([createFixLine()], 131);
  }

  it('shows the report timeout in the banner', async () => {
    await loseTarget();

    expect(
      screen.getByLabelText('Target lost, 244000001, No report for over 2 min'),
    ).toBeOnTheScreen();
  });

  it('shows the age of its report instead of its speed', async () => {
    await loseTarget();

    expect(screen.getByText(/000° · 2 min ago$/)).toBeOnTheScreen();
  });
});

it('says on the radar that the sound has failed', async () => {
  const device = createFakeDevice();
  device.services.alarmOutput.setTone = () => Promise.reject(new Error('audio session failed'));
  await raiseAlarm(HEAD_ON_VESSEL, { device });

  await pressControl('Acknowledge');

  expect(screen.getByLabelText('Collision alarm: No sound')).toBeOnTheScreen();
});

it('has the screen reader announce an alarm once', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await raiseAlarm();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Collision risk, 244000001, CPA 0.00 nm in 6.0 min'],
  ]);
});

it('selects the target when the banner is tapped', async () => {
  await raiseAlarm();
  await openTab('Messages');

  await pressControl(/^Collision risk/);

  expect(screen.getByTestId('target-strip')).toHaveTextContent(/244000001/);
});

it('stops the output on Acknowledge', async () => {
  const { device } = await raiseAlarm();

  await pressControl('Acknowledge');

  expect(device.state).toMatchObject({ tone: null, isVibrating: false });
});

it.each([
  ['Acknowledge', 'Silent 0:58'],
  ['Silence for 10 min', 'Silent 9:58'],
])('counts down the silence after %s', async (buttonName, expectedText) => {
  const { receiveLines } = await raiseAlarm();

  await pressControl(buttonName);
  await receiveLines([createFixLine()], 2);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('switches the preset from the radar', async () => {
  const { stores } = await renderApp();
  await pressControl('Collision alarm: Coastal');

  await pressControl('Offshore', 'radio');

  expect(stores.settings.getState().settings).toMatchObject({ cpaAlarmNm: 2, tcpaLimitMin: 24 });
});

it.each([
  [{ cpaAlarmNm: 0.7 }, 'Custom'],
  [{ isSoundEnabled: false }, 'Sound off'],
])('shows the settings %j on the radar as %s', async (settings, expectedText) => {
  await renderApp({ settings });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Test alarm', () => {
  async function startTestAlarm() {
    const app = await renderApp();
    await openTab('Settings');
    await pressControl('Test alarm');
    return app;
  }

  it('sounds', async () => {
    const { device } = await startTestAlarm();

    expect(device.state.tone).toBe('collision');
  });

  it('does not silence real alarms when acknowledged', async () => {
    const { stores } = await startTestAlarm();

    await pressControl('Acknowledge');

    expect(stores.alarms.getState()).toMatchObject({ isTestActive: false, silencedUntilMs: null });
  });
});
