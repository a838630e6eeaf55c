// A small room, as a convolution with sparse, decaying impulses (velvet noise).

import type { Timbre } from '@nodkin/mobile/src/buddies/voiceRecipeTypes';

import { createFilter, LOW_PASS } from './filter';
import { measureRms } from './level';
import {
  convertDbToGain,
  countSamples,
  mixInto,
  type RandomSource,
  type Signal,
} from './signal';

const PRE_DELAY_MS = 9;
const IMPULSE_SPACING_MS = 2;
const DAMPING_CUTOFF_HZ = 3800;

/** The result is longer than `dry` by the room's decay. */
export function addReverb(
  dry: Signal,
  { wetGain, decayMs }: Timbre['reverb'],
  getRandom: RandomSource
): Signal {
  const { sampleRateHz } = dry;
  const tailMs = PRE_DELAY_MS + decayMs + IMPULSE_SPACING_MS;
  const sampleCount = dry.samples.length + countSamples(tailMs, sampleRateHz);
  const reflections = new Float64Array(sampleCount);
  for (let timeMs = 0; timeMs < decayMs; timeMs += IMPULSE_SPACING_MS) {
    const delayMs = PRE_DELAY_MS + timeMs + getRandom() * IMPULSE_SPACING_MS;
    const polarity = getRandom() < 0.5 ? -1 : 1;
    mixInto(
      reflections,
      dry.samples,
      countSamples(delayMs, sampleRateHz),
      polarity * convertDbToGain((-60 * timeMs) / decayMs)
    );
  }
  const applyDamping = createFilter(LOW_PASS, sampleRateHz);
  const wet = reflections.map(sample =>
    applyDamping(sample, DAMPING_CUTOFF_HZ)
  );
  const samples = new Float64Array(sampleCount);
  samples.set(dry.samples);
  mixInto(samples, wet, 0, (wetGain * measureRms(samples)) / measureRms(wet));
  return { samples, sampleRateHz };
}
