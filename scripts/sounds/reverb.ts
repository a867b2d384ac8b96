// A Schroeder reverberator: parallel comb filters, then all-pass filters in series.

import { getSampleCount } from './signal';

const COMB_DELAYS = [0.0253, 0.0297, 0.0331, 0.0371, 0.0411, 0.0437];
const ALL_PASS_DELAYS = [0.0126, 0.005, 0.0017];
const ALL_PASS_FEEDBACK = 0.6;
/** Seconds in which the reverberation falls by 60 dB. */
const REVERBERATION_TIME = 0.9;

function delaySignal(samples: Float64Array, delay: number): Float64Array {
  const delaySampleCount = getSampleCount(delay);
  return samples.map((_, index) => samples[index - delaySampleCount] ?? 0);
}

function applyCombFilter(samples: Float64Array, delay: number, feedback: number): Float64Array {
  const delaySampleCount = getSampleCount(delay);
  const output = new Float64Array(samples.length);
  delaySignal(samples, delay).forEach((sample, index) => {
    output[index] = sample + feedback * (output[index - delaySampleCount] ?? 0);
  });
  return output;
}

function applyAllPassFilter(samples: Float64Array, delay: number): Float64Array {
  const echoes = applyCombFilter(samples, delay, ALL_PASS_FEEDBACK);
  return samples.map(
    (sample, index) =>
      (1 - ALL_PASS_FEEDBACK ** 2) * (echoes[index] ?? 0) - ALL_PASS_FEEDBACK * sample,
  );
}

export function applyReverb(samples: Float64Array, reverbGain: number): Float64Array {
  const combOutputs = COMB_DELAYS.map((delay) =>
    applyCombFilter(samples, delay, 10 ** ((-3 * delay) / REVERBERATION_TIME)),
  );
  const combMean = samples.map(
    (_, index) =>
      combOutputs.reduce((sum, output) => sum + (output[index] ?? 0), 0) / combOutputs.length,
  );
  const reverberation = ALL_PASS_DELAYS.reduce<Float64Array>(applyAllPassFilter, combMean);
  return samples.map((sample, index) => sample + reverbGain * (reverberation[index] ?? 0));
}
