import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAlarmOutputService } from '@/services/device/alarmOutput';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    remove() {},
    release() {},
  })),
}));

async function startTone() {
  const service = createAlarmOutputService();
  await service.setTone('collision');
  return { service, player: createAudioPlayer.mock.results.at(-1).value };
}

it('plays in silent mode', async () => {
  await startTone();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it('resumes a tone that was interrupted', async () => {
  const { service, player } = await startTone();
  Object.assign(player, { playing: false, volume: 0.5 });

  await service.setTone('collision');

  expect(player).toMatchObject({ playing: true, volume: 1, loop: true });
});

it.each([null, 'distress'])('stops the tone when it changes to %s', async (tone) => {
  const { service, player } = await startTone();

  await service.setTone(tone);

  expect(player.playing).toBe(false);
});
