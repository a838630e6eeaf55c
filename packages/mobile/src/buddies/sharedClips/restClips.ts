// Resting, falling asleep and waking.

import type { Clip } from '../clipTypes';

const SLUMPED = { stretch: 0.9, lean: -3, spread: 0.85, sink: 0.22, lift: -4 };

export const REST_CLIPS = {
  idle: { start: [{ ms: 450, face: 'neutral', gazeWander: 1 }] },
  drowsy: {
    pose: { spread: 0.4 },
    start: [{ ms: 1400, holdMs: 800, face: 'drowsy', stretch: 0.98 }],
    loop: [
      {
        ms: 1700,
        holdMs: 300,
        face: 'asleep',
        stretch: 0.94,
        lean: -3,
        sink: 0.15,
      },
      { ms: 200, holdMs: 400, face: 'neutral', eyeOpen: 0.7, mouthWidth: 0.4 },
      { ms: 900, holdMs: 1400, face: 'drowsy', stretch: 0.98 },
    ],
  },
  dozing: {
    pose: { ...SLUMPED, sleepDepth: 1, gazeWander: 0 },
    start: [{ ms: 700, face: 'asleep', snore: 1 }],
  },
} as const satisfies Record<string, Clip>;

export const REST_TRANSITIONS = {
  fallingAsleep: {
    start: [
      {
        ms: 450,
        holdMs: 650,
        face: 'yawning',
        stretch: 1.06,
        rightHand: [236, 286],
      },
      { ms: 500, holdMs: 200, face: 'drowsy', stretch: 0.97, spread: 0.4 },
      { ms: 900, face: 'asleep', ...SLUMPED },
    ],
  },
  waking: {
    start: [
      { ms: 160, holdMs: 120, face: 'drowsy', stretch: 0.94, spread: 0.4 },
      {
        ms: 380,
        holdMs: 320,
        face: 'jolted',
        stretch: 1.09,
        hands: 'raised',
        spread: -0.4,
        lift: 5,
      },
      { ms: 280, holdMs: 400, face: 'happy' },
    ],
  },
  stirring: {
    pose: { ...SLUMPED, sleepDepth: 1 },
    start: [
      {
        ms: 400,
        holdMs: 700,
        face: 'drowsy',
        wink: 1,
        eyeArc: -0.8,
        sway: 0.4,
      },
      { ms: 500, holdMs: 500, face: 'asleep', mouthCurve: 1, mouthWidth: 0.8 },
    ],
  },
} as const satisfies Record<string, Clip>;
