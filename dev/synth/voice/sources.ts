// The three sources of a syllable: harmonics, aspiration noise and a strike.

import type {
  StrikePartial,
  Timbre,
} from '@nodkin/mobile/src/buddies/voiceRecipeTypes';

import { easeInOut } from '../dsp/curves';
import { BAND_PASS, createFilter, LOW_PASS } from '../dsp/filter';
import { measureRms } from '../dsp/level';
import {
  countSamples,
  drawNoise,
  generateSamples,
  mixInto,
  TWO_PI,
  type RandomSource,
} from '../dsp/signal';
import {
  FORMANT_QUALITY_FACTOR,
  getFormantGain,
  type Formant,
  type FormantTrack,
} from './formants';

export const VOICE_SAMPLE_RATE_HZ = 24_000;

/** Partials fade out over this range, which prevents aliasing and harshness. */
const TREBLE_FADE_HZ = { start: 3500, end: 9000 };
const ASPIRATION_CUTOFF_HZ = 5200;
const HARMONIC_COUNT = 24;
/** Harmonic gains are recomputed once for this many samples. */
const CONTROL_BLOCK_SIZE = 8;
const STRIKE_ATTACK_MS = 3;
/** A strike is rendered for this many time constants, which is 52 dB. */
const STRIKE_DECAY_COUNT = 6;

function getTrebleGain(frequencyHz: number): number {
  const { start, end } = TREBLE_FADE_HZ;
  return easeInOut((end - frequencyHz) / (end - start));
}

/** Normalised to unit power, so that only the envelope changes the level. */
function computeHarmonicGains(
  pitchHz: number,
  formants: readonly Formant[],
  { rolloffDbPerOctave }: Timbre
): number[] {
  const gains: number[] = [];
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const frequencyHz = harmonic * pitchHz;
    if (frequencyHz >= TREBLE_FADE_HZ.end) break;
    gains.push(
      harmonic ** (-rolloffDbPerOctave / 6) *
        getFormantGain(formants, frequencyHz) *
        getTrebleGain(frequencyHz)
    );
  }
  const magnitude = Math.hypot(...gains);
  return gains.map(gain => gain / magnitude);
}

/** `pitchesHz` holds the fundamental for each output sample. */
export function renderHarmonics(
  pitchesHz: Float64Array,
  tracks: readonly FormantTrack[],
  timbre: Timbre
): Float64Array {
  let phase = 0;
  let gains: number[] = [];
  return pitchesHz.map((pitchHz, index) => {
    if (index % CONTROL_BLOCK_SIZE === 0) {
      const progress = index / pitchesHz.length;
      const formants = tracks.map(getFormant => getFormant(progress));
      gains = computeHarmonicGains(pitchHz, formants, timbre);
    }
    phase += (TWO_PI * pitchHz) / VOICE_SAMPLE_RATE_HZ;
    return gains.reduce(
      (sum, gain, gainIndex) => sum + gain * Math.sin((gainIndex + 1) * phase),
      0
    );
  });
}

/** Noise through the formants, at the same RMS as renderHarmonics. */
export function renderAspiration(
  sampleCount: number,
  tracks: readonly FormantTrack[],
  getRandom: RandomSource
): Float64Array {
  const samples = new Float64Array(sampleCount);
  for (const getFormant of tracks) {
    const applyLowPass = createFilter(LOW_PASS, VOICE_SAMPLE_RATE_HZ);
    const applyFormant = createFilter(
      BAND_PASS,
      VOICE_SAMPLE_RATE_HZ,
      FORMANT_QUALITY_FACTOR
    );
    const band = generateSamples(sampleCount, index => {
      const { frequencyHz, gain } = getFormant(index / sampleCount);
      const noise = applyLowPass(drawNoise(getRandom), ASPIRATION_CUTOFF_HZ);
      return gain * applyFormant(noise, frequencyHz);
    });
    mixInto(samples, band);
  }
  const gain = Math.SQRT1_2 / measureRms(samples);
  return samples.map(sample => sample * gain);
}

/** `getPitchHz` takes the sample index from the start of the strike. */
export function renderStrike(
  partials: readonly StrikePartial[],
  getPitchHz: (index: number) => number,
  initialPhase = 0
): Float64Array {
  const durationMs =
    STRIKE_DECAY_COUNT * Math.max(...partials.map(({ decayMs }) => decayMs));
  let phase = initialPhase;
  return generateSamples(
    countSamples(durationMs, VOICE_SAMPLE_RATE_HZ),
    index => {
      const timeMs = (index * 1000) / VOICE_SAMPLE_RATE_HZ;
      const pitchHz = getPitchHz(index);
      phase += (TWO_PI * pitchHz) / VOICE_SAMPLE_RATE_HZ;
      const sample = partials.reduce(
        (sum, { ratio, gain, decayMs }) =>
          sum +
          gain *
            getTrebleGain(ratio * pitchHz) *
            Math.exp(-timeMs / decayMs) *
            Math.sin(ratio * phase),
        0
      );
      const edgeDistanceMs = Math.min(timeMs, durationMs - timeMs);
      return sample * easeInOut(edgeDistanceMs / STRIKE_ATTACK_MS);
    }
  );
}
