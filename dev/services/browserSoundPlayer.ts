import { getSoundFileName } from '@constants/sounds';
import type { SoundPlayer } from '@services/types';

const soundUrls = import.meta.glob<string>('./*.wav', {
  base: '../../src/assets/sounds',
  query: '?url',
  import: 'default',
  eager: true,
});

export function createBrowserSoundPlayer(): SoundPlayer {
  let audio: HTMLAudioElement | null = null;
  const stopSound = () => {
    audio?.pause();
    audio = null;
  };
  return {
    stopSound,
    async playSound(soundId) {
      stopSound();
      const nextAudio = new Audio(soundUrls[`./${getSoundFileName(soundId)}`]);
      audio = nextAudio;
      await nextAudio.play().catch((error: unknown) => {
        // play rejects when a later sound interrupts it, which is not a failure.
        if (audio === nextAudio) {
          throw error;
        }
      });
    },
  };
}
