// Rain: a distant layer of dense fine drops, and a near layer of soft patter.
// Every drop has a bounded energy, so that none marks the loop.

import { createRandomCurve, easeInOut } from '../dsp/curves';
import { BAND_PASS, createFilter, LOW_PASS } from '../dsp/filter';
import { measurePeak, measureRms } from '../dsp/level';
import {
  convertDbToGain,
  countSamples,
  drawNoise,
  drawUniform,
  generateSamples,
  mixInto,
  type RandomSource,
  type Signal,
} from '../dsp/signal';
import { createNoiseLoop, filterLoop, modulateLoop } from './loop';

const SAMPLE_RATE_HZ = 24_000;
const LAYERS = [
  {
    durationMs: 29_000,
    noise: { centerHz: 420, gain: 1.1 },
    drop: { intervalMs: 4, durationMs: 7, minHz: 1400, maxHz: 6500, gain: 0.6 },
  },
  {
    durationMs: 19_000,
    noise: { centerHz: 1500, gain: 0.3 },
    drop: {
      intervalMs: 30,
      durationMs: 20,
      minHz: 650,
      maxHz: 3000,
      gain: 0.85,
    },
  },
];
const NOISE_QUALITY_FACTOR = 0.3;
const DROP_QUALITY_FACTOR = { min: 1.5, max: 7 };
const DROP_LEVEL_RANGE_DB = 12;
const DROP_DECAY_DB = 45;
const DROP_ATTACK_RATIO = 0.05;
/** A drop falls anywhere within this many intervals of its nominal time. */
const DROP_SCATTER_INTERVALS = 3;
const SWELL = { pointCount: 7, depthDb: 0.7 };
const TREBLE_CUTOFF_HZ = 6500;
const LIMITER_CEILING_RATIO = 0.8;

type Layer = (typeof LAYERS)[number];

/** A short resonant noise burst. */
function renderDrop(
  { durationMs, minHz, maxHz }: Layer['drop'],
  getRandom: RandomSource
): Float64Array {
  const centerHz = minHz * (maxHz / minHz) ** getRandom();
  const applyResonance = createFilter(
    BAND_PASS,
    SAMPLE_RATE_HZ,
    drawUniform(getRandom, DROP_QUALITY_FACTOR.min, DROP_QUALITY_FACTOR.max)
  );
  const sampleCount = countSamples(durationMs, SAMPLE_RATE_HZ);
  return generateSamples(sampleCount, index => {
    const progress = index / sampleCount;
    const gain =
      easeInOut(progress / DROP_ATTACK_RATIO) *
      convertDbToGain(-DROP_DECAY_DB * progress);
    return applyResonance(gain * drawNoise(getRandom), centerHz);
  });
}

/** Softens the peaks where drops happen to coincide. */
function limitPeaks({ samples, sampleRateHz }: Signal): Signal {
  const ceiling = LIMITER_CEILING_RATIO * measurePeak(samples);
  return {
    samples: samples.map(sample => ceiling * Math.tanh(sample / ceiling)),
    sampleRateHz,
  };
}

function renderLayer(
  { durationMs, noise, drop }: Layer,
  getRandom: RandomSource
): Signal {
  const background = filterLoop(
    createNoiseLoop(durationMs, SAMPLE_RATE_HZ, getRandom),
    BAND_PASS,
    () => noise.centerHz,
    NOISE_QUALITY_FACTOR
  );
  const getSwell = createRandomCurve(SWELL.pointCount, getRandom);
  const layer = modulateLoop(
    background,
    progress => noise.gain * convertDbToGain(SWELL.depthDb * getSwell(progress))
  );
  for (let timeMs = 0; timeMs < durationMs; timeMs += drop.intervalMs) {
    const samples = renderDrop(drop, getRandom);
    const delayMs = DROP_SCATTER_INTERVALS * drop.intervalMs * getRandom();
    const rms = drop.gain * convertDbToGain(-DROP_LEVEL_RANGE_DB * getRandom());
    mixInto(
      layer.samples,
      samples,
      countSamples(timeMs + delayMs, SAMPLE_RATE_HZ),
      rms / measureRms(samples)
    );
  }
  return limitPeaks(filterLoop(layer, LOW_PASS, () => TREBLE_CUTOFF_HZ));
}

export function renderRain(getRandom: RandomSource): Signal[] {
  return LAYERS.map(layer => renderLayer(layer, getRandom));
}
