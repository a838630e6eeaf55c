// Neon's small reactions to everyday driving.

import { ACCEL_LOOP, BRAKE_LOOP, TURN_LOOP } from '../sharedClips/gentleLoops';
import type { ReactionClips } from '../types';

export const gentleReactions: ReactionClips = {
  turn: {
    trim: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 380, holdMs: 400, face: 'focused', lean: 2.5, sway: 0.6 }],
      loop: TURN_LOOP,
      end: [{ ms: 450, holdMs: 300, face: 'neutral' }],
    },
    sideEye: {
      pose: { swooshLeft: 0.4 },
      start: [
        { ms: 320, holdMs: 400, face: 'cool', gazeX: -0.6, lean: 2, lift: 4 },
      ],
      loop: TURN_LOOP,
      end: [{ ms: 400, holdMs: 350, face: 'content' }],
    },
    measureBend: {
      pose: { swooshLeft: 0.4 },
      start: [
        {
          ms: 340,
          holdMs: 400,
          face: 'curious',
          gazeX: -0.5,
          lean: 3,
          sway: -0.5,
        },
      ],
      loop: TURN_LOOP,
      end: [{ ms: 400, holdMs: 350, face: 'pleased' }],
    },
    carve: {
      pose: { swooshLeft: 0.4 },
      start: [
        {
          ms: 420,
          holdMs: 350,
          face: 'serene',
          lean: 4,
          x: 6,
          lift: -4,
          spread: 0.4,
        },
      ],
      loop: TURN_LOOP,
      end: [{ ms: 350, holdMs: 400, face: 'winking' }],
    },
  },
  brake: {
    finsUp: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        { ms: 260, holdMs: 400, face: 'alert', mouthOpen: 0, spread: -0.5 },
      ],
      loop: BRAKE_LOOP,
      end: [{ ms: 500, holdMs: 200, face: 'serene' }],
    },
    raisedBrow: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [{ ms: 300, holdMs: 400, face: 'curious', spread: -0.3 }],
      loop: BRAKE_LOOP,
      end: [
        { ms: 280, face: 'content', gazeY: 0.5, lift: -3 },
        { ms: 320, face: 'watchful' },
      ],
    },
    flare: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [{ ms: 300, holdMs: 400, face: 'alert', lift: 9, spread: -0.4 }],
      loop: BRAKE_LOOP,
      end: [{ ms: 500, holdMs: 250, face: 'cool', lift: -3 }],
    },
    measureGap: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        {
          ms: 260,
          holdMs: 450,
          face: 'focused',
          wink: 0.4,
          gazeY: 0.5,
          spread: -0.4,
        },
      ],
      loop: BRAKE_LOOP,
      end: [{ ms: 400, holdMs: 300, face: 'pleased' }],
    },
  },
  accel: {
    glide: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [{ ms: 420, holdMs: 400, face: 'content', spread: 0.35, lift: 5 }],
      loop: ACCEL_LOOP,
      end: [{ ms: 500, holdMs: 200, face: 'serene' }],
    },
    streamline: {
      pose: { rush: 0.3, zoom: 0.97 },
      start: [
        { ms: 340, holdMs: 400, face: 'cool', spread: 0.5, lidTilt: 0.4 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 450, holdMs: 200, face: 'neutral' }],
    },
    dropLow: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 340, holdMs: 400, face: 'determined', lift: -7, spread: 0.6 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 450, holdMs: 250, face: 'pleased' }],
    },
    liftOff: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [{ ms: 480, holdMs: 300, face: 'happy', lift: 12, spread: 0.45 }],
      loop: ACCEL_LOOP,
      end: [{ ms: 500, holdMs: 200, face: 'cool' }],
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
    levelOut: {
      start: [
        { ms: 80, holdMs: 160, face: 'curious', lift: 10, lean: 4, dust: 0.5 },
        { ms: 320, holdMs: 200, face: 'watchful' },
      ],
    },
    absorb: {
      start: [
        {
          ms: 70,
          holdMs: 130,
          face: 'cool',
          eyeOpen: 0,
          lift: 10,
          spread: 0.6,
          dust: 0.5,
        },
        { ms: 300, holdMs: 250, face: 'pleased' },
      ],
    },
  },
};
