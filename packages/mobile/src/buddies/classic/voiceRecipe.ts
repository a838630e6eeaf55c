// Classic's voice: cheerful marimba chirps that rise through a major pentatonic
// scale.

import type { VoiceRecipe } from '../voiceRecipeTypes';

export const voiceRecipe: VoiceRecipe = {
  timbre: {
    basePitchHz: 440,
    formantScale: 1.45,
    rolloffDbPerOctave: 8,
    breathiness: 0.24,
    jitterSemitones: 0.12,
    strike: {
      followsPitch: true,
      // A marimba bar is tuned to 1:4:10.
      partials: [
        { ratio: 1, gain: 1.5, decayMs: 65 },
        { ratio: 3.98, gain: 0.9, decayMs: 30 },
        { ratio: 9.9, gain: 0.14, decayMs: 9 },
      ],
    },
    reverb: { wetGain: 0.18, decayMs: 300 },
  },
  phrases: {
    turn: [
      [
        { style: 'sing', vowels: 'uii', ms: 300, pitch: [0, 5, 9, 9] },
        { restMs: 40 },
        { style: 'laugh', vowels: 'a', ms: 115, pitch: [8, 7], gain: 0.8 },
        { style: 'laugh', vowels: 'a', ms: 140, pitch: [10, 12], gain: 0.8 },
      ],
      [
        { style: 'sing', vowels: 'uo', ms: 170, pitch: [0, 4, 4] },
        { style: 'sing', vowels: 'oa', ms: 130, pitch: [4, 2] },
        { style: 'tremble', vowels: 'aou', ms: 290, pitch: [4, 7, 9] },
      ],
      [
        { style: 'pop', vowels: 'u', ms: 85, pitch: [-1, 0] },
        { style: 'pop', vowels: 'o', ms: 85, pitch: [3, 4] },
        { style: 'sing', vowels: 'u', ms: 150, pitch: [5, 7, 7] },
        { style: 'laugh', vowels: 'uo', ms: 270, pitch: [8, 12, 12, 11] },
      ],
    ],
    brake: [
      [
        { style: 'gasp', vowels: 'oa', ms: 140, pitch: [2, 7, 12] },
        { restMs: 170 },
        { style: 'sigh', vowels: 'iuu', ms: 360, pitch: [9, 4, 0] },
      ],
      [
        { style: 'pop', vowels: 'o', ms: 95, pitch: [5, 9] },
        { style: 'pop', vowels: 'o', ms: 95, pitch: [4, 7] },
        { style: 'sing', vowels: 'uoa', ms: 210, pitch: [4, 2, -3] },
        { restMs: 100 },
        { style: 'laugh', vowels: 'u', ms: 170, pitch: [0, 4], gain: 0.6 },
      ],
      [
        { style: 'sing', vowels: 'uo', ms: 160, pitch: [0, 2, 12], gain: 0.6 },
        { restMs: 130 },
        { style: 'sigh', vowels: 'ao', ms: 240, pitch: [7, 2], gain: 0.8 },
        { style: 'pop', vowels: 'm', ms: 120, pitch: [2, 4], gain: 0.5 },
      ],
    ],
    accel: [
      [
        { style: 'pop', vowels: 'u', ms: 90, pitch: [-1, 0], gain: 0.6 },
        { style: 'pop', vowels: 'o', ms: 75, pitch: [1, 2], gain: 0.7 },
        { style: 'pop', vowels: 'a', ms: 65, pitch: [3, 4], gain: 0.8 },
        { style: 'sing', vowels: 'aei', ms: 330, pitch: [7, 9, 12, 14] },
      ],
      [
        { style: 'sing', vowels: 'ia', ms: 170, pitch: [0, 4, 4] },
        { restMs: 25 },
        { style: 'laugh', vowels: 'ou', ms: 380, pitch: [7, 12, 13, 14] },
      ],
      [
        { style: 'trill', vowels: 'mu', ms: 300, pitch: [-5, -2, 4] },
        { style: 'sing', vowels: 'ui', ms: 240, pitch: [7, 11, 12] },
      ],
    ],
    bump: [
      [{ style: 'boing', vowels: 'oim', ms: 430, pitch: [-3, 4, 6, 7] }],
      [
        { style: 'pop', vowels: 'u', ms: 100, pitch: [0, 9] },
        { restMs: 70 },
        { style: 'pop', vowels: 'o', ms: 95, pitch: [2, 4], gain: 0.7 },
        { restMs: 20 },
        { style: 'pop', vowels: 'o', ms: 75, pitch: [5, 7], gain: 0.55 },
        { style: 'pop', vowels: 'i', ms: 90, pitch: [8, 12], gain: 0.45 },
      ],
      [
        { style: 'pop', vowels: 'a', ms: 90, pitch: [0, -3], gain: 0.8 },
        { restMs: 25 },
        { style: 'boing', vowels: 'uoi', ms: 330, pitch: [2, 8, 9] },
      ],
    ],
    murmur: [
      [
        { style: 'sing', vowels: 'm', ms: 130, pitch: [0, -1], gain: 0.8 },
        { style: 'laugh', vowels: 'm', ms: 210, pitch: [1, 4, 4] },
      ],
      [{ style: 'sing', vowels: 'muo', ms: 320, pitch: [0, -1, 2, 7] }],
      [
        { style: 'pop', vowels: 'u', ms: 110, pitch: [1, 2] },
        { style: 'pop', vowels: 'u', ms: 90, pitch: [-1, 0], gain: 0.7 },
        { style: 'sing', vowels: 'um', ms: 160, pitch: [2, 4, 5] },
      ],
    ],
    greeting: [
      [
        { style: 'laugh', vowels: 'e', ms: 130, pitch: [3, 4] },
        { style: 'sing', vowels: 'eou', ms: 210, pitch: [7, 9, 7] },
        { restMs: 70 },
        { style: 'pop', vowels: 'a', ms: 90, pitch: [5, 7], gain: 0.8 },
        { style: 'sing', vowels: 'ai', ms: 210, pitch: [9, 12, 12.5] },
      ],
      [
        { style: 'pop', vowels: 'o', ms: 120, pitch: [-1, 0] },
        { style: 'pop', vowels: 'i', ms: 85, pitch: [3, 4], gain: 0.8 },
        { style: 'pop', vowels: 'o', ms: 140, pitch: [1, 2] },
        { style: 'tremble', vowels: 'ei', ms: 290, pitch: [6, 9, 9] },
      ],
    ],
    yawn: [
      [
        { style: 'yawn', vowels: 'aao', ms: 600, pitch: [0, 7, 6, 0, -4] },
        { restMs: 50 },
        { style: 'sing', vowels: 'am', ms: 130, pitch: [-3, -5], gain: 0.35 },
      ],
    ],
    wake: [
      [
        { style: 'yawn', vowels: 'mmu', ms: 300, pitch: [-5, -4, 2] },
        { restMs: 80 },
        { style: 'pop', vowels: 'o', ms: 100, pitch: [4, 7] },
        { style: 'sing', vowels: 'a', ms: 170, pitch: [9, 12, 12] },
      ],
    ],
    arrive: [
      [
        { style: 'pop', vowels: 'a', ms: 95, pitch: [3, 4], gain: 0.8 },
        { style: 'pop', vowels: 'a', ms: 95, pitch: [6, 7], gain: 0.8 },
        { style: 'pop', vowels: 'e', ms: 110, pitch: [8, 9], gain: 0.8 },
        { restMs: 55 },
        { style: 'tremble', vowels: 'eaa', ms: 340, pitch: [10, 12, 12, 12] },
      ],
    ],
    tap: [
      [
        { style: 'pop', vowels: 'u', ms: 95, pitch: [2, 4] },
        { style: 'sing', vowels: 'ui', ms: 150, pitch: [5, 7, 12] },
      ],
      [
        { style: 'laugh', vowels: 'e', ms: 115, pitch: [5, 4] },
        { style: 'laugh', vowels: 'e', ms: 110, pitch: [8, 7] },
        { style: 'laugh', vowels: 'ei', ms: 140, pitch: [8, 9], gain: 0.8 },
      ],
    ],
    petted: [
      [
        { style: 'trill', vowels: 'mum', ms: 420, pitch: [0, 4, 2, 4] },
        { style: 'sing', vowels: 'ui', ms: 170, pitch: [5, 9], gain: 0.6 },
      ],
      [
        { style: 'tremble', vowels: 'mao', ms: 380, pitch: [2, 7, 4, 2] },
        { style: 'laugh', vowels: 'm', ms: 115, pitch: [5, 4], gain: 0.6 },
        { style: 'laugh', vowels: 'm', ms: 130, pitch: [6, 7], gain: 0.6 },
      ],
    ],
  },
};
