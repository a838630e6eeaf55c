// Baby's small reactions to everyday driving.

import type { ReactionClips } from '../types';

export const gentleReactions: ReactionClips = {
  turn: {
    rockOver: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 260, holdMs: 450, face: 'giggling', blush: 0.8, lean: 3 }],
      end: [{ ms: 200, holdMs: 650, face: 'pleased' }],
    },
    signalWithWing: {
      pose: { swooshLeft: 0.4 },
      start: [
        {
          ms: 280,
          holdMs: 450,
          face: 'expectant',
          leftHand: 'out',
          gazeX: -0.4,
        },
      ],
      end: [{ ms: 320, holdMs: 400, face: 'content' }],
    },
  },
  brake: {
    scrunch: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        { ms: 220, holdMs: 450, face: 'surprised', eyeWhite: 0, sink: 0.3 },
      ],
      end: [{ ms: 160, holdMs: 550, face: 'happy', mouthOpen: 0.4 }],
    },
    areWeThere: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        { ms: 260, holdMs: 450, face: 'curious', special: 1, sink: -0.12 },
      ],
      end: [{ ms: 300, holdMs: 400, face: 'pleased' }],
    },
  },
  accel: {
    peep: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [{ ms: 240, holdMs: 450, face: 'happy', spread: 0.4 }],
      end: [{ ms: 280, holdMs: 400, face: 'content' }],
    },
    wiggle: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 240, face: 'giggling', steer: 9, blush: 0.8 },
        { ms: 240, steer: -9, blush: 0.8 },
        { ms: 240, holdMs: 200, face: 'pleased', spread: 0.3 },
      ],
      end: [{ ms: 300, holdMs: 300, face: 'neutral' }],
    },
  },
  bump: {
    bobUp: {
      start: [
        { ms: 60, holdMs: 150, face: 'happy', sink: -0.25, dust: 0.5 },
        { ms: 160, holdMs: 400, face: 'pleased' },
      ],
    },
    tuftFluff: {
      start: [
        {
          ms: 60,
          holdMs: 140,
          face: 'giggling',
          lift: 8,
          special: 1,
          dust: 0.5,
        },
        { ms: 200, holdMs: 350, face: 'neutral', gazeY: -0.7 },
      ],
    },
  },
};
