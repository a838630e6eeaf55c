// White and pink noise, built as a spectrum with random phases. The inverse FFT
// has the exact slope and is periodic.

import FFT from 'fft.js';

import { easeInOut } from '../dsp/curves';
import {
  generateSamples,
  TWO_PI,
  type RandomSource,
  type Signal,
} from '../dsp/signal';

const SAMPLE_RATE_HZ = 24_000;
/** 21.8 s. The FFT needs a power of two. */
const SAMPLE_COUNT = 2 ** 19;
const LOW_FADE_HZ = { start: 20, end: 45 };
const HIGH_FADE_WIDTH_HZ = 1500;

/** Power is proportional to frequency raised to `powerExponent`. */
function renderNoise(powerExponent: number, getRandom: RandomSource): Signal {
  const fft = new FFT(SAMPLE_COUNT);
  // Real and imaginary parts are interleaved.
  const spectrum = new Float64Array(2 * SAMPLE_COUNT);
  for (let bin = 1; bin < SAMPLE_COUNT / 2; bin++) {
    const frequencyHz = (bin * SAMPLE_RATE_HZ) / SAMPLE_COUNT;
    const { start, end } = LOW_FADE_HZ;
    const magnitude =
      frequencyHz ** (powerExponent / 2) *
      easeInOut((frequencyHz - start) / (end - start)) *
      easeInOut((SAMPLE_RATE_HZ / 2 - frequencyHz) / HIGH_FADE_WIDTH_HZ);
    const phase = TWO_PI * getRandom();
    spectrum[2 * bin] = magnitude * Math.cos(phase);
    spectrum[2 * bin + 1] = magnitude * Math.sin(phase);
  }
  fft.completeSpectrum(spectrum);
  const waveform = new Float64Array(2 * SAMPLE_COUNT);
  fft.inverseTransform(waveform, spectrum);
  return {
    samples: generateSamples(SAMPLE_COUNT, index => waveform[2 * index] ?? 0),
    sampleRateHz: SAMPLE_RATE_HZ,
  };
}

export function renderWhiteNoise(getRandom: RandomSource): Signal[] {
  return [renderNoise(0, getRandom)];
}

export function renderPinkNoise(getRandom: RandomSource): Signal[] {
  return [renderNoise(-1, getRandom)];
}
