// Classic's small reactions to everyday driving.

import type { ReactionClips } from '../types';

export const gentleReactions: ReactionClips = {
  turn: {
    peerRound: {
      pose: { swooshLeft: 0.4 },
      start: [
        { ms: 300, holdMs: 400, face: 'expectant', stretch: 1.05, gazeX: -0.5 },
      ],
      end: [{ ms: 400, holdMs: 400, face: 'pleased' }],
    },
    swayAlong: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 350, holdMs: 400, face: 'content', lean: 3, sway: 0.3 }],
      end: [
        { ms: 350, face: 'pleased', lean: -2 },
        { ms: 350, holdMs: 200 },
      ],
    },
  },
  brake: {
    littleOh: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        { ms: 220, holdMs: 400, face: 'surprised', eyeWhite: 0, eyeSize: 1.15 },
      ],
      end: [
        { ms: 260, face: 'content', stretch: 0.96, gazeY: 0.5 },
        { ms: 300, holdMs: 200, face: 'neutral' },
      ],
    },
    peerOverTheWheel: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        { ms: 300, holdMs: 400, face: 'curious', stretch: 1.04, gazeY: 0.4 },
      ],
      end: [{ ms: 350, holdMs: 400, face: 'pleased' }],
    },
  },
  accel: {
    offWeGo: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 280, holdMs: 400, face: 'happy', mouthOpen: 0.5, spread: 0.3 },
      ],
      end: [{ ms: 400, holdMs: 300, face: 'pleased' }],
    },
    settleBack: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 380, holdMs: 400, face: 'content', stretch: 0.97, gazeY: -0.3 },
      ],
      end: [{ ms: 350, holdMs: 300, face: 'neutral', stretch: 1.02 }],
    },
  },
  bump: {
    blip: {
      start: [
        {
          ms: 70,
          holdMs: 100,
          face: 'blowing',
          lift: 9,
          stretch: 1.05,
          dust: 0.5,
        },
        { ms: 140, stretch: 0.97, dust: 0.4 },
        { ms: 200, holdMs: 200, face: 'pleased' },
      ],
    },
    antennaBob: {
      start: [
        { ms: 80, holdMs: 90, face: 'amazed', lift: 8, sway: 0.6, dust: 0.5 },
        { ms: 160, holdMs: 250, sway: -0.2, gazeY: -0.8, mouthOpen: 0.3 },
        { ms: 250, face: 'neutral' },
      ],
    },
  },
};
