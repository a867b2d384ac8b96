import type { SoundId } from '@constants/sounds';

export const soundLabels: Record<SoundId, string> = {
  marimba: 'Marimba',
  bell: 'Bell',
  harp: 'Harp',
  droplet: 'Droplet',
  chimes: 'Wind chimes',
  piano: 'Piano',
  kalimba: 'Kalimba',
  flute: 'Flute',
  birdsong: 'Birdsong',
  bowl: 'Singing bowl',
  pulse: 'Pulse',
};
