// Classic enjoys all of it: it laughs through bends and boings over bumps.

import type { ReactionClips } from '../types';

export const fullReactions: ReactionClips = {
  turn: {
    leanAndLaugh: {
      pose: { swooshLeft: 1 },
      start: [{ ms: 130, holdMs: 450, face: 'happy', lean: 6, stretch: 1.04 }],
      loop: [
        { ms: 190, face: 'beaming', lean: 6, stretch: 0.98 },
        { ms: 190, lean: 5, stretch: 1.03, mouthOpen: 0.55 },
      ],
      end: [
        { ms: 260, face: 'giggling', lean: -3 },
        { ms: 300, holdMs: 400, face: 'pleased' },
      ],
    },
    racingLine: {
      pose: { swooshLeft: 1, steer: -10 },
      start: [
        { ms: 140, holdMs: 400, face: 'determined', stretch: 0.92, lean: 3 },
      ],
      end: [
        { ms: 220, face: 'happy', stretch: 1.05 },
        { ms: 200, holdMs: 550, face: 'winking', special: 1 },
      ],
    },
    handOutTheWindow: {
      pose: { swooshLeft: 1, lean: 5, stretch: 1.05 },
      start: [{ ms: 160, holdMs: 300, face: 'laughing', rightHand: 'out' }],
      loop: [
        { ms: 320, rightHand: 'waving' },
        { ms: 320, rightHand: 'out', mouthOpen: 0.8 },
      ],
      end: [
        { ms: 300, face: 'beaming', lean: -2 },
        { ms: 250, holdMs: 400, face: 'content' },
      ],
    },
  },
  brake: {
    gaspAndPuff: {
      pose: { shock: 1, zoom: 1.05 },
      start: [
        { ms: 100, holdMs: 150, face: 'startled', stretch: 1.05, spread: -0.6 },
        { ms: 200, holdMs: 200, sweat: 1, stretch: 0.97 },
      ],
      end: [
        { ms: 250, face: 'blowing', stretch: 1.04, sweat: 1 },
        { ms: 280, holdMs: 500, face: 'relieved', stretch: 0.92, puff: 1 },
        { ms: 300, holdMs: 200, face: 'pleased' },
      ],
    },
    pancake: {
      pose: { shock: 1, zoom: 1.06 },
      start: [
        { ms: 90, holdMs: 220, face: 'startled' },
        { ms: 160, holdMs: 250, face: 'bracing', stretch: 0.86, sweat: 1 },
      ],
      end: [
        { ms: 220, holdMs: 350, face: 'peeking', stretch: 0.92, sweat: 1 },
        { ms: 160, holdMs: 450, face: 'giggling', stretch: 1.04 },
      ],
    },
    wipeBrow: {
      pose: { shock: 1, zoom: 1.05, sweat: 1 },
      start: [{ ms: 120, holdMs: 500, face: 'startled', leftHand: 'cheek' }],
      end: [
        { ms: 300, face: 'relieved', leftHand: [150, 152], sweat: 1 },
        { ms: 300, holdMs: 150, leftHand: [70, 170], stretch: 0.95 },
        { ms: 320, holdMs: 200, face: 'pleased' },
      ],
    },
  },
  accel: {
    beam: {
      pose: { rush: 1, zoom: 0.93, spread: 0.5 },
      start: [
        { ms: 140, holdMs: 500, face: 'beaming', stretch: 0.95, special: 1 },
      ],
      end: [
        { ms: 240, face: 'happy', zoom: 1.02 },
        { ms: 300, holdMs: 350, face: 'pleased' },
      ],
    },
    starryEyed: {
      pose: { rush: 1, zoom: 0.92, spread: 0.6 },
      start: [
        { ms: 110, face: 'amazed' },
        { ms: 180, holdMs: 450, face: 'thrilled', stretch: 1.04 },
      ],
      end: [
        { ms: 200, face: 'giggling', lean: 3 },
        { ms: 200, lean: -3 },
        { ms: 250, holdMs: 250, face: 'pleased' },
      ],
    },
    onward: {
      pose: { rush: 1, zoom: 0.93, spread: 0.5 },
      start: [{ ms: 160, holdMs: 300, face: 'determined', leftHand: 'raised' }],
      loop: [
        { ms: 260, leftHand: 'waving', mouthOpen: 0.7 },
        { ms: 220, leftHand: 'raised' },
      ],
      end: [{ ms: 300, holdMs: 600, face: 'proud', stretch: 1.04 }],
    },
  },
  bump: {
    boing: {
      start: [
        { ms: 60, holdMs: 30, face: 'jolted', stretch: 0.8, dust: 1 },
        { ms: 90, holdMs: 170, stretch: 1.13, lift: 28, sparkles: 1, dust: 1 },
        { ms: 120, stretch: 0.9, sparkles: 1 },
        { ms: 200, holdMs: 500, face: 'happy' },
      ],
    },
    doubleBounce: {
      start: [
        {
          ms: 70,
          holdMs: 190,
          face: 'surprised',
          lift: 30,
          stretch: 1.1,
          dust: 1,
        },
        { ms: 130, stretch: 0.86, sparkles: 1, dust: 1 },
        {
          ms: 110,
          holdMs: 80,
          face: 'laughing',
          lift: 12,
          stretch: 1.04,
          sparkles: 1,
        },
        { ms: 200, holdMs: 400, face: 'giggling' },
      ],
    },
    antennaTwang: {
      start: [
        {
          ms: 70,
          holdMs: 200,
          face: 'jolted',
          lift: 26,
          stretch: 1.11,
          dust: 1,
          sparkles: 1,
        },
        { ms: 150, stretch: 0.9, sway: 1, sparkles: 1 },
        { ms: 160, face: 'amazed', gazeY: -1, sway: -1, special: 1 },
        { ms: 160, holdMs: 300, gazeY: -1, special: 1 },
        { ms: 220, holdMs: 300, face: 'cheeky' },
      ],
    },
  },
};
