import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { getSoundFileName, SOUND_IDS, type SoundId } from '@constants/sounds';
import { measureLoudness } from '../../scripts/sounds/loudness';
import { getSampleCount, measurePeak, SAMPLE_RATE } from '../../scripts/sounds/signal';

const SOUND_DIRECTORY = path.resolve(__dirname, '../../src/assets/sounds');

function readWaveFile(soundId: SoundId): WaveFile {
  return new WaveFile(readFileSync(path.join(SOUND_DIRECTORY, getSoundFileName(soundId))));
}

function readSamples(soundId: SoundId): Float64Array {
  return readWaveFile(soundId)
    .getSamples()
    .map((sample) => sample / 32_768);
}

test('the sound directory holds exactly one file per sound id', () => {
  expect(readdirSync(SOUND_DIRECTORY).sort()).toEqual(SOUND_IDS.map(getSoundFileName).sort());
});

test('a full-scale 997 Hz sine measures the reference loudness of -3.01 LUFS', () => {
  const sine = Float64Array.from({ length: SAMPLE_RATE }, (_, index) =>
    Math.sin((2 * Math.PI * 997 * index) / SAMPLE_RATE),
  );

  expect(measureLoudness(sine)).toBeCloseTo(-3.01, 2);
});

test('the sounds differ in loudness by less than 1 LU', () => {
  const loudnessValues = SOUND_IDS.map((soundId) => measureLoudness(readSamples(soundId)));

  expect(Math.max(...loudnessValues) - Math.min(...loudnessValues)).toBeLessThan(1);
});

describe.each(SOUND_IDS)('%s', (soundId) => {
  const samples = readSamples(soundId);

  test('is 16-bit mono PCM', () => {
    expect(readWaveFile(soundId).fmt).toMatchObject({
      audioFormat: 1,
      bitsPerSample: 16,
      numChannels: 1,
      sampleRate: SAMPLE_RATE,
    });
  });

  test('lasts between 1 and 4 seconds', () => {
    expect(samples.length).toBeGreaterThanOrEqual(getSampleCount(1));
    expect(samples.length).toBeLessThanOrEqual(getSampleCount(4));
  });

  test('starts with silence', () => {
    expect(measurePeak(samples.subarray(0, getSampleCount(0.01)))).toBe(0);
  });

  test('fades to below -60 dBFS before it ends', () => {
    expect(measurePeak(samples.subarray(-getSampleCount(0.03)))).toBeLessThan(0.001);
  });

  test('does not clip', () => {
    expect(measurePeak(samples)).toBeLessThan(0.9);
  });
});
