import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { getSoundFileName, type SoundId } from '@constants/sounds';
import type { SoundPlayer } from '../types';

function loadSound(soundId: SoundId): Promise<Sound> {
  return new Promise((resolve, reject) => {
    // On Android the library drops the extension and loads the `res/raw` resource.
    const sound = new Sound(getSoundFileName(soundId), Sound.MAIN_BUNDLE, (error: unknown) => {
      if (error) {
        reject(new Error(`Failed to load soundId "${soundId}"`));
      } else {
        resolve(sound);
      }
    });
  });
}

export function createSoundPlayer(): SoundPlayer {
  let currentSound: Sound | null = null;
  // Incremented by every stop, so that a load which finishes afterwards does not start playback.
  let currentRequestId = 0;

  function stopSound() {
    currentRequestId += 1;
    // Releasing a player also stops it.
    currentSound?.release();
    currentSound = null;
  }

  async function playSound(soundId: SoundId) {
    stopSound();
    const requestId = currentRequestId;
    if (Platform.OS === 'ios') {
      // The silent switch mutes the default category.
      Sound.setCategory('Playback');
    }
    const sound = await loadSound(soundId);
    if (requestId !== currentRequestId) {
      sound.release();
      return;
    }
    currentSound = sound;
    sound.play(() => {
      if (currentSound === sound) {
        stopSound();
      }
    });
  }

  return { playSound, stopSound };
}
