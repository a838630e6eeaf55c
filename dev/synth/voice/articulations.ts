// How each style of syllable is performed, in any buddy's timbre.

import type { ArticulationName } from '@nodkin/mobile/src/buddies/voiceRecipeTypes';

/** Each array is a curve whose points are evenly spaced over the syllable. */
export interface Articulation {
  attackMs: number;
  releaseMs: number;
  voicing: readonly number[];
  /** Scaled by the timbre's breathiness. */
  aspiration: readonly number[];
  strikeGain: number;
  /** Position of the strike in the syllable, from 0 (the default) to 1. */
  strikeProgress?: number;
  vibrato?: { rateHz: number; depthSemitones: readonly number[] };
  tremolo?: { rateHz: number; depth: number };
  /** Holds each pitch of the contour instead of gliding between them. */
  isStepped?: boolean;
}

export const ARTICULATIONS: Record<ArticulationName, Articulation> = {
  sing: {
    attackMs: 22,
    releaseMs: 60,
    voicing: [0.8, 1, 0.9, 0.55],
    aspiration: [0.35, 0.2, 0.3],
    strikeGain: 0.8,
    vibrato: { rateHz: 6.2, depthSemitones: [0, 0.1, 0.25] },
  },
  pop: {
    attackMs: 8,
    releaseMs: 30,
    voicing: [1, 0.95, 0.55, 0.2],
    aspiration: [0.35, 0.15, 0.05],
    strikeGain: 1,
  },
  // Aspiration precedes the voicing, which is heard as an "h".
  laugh: {
    attackMs: 10,
    releaseMs: 28,
    voicing: [0, 0.35, 1, 0.8, 0.45, 0.12],
    aspiration: [0.6, 0.7, 0.3, 0.2, 0.2, 0.1],
    strikeGain: 0.6,
    strikeProgress: 0.22,
  },
  gasp: {
    attackMs: 18,
    releaseMs: 18,
    voicing: [0.15, 0.55, 1, 0.9],
    aspiration: [0.6, 0.7, 0.3],
    strikeGain: 0.45,
    strikeProgress: 0.55,
  },
  sigh: {
    attackMs: 40,
    releaseMs: 90,
    voicing: [0.5, 0.9, 0.65, 0.4, 0.15],
    aspiration: [0.9, 0.55, 0.5, 0.3],
    strikeGain: 0.45,
    strikeProgress: 0.1,
  },
  boing: {
    attackMs: 8,
    releaseMs: 70,
    voicing: [1, 0.9, 0.55, 0.2],
    aspiration: [0.25, 0.1, 0.05],
    strikeGain: 1,
    vibrato: { rateHz: 15, depthSemitones: [3, 1.8, 0.9, 0.4] },
  },
  tremble: {
    attackMs: 28,
    releaseMs: 90,
    voicing: [0.7, 1, 0.9, 0.5],
    aspiration: [0.35, 0.25, 0.35],
    strikeGain: 0.8,
    vibrato: { rateHz: 10.5, depthSemitones: [0.1, 0.55, 0.7] },
    tremolo: { rateHz: 10.5, depth: 0.22 },
  },
  trill: {
    attackMs: 30,
    releaseMs: 60,
    voicing: [0.8, 1.2, 1.2, 0.8],
    aspiration: [0.25, 0.3],
    strikeGain: 0.45,
    vibrato: { rateHz: 26, depthSemitones: [0.45] },
    tremolo: { rateHz: 26, depth: 0.7 },
  },
  glitch: {
    attackMs: 8,
    releaseMs: 25,
    voicing: [1, 0.9, 0.8],
    aspiration: [0.8, 0.4],
    strikeGain: 0.5,
    tremolo: { rateHz: 48, depth: 0.35 },
    isStepped: true,
  },
  yawn: {
    attackMs: 90,
    releaseMs: 130,
    voicing: [0.3, 0.85, 1, 0.6, 0.3],
    aspiration: [0.6, 0.35, 0.4, 0.65, 0.45],
    strikeGain: 0.2,
    vibrato: { rateHz: 5.5, depthSemitones: [0, 0.15, 0.4] },
    tremolo: { rateHz: 33, depth: 0.14 },
  },
};
