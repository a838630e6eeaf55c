// Neon's small reactions to everyday driving.

import type { ReactionClips } from '../types';

export const gentleReactions: ReactionClips = {
  turn: {
    trim: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 380, holdMs: 400, face: 'focused', lean: 2.5, sway: 0.6 }],
      end: [{ ms: 450, holdMs: 300, face: 'neutral' }],
    },
    sideEye: {
      pose: { swooshLeft: 0.4 },
      start: [
        { ms: 320, holdMs: 400, face: 'cool', gazeX: -0.6, lean: 2, lift: 4 },
      ],
      end: [{ ms: 400, holdMs: 350, face: 'content' }],
    },
  },
  brake: {
    finsUp: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        {
          ms: 260,
          holdMs: 400,
          face: 'neutral',
          eyeWhite: 0.5,
          mouthWidth: 0.4,
          mouthCurve: 0,
          spread: -0.5,
        },
      ],
      end: [{ ms: 500, holdMs: 200, face: 'serene' }],
    },
    raisedBrow: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [{ ms: 300, holdMs: 400, face: 'curious', spread: -0.3 }],
      end: [
        { ms: 280, face: 'content', gazeY: 0.5, lift: -3 },
        { ms: 320, face: 'watchful' },
      ],
    },
  },
  accel: {
    glide: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [{ ms: 420, holdMs: 400, face: 'content', spread: 0.35, lift: 5 }],
      end: [{ ms: 500, holdMs: 200, face: 'serene' }],
    },
    streamline: {
      pose: { rush: 0.3, zoom: 0.97 },
      start: [
        { ms: 340, holdMs: 400, face: 'cool', spread: 0.5, lidTilt: 0.4 },
      ],
      end: [{ ms: 450, holdMs: 200, face: 'neutral' }],
    },
  },
  bump: {
    flicker: {
      start: [
        {
          ms: 70,
          holdMs: 140,
          face: 'neutral',
          wink: 0.7,
          lift: 10,
          special: 0.45,
          dust: 0.5,
        },
        { ms: 260, holdMs: 200 },
      ],
    },
    stabilise: {
      start: [
        {
          ms: 80,
          holdMs: 120,
          face: 'amazed',
          mouthOpen: 0.2,
          lift: 11,
          spread: 0.5,
          dust: 0.5,
        },
        { ms: 200, face: 'focused', lift: -3 },
        { ms: 280, holdMs: 150, face: 'cool' },
      ],
    },
  },
};
