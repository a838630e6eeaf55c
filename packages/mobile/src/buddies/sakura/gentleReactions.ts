// Sakura's small reactions to everyday driving.

import type { ReactionClips } from '../types';

export const gentleReactions: ReactionClips = {
  turn: {
    carefulSteer: {
      pose: { swooshLeft: 0.4, sway: 0.4 },
      start: [
        {
          ms: 220,
          holdMs: 450,
          face: 'focused',
          lidTilt: -0.2,
          tongueOut: 0.45,
          lean: 2,
        },
      ],
      end: [{ ms: 520, holdMs: 350, face: 'pleased' }],
    },
    earsTip: {
      pose: { swooshLeft: 0.4, sway: 0.7 },
      start: [{ ms: 260, holdMs: 450, face: 'curious', gazeX: -0.4, lean: 2 }],
      end: [{ ms: 560, holdMs: 300, face: 'content' }],
    },
  },
  brake: {
    earsPrick: {
      pose: { zoom: 1.02, shock: 0.35, spread: -0.5 },
      start: [
        { ms: 130, holdMs: 500, face: 'surprised', eyeWhite: 0, eyeSize: 1.15 },
      ],
      end: [
        {
          ms: 560,
          holdMs: 250,
          face: 'relieved',
          browWeight: 0,
          stretch: 0.97,
        },
      ],
    },
    tightenGrip: {
      pose: { zoom: 1.02, shock: 0.35, spread: -0.3 },
      start: [{ ms: 150, holdMs: 500, face: 'pleading', stretch: 0.96 }],
      end: [{ ms: 560, holdMs: 300, face: 'pleased' }],
    },
  },
  accel: {
    earsBack: {
      pose: { rush: 0.3, zoom: 0.98, spread: 0.35 },
      start: [
        { ms: 200, holdMs: 500, face: 'amazed', mouthOpen: 0.3, eyeSize: 1.12 },
      ],
      end: [{ ms: 560, holdMs: 250, face: 'pleased' }],
    },
    enjoyBreeze: {
      pose: { rush: 0.3, zoom: 0.98, spread: 0.3 },
      start: [{ ms: 380, holdMs: 450, face: 'content', gazeY: -0.3 }],
      end: [{ ms: 520, holdMs: 350, face: 'shy', blush: 0.85 }],
    },
  },
  bump: {
    noseTwitch: {
      start: [
        {
          ms: 50,
          holdMs: 130,
          face: 'bracing',
          mouthWidth: 0.5,
          lift: 8,
          dust: 0.5,
        },
        { ms: 140, stretch: 0.97, mouthWidth: 0.5 },
        { ms: 380, holdMs: 150, face: 'neutral' },
      ],
    },
    earBounce: {
      start: [
        {
          ms: 60,
          holdMs: 110,
          face: 'amazed',
          mouthOpen: 0.25,
          lift: 9,
          dust: 0.5,
        },
        { ms: 150, spread: 0.45, mouthOpen: 0.25 },
        { ms: 420, holdMs: 150, face: 'pleased' },
      ],
    },
  },
};
