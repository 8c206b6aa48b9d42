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
  let player: AudioPlayer | null = null;

  return {
    async setTone(tone) {
      player?.pause();
      player?.remove();
      player?.release();
      player = null;
      if (tone === null) return;

      // iOS lets a background app start only an audio session that mixes with others.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      player = createAudioPlayer(SOUND_BY_TONE[tone]);
      player.loop = true;
      player.play();
    },

    // expo-haptics does nothing in iOS Low Power Mode.
    setVibrating(isVibrating) {
      if (isVibrating) Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      else Vibration.cancel();
    },
  };
}
