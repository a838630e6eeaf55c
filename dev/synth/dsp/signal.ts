// Mono sample buffers, and the arithmetic that every generator uses.

export const TWO_PI = 2 * Math.PI;

export interface Signal {
  /** Full scale is -1 to 1. */
  samples: Float64Array;
  sampleRateHz: number;
}

/** Samples with their position and level in a mix. */
export interface Segment {
  samples: Float64Array;
  startIndex: number;
  gain: number;
}

/** Returns a uniform number in [0, 1). */
export type RandomSource = () => number;

export function countSamples(durationMs: number, sampleRateHz: number): number {
  return Math.round((durationMs * sampleRateHz) / 1000);
}

export function getDurationMs({ samples, sampleRateHz }: Signal): number {
  return (samples.length * 1000) / sampleRateHz;
}

export function generateSamples(
  sampleCount: number,
  getSample: (index: number) => number
): Float64Array {
  const samples = new Float64Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = getSample(index);
  }
  return samples;
}

/** Adds `source` to `target` in place. Samples past the end wrap to the start. */
export function mixInto(
  target: Float64Array,
  source: Float64Array,
  startIndex = 0,
  gain = 1
): void {
  let targetIndex = startIndex % target.length;
  for (let index = 0; index < source.length; index++) {
    target[targetIndex] =
      (target[targetIndex] ?? 0) + gain * (source[index] ?? 0);
    if (++targetIndex === target.length) targetIndex = 0;
  }
}

export function mixSegments(segments: readonly Segment[]): Float64Array {
  const endIndexes = segments.map(
    ({ samples, startIndex }) => startIndex + samples.length
  );
  const mix = new Float64Array(Math.max(...endIndexes));
  for (const { samples, startIndex, gain } of segments) {
    mixInto(mix, samples, startIndex, gain);
  }
  return mix;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function transposePitch(pitchHz: number, semitones: number): number {
  return pitchHz * 2 ** (semitones / 12);
}

export function drawUniform(
  getRandom: RandomSource,
  minimum: number,
  maximum: number
): number {
  return minimum + (maximum - minimum) * getRandom();
}

/** One sample of white noise with an RMS of 1 and a triangular distribution. */
export function drawNoise(getRandom: RandomSource): number {
  return (getRandom() - getRandom()) * Math.sqrt(6);
}
