import { createFakeDevice } from '../../dev/fakeDevice';
import { OWN_POSITION } from '../../testSupport/lines';
import { advanceSeconds, startRuntime } from '../../testSupport/runtime';

async function startWatch(options) {
  const device = createFakeDevice();
  device.state.permissions = {
    location: 'granted',
    notifications: 'granted',
    exactAlarms: 'granted',
  };
  const app = await startRuntime({ device, ...options });
  await advanceSeconds(0);
  return app;
}

it.each([
  [{}, true],
  [{ isKeepAwakeEnabled: false }, false],
])('keeps the screen awake, with the settings %j: %s', async (settings, expected) => {
  const { device } = await startWatch({ settings });

  expect(device.state.isKeepAwakeActive).toBe(expected);
});

it.each([
  [{}, 'device', 'off'],
  [{ isPhoneGpsEnabled: true }, 'device', 'foreground'],
  [{ isBackgroundWatchEnabled: true }, 'device', 'background'],
  [{ isBackgroundWatchEnabled: true }, 'feed', 'off'],
])(
  'sets, for the settings %j and a %s, the location mode %s',
  async (settings, sourceType, expectedMode) => {
    const { device } = await startWatch({ settings, profile: { sourceType } });

    expect(device.state.locationMode).toBe(expectedMode);
  },
);

it.each([
  [true, 'phone'],
  [false, 'none'],
])(
  'takes, with isPhoneGpsEnabled %s, the own position from %s',
  async (isPhoneGpsEnabled, expectedSource) => {
    const { device, stores } = await startWatch({
      settings: { isBackgroundWatchEnabled: true, isPhoneGpsEnabled },
    });

    device.emitFix({ ...OWN_POSITION, sog: 0, cog: null });
    await advanceSeconds(1);

    expect(stores.traffic.getState().ownShip.source).toBe(expectedSource);
  },
);

it('notices a permission that was withdrawn in the system settings', async () => {
  const { device } = await startWatch({ settings: { isPhoneGpsEnabled: true } });

  device.state.permissions.location = 'blocked';
  device.emitForeground(true);
  await advanceSeconds(1);

  expect(device.state.locationMode).toBe('off');
});

it('reschedules the watchdog while a source is active', async () => {
  const { device } = await startWatch();

  await advanceSeconds(310);

  expect(device.state.watchdogDueAtMs - Date.now()).toBe(50_000);
});

it('schedules no watchdog for a feed', async () => {
  const { device } = await startWatch({ profile: { sourceType: 'feed' } });

  expect(device.state.watchdogDueAtMs).toBeNull();
});

it('releases the device on disconnecting', async () => {
  const { device, stores } = await startWatch({ settings: { isBackgroundWatchEnabled: true } });

  stores.profiles.getState().setActiveProfile(null);
  await advanceSeconds(0);

  expect(device.state).toMatchObject({
    watchdogDueAtMs: null,
    isKeepAwakeActive: false,
    locationMode: 'off',
  });
});
