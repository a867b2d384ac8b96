// Struck and plucked instruments, each a sum of exponentially decaying sinusoids.

import { getRampGain, type Voice } from './signal';

/** `frequencyRatio` is relative to the fundamental; `decayTime` is a time constant in seconds. */
type Mode = [frequencyRatio: number, amplitude: number, decayTime: number];

const MAXIMUM_MODE_FREQUENCY = 11_000;

function createModalVoice(frequency: number, attackTime: number, modes: Mode[]): Voice {
  const audibleModes = modes.filter(([ratio]) => ratio * frequency < MAXIMUM_MODE_FREQUENCY);
  return (time) =>
    getRampGain(time / attackTime) *
    audibleModes.reduce(
      (sum, [ratio, amplitude, decayTime], index) =>
        // The phase offset keeps the modes from peaking together.
        sum +
        amplitude *
          Math.exp(-time / decayTime) *
          Math.sin(2 * Math.PI * ratio * frequency * time + index ** 2),
      0,
    );
}

export function createMarimbaVoice(frequency: number): Voice {
  return createModalVoice(frequency, 0.002, [
    [1, 1, 0.17],
    [3.98, 0.4, 0.04],
    [9.9, 0.1, 0.012],
  ]);
}

/** The hum, prime, tierce, quint and nominal of a tuned bell, then its upper partials. */
export function createBellVoice(frequency: number): Voice {
  return createModalVoice(frequency, 0.002, [
    [0.5, 0.2, 1.1],
    [1, 1, 0.8],
    [1.003, 0.25, 0.8],
    [1.2, 0.28, 0.5],
    [1.5, 0.15, 0.4],
    [2, 0.6, 0.5],
    [3, 0.25, 0.25],
    [4.07, 0.14, 0.14],
    [5.33, 0.07, 0.08],
  ]);
}

export function createHarpVoice(frequency: number): Voice {
  const pluckPosition = 0.3;
  const modes = Array.from({ length: 8 }, (_, index): Mode => {
    const harmonic = index + 1;
    const amplitude = Math.sin(Math.PI * harmonic * pluckPosition) / harmonic ** 1.5;
    return [harmonic, amplitude, 0.6 / harmonic ** 0.9];
  });
  return createModalVoice(frequency, 0.004, modes);
}

/** The transverse modes of a free tube. */
export function createChimeVoice(frequency: number): Voice {
  return createModalVoice(frequency, 0.0015, [
    [1, 1, 0.65],
    [1.002, 0.3, 0.65],
    [2.756, 0.35, 0.25],
    [5.404, 0.12, 0.08],
  ]);
}

/** Two stiff strings: one decays quickly, and the other is detuned and sustains. */
export function createPianoVoice(frequency: number): Voice {
  const inharmonicity = 0.0008;
  const amplitudes = [1, 0.7, 0.38, 0.26, 0.18, 0.1, 0.06, 0.02, 0.03, 0.02];
  const modes = amplitudes.flatMap((amplitude, index): Mode[] => {
    const harmonic = index + 1;
    const ratio = harmonic * Math.sqrt(1 + inharmonicity * harmonic ** 2);
    return [
      [ratio, amplitude, 0.3 / Math.sqrt(harmonic)],
      [ratio * 1.0008, amplitude * 0.45, 1.3 / Math.sqrt(harmonic)],
    ];
  });
  return createModalVoice(frequency, 0.003, modes);
}

/** A clamped tine, whose second mode is about six times the fundamental. */
export function createKalimbaVoice(frequency: number): Voice {
  return createModalVoice(frequency, 0.0015, [
    [1, 1, 0.36],
    [2, 0.1, 0.15],
    [5.9, 0.3, 0.06],
    [8.3, 0.06, 0.02],
  ]);
}

/** Each mode is a close pair of frequencies, which beat slowly. */
export function createBowlVoice(frequency: number): Voice {
  return createModalVoice(frequency, 0.025, [
    [1, 1, 2.2],
    [1.005, 0.45, 2.2],
    [2.77, 0.55, 1.5],
    [2.778, 0.3, 1.5],
    [5.18, 0.14, 0.7],
    [5.192, 0.08, 0.7],
    [8.16, 0.03, 0.3],
  ]);
}
