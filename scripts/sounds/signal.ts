export const SAMPLE_RATE = 48_000;

/** Returns the amplitude at `time`, in seconds from the start of the note. */
export type Voice = (time: number) => number;

export interface Note {
  startTime: number;
  voice: Voice;
  gain: number;
}

/** Times are in seconds. */
export interface Score {
  duration: number;
  reverbGain: number;
  notes: Note[];
}

export function getSampleCount(duration: number): number {
  return Math.round(duration * SAMPLE_RATE);
}

/** Raised cosine: 0 up to `progress` 0, and 1 from `progress` 1. */
export function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(Math.max(progress, 0), 1))) / 2;
}

export function mixNotes({ duration, notes }: Score): Float64Array {
  return Float64Array.from({ length: getSampleCount(duration) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    return notes
      .filter((note) => time >= note.startTime)
      .reduce((sum, note) => sum + note.gain * note.voice(time - note.startTime), 0);
  });
}

export function applyFadeOut(samples: Float64Array, fadeDuration: number): Float64Array {
  const fadeSampleCount = getSampleCount(fadeDuration);
  return samples.map(
    (sample, index) => sample * getRampGain((samples.length - 1 - index) / fadeSampleCount),
  );
}

export function padWithSilence(samples: Float64Array, paddingDuration: number): Float64Array {
  const paddingSampleCount = getSampleCount(paddingDuration);
  const paddedSamples = new Float64Array(samples.length + 2 * paddingSampleCount);
  paddedSamples.set(samples, paddingSampleCount);
  return paddedSamples;
}

export function measurePeak(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}
