// Baby sleeps tucked into its shell, and pops out of it awake.

import type { StateClips } from '../sharedClips';
import { createSleepClips } from '../sharedClips/restClips';
import { SHELL_RIM } from './art';

export const restClips = {
  ...createSleepClips({
    sink: 0.36,
    lean: -9,
    spread: 0.9,
    gazeY: -0.2,
    hands: SHELL_RIM,
  }),
  waking: {
    start: [
      { ms: 200, holdMs: 250, face: 'drowsy', sink: 0.5, hands: SHELL_RIM },
      {
        ms: 150,
        holdMs: 150,
        face: 'beaming',
        sink: -0.4,
        hands: 'raised',
        special: 1,
      },
      { ms: 140, face: 'laughing', lean: 7, hands: 'out', particles: 1 },
      { ms: 180, lean: -7, hands: 'waving', particles: 1 },
      { ms: 220, holdMs: 450, face: 'happy' },
    ],
  },
} satisfies Partial<StateClips>;
