import { act, screen } from '@testing-library/react-native';

import { createStationLines } from '../../testSupport/lines';
import { pressControl, renderApp } from '../../testSupport/renderApp';
import { advanceSeconds } from '../../testSupport/runtime';

async function openConnections() {
  const app = await renderApp();
  await pressControl(/^Connection:/);
  return app;
}

it('closes the socket on Disconnect', async () => {
  const { device } = await openConnections();

  await pressControl('Disconnect');

  expect(device.listOpenSources()).toEqual([]);
});

it('says how long the active source has been silent', async () => {
  const { receiveLines } = await openConnections();
  await receiveLines([createStationLines()]);

  await advanceSeconds(39);

  expect(screen.getByText('No data for 40 s')).toBeOnTheScreen();
});

describe('tapping a source', () => {
  async function reconnectSource() {
    const app = await openConnections();
    await pressControl('Disconnect');
    await pressControl('Connect to Boat AIS');
    return app;
  }

  it('opens the radar, connecting', async () => {
    await reconnectSource();

    expect(screen.getByLabelText('Connection: Connecting')).toBeOnTheScreen();
  });

  it('asks for the notification permission that the watchdog needs', async () => {
    const { stores } = await reconnectSource();

    expect(stores.device.getState().permissions.notifications).toBe('granted');
  });
});

it.each([
  ['Delete source', 0],
  ['Cancel', 1],
])('leaves, after %s in the confirmation, %i source(s)', async (answer, expectedCount) => {
  await openConnections();
  await pressControl('Delete Boat AIS');

  await pressControl(answer);

  expect(screen.queryAllByText('Boat AIS')).toHaveLength(expectedCount);
});

it('shows a banner without WiFi', async () => {
  const { device } = await openConnections();

  act(() => device.emitWifi(false));

  expect(screen.getByText('No WiFi')).toBeOnTheScreen();
});

it('offers the system settings when the local network may be blocked', async () => {
  const { device } = await openConnections();
  act(() => device.emitSocketState({ type: 'error', message: 'No route to host' }));

  await pressControl('Open settings');

  expect(device.state.isSystemSettingsOpen).toBe(true);
});
