// The resonances of the vocal tract, which turn harmonics into vowels.

import type {
  Syllable,
  Vowel,
} from '@nodkin/mobile/src/buddies/voiceRecipeTypes';

import { sampleCurve } from '../dsp/curves';

export interface Formant {
  frequencyHz: number;
  gain: number;
}

/** Returns one formant at a `progress` from 0 to 1 through a syllable. */
export type FormantTrack = (progress: number) => Formant;

type FormantValues = readonly [number, number, number];

/** The first three formants of an adult speaker. */
const VOWEL_FORMANTS: Record<
  Vowel,
  { frequenciesHz: FormantValues; gains: FormantValues }
> = {
  a: { frequenciesHz: [780, 1220, 2600], gains: [1, 0.8, 0.25] },
  e: { frequenciesHz: [520, 1850, 2550], gains: [1, 0.75, 0.4] },
  i: { frequenciesHz: [340, 2250, 3000], gains: [1, 0.7, 0.45] },
  o: { frequenciesHz: [500, 860, 2500], gains: [1, 0.7, 0.08] },
  u: { frequenciesHz: [360, 760, 2350], gains: [1, 0.35, 0.04] },
  m: { frequenciesHz: [310, 1050, 2300], gains: [1, 0.1, 0.02] },
};

const FORMANT_INDEXES = [0, 1, 2] as const;

/** Wider than a human's, so that sparse high harmonics do not whistle. */
export const FORMANT_QUALITY_FACTOR = 4;

export function createFormantTracks(
  vowels: Syllable['vowels'],
  formantScale: number
): FormantTrack[] {
  const targets = [...vowels].map(vowel => VOWEL_FORMANTS[vowel as Vowel]);
  return FORMANT_INDEXES.map(index => {
    const frequenciesHz = targets.map(target => target.frequenciesHz[index]);
    const gains = targets.map(target => target.gains[index]);
    return progress => ({
      frequencyHz: formantScale * sampleCurve(frequenciesHz, progress),
      gain: sampleCurve(gains, progress),
    });
  });
}

/** The gain of parallel resonators at `frequencyHz`. */
export function getFormantGain(
  formants: readonly Formant[],
  frequencyHz: number
): number {
  return formants.reduce((sum, formant) => {
    const ratio = frequencyHz / formant.frequencyHz;
    const detuning = FORMANT_QUALITY_FACTOR * (ratio - 1 / ratio);
    return sum + formant.gain / Math.sqrt(1 + detuning * detuning);
  }, 0);
}
