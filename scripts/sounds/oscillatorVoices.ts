// Voices with a pitch contour or a sustain. Frequencies are in hertz and times in seconds.

import { getRampGain, type Voice } from './signal';

function getSustainGain(time: number, duration: number, attackTime: number, releaseTime: number) {
  return getRampGain(time / attackTime) * getRampGain((duration - time) / releaseTime);
}

/** `amplitudes` starts at the fundamental. */
function sumHarmonics(cycleCount: number, amplitudes: number[]): number {
  return amplitudes.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin(2 * Math.PI * (index + 1) * cycleCount),
    0,
  );
}

/** A bubble resonance that rises by an octave towards `frequency` as it decays. */
export function createDropletVoice(frequency: number): Voice {
  const glideTime = 0.03;
  return (time) => {
    const cycleCount = frequency * (time - (glideTime / 2) * (1 - Math.exp(-time / glideTime)));
    return (
      getRampGain(time / 0.004) * Math.exp(-time / 0.085) * sumHarmonics(cycleCount, [1, 0.06])
    );
  };
}

export function createFluteVoice(frequency: number, duration: number): Voice {
  const vibratoRate = 5.2;
  return (time) => {
    const vibrato = getRampGain(time / 0.5) * Math.sin(2 * Math.PI * vibratoRate * time);
    const cycleCount = frequency * (time + (0.006 * vibrato) / (2 * Math.PI * vibratoRate));
    // The upper harmonics build up later than the fundamental.
    const brightness = getRampGain(time / 0.12) * (1 + 0.25 * vibrato);
    const amplitudes = [1, 0.3 * brightness, 0.14 * brightness, 0.04 * brightness];
    const gain = getSustainGain(time, duration, 0.05, 0.09) * (1 + 0.1 * vibrato);
    return gain * sumHarmonics(cycleCount, amplitudes);
  };
}

/** A linear frequency sweep with a fast, shallow modulation. */
export function createChirpVoice(
  startFrequency: number,
  endFrequency: number,
  duration: number,
): Voice {
  const sweepRate = (endFrequency - startFrequency) / duration;
  return (time) => {
    const modulation = 0.2 * Math.sin(2 * Math.PI * 42 * time);
    const cycleCount = startFrequency * time + (sweepRate * time ** 2) / 2 + modulation;
    const gain = getSustainGain(time, duration, duration * 0.3, duration * 0.5);
    return gain * sumHarmonics(cycleCount, [1, 0.04]);
  };
}

export function createPulseVoice(frequency: number): Voice {
  return (time) =>
    getSustainGain(time, 0.13, 0.012, 0.05) * sumHarmonics(frequency * time, [1, 0, 0.16, 0, 0.04]);
}
