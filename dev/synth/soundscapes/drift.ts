// Drift: a slow pad. The notes of a low chord and of a pentatonic scale above it
// swell in turn, so any overlap of the two layers is consonant.

import {
  countSamples,
  generateSamples,
  mixInto,
  transposePitch,
  TWO_PI,
  type RandomSource,
  type Signal,
} from '../dsp/signal';

const SAMPLE_RATE_HZ = 8000;
const ROOT_PITCH_HZ = 146.83;
/** `sustainGain` is a note's level between its swells, relative to their peak. */
const LAYERS = [
  {
    durationMs: 31_000,
    semitones: [0, 12, 7, 16],
    harmonicGains: [1, 0.5, 0.28, 0.12, 0.05],
    sustainGain: 0.4,
    swellExponent: 2,
  },
  {
    durationMs: 43_000,
    semitones: [19, 26, 21, 28, 24, 31],
    harmonicGains: [0.9, 0.16, 0.05],
    sustainGain: 0,
    swellExponent: 8,
  },
];
/** Unequal offsets keep the oscillators' beating from forming a regular pulse. */
const UNISON_OSCILLATORS = [
  { detuneSemitones: -0.037, gain: 0.3 },
  { detuneSemitones: 0, gain: 1 },
  { detuneSemitones: 0.023, gain: 0.3 },
];

type Layer = (typeof LAYERS)[number];

function renderNote(
  pitchHz: number,
  { durationMs, harmonicGains }: Layer,
  getRandom: RandomSource
): Float64Array {
  const sampleCount = countSamples(durationMs, SAMPLE_RATE_HZ);
  const partials = UNISON_OSCILLATORS.flatMap(({ detuneSemitones, gain }) =>
    harmonicGains.map((harmonicGain, index) => {
      const frequencyHz =
        (index + 1) * transposePitch(pitchHz, detuneSemitones);
      // A whole number of cycles makes the partial periodic in the loop.
      const cycleCount = Math.round((frequencyHz * durationMs) / 1000);
      return {
        phaseStep: (TWO_PI * cycleCount) / sampleCount,
        initialPhase: TWO_PI * getRandom(),
        gain: gain * harmonicGain,
      };
    })
  );
  return generateSamples(sampleCount, index =>
    partials.reduce(
      (sum, { phaseStep, initialPhase, gain }) =>
        sum + gain * Math.sin(initialPhase + phaseStep * index),
      0
    )
  );
}

function renderLayer(layer: Layer, getRandom: RandomSource): Signal {
  const { durationMs, semitones, sustainGain, swellExponent } = layer;
  const samples = new Float64Array(countSamples(durationMs, SAMPLE_RATE_HZ));
  semitones.forEach((noteSemitones, noteIndex) => {
    const pitchHz = transposePitch(ROOT_PITCH_HZ, noteSemitones);
    const note = renderNote(pitchHz, layer, getRandom).map((sample, index) => {
      const peakOffset = index / samples.length - noteIndex / semitones.length;
      const swell = Math.cos(Math.PI * peakOffset) ** swellExponent;
      return sample * (sustainGain + (1 - sustainGain) * swell);
    });
    mixInto(samples, note);
  });
  return { samples, sampleRateHz: SAMPLE_RATE_HZ };
}

export function renderDrift(getRandom: RandomSource): Signal[] {
  return LAYERS.map(layer => renderLayer(layer, getRandom));
}
