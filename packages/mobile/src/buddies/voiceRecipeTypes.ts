// The data from which `npm run sounds` synthesises a buddy's voice. The app
// bundles the resulting files, and never imports a recipe.

import type { VoiceCue } from './voiceTypes';

/** `m` is a hum with the mouth closed. */
export type Vowel = 'a' | 'e' | 'i' | 'o' | 'u' | 'm';

export type ArticulationName =
  | 'sing'
  | 'pop'
  | 'laugh'
  | 'gasp'
  | 'sigh'
  | 'boing'
  | 'tremble'
  | 'trill'
  | 'glitch'
  | 'yawn';

export interface Syllable {
  style: ArticulationName;
  /** The formants move through these at an even pace: `ui` sounds like "whee". */
  vowels: `${Vowel}${Vowel | ''}${Vowel | ''}`;
  ms: number;
  /** Semitones from `basePitchHz`, evenly spaced over the syllable. */
  pitch: readonly number[];
  /** Linear, relative to the line's other syllables. Defaults to 1. */
  gain?: number;
}

interface Rest {
  restMs: number;
}

export type Phrase = readonly (Syllable | Rest)[];

/** One mode of a struck bar or bell. */
export interface StrikePartial {
  /** Frequency as a multiple of the syllable's pitch. */
  ratio: number;
  gain: number;
  /** Time constant of the exponential decay. */
  decayMs: number;
}

export interface Timbre {
  basePitchHz: number;
  /** 1 is an adult's vocal tract. A higher value sounds smaller. */
  formantScale: number;
  /** Slope of the harmonics before the formants. A higher value is darker. */
  rolloffDbPerOctave: number;
  /** Level of the aspiration noise, from 0 to 1. */
  breathiness: number;
  /** Depth of the random pitch drift. 0 sounds electronic. */
  jitterSemitones: number;
  /** Adds a second oscillator at this offset, for a synthesiser's chorus. */
  detuneSemitones?: number;
  /** A percussive layer on each syllable. */
  strike?: {
    /** If false, it rings at the syllable's highest pitch and holds it. */
    followsPitch: boolean;
    partials: readonly StrikePartial[];
  };
  /** `decayMs` is the time to fall by 60 dB. */
  reverb: { wetGain: number; decayMs: number };
}

export interface VoiceRecipe {
  timbre: Timbre;
  phrases: Record<VoiceCue, readonly Phrase[]>;
}
