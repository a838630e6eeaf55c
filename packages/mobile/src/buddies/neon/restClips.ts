// Neon sleeps docked on its hover ring, and boots up one eye at a time.

import type { StateClips } from '../sharedClips';
import { createSleepClips } from '../sharedClips/restClips';

const DOCKED = { lift: -10, spread: 1, hands: [76, 322] } as const;

export const restClips = {
  ...createSleepClips(DOCKED),
  waking: {
    start: [
      {
        ...DOCKED,
        ms: 150,
        holdMs: 200,
        face: 'asleep',
        eyeArc: 0,
        special: 0.5,
      },
      {
        ...DOCKED,
        ms: 150,
        holdMs: 200,
        face: 'neutral',
        wink: 1,
        eyeArc: 0,
        mouthWidth: 0.4,
      },
      { ms: 350, holdMs: 100, face: 'expectant', lift: 16, spread: -0.4 },
      { ms: 300, holdMs: 300, face: 'pleased' },
    ],
  },
} satisfies Partial<StateClips>;
