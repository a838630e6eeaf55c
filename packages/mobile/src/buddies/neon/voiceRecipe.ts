// Neon's voice: low, unhurried synthesiser glides, with few syllables.

import type { VoiceRecipe } from '../voiceRecipeTypes';

export const voiceRecipe: VoiceRecipe = {
  timbre: {
    basePitchHz: 208,
    formantScale: 1.15,
    // Brighter than this resembles a horn; darker is lost on a phone's speaker.
    rolloffDbPerOctave: 12.5,
    breathiness: 0.06,
    jitterSemitones: 0,
    detuneSemitones: 0.16,
    reverb: { wetGain: 0.26, decayMs: 380 },
  },
  phrases: {
    turn: [
      [{ style: 'sing', vowels: 'uao', ms: 560, pitch: [-2, 3, 7, 5, 3] }],
      [
        { style: 'sing', vowels: 'mo', ms: 220, pitch: [5, 3, -2] },
        { style: 'sing', vowels: 'oei', ms: 350, pitch: [-2, 5, 7] },
      ],
      [
        { style: 'sing', vowels: 'ieo', ms: 420, pitch: [10, 7, 2, 0] },
        { restMs: 50 },
        { style: 'pop', vowels: 'oe', ms: 140, pitch: [3, 5], gain: 0.8 },
      ],
    ],
    brake: [
      [
        { style: 'gasp', vowels: 'oe', ms: 120, pitch: [3, 10] },
        { restMs: 90 },
        { style: 'sigh', vowels: 'eou', ms: 450, pitch: [9, 2, -2, -4] },
      ],
      [
        { style: 'trill', vowels: 'eao', ms: 400, pitch: [10, 3, -2] },
        { restMs: 110 },
        { style: 'pop', vowels: 'om', ms: 150, pitch: [1, 0], gain: 0.7 },
      ],
      [
        { style: 'sing', vowels: 'ua', ms: 140, pitch: [2, 8] },
        { restMs: 80 },
        { style: 'sigh', vowels: 'oum', ms: 380, pitch: [5, 0, -3] },
      ],
    ],
    accel: [
      [{ style: 'sing', vowels: 'oae', ms: 580, pitch: [-5, -3, 3, 10] }],
      [
        { style: 'trill', vowels: 'uoa', ms: 380, pitch: [-5, -1, 5] },
        { style: 'sigh', vowels: 'aei', ms: 280, pitch: [7, 10, 12] },
      ],
      [
        { style: 'sing', vowels: 'uo', ms: 200, pitch: [-2, 3], gain: 0.7 },
        { style: 'sing', vowels: 'oae', ms: 380, pitch: [0, 7, 10] },
      ],
    ],
    bump: [
      [
        { style: 'glitch', vowels: 'eoi', ms: 200, pitch: [10, 0, 12, 3, 7] },
        { restMs: 50 },
        { style: 'sing', vowels: 'om', ms: 170, pitch: [-1, 0], gain: 0.7 },
      ],
      [{ style: 'boing', vowels: 'aou', ms: 400, pitch: [7, 2, 0] }],
      [
        { style: 'pop', vowels: 'oa', ms: 100, pitch: [-2, 7] },
        { restMs: 40 },
        { style: 'glitch', vowels: 'ia', ms: 150, pitch: [12, 5, 10, 0] },
        { style: 'pop', vowels: 'oe', ms: 140, pitch: [2, 5], gain: 0.8 },
      ],
    ],
    murmur: [
      [{ style: 'sing', vowels: 'mom', ms: 360, pitch: [2, 3, -1] }],
      [
        { style: 'sing', vowels: 'om', ms: 140, pitch: [0, -1], gain: 0.8 },
        { restMs: 35 },
        { style: 'sing', vowels: 'uom', ms: 210, pitch: [1, 3, 4] },
      ],
      [{ style: 'sing', vowels: 'uoo', ms: 330, pitch: [0, -1, 5] }],
    ],
    greeting: [
      [
        { style: 'glitch', vowels: 'oe', ms: 170, pitch: [0, 3, 7], gain: 0.7 },
        { restMs: 40 },
        { style: 'sing', vowels: 'ae', ms: 160, pitch: [8, 10] },
        { style: 'sing', vowels: 'eou', ms: 360, pitch: [7, 3, 5] },
      ],
      [
        { style: 'sing', vowels: 'ou', ms: 200, pitch: [3, 0] },
        { restMs: 45 },
        { style: 'sing', vowels: 'aei', ms: 380, pitch: [2, 7, 8] },
      ],
    ],
    yawn: [[{ style: 'yawn', vowels: 'eau', ms: 780, pitch: [2, 7, 3, -7] }]],
    wake: [
      [
        { style: 'yawn', vowels: 'uoa', ms: 400, pitch: [-7, -4, 3] },
        { style: 'glitch', vowels: 'ae', ms: 120, pitch: [3, 7], gain: 0.8 },
        { style: 'sigh', vowels: 'ei', ms: 200, pitch: [9, 10] },
      ],
    ],
    arrive: [
      [
        { style: 'sing', vowels: 'oa', ms: 170, pitch: [3, 7] },
        { style: 'sing', vowels: 'oe', ms: 150, pitch: [7, 10] },
        { style: 'sigh', vowels: 'aom', ms: 420, pitch: [7, 3, 3] },
      ],
    ],
    tap: [
      [{ style: 'sing', vowels: 'oe', ms: 240, pitch: [0, 1, 8] }],
      [
        { style: 'pop', vowels: 'ie', ms: 110, pitch: [9, 7] },
        { style: 'sing', vowels: 'uo', ms: 170, pitch: [0, 2, 3] },
      ],
    ],
    petted: [
      [{ style: 'trill', vowels: 'mom', ms: 640, pitch: [-2, 3, 2, -2] }],
      [
        { style: 'sing', vowels: 'mo', ms: 170, pitch: [0, 3], gain: 0.7 },
        { style: 'tremble', vowels: 'aom', ms: 460, pitch: [5, 7, 3, 2] },
      ],
    ],
  },
};
