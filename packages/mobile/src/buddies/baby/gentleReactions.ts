// Baby's small reactions to everyday driving.

import { ACCEL_LOOP, BRAKE_LOOP, TURN_LOOP } from '../sharedClips/gentleLoops';
import type { ReactionClips } from '../types';

export const gentleReactions: ReactionClips = {
  turn: {
    rockOver: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 260, holdMs: 450, face: 'giggling', blush: 0.8, lean: 3 }],
      loop: TURN_LOOP,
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
      loop: TURN_LOOP,
      end: [{ ms: 320, holdMs: 400, face: 'content' }],
    },
    oversteer: {
      pose: { swooshLeft: 0.4 },
      start: [
        {
          ms: 240,
          holdMs: 470,
          face: 'determined',
          steer: -18,
          sink: 0.15,
          lean: 2,
        },
      ],
      loop: TURN_LOOP,
      end: [
        { ms: 240, face: 'happy', steer: 12 },
        { ms: 260, holdMs: 250, face: 'pleased' },
      ],
    },
    craneNeck: {
      pose: { swooshLeft: 0.4 },
      start: [
        {
          ms: 280,
          holdMs: 450,
          face: 'amazed',
          gazeX: -0.5,
          gazeY: 0,
          sink: -0.22,
          lean: 2,
        },
      ],
      loop: TURN_LOOP,
      end: [{ ms: 260, holdMs: 450, face: 'winking' }],
    },
  },
  brake: {
    scrunch: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [{ ms: 220, holdMs: 450, face: 'alert', sink: 0.3 }],
      loop: BRAKE_LOOP,
      end: [{ ms: 160, holdMs: 550, face: 'happy', mouthOpen: 0.4 }],
    },
    areWeThere: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        { ms: 260, holdMs: 450, face: 'curious', special: 1, sink: -0.12 },
      ],
      loop: BRAKE_LOOP,
      end: [{ ms: 300, holdMs: 400, face: 'pleased' }],
    },
    peekOverRim: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [{ ms: 200, holdMs: 480, face: 'peeking', sink: 0.4 }],
      loop: BRAKE_LOOP,
      end: [{ ms: 200, holdMs: 500, face: 'giggling', blush: 0.8 }],
    },
    brakeWithWings: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        {
          ms: 260,
          holdMs: 450,
          face: 'amazed',
          gazeY: 0.2,
          hands: 'rest',
          special: 0.6,
        },
      ],
      loop: BRAKE_LOOP,
      end: [{ ms: 320, holdMs: 400, face: 'proud' }],
    },
  },
  accel: {
    peep: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [{ ms: 240, holdMs: 450, face: 'happy', spread: 0.4 }],
      loop: ACCEL_LOOP,
      end: [{ ms: 280, holdMs: 400, face: 'content' }],
    },
    wiggle: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 240, face: 'giggling', steer: 9, blush: 0.8 },
        { ms: 240, steer: -9, blush: 0.8 },
        { ms: 240, holdMs: 200, face: 'pleased', spread: 0.3 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 300, holdMs: 300, face: 'neutral' }],
    },
    crouchLikeRacer: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 260, holdMs: 450, face: 'determined', sink: 0.22, spread: 0.6 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 240, holdMs: 450, face: 'pleased' }],
    },
    catchWind: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        {
          ms: 320,
          holdMs: 420,
          face: 'beaming',
          sink: -0.2,
          gazeY: -0.4,
          spread: 0.7,
        },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 300, holdMs: 350, face: 'neutral', special: 0.6 }],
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
    wobble: {
      start: [
        { ms: 60, holdMs: 130, face: 'alert', lift: 8, lean: 4, dust: 0.5 },
        { ms: 120, holdMs: 480, face: 'pleased' },
      ],
    },
    plop: {
      start: [
        {
          ms: 60,
          holdMs: 110,
          face: 'jolted',
          lift: 8,
          mouthOpen: 0.4,
          dust: 0.5,
        },
        { ms: 140, holdMs: 100, face: 'alert', sink: 0.22 },
        { ms: 220, holdMs: 220, face: 'neutral' },
      ],
    },
  },
};
