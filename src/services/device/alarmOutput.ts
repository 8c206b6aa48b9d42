import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import type { AlarmTone } from '@/engine/alarms/types';

import cautionSound from '../../../assets/sounds/caution.wav';
import collisionSound from '../../../assets/sounds/collision.wav';
import distressSound from '../../../assets/sounds/distress.wav';
import type { AlarmOutputService } from '../types';

const SOUND_BY_TONE: Record<AlarmTone, number> = {
  distress: distressSound,
  collision: collisionSound,
  caution: cautionSound,
};

/** Android alternates pause and vibration. iOS takes only the pauses between fixed vibrations. */
const VIBRATION_PATTERN_MS = Platform.OS === 'android' ? [0, 700, 500] : [0, 1200];

export function createAlarmOutputService(): AlarmOutputService {
  let playback: { tone: AlarmTone; player: AudioPlayer } | null = null;

  return {
    async setTone(tone) {
      if (playback !== null && playback.tone !== tone) {
        releasePlayer(playback.player);
        playback = null;
      }
      if (tone === null) return;

      playback ??= { tone, player: await createLoopingPlayer(tone) };
      // A call, another app or unplugged headphones can pause the player or halve its volume.
      playback.player.volume = 1;
      if (!playback.player.playing) playback.player.play();
    },

    // expo-haptics does nothing in iOS Low Power Mode.
    setVibrating(isVibrating) {
      if (isVibrating) Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      else Vibration.cancel();
    },
  };
}

async function createLoopingPlayer(tone: AlarmTone): Promise<AudioPlayer> {
  // iOS lets a background app start only an audio session that mixes with others.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  const player = createAudioPlayer(SOUND_BY_TONE[tone]);
  player.loop = true;
  return player;
}

function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}
