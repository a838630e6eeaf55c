// Measures and sets the level of a signal.

import { createFilter, HIGH_PASS } from './filter';
import {
  convertDbToGain,
  convertGainToDb,
  countSamples,
  type Signal,
} from './signal';

/** The K-weighting of ITU-R BS.1770: a 4 dB high shelf and a high-pass. */
const K_WEIGHTING = {
  shelf: { low: 1, band: convertDbToGain(2), high: convertDbToGain(4) },
  shelfHz: 1682,
  highPassHz: 38.1,
  highPassQualityFactor: 0.5,
  offsetDb: -0.691,
};

export function measureRms(samples: Float64Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
}

export function measurePeak(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** The RMS of each consecutive whole window of `windowMs`. */
export function measureEnvelope(
  { samples, sampleRateHz }: Signal,
  windowMs: number
): number[] {
  const windowSize = countSamples(windowMs, sampleRateHz);
  return Array.from(
    { length: Math.floor(samples.length / windowSize) },
    (_, index) =>
      measureRms(samples.subarray(index * windowSize, (index + 1) * windowSize))
  );
}

/** K-weighted loudness of the whole signal, without gating. */
export function measureLoudnessLufs({ samples, sampleRateHz }: Signal): number {
  const { shelf, shelfHz, highPassHz, highPassQualityFactor, offsetDb } =
    K_WEIGHTING;
  const applyShelf = createFilter(shelf, sampleRateHz);
  const applyHighPass = createFilter(
    HIGH_PASS,
    sampleRateHz,
    highPassQualityFactor
  );
  const weighted = samples.map(sample =>
    applyHighPass(applyShelf(sample, shelfHz), highPassHz)
  );
  return convertGainToDb(measureRms(weighted)) + offsetDb;
}

export function normalizeLoudness(signal: Signal, targetLufs: number): Signal {
  const gain = convertDbToGain(targetLufs - measureLoudnessLufs(signal));
  return { ...signal, samples: signal.samples.map(sample => sample * gain) };
}

/** The level of uncorrelated signals played together. */
export function sumLevelsDb(levelsDb: readonly number[]): number {
  return convertGainToDb(Math.hypot(...levelsDb.map(convertDbToGain)));
}
