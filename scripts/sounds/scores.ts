// Melodies stay above 500 Hz, because a phone speaker reproduces little below that.

import type { SoundId } from '@constants/sounds';
import {
  createBellVoice,
  createBowlVoice,
  createChimeVoice,
  createHarpVoice,
  createKalimbaVoice,
  createMarimbaVoice,
  createPianoVoice,
} from './modalVoices';
import {
  createChirpVoice,
  createDropletVoice,
  createFluteVoice,
  createPulseVoice,
} from './oscillatorVoices';
import type { Note, Score, Voice } from './signal';

const SEMITONE_OFFSETS = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

type PitchClass = keyof typeof SEMITONE_OFFSETS;
/** Scientific pitch notation, such as "C5". */
type Pitch = `${PitchClass}${4 | 5 | 6 | 7}`;
type MelodyStep = [startTime: number, pitch: Pitch, gain: number];

function getFrequency(pitch: Pitch): number {
  const midiNumber = 12 * (Number(pitch.charAt(1)) + 1) + SEMITONE_OFFSETS[pitch[0] as PitchClass];
  return 440 * 2 ** ((midiNumber - 69) / 12);
}

function createMelody(createVoice: (frequency: number) => Voice, steps: MelodyStep[]): Note[] {
  return steps.map(([startTime, pitch, gain]) => ({
    startTime,
    voice: createVoice(getFrequency(pitch)),
    gain,
  }));
}

function createFluteNote(startTime: number, pitch: Pitch, duration: number): Note {
  return { startTime, voice: createFluteVoice(getFrequency(pitch), duration), gain: 1 };
}

/** Two rising calls, a trill and a falling call. */
function createBirdPhrase(startTime: number): Note[] {
  const trill = [0.46, 0.53, 0.6, 0.67].map((offset) => ({
    startTime: startTime + offset,
    voice: createChirpVoice(3300, 2500, 0.055),
    gain: 0.7,
  }));
  return [
    { startTime, voice: createChirpVoice(1800, 2800, 0.13), gain: 0.85 },
    { startTime: startTime + 0.21, voice: createChirpVoice(1900, 3000, 0.13), gain: 1 },
    ...trill,
    { startTime: startTime + 0.78, voice: createChirpVoice(2700, 1900, 0.2), gain: 0.9 },
  ];
}

export const scores: Record<SoundId, Score> = {
  marimba: {
    duration: 1.8,
    reverbGain: 0.2,
    notes: createMelody(createMarimbaVoice, [
      [0, 'C5', 0.9],
      [0.15, 'G5', 0.85],
      [0.3, 'E5', 0.85],
      [0.45, 'A5', 0.9],
      [0.75, 'G5', 0.85],
      [0.9, 'C6', 1],
    ]),
  },
  bell: {
    duration: 3,
    reverbGain: 0.2,
    notes: createMelody(createBellVoice, [
      [0, 'B5', 1],
      [0.7, 'B5', 0.85],
    ]),
  },
  harp: {
    duration: 2.6,
    reverbGain: 0.35,
    notes: createMelody(createHarpVoice, [
      [0, 'C5', 0.7],
      [0.09, 'F5', 0.7],
      [0.17, 'G5', 0.7],
      [0.25, 'A5', 0.75],
      [0.33, 'C6', 0.75],
      [0.41, 'F6', 0.75],
      [0.5, 'G6', 0.75],
      [0.62, 'A6', 0.9],
    ]),
  },
  droplet: {
    duration: 1.6,
    reverbGain: 0.45,
    notes: createMelody(createDropletVoice, [
      [0, 'E6', 1],
      [0.3, 'C6', 1],
      [0.48, 'G6', 0.9],
      [0.85, 'E6', 0.9],
    ]),
  },
  chimes: {
    duration: 3.4,
    reverbGain: 0.4,
    notes: createMelody(createChimeVoice, [
      [0, 'A6', 0.8],
      [0.13, 'E7', 0.5],
      [0.41, 'G6', 0.9],
      [0.49, 'D7', 0.55],
      [0.86, 'B6', 0.7],
      [1.07, 'E6', 0.9],
      [1.16, 'E7', 0.35],
      [1.62, 'A6', 0.6],
      [1.83, 'D7', 0.35],
    ]),
  },
  piano: {
    duration: 3,
    reverbGain: 0.25,
    notes: createMelody(createPianoVoice, [
      [0, 'C5', 0.6],
      [0.04, 'A5', 0.9],
      [0.4, 'F5', 0.9],
      [0.8, 'C5', 0.5],
      [0.87, 'E5', 0.55],
      [0.94, 'G5', 0.75],
    ]),
  },
  kalimba: {
    duration: 2.5,
    reverbGain: 0.2,
    notes: createMelody(createKalimbaVoice, [
      [0, 'E6', 0.9],
      [0.27, 'B5', 0.8],
      [0.4, 'D6', 0.85],
      [0.67, 'A5', 0.8],
      [0.8, 'B5', 0.75],
      [1.2, 'G5', 1],
    ]),
  },
  flute: {
    duration: 2.3,
    reverbGain: 0.25,
    notes: [
      createFluteNote(0, 'D5', 0.36),
      createFluteNote(0.32, 'G5', 0.22),
      createFluteNote(0.5, 'A5', 0.22),
      createFluteNote(0.68, 'D6', 0.4),
      createFluteNote(1.04, 'B5', 0.8),
    ],
  },
  birdsong: {
    duration: 2.8,
    reverbGain: 0.2,
    notes: [...createBirdPhrase(0), ...createBirdPhrase(1.35)],
  },
  bowl: {
    duration: 3.9,
    reverbGain: 0.1,
    notes: createMelody(createBowlVoice, [[0, 'E5', 1]]),
  },
  pulse: {
    duration: 1.9,
    reverbGain: 0.08,
    notes: createMelody(createPulseVoice, [
      [0, 'A5', 1],
      [0.18, 'A5', 1],
      [0.36, 'D6', 1],
      [0.95, 'A5', 1],
      [1.13, 'A5', 1],
      [1.31, 'D6', 1],
    ]),
  },
};
