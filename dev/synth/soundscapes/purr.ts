// Purr: a train of glottal pulses near 25 Hz that alternates between a long, low
// exhalation and a shorter, lighter inhalation.

import { easeInOut, sampleCurve } from '../dsp/curves';
import { BAND_PASS, createFilter, HIGH_PASS, LOW_PASS } from '../dsp/filter';
import { measureRms } from '../dsp/level';
import {
  countSamples,
  drawNoise,
  drawUniform,
  generateSamples,
  mixInto,
  TWO_PI,
  type RandomSource,
  type Segment,
  type Signal,
} from '../dsp/signal';
import { filterLoop } from './loop';

const SAMPLE_RATE_HZ = 12_000;
const BREATH_COUNT = 13;
/** The exhalation, then the inhalation. */
const BREATH_PHASES = [
  {
    durationMs: 1750,
    pulseRatesHz: [25, 24.5, 23.5, 22],
    gains: [0.2, 0.9, 1, 0.95, 0.85, 0.6, 0.12],
    resonanceScale: 1,
    noiseGain: 1.1,
  },
  {
    durationMs: 1300,
    pulseRatesHz: [25.5, 27.5, 28, 27],
    gains: [0.1, 0.45, 0.62, 0.66, 0.55, 0.14],
    resonanceScale: 1.22,
    noiseGain: 1.7,
  },
];
/** The upper resonances carry the purr on a phone's speaker. */
const RESONANCES = [
  { frequencyHz: 105, gain: 0.65, decayMs: 17 },
  { frequencyHz: 215, gain: 0.5, decayMs: 13 },
  { frequencyHz: 430, gain: 0.6, decayMs: 9 },
  { frequencyHz: 690, gain: 0.45, decayMs: 7 },
];
const NOISE = { centerHz: 650, qualityFactor: 1, decayMs: 15 };
const PULSE_DURATION_MS = 100;
const PULSE_ATTACK_MS = 5;
/** Relative random variation of each quantity. */
const VARIATION = { breath: 0.07, resonance: 0.06, gain: 0.1, period: 0.025 };
const PASSBAND_HZ = { low: 45, high: 1100 };

type BreathPhase = (typeof BREATH_PHASES)[number];

function drawFactor(variation: number, getRandom: RandomSource): number {
  return drawUniform(getRandom, 1 - variation, 1 + variation);
}

function renderPulse(
  { resonanceScale, noiseGain }: BreathPhase,
  getRandom: RandomSource
): Float64Array {
  const scale = resonanceScale * drawFactor(VARIATION.resonance, getRandom);
  const applyBandPass = createFilter(
    BAND_PASS,
    SAMPLE_RATE_HZ,
    NOISE.qualityFactor
  );
  const sampleCount = countSamples(PULSE_DURATION_MS, SAMPLE_RATE_HZ);
  return generateSamples(sampleCount, index => {
    const timeMs = (index * 1000) / SAMPLE_RATE_HZ;
    let sample =
      noiseGain *
      Math.exp(-timeMs / NOISE.decayMs) *
      applyBandPass(drawNoise(getRandom), scale * NOISE.centerHz);
    for (const { frequencyHz, gain, decayMs } of RESONANCES) {
      const phase = (TWO_PI * scale * frequencyHz * index) / SAMPLE_RATE_HZ;
      sample += gain * Math.exp(-timeMs / decayMs) * Math.sin(phase);
    }
    return sample * easeInOut(timeMs / PULSE_ATTACK_MS);
  });
}

export function renderPurr(getRandom: RandomSource): Signal[] {
  const phases = Array.from({ length: BREATH_COUNT }, () => BREATH_PHASES);
  const pulses: Segment[] = [];
  let timeMs = 0;
  for (const phase of phases.flat()) {
    const startMs = timeMs;
    const durationMs =
      phase.durationMs * drawFactor(VARIATION.breath, getRandom);
    while (timeMs < startMs + durationMs) {
      const progress = (timeMs - startMs) / durationMs;
      const samples = renderPulse(phase, getRandom);
      const rms =
        sampleCurve(phase.gains, progress) *
        drawFactor(VARIATION.gain, getRandom);
      pulses.push({
        samples,
        startIndex: countSamples(timeMs, SAMPLE_RATE_HZ),
        gain: rms / measureRms(samples),
      });
      const periodMs = 1000 / sampleCurve(phase.pulseRatesHz, progress);
      timeMs += periodMs * drawFactor(VARIATION.period, getRandom);
    }
  }
  const loop = {
    samples: new Float64Array(countSamples(timeMs, SAMPLE_RATE_HZ)),
    sampleRateHz: SAMPLE_RATE_HZ,
  };
  for (const { samples, startIndex, gain } of pulses) {
    mixInto(loop.samples, samples, startIndex, gain);
  }
  const highPassed = filterLoop(loop, HIGH_PASS, () => PASSBAND_HZ.low);
  return [filterLoop(highPassed, LOW_PASS, () => PASSBAND_HZ.high)];
}
