// Synthesises the reminder sounds as 16-bit mono WAV files. The output is deterministic.

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { getSoundFileName, SOUND_IDS } from '@constants/sounds';
import { normalizeLoudness } from './sounds/loudness';
import { applyReverb } from './sounds/reverb';
import { scores } from './sounds/scores';
import {
  applyFadeOut,
  measurePeak,
  mixNotes,
  padWithSilence,
  SAMPLE_RATE,
  type Score,
} from './sounds/signal';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/assets/sounds');
const TARGET_LUFS = -14;
const MAXIMUM_PEAK_DBFS = -1;
const FADE_OUT_FRACTION = 0.25;
const PADDING_DURATION = 0.02;
const INT16_MAXIMUM = 32_767;

function renderScore(score: Score): Float64Array {
  const reverberantSamples = applyReverb(mixNotes(score), score.reverbGain);
  const fadedSamples = applyFadeOut(reverberantSamples, score.duration * FADE_OUT_FRACTION);
  return normalizeLoudness(padWithSilence(fadedSamples, PADDING_DURATION), TARGET_LUFS);
}

function encodeWav(samples: Float64Array): Uint8Array {
  const pcmSamples = Int16Array.from(samples, (sample) => Math.round(sample * INT16_MAXIMUM));
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '16', pcmSamples);
  return waveFile.toBuffer();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const soundId of SOUND_IDS) {
  const fileName = getSoundFileName(soundId);
  const samples = renderScore(scores[soundId]);
  const peakDbfs = 20 * Math.log10(measurePeak(samples));
  if (peakDbfs > MAXIMUM_PEAK_DBFS) {
    throw new Error(
      `${fileName} peaks at ${peakDbfs.toFixed(1)} dBFS; MAXIMUM_PEAK_DBFS is ${MAXIMUM_PEAK_DBFS}.`,
    );
  }
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(samples));
  const duration = samples.length / SAMPLE_RATE;
  console.log(`${fileName}: ${duration.toFixed(2)} s, peak ${peakDbfs.toFixed(1)} dBFS`);
}
