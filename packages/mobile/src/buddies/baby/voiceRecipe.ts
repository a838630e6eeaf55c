// Baby's voice: a chick's quick squeaks, which mostly end in giggles.

import type { VoiceRecipe } from '../voiceRecipeTypes';

export const voiceRecipe: VoiceRecipe = {
  timbre: {
    basePitchHz: 880,
    formantScale: 1.9,
    rolloffDbPerOctave: 11,
    breathiness: 0.22,
    jitterSemitones: 0.3,
    reverb: { wetGain: 0.17, decayMs: 280 },
  },
  phrases: {
    turn: [
      [
        { style: 'tremble', vowels: 'uii', ms: 330, pitch: [-2, 6, 9, 7] },
        { restMs: 45 },
        { style: 'laugh', vowels: 'i', ms: 100, pitch: [7, 9, 5], gain: 0.8 },
        { style: 'laugh', vowels: 'e', ms: 110, pitch: [5, 7, 3], gain: 0.7 },
      ],
      [
        { style: 'sing', vowels: 'ua', ms: 140, pitch: [-1, 5, 3] },
        { restMs: 30 },
        { style: 'laugh', vowels: 'a', ms: 110, pitch: [4, 6, 2] },
        { style: 'laugh', vowels: 'ou', ms: 280, pitch: [4, 10, 9, 5] },
      ],
      [
        { style: 'trill', vowels: 'ui', ms: 280, pitch: [0, 3, 8] },
        { restMs: 40 },
        { style: 'pop', vowels: 'ia', ms: 90, pitch: [6, 11, 7] },
        { style: 'pop', vowels: 'ia', ms: 120, pitch: [4, 9, 3], gain: 0.8 },
      ],
    ],
    brake: [
      [
        { style: 'sing', vowels: 'iu', ms: 170, pitch: [7, 11, -2] },
        { restMs: 230 },
        { style: 'pop', vowels: 'ua', ms: 90, pitch: [0, 7] },
        { style: 'laugh', vowels: 'i', ms: 130, pitch: [7, 10, 7], gain: 0.7 },
      ],
      [
        { style: 'sing', vowels: 'a', ms: 110, pitch: [5, 8, 7] },
        { restMs: 90 },
        { style: 'tremble', vowels: 'aou', ms: 290, pitch: [3, 2, -1] },
      ],
      [
        { style: 'gasp', vowels: 'ei', ms: 100, pitch: [3, 12] },
        { restMs: 70 },
        { style: 'trill', vowels: 'om', ms: 220, pitch: [5, -3], gain: 0.6 },
        { restMs: 110 },
        { style: 'pop', vowels: 'ui', ms: 120, pitch: [2, 9, 8] },
      ],
    ],
    accel: [
      [
        { style: 'pop', vowels: 'i', ms: 90, pitch: [1, 6, 3], gain: 0.8 },
        { restMs: 45 },
        { style: 'tremble', vowels: 'eii', ms: 380, pitch: [3, 9, 11, 12] },
      ],
      [
        { style: 'pop', vowels: 'o', ms: 100, pitch: [-2, 2, 0], gain: 0.7 },
        { style: 'pop', vowels: 'o', ms: 90, pitch: [0, 4, 2], gain: 0.8 },
        { style: 'pop', vowels: 'a', ms: 80, pitch: [2, 7, 5] },
        { style: 'tremble', vowels: 'aei', ms: 270, pitch: [5, 11, 10] },
      ],
      [
        { style: 'trill', vowels: 'uae', ms: 340, pitch: [-4, 1, 9] },
        { style: 'laugh', vowels: 'i', ms: 95, pitch: [10, 12, 8] },
        { style: 'laugh', vowels: 'i', ms: 120, pitch: [8, 11, 7], gain: 0.7 },
      ],
    ],
    bump: [
      [
        { style: 'pop', vowels: 'ui', ms: 95, pitch: [0, 11, 9] },
        { restMs: 90 },
        { style: 'laugh', vowels: 'e', ms: 95, pitch: [7, 9, 5], gain: 0.8 },
        { style: 'laugh', vowels: 'e', ms: 95, pitch: [5, 7, 3], gain: 0.7 },
        { style: 'laugh', vowels: 'e', ms: 110, pitch: [3, 5, 1], gain: 0.6 },
      ],
      [
        { style: 'boing', vowels: 'oi', ms: 270, pitch: [-1, 6, 8] },
        { style: 'laugh', vowels: 'a', ms: 100, pitch: [6, 8, 4], gain: 0.7 },
        { style: 'laugh', vowels: 'a', ms: 115, pitch: [4, 6, 2], gain: 0.6 },
      ],
      [
        { style: 'gasp', vowels: 'ei', ms: 90, pitch: [2, 10] },
        { restMs: 35 },
        { style: 'pop', vowels: 'ia', ms: 140, pitch: [11, 7, 0] },
        { restMs: 60 },
        { style: 'laugh', vowels: 'i', ms: 110, pitch: [5, 9, 7], gain: 0.6 },
      ],
    ],
    murmur: [
      [
        { style: 'pop', vowels: 'iu', ms: 100, pitch: [2, 6, 1] },
        { restMs: 60 },
        { style: 'pop', vowels: 'iu', ms: 130, pitch: [3, 8, 3], gain: 0.8 },
      ],
      [{ style: 'trill', vowels: 'mue', ms: 290, pitch: [-1, 0, 6] }],
      [
        { style: 'sing', vowels: 'a', ms: 100, pitch: [0, 1], gain: 0.7 },
        { restMs: 30 },
        { style: 'sing', vowels: 'ou', ms: 200, pitch: [2, 5, 1] },
      ],
    ],
    greeting: [
      [
        { style: 'pop', vowels: 'i', ms: 90, pitch: [3, 9, 5] },
        { restMs: 35 },
        { style: 'sing', vowels: 'iao', ms: 220, pitch: [4, 9, 7, 2] },
        { restMs: 60 },
        { style: 'laugh', vowels: 'e', ms: 95, pitch: [7, 9, 5], gain: 0.8 },
        { style: 'laugh', vowels: 'e', ms: 95, pitch: [5, 7, 4], gain: 0.7 },
        { style: 'laugh', vowels: 'ei', ms: 150, pitch: [4, 7, 11], gain: 0.8 },
      ],
      [
        { style: 'trill', vowels: 'ue', ms: 220, pitch: [0, 2, 7] },
        { restMs: 50 },
        { style: 'tremble', vowels: 'iai', ms: 320, pitch: [3, 9, 8, 6] },
      ],
    ],
    yawn: [
      [
        { style: 'yawn', vowels: 'iau', ms: 500, pitch: [0, 7, 4, -4] },
        { restMs: 60 },
        { style: 'sing', vowels: 'mam', ms: 115, pitch: [-1, -3], gain: 0.4 },
        { style: 'sing', vowels: 'mam', ms: 135, pitch: [-2, -5], gain: 0.3 },
      ],
    ],
    wake: [
      [
        { style: 'trill', vowels: 'mu', ms: 240, pitch: [-4, 1], gain: 0.6 },
        { restMs: 100 },
        { style: 'pop', vowels: 'i', ms: 95, pitch: [3, 8, 5] },
        { style: 'sing', vowels: 'ia', ms: 170, pitch: [5, 11, 9] },
      ],
    ],
    arrive: [
      [
        { style: 'tremble', vowels: 'iae', ms: 310, pitch: [2, 9, 9, 7] },
        { restMs: 40 },
        { style: 'laugh', vowels: 'a', ms: 100, pitch: [8, 10, 6] },
        { style: 'laugh', vowels: 'a', ms: 100, pitch: [6, 8, 4], gain: 0.8 },
        { style: 'laugh', vowels: 'ai', ms: 160, pitch: [4, 5, 9], gain: 0.7 },
      ],
    ],
    tap: [
      [
        { style: 'gasp', vowels: 'ue', ms: 100, pitch: [1, 9] },
        { restMs: 30 },
        { style: 'pop', vowels: 'ia', ms: 150, pitch: [11, 9, 3] },
      ],
      [
        { style: 'laugh', vowels: 'i', ms: 100, pitch: [5, 8, 5] },
        { style: 'laugh', vowels: 'ei', ms: 170, pitch: [6, 11, 7] },
      ],
    ],
    petted: [
      [
        { style: 'laugh', vowels: 'i', ms: 100, pitch: [8, 11, 7] },
        { style: 'laugh', vowels: 'i', ms: 95, pitch: [7, 9, 5] },
        { style: 'laugh', vowels: 'e', ms: 100, pitch: [5, 7, 3], gain: 0.8 },
        { style: 'laugh', vowels: 'e', ms: 110, pitch: [3, 5, 1], gain: 0.7 },
        { restMs: 80 },
        { style: 'sing', vowels: 'moa', ms: 210, pitch: [1, 2, 9], gain: 0.8 },
      ],
      [
        { style: 'trill', vowels: 'mua', ms: 360, pitch: [0, 5, 2] },
        { restMs: 60 },
        { style: 'sing', vowels: 'mei', ms: 190, pitch: [2, 3, 10] },
      ],
    ],
  },
};
