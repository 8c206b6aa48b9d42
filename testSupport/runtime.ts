import { act } from '@testing-library/react-native';

import { createAppRuntime } from '@/runtime/appRuntime';
import type { ProfileFields } from '@/store/profilesStore';
import type { Settings } from '@/store/settingsSchema';

import { createFakeDevice, type FakeDevice } from '../dev/fakeDevice';
import { LOOPBACK_HOST } from '../dev/ports';
import { registerCleanup } from './cleanup';
import type { Lines } from './traffic';

export const TEST_PROFILE: ProfileFields = {
  name: 'Boat AIS',
  protocol: 'tcp',
  host: LOOPBACK_HOST,
  port: 10110,
  sourceType: 'device',
};

export interface RuntimeOptions {
  /** Pass the device of an earlier runtime to restart over its storage. */
  device?: FakeDevice;
  settings?: Partial<Settings>;
  /** A source to add and activate. Null adds none. */
  profile?: Partial<ProfileFields> | null;
}

export async function advanceSeconds(durationS: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationS * 1000));
}

export async function startRuntime({
  device = createFakeDevice(),
  settings,
  profile = {},
}: RuntimeOptions = {}) {
  const runtime = createAppRuntime(device.services);
  const { stores } = runtime;
  registerCleanup(() => act(runtime.stop));
  await runtime.start();

  function activateProfile(fields: Partial<ProfileFields>): void {
    stores.profiles.getState().addProfile({ ...TEST_PROFILE, ...fields });
    const { profiles, setActiveProfile } = stores.profiles.getState();
    setActiveProfile(profiles.at(-1)?.id ?? null);
  }

  /** Emits `lines` from the fake source at the start of each of the next `durationS` seconds. */
  async function receiveLines(lines: Lines, durationS = 1): Promise<void> {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      await act(async () => device.emitLines(lines.flat()));
      await advanceSeconds(1);
    }
  }

  if (settings) stores.settings.getState().updateSettings(settings);
  if (profile) activateProfile(profile);
  return { runtime, stores, device, activateProfile, receiveLines };
}
