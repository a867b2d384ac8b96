// Maximum momentary loudness (EBU R 128) of a mono signal. Integrated loudness would count the
// decay of a bell against it, and normalisation would then make its strike too loud.

import { getSampleCount } from './signal';

interface BiquadCoefficients {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

/** The two K-weighting stages. These coefficients are valid at 48 kHz only. */
const HIGH_SHELF: BiquadCoefficients = {
  b0: 1.53512485958697,
  b1: -2.69169618940638,
  b2: 1.19839281085285,
  a1: -1.69065929318241,
  a2: 0.73248077421585,
};
const HIGH_PASS: BiquadCoefficients = {
  b0: 1,
  b1: -2,
  b2: 1,
  a1: -1.99004745483398,
  a2: 0.99007225036621,
};

const BLOCK_SAMPLE_COUNT = getSampleCount(0.4);
const HOP_SAMPLE_COUNT = getSampleCount(0.1);

function applyBiquad(samples: Float64Array, { b0, b1, b2, a1, a2 }: BiquadCoefficients) {
  let firstState = 0;
  let secondState = 0;
  return samples.map((input) => {
    const output = b0 * input + firstState;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    return output;
  });
}

function getBlockPowers(samples: Float64Array): number[] {
  const powers: number[] = [];
  for (let start = 0; start + BLOCK_SAMPLE_COUNT <= samples.length; start += HOP_SAMPLE_COUNT) {
    const block = samples.subarray(start, start + BLOCK_SAMPLE_COUNT);
    powers.push(block.reduce((sum, sample) => sum + sample * sample, 0) / BLOCK_SAMPLE_COUNT);
  }
  return powers;
}

/** Returns LUFS. `samples` are at 48 kHz with a full scale of 1. */
export function measureLoudness(samples: Float64Array): number {
  const powers = getBlockPowers(applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS));
  return -0.691 + 10 * Math.log10(Math.max(...powers));
}

export function normalizeLoudness(samples: Float64Array, targetLufs: number): Float64Array {
  const gain = 10 ** ((targetLufs - measureLoudness(samples)) / 20);
  return samples.map((sample) => sample * gain);
}
