import { createFixLine, createStationLines, OWN_POSITION } from '../../testSupport/lines';
import { advanceSeconds, startRuntime, TEST_PROFILE } from '../../testSupport/runtime';

it('clears the targets when the source changes', async () => {
  const { stores, receiveLines, activateProfile } = await startRuntime();
  await receiveLines([createStationLines()]);

  activateProfile({ port: 2000 });

  expect(stores.traffic.getState().targets).toEqual([]);
});

it.each([
  [{ name: 'Renamed' }, 1],
  [{ port: 2000 }, 2],
  [{ sourceType: 'feed' }, 2],
])('has opened, after the edit %j, %i socket(s)', async (changes, expectedCount) => {
  const { stores, device } = await startRuntime();
  const { profiles, updateProfile } = stores.profiles.getState();

  updateProfile(profiles[0].id, { ...TEST_PROFILE, ...changes });
  await advanceSeconds(0);

  expect(device.lineSources).toHaveLength(expectedCount);
});

it('tests the active source on its open socket', async () => {
  const { runtime, device, receiveLines } = await startRuntime();
  const onProgress = jest.fn();

  runtime.source.testSource(TEST_PROFILE, onProgress);
  await receiveLines([createFixLine()], 5);

  expect(onProgress).toHaveBeenLastCalledWith(
    expect.objectContaining({ isFinished: true, validSentenceCount: 5 }),
  );
  expect(device.lineSources).toHaveLength(1);
});

it('closes the socket of a test after 5 s', async () => {
  const { runtime, device } = await startRuntime({ profile: null });

  runtime.source.testSource(TEST_PROFILE, jest.fn());
  await advanceSeconds(5);

  expect([device.lineSources.length, device.listOpenSources().length]).toEqual([1, 0]);
});

it('leaves no timer behind after 100 switches, a failure and a stop', async () => {
  const { runtime, device, activateProfile } = await startRuntime();
  for (let port = 1; port <= 100; port++) activateProfile({ port });
  await jest.advanceTimersByTimeAsync(0);
  device.emitSocketState({ type: 'closedByPeer' });

  await runtime.stop();

  expect(jest.getTimerCount()).toBe(0);
});

it('does not let a reconnection hand a fix that was lost under way to the manual position', async () => {
  const { stores, receiveLines, activateProfile } = await startRuntime({
    settings: { manualPosition: OWN_POSITION },
  });
  await receiveLines([createFixLine({ sog: 6 })]);

  stores.profiles.getState().setActiveProfile(null);
  activateProfile({});

  expect(stores.traffic.getState().ownShip.source).toBe('none');
});

it('raises no alarm for a quiet receiver on a phone that never had WiFi', async () => {
  const { device, stores, receiveLines } = await startRuntime();
  device.emitWifi(false);
  await receiveLines([createStationLines({ sog: 0 })]);

  await advanceSeconds(50);

  expect(stores.alarms.getState().alarms).toEqual([]);
});
