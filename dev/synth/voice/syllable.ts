// Renders one syllable: its pitch contour, its envelopes and the mix of sources.

import type {
  Syllable,
  Timbre,
} from '@nodkin/mobile/src/buddies/voiceRecipeTypes';

import {
  createRandomCurve,
  easeInOut,
  sampleCurve,
  sampleSteps,
} from '../dsp/curves';
import {
  countSamples,
  generateSamples,
  mixInto,
  mixSegments,
  transposePitch,
  TWO_PI,
  type RandomSource,
  type Segment,
} from '../dsp/signal';
import { ARTICULATIONS } from './articulations';
import { createFormantTracks } from './formants';
import {
  renderAspiration,
  renderHarmonics,
  renderStrike,
  VOICE_SAMPLE_RATE_HZ,
} from './sources';

const JITTER_INTERVAL_MS = 18;
const DETUNED_OSCILLATOR_GAIN = 0.4;

function getModulationPhase(rateHz: number, index: number): number {
  return (TWO_PI * rateHz * index) / VOICE_SAMPLE_RATE_HZ;
}

function computePitchesHz(
  { style, ms, pitch }: Syllable,
  timbre: Timbre,
  getRandom: RandomSource
): Float64Array {
  const { vibrato, isStepped } = ARTICULATIONS[style];
  const sampleCount = countSamples(ms, VOICE_SAMPLE_RATE_HZ);
  const getJitter = createRandomCurve(
    Math.ceil(ms / JITTER_INTERVAL_MS),
    getRandom
  );
  return generateSamples(sampleCount, index => {
    const progress = index / sampleCount;
    let semitones = isStepped
      ? sampleSteps(pitch, progress)
      : sampleCurve(pitch, progress);
    semitones += timbre.jitterSemitones * getJitter(progress);
    if (vibrato) {
      semitones +=
        sampleCurve(vibrato.depthSemitones, progress) *
        Math.sin(getModulationPhase(vibrato.rateHz, index));
    }
    return transposePitch(timbre.basePitchHz, semitones);
  });
}

function getEnvelopeGain({ style, ms }: Syllable, index: number): number {
  const { attackMs, releaseMs, tremolo } = ARTICULATIONS[style];
  const timeMs = (index * 1000) / VOICE_SAMPLE_RATE_HZ;
  const gain =
    easeInOut(timeMs / attackMs) * easeInOut((ms - timeMs) / releaseMs);
  if (!tremolo) return gain;
  const modulation = Math.sin(getModulationPhase(tremolo.rateHz, index) / 2);
  return gain * (1 - tremolo.depth * modulation ** 2);
}

function renderVocalLayer(
  syllable: Syllable,
  timbre: Timbre,
  pitchesHz: Float64Array,
  getRandom: RandomSource
): Float64Array {
  const { voicing, aspiration } = ARTICULATIONS[syllable.style];
  const { formantScale, detuneSemitones, breathiness } = timbre;
  const tracks = createFormantTracks(syllable.vowels, formantScale);
  const harmonics = renderHarmonics(pitchesHz, tracks, timbre);
  if (detuneSemitones !== undefined) {
    const detunedHz = pitchesHz.map(pitchHz =>
      transposePitch(pitchHz, detuneSemitones)
    );
    const detuned = renderHarmonics(detunedHz, tracks, timbre);
    mixInto(harmonics, detuned, 0, DETUNED_OSCILLATOR_GAIN);
  }
  const noise = renderAspiration(pitchesHz.length, tracks, getRandom);
  return harmonics.map((harmonic, index) => {
    const progress = index / harmonics.length;
    const noiseGain = breathiness * sampleCurve(aspiration, progress);
    return (
      getEnvelopeGain(syllable, index) *
      (sampleCurve(voicing, progress) * harmonic +
        noiseGain * (noise[index] ?? 0))
    );
  });
}

function renderStrikeLayer(
  { style, pitch }: Syllable,
  { strike, basePitchHz }: Timbre,
  pitchesHz: Float64Array
): Segment[] {
  if (!strike) return [];
  const { strikeGain, strikeProgress = 0 } = ARTICULATIONS[style];
  if (!strike.followsPitch) {
    const peakSemitones = Math.max(...pitch);
    const peakProgress = pitch.indexOf(peakSemitones) / pitch.length;
    const peakPitchHz = transposePitch(basePitchHz, peakSemitones);
    return [
      {
        samples: renderStrike(strike.partials, () => peakPitchHz),
        startIndex: Math.round(peakProgress * pitchesHz.length),
        gain: strikeGain,
      },
    ];
  }
  const startIndex = Math.round(strikeProgress * pitchesHz.length);
  const getPitchHz = (index: number) =>
    pitchesHz[Math.min(startIndex + index, pitchesHz.length - 1)] ?? 0;
  // Starting in phase with the vocal layer keeps the two from cancelling.
  const initialPhase = pitchesHz
    .subarray(0, startIndex)
    .reduce((phase, pitchHz) => phase + getModulationPhase(pitchHz, 1), 0);
  const samples = renderStrike(strike.partials, getPitchHz, initialPhase);
  return [{ samples, startIndex, gain: strikeGain }];
}

/** A strike decays past `syllable.ms`, so the result can be longer than that. */
export function renderSyllable(
  syllable: Syllable,
  timbre: Timbre,
  getRandom: RandomSource
): Float64Array {
  const pitchesHz = computePitchesHz(syllable, timbre, getRandom);
  const samples = renderVocalLayer(syllable, timbre, pitchesHz, getRandom);
  return mixSegments([
    { samples, startIndex: 0, gain: 1 },
    ...renderStrikeLayer(syllable, timbre, pitchesHz),
  ]);
}
