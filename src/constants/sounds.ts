export const SOUND_IDS = [
  'marimba',
  'bell',
  'harp',
  'droplet',
  'chimes',
  'piano',
  'kalimba',
  'flute',
  'birdsong',
  'bowl',
  'pulse',
] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export function getSoundFileName(soundId: SoundId): string {
  return `${soundId}.wav`;
}
