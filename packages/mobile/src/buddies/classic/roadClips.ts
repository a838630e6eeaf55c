// Classic between reactions: it whistles along, and lights its antenna in a tunnel.

import type { ClipSet } from '../clipTypes';
import type { StateClips } from '../sharedClips';

export const roadClips = {
  tunnel: {
    start: [
      { ms: 900, holdMs: 700, face: 'amazed', gazeY: -0.9, question: 0.8 },
      { ms: 900, holdMs: 600, face: 'pleased', gazeY: -1, special: 1 },
    ],
    loop: [
      {
        ms: 1300,
        holdMs: 900,
        face: 'amazed',
        gazeX: -0.7,
        sway: -0.6,
        special: 1,
      },
      { ms: 1600, holdMs: 900, gazeX: 0.7, sway: 0.6, special: 1 },
      { ms: 700, holdMs: 6000, face: 'watchful', gazeWander: 0.7, special: 1 },
    ],
  },
} satisfies Partial<StateClips>;

export const cruiseFidgets: ClipSet = {
  whistle: {
    start: [
      { ms: 400, face: 'blowing', lean: 2, sway: 0.3, blush: 0.8 },
      { ms: 550, lean: -2, sway: -0.3, mouthOpen: 0.25, blush: 0.8 },
      { ms: 550, lean: 2, sway: 0.3, blush: 0.8 },
      { ms: 400, holdMs: 300, face: 'pleased' },
    ],
  },
  followAntenna: {
    pose: { gazeY: -0.9 },
    start: [
      { ms: 450, holdMs: 250, face: 'curious', gazeX: 0.5, sway: 0.7 },
      { ms: 600, holdMs: 250, gazeX: -0.5, sway: -0.6 },
      { ms: 400, holdMs: 300, face: 'pleased', gazeY: 0 },
    ],
  },
  peerOverWheel: {
    start: [
      { ms: 550, holdMs: 800, face: 'alert', stretch: 1.06, gazeY: -0.4 },
      { ms: 220, holdMs: 500, face: 'pleased', stretch: 0.98 },
    ],
  },
  winkAtDriver: {
    pose: { gazeX: -0.7, lean: -2 },
    start: [
      { ms: 350, holdMs: 350, face: 'pleased' },
      { ms: 200, holdMs: 450, face: 'winking' },
    ],
  },
};
