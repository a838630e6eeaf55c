// Sakura's small reactions to everyday driving.

import { ACCEL_LOOP, BRAKE_LOOP, TURN_LOOP } from '../sharedClips/gentleLoops';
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
      loop: TURN_LOOP,
      end: [{ ms: 520, holdMs: 350, face: 'pleased' }],
    },
    earsTip: {
      pose: { swooshLeft: 0.4, sway: 0.7 },
      start: [{ ms: 260, holdMs: 450, face: 'curious', gazeX: -0.4, lean: 2 }],
      loop: TURN_LOOP,
      end: [{ ms: 560, holdMs: 300, face: 'content' }],
    },
    gripWheel: {
      pose: { swooshLeft: 0.4 },
      start: [
        {
          ms: 160,
          holdMs: 520,
          face: 'alert',
          stretch: 0.95,
          lean: 3,
          sway: 0.6,
        },
      ],
      loop: TURN_LOOP,
      end: [{ ms: 520, holdMs: 350, face: 'shy', blush: 0.85 }],
    },
    driftWithEars: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 420, holdMs: 350, face: 'content', lean: 3, sway: 1 }],
      loop: TURN_LOOP,
      end: [{ ms: 560, holdMs: 250, face: 'pleased', sway: -0.3 }],
    },
  },
  brake: {
    earsPrick: {
      pose: { zoom: 1.02, shock: 0.35, spread: -0.5 },
      start: [{ ms: 130, holdMs: 500, face: 'alert' }],
      loop: BRAKE_LOOP,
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
      loop: BRAKE_LOOP,
      end: [{ ms: 560, holdMs: 300, face: 'pleased' }],
    },
    wince: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        { ms: 130, holdMs: 520, face: 'peeking', stretch: 0.95, spread: -0.3 },
      ],
      loop: BRAKE_LOOP,
      end: [{ ms: 560, holdMs: 300, face: 'content' }],
    },
    pawToCheek: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        {
          ms: 200,
          holdMs: 520,
          face: 'curious',
          leftHand: 'cheek',
          spread: -0.4,
        },
      ],
      loop: BRAKE_LOOP,
      end: [{ ms: 520, holdMs: 300, face: 'giggling', blush: 0.85 }],
    },
  },
  accel: {
    earsBack: {
      pose: { rush: 0.3, zoom: 0.98, spread: 0.35 },
      start: [
        { ms: 200, holdMs: 500, face: 'amazed', mouthOpen: 0.3, eyeSize: 1.12 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 560, holdMs: 250, face: 'pleased' }],
    },
    enjoyBreeze: {
      pose: { rush: 0.3, zoom: 0.98, spread: 0.3 },
      start: [{ ms: 380, holdMs: 450, face: 'content', gazeY: -0.3 }],
      loop: ACCEL_LOOP,
      end: [{ ms: 520, holdMs: 350, face: 'shy', blush: 0.85 }],
    },
    shrinkBack: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 170, holdMs: 520, face: 'alert', stretch: 0.95, spread: 0.6 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 560, holdMs: 250, face: 'content' }],
    },
    feelBrave: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 340, holdMs: 420, face: 'happy', stretch: 1.03, spread: 0.45 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 520, holdMs: 300, face: 'pleased', blush: 1 }],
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
    squeak: {
      start: [
        {
          ms: 50,
          holdMs: 160,
          face: 'alert',
          lift: 9,
          stretch: 1.03,
          dust: 0.5,
        },
        { ms: 360, holdMs: 300, face: 'shy', blush: 0.9 },
      ],
    },
    dropOneEar: {
      start: [
        { ms: 60, holdMs: 110, face: 'peeking', lift: 8, dust: 0.5 },
        {
          ms: 180,
          holdMs: 250,
          face: 'curious',
          gazeX: 0.5,
          gazeY: -0.6,
          sway: 0.9,
          spread: 0.35,
        },
        { ms: 380, face: 'neutral' },
      ],
    },
  },
};
