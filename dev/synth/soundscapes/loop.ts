// Operations on loops. Each treats the buffer as a circle, so the last sample
// leads into the first like any other pair and no crossfade is needed.

import { createFilter, type FilterResponse } from '../dsp/filter';
import { measureEnvelope, measureRms } from '../dsp/level';
import {
  convertGainToDb,
  countSamples,
  drawNoise,
  generateSamples,
  mixInto,
  type RandomSource,
  type Signal,
} from '../dsp/signal';

const FILTER_WARM_UP_MS = 500;
const SEAM_WINDOW_MS = 50;
/** The seam's level is matched over each of these numbers of windows. */
const SEAM_WINDOW_COUNTS = [2, 5, 10];

export function createNoiseLoop(
  durationMs: number,
  sampleRateHz: number,
  getRandom: RandomSource
): Signal {
  const samples = generateSamples(countSamples(durationMs, sampleRateHz), () =>
    drawNoise(getRandom)
  );
  return { samples, sampleRateHz };
}

/** `getCutoffHz` takes the progress through the loop, from 0 to 1. */
export function filterLoop(
  { samples, sampleRateHz }: Signal,
  response: FilterResponse,
  getCutoffHz: (progress: number) => number,
  qualityFactor?: number
): Signal {
  const applyFilter = createFilter(response, sampleRateHz, qualityFactor);
  const filterSample = (index: number) =>
    applyFilter(samples[index] ?? 0, getCutoffHz(index / samples.length));
  // Filtering the end first gives the filter its correct state at index 0.
  const warmUpCount = countSamples(FILTER_WARM_UP_MS, sampleRateHz);
  for (let offset = warmUpCount; offset > 0; offset--) {
    filterSample(samples.length - offset);
  }
  return {
    samples: generateSamples(samples.length, filterSample),
    sampleRateHz,
  };
}

/** `getGain` takes the progress through the loop, from 0 to 1. */
export function modulateLoop(
  { samples, sampleRateHz }: Signal,
  getGain: (progress: number) => number
): Signal {
  return {
    samples: samples.map(
      (sample, index) => sample * getGain(index / samples.length)
    ),
    sampleRateHz,
  };
}

/**
 * Moves the seam to where the level is steady and not in a trough, because
 * Android's adapter crossfades the end of a file into its start.
 */
export function rotateToSteadyLevel(loop: Signal): Signal {
  const levels = measureEnvelope(loop, SEAM_WINDOW_MS);
  const repeatedLevels = Float64Array.from([...levels, ...levels, ...levels]);
  const averageRms = measureRms(loop.samples);
  const getRelativeLevelDb = (startIndex: number, endIndex: number) => {
    const rms = measureRms(repeatedLevels.subarray(startIndex, endIndex));
    return convertGainToDb(rms / averageRms);
  };
  const deviationsDb = levels.map((_, index) => {
    const seamIndex = levels.length + index;
    return Math.max(
      ...SEAM_WINDOW_COUNTS.flatMap(windowCount => {
        const beforeDb = getRelativeLevelDb(seamIndex - windowCount, seamIndex);
        const afterDb = getRelativeLevelDb(seamIndex, seamIndex + windowCount);
        return [Math.abs(afterDb - beforeDb), -beforeDb, -afterDb];
      })
    );
  });
  const seamMs =
    SEAM_WINDOW_MS * deviationsDb.indexOf(Math.min(...deviationsDb));
  const samples = new Float64Array(loop.samples.length);
  const shiftCount = samples.length - countSamples(seamMs, loop.sampleRateHz);
  mixInto(samples, loop.samples, shiftCount);
  return { ...loop, samples };
}
