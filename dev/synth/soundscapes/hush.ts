// Hush: soft waves. Each is noise that grows louder and brighter, then recedes
// slowly. A near and a distant layer overlap differently each time.

import { createRandomCurve, easeInOut } from '../dsp/curves';
import { BAND_PASS, LOW_PASS } from '../dsp/filter';
import type { RandomSource, Signal } from '../dsp/signal';
import { createNoiseLoop, filterLoop, modulateLoop } from './loop';

const LAYERS = [
  {
    durationMs: 37_000,
    sampleRateHz: 16_000,
    waveCount: 4,
    gain: { trough: 0.22, crest: 1 },
    cutoffHz: { trough: 650, crest: 3600 },
  },
  {
    durationMs: 29_000,
    sampleRateHz: 12_000,
    waveCount: 4,
    gain: { trough: 0.2, crest: 0.5 },
    cutoffHz: { trough: 450, crest: 1400 },
  },
];
const NOISE_BAND = { centerHz: 380, qualityFactor: 0.3 };
/** Brightness peaks after the level, as foam follows a breaking wave. */
const PEAK_PROGRESS = { gain: 0.34, cutoff: 0.46 };
const TIMING_VARIATION_WAVES = 0.1;
const HEIGHT_VARIATION = 0.12;

type Layer = (typeof LAYERS)[number];

function renderLayer(layer: Layer, getRandom: RandomSource): Signal {
  const { durationMs, sampleRateHz, waveCount } = layer;
  const getTimingOffset = createRandomCurve(waveCount, getRandom);
  const getHeightOffset = createRandomCurve(waveCount, getRandom);

  function createWaveCurve(
    { trough, crest }: Layer['gain'],
    peakProgress: number
  ) {
    return (loopProgress: number) => {
      const offset = TIMING_VARIATION_WAVES * getTimingOffset(loopProgress);
      const waveProgress = (1 + loopProgress * waveCount + offset) % 1;
      const height =
        easeInOut(waveProgress / peakProgress) *
        easeInOut((1 - waveProgress) / (1 - peakProgress)) *
        (1 + HEIGHT_VARIATION * getHeightOffset(loopProgress));
      return trough * (crest / trough) ** height;
    };
  }

  const noise = filterLoop(
    createNoiseLoop(durationMs, sampleRateHz, getRandom),
    BAND_PASS,
    () => NOISE_BAND.centerHz,
    NOISE_BAND.qualityFactor
  );
  const getCutoffHz = createWaveCurve(layer.cutoffHz, PEAK_PROGRESS.cutoff);
  const getGain = createWaveCurve(layer.gain, PEAK_PROGRESS.gain);
  return modulateLoop(filterLoop(noise, LOW_PASS, getCutoffHz), getGain);
}

export function renderHush(getRandom: RandomSource): Signal[] {
  return LAYERS.map(layer => renderLayer(layer, getRandom));
}
