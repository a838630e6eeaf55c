// Sakura's voice: shy, half-whispered syllables, each with a small bell.

import type { VoiceRecipe } from '../voiceRecipeTypes';

export const voiceRecipe: VoiceRecipe = {
  timbre: {
    basePitchHz: 659,
    formantScale: 1.6,
    rolloffDbPerOctave: 14,
    breathiness: 0.45,
    jitterSemitones: 0.16,
    strike: {
      followsPitch: false,
      // The first two partials beat against each other, as in a glass bell.
      partials: [
        { ratio: 2, gain: 0.75, decayMs: 95 },
        { ratio: 2.011, gain: 0.25, decayMs: 110 },
        { ratio: 3.01, gain: 0.16, decayMs: 60 },
        { ratio: 5.52, gain: 0.18, decayMs: 45 },
      ],
    },
    reverb: { wetGain: 0.22, decayMs: 380 },
  },
  phrases: {
    turn: [
      [{ style: 'tremble', vowels: 'mui', ms: 480, pitch: [0, 3, 5, 3] }],
      [
        { style: 'sing', vowels: 'ua', ms: 120, pitch: [2, 5] },
        { style: 'sing', vowels: 'ua', ms: 110, pitch: [1, 3], gain: 0.8 },
        { style: 'tremble', vowels: 'uau', ms: 270, pitch: [3, 7, 4] },
      ],
      [
        { style: 'gasp', vowels: 'i', ms: 110, pitch: [3, 7], gain: 0.8 },
        { restMs: 50 },
        { style: 'tremble', vowels: 'um', ms: 340, pitch: [5, 2, 0] },
      ],
    ],
    brake: [
      [
        { style: 'pop', vowels: 'i', ms: 120, pitch: [5, 12, 11] },
        { restMs: 170 },
        { style: 'tremble', vowels: 'um', ms: 260, pitch: [3, 0], gain: 0.7 },
      ],
      [
        { style: 'gasp', vowels: 'a', ms: 150, pitch: [3, 10] },
        { restMs: 150 },
        { style: 'sigh', vowels: 'ou', ms: 340, pitch: [5, 0, -2], gain: 0.7 },
      ],
      [
        { style: 'sing', vowels: 'ia', ms: 190, pitch: [5, 10, 7] },
        { restMs: 90 },
        { style: 'laugh', vowels: 'u', ms: 110, pitch: [3, 2], gain: 0.8 },
        { style: 'laugh', vowels: 'um', ms: 150, pitch: [0, -2], gain: 0.7 },
      ],
    ],
    accel: [
      [
        { style: 'laugh', vowels: 'a', ms: 130, pitch: [-1, 0], gain: 0.7 },
        { style: 'tremble', vowels: 'uae', ms: 400, pitch: [0, 3, 7] },
      ],
      [{ style: 'tremble', vowels: 'eei', ms: 470, pitch: [-2, -1, 3, 10] }],
      [
        { style: 'pop', vowels: 'o', ms: 110, pitch: [-1, 0], gain: 0.7 },
        { style: 'pop', vowels: 'o', ms: 95, pitch: [2, 3], gain: 0.8 },
        { style: 'pop', vowels: 'o', ms: 85, pitch: [4, 5] },
        { style: 'sigh', vowels: 'ui', ms: 290, pitch: [6, 10, 9] },
      ],
    ],
    bump: [
      [
        { style: 'gasp', vowels: 'ei', ms: 80, pitch: [2, 12] },
        { restMs: 150 },
        { style: 'pop', vowels: 'm', ms: 140, pitch: [3, 2], gain: 0.7 },
      ],
      [
        { style: 'pop', vowels: 'ui', ms: 85, pitch: [3, 10] },
        { restMs: 60 },
        { style: 'sigh', vowels: 'o', ms: 190, pitch: [5, 2], gain: 0.6 },
      ],
      [
        { style: 'gasp', vowels: 'i', ms: 70, pitch: [3, 10] },
        { restMs: 60 },
        { style: 'boing', vowels: 'iu', ms: 230, pitch: [7, 5], gain: 0.7 },
      ],
    ],
    murmur: [
      [{ style: 'sing', vowels: 'm', ms: 270, pitch: [0, -1, 3] }],
      [{ style: 'sigh', vowels: 'ou', ms: 330, pitch: [3, 5, 0] }],
      [
        { style: 'sing', vowels: 'u', ms: 120, pitch: [2, 3] },
        { style: 'laugh', vowels: 'm', ms: 190, pitch: [0, -2, 0], gain: 0.8 },
      ],
    ],
    greeting: [
      [
        { style: 'sing', vowels: 'um', ms: 150, pitch: [0, -1], gain: 0.5 },
        { restMs: 110 },
        { style: 'laugh', vowels: 'a', ms: 140, pitch: [2, 3] },
        { style: 'sing', vowels: 'aii', ms: 260, pitch: [5, 7, 6] },
      ],
      [
        { style: 'sing', vowels: 'iu', ms: 190, pitch: [4, 7, 7] },
        { style: 'laugh', vowels: 'u', ms: 260, pitch: [3, 2, 3] },
        { style: 'pop', vowels: 'm', ms: 110, pitch: [8, 10], gain: 0.4 },
      ],
    ],
    yawn: [
      [
        { style: 'yawn', vowels: 'uau', ms: 560, pitch: [0, 5, 3, -4] },
        { style: 'sigh', vowels: 'm', ms: 190, pitch: [-2, -5], gain: 0.35 },
      ],
    ],
    wake: [
      [
        { style: 'yawn', vowels: 'mu', ms: 280, pitch: [-4, -2, -3] },
        { restMs: 110 },
        { style: 'sing', vowels: 'ue', ms: 210, pitch: [0, 2, 7] },
      ],
    ],
    arrive: [
      [
        { style: 'sigh', vowels: 'ao', ms: 300, pitch: [5, 3, 0] },
        { style: 'pop', vowels: 'u', ms: 95, pitch: [2, 3], gain: 0.7 },
        { style: 'pop', vowels: 'a', ms: 95, pitch: [6, 7], gain: 0.7 },
        { style: 'sing', vowels: 'ei', ms: 170, pitch: [8, 10], gain: 0.7 },
      ],
    ],
    tap: [
      [{ style: 'sing', vowels: 'ue', ms: 190, pitch: [2, 3, 10] }],
      [
        { style: 'gasp', vowels: 'a', ms: 90, pitch: [3, 7] },
        { restMs: 70 },
        { style: 'sing', vowels: 'um', ms: 150, pitch: [1, 3], gain: 0.6 },
      ],
    ],
    petted: [
      [
        { style: 'pop', vowels: 'u', ms: 110, pitch: [3, 5], gain: 0.8 },
        { style: 'laugh', vowels: 'u', ms: 135, pitch: [10, 7] },
        { style: 'laugh', vowels: 'u', ms: 135, pitch: [7, 5], gain: 0.8 },
        { style: 'laugh', vowels: 'um', ms: 190, pitch: [5, 3], gain: 0.6 },
      ],
      [
        { style: 'sing', vowels: 'm', ms: 190, pitch: [0, 3], gain: 0.7 },
        { style: 'sigh', vowels: 'aum', ms: 430, pitch: [5, 7, 3, 0] },
      ],
    ],
  },
};
