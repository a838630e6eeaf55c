// Classic's small reactions to everyday driving.

import { ACCEL_LOOP, BRAKE_LOOP, TURN_LOOP } from '../sharedClips/gentleLoops';
import type { ReactionClips } from '../types';

export const gentleReactions: ReactionClips = {
  turn: {
    peerRound: {
      pose: { swooshLeft: 0.4 },
      start: [
        { ms: 300, holdMs: 400, face: 'expectant', stretch: 1.05, gazeX: -0.5 },
      ],
      loop: TURN_LOOP,
      end: [{ ms: 400, holdMs: 400, face: 'pleased' }],
    },
    swayAlong: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 350, holdMs: 400, face: 'content', lean: 3, sway: 0.3 }],
      loop: TURN_LOOP,
      end: [
        { ms: 350, face: 'pleased', lean: -2 },
        { ms: 350, holdMs: 200 },
      ],
    },
    leanWithGrin: {
      pose: { swooshLeft: 0.4 },
      start: [{ ms: 280, holdMs: 450, face: 'happy', lean: 4, stretch: 0.97 }],
      loop: TURN_LOOP,
      end: [{ ms: 300, holdMs: 400, face: 'winking' }],
    },
    concentrate: {
      pose: { swooshLeft: 0.4 },
      start: [
        {
          ms: 280,
          holdMs: 450,
          face: 'focused',
          tongueOut: 0.6,
          stretch: 0.95,
          steer: -8,
        },
      ],
      loop: TURN_LOOP,
      end: [{ ms: 260, holdMs: 450, face: 'pleased', stretch: 1.03 }],
    },
  },
  brake: {
    littleOh: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [{ ms: 220, holdMs: 400, face: 'alert' }],
      loop: BRAKE_LOOP,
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
      loop: BRAKE_LOOP,
      end: [{ ms: 350, holdMs: 400, face: 'pleased' }],
    },
    squishToStop: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        {
          ms: 220,
          holdMs: 450,
          face: 'amazed',
          gazeY: 0,
          mouthOpen: 0.4,
          stretch: 0.93,
        },
      ],
      loop: BRAKE_LOOP,
      end: [{ ms: 180, holdMs: 500, face: 'pleased', stretch: 1.02 }],
    },
    holdBreath: {
      pose: { zoom: 1.02, shock: 0.35 },
      start: [
        {
          ms: 260,
          holdMs: 450,
          face: 'alert',
          mouthOpen: 0,
          blush: 1,
          stretch: 1.05,
        },
      ],
      loop: BRAKE_LOOP,
      end: [
        { ms: 300, holdMs: 250, face: 'blowing', stretch: 0.96 },
        { ms: 300, face: 'pleased' },
      ],
    },
  },
  accel: {
    offWeGo: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 280, holdMs: 400, face: 'happy', mouthOpen: 0.5, spread: 0.3 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 400, holdMs: 300, face: 'pleased' }],
    },
    settleBack: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 380, holdMs: 400, face: 'content', stretch: 0.97, gazeY: -0.3 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 350, holdMs: 300, face: 'neutral', stretch: 1.02 }],
    },
    lightUp: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        { ms: 380, holdMs: 400, face: 'expectant', special: 0.7, spread: 0.4 },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 400, holdMs: 300, face: 'content' }],
    },
    hunchForward: {
      pose: { rush: 0.3, zoom: 0.98 },
      start: [
        {
          ms: 280,
          holdMs: 450,
          face: 'determined',
          stretch: 0.94,
          spread: 0.4,
        },
      ],
      loop: ACCEL_LOOP,
      end: [{ ms: 280, holdMs: 400, face: 'pleased', stretch: 1.02 }],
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
    jiggle: {
      start: [
        { ms: 70, holdMs: 60, face: 'giggling', stretch: 0.93, dust: 0.5 },
        { ms: 110, holdMs: 60, lift: 7, stretch: 1.03, dust: 0.4 },
        { ms: 220, holdMs: 250, face: 'pleased' },
      ],
    },
    glanceDown: {
      start: [
        { ms: 70, holdMs: 120, face: 'alert', lift: 9, dust: 0.5 },
        { ms: 200, holdMs: 300, face: 'curious', gazeY: 0.9, gazeX: 0.4 },
        { ms: 250, face: 'neutral' },
      ],
    },
  },
};
