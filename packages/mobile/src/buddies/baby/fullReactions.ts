// Baby treats the car as a fairground ride, with its shell to duck into.

import type { ReactionClips } from '../types';

export const fullReactions: ReactionClips = {
  turn: {
    wingInTheAir: {
      pose: { swooshLeft: 1, lean: 4 },
      start: [{ ms: 150, holdMs: 300, face: 'beaming', leftHand: 'raised' }],
      loop: [
        { ms: 220, leftHand: 'waving' },
        { ms: 220, leftHand: 'raised' },
      ],
      end: [
        { ms: 180, holdMs: 450, face: 'giggling' },
        { ms: 250, holdMs: 450, face: 'happy' },
      ],
    },
    aeroplane: {
      pose: { swooshLeft: 1, lean: 5, hands: 'out' },
      start: [{ ms: 160, holdMs: 480, face: 'happy', mouthOpen: 0.9 }],
      end: [
        { ms: 260, face: 'laughing', lean: -6, hands: 'out' },
        { ms: 280, holdMs: 550, face: 'giggling' },
      ],
    },
    teeter: {
      pose: { swooshLeft: 1, lean: 6, x: 6 },
      start: [{ ms: 120, holdMs: 250, face: 'amazed', hands: 'waving' }],
      loop: [
        { ms: 150, face: 'laughing', leftHand: 'raised', rightHand: 'rest' },
        { ms: 150, leftHand: 'rest', rightHand: 'waving' },
      ],
      end: [
        { ms: 200, holdMs: 400, face: 'laughing', particles: 1 },
        { ms: 220, holdMs: 450, face: 'cheeky' },
      ],
    },
  },
  brake: {
    duckIntoShell: {
      pose: { shock: 1, zoom: 1.04 },
      start: [
        { ms: 80, holdMs: 220, face: 'startled', special: 1 },
        { ms: 120, holdMs: 380, face: 'bracing', sink: 1, sweat: 1 },
      ],
      end: [
        { ms: 280, holdMs: 250, face: 'peeking', sink: 0.6 },
        { ms: 130, holdMs: 120, face: 'beaming', sink: -0.35, hands: 'raised' },
        { ms: 220, holdMs: 400, face: 'giggling' },
      ],
    },
    periscope: {
      pose: { shock: 1, zoom: 1.04, sweat: 1 },
      start: [
        { ms: 80, holdMs: 160, face: 'startled' },
        { ms: 140, holdMs: 300, sink: 0.75 },
      ],
      end: [
        { ms: 180, holdMs: 180, face: 'surprised', sink: 0.6, gazeX: -0.9 },
        { ms: 200, holdMs: 180, sink: 0.6, gazeX: 0.9 },
        { ms: 160, holdMs: 450, face: 'happy' },
      ],
    },
    featherBurst: {
      pose: { shock: 1, zoom: 1.06, special: 1, sweat: 1 },
      start: [
        { ms: 90, holdMs: 520, face: 'startled', hands: 'cheek', particles: 1 },
      ],
      end: [
        { ms: 300, holdMs: 400, face: 'relieved', sink: 0.25, puff: 1 },
        { ms: 200, holdMs: 350, face: 'giggling' },
      ],
    },
  },
  accel: {
    squeal: {
      pose: { rush: 1, zoom: 0.93, spread: 0.6 },
      start: [{ ms: 130, holdMs: 520, face: 'laughing', gazeY: -0.3 }],
      end: [
        { ms: 220, holdMs: 250, face: 'beaming' },
        { ms: 220, holdMs: 350, face: 'happy' },
      ],
    },
    tryToFly: {
      pose: { rush: 1, zoom: 0.93, spread: 0.5 },
      start: [{ ms: 140, holdMs: 150, face: 'determined', hands: 'waving' }],
      loop: [
        { ms: 130, hands: 'rest' },
        { ms: 130, hands: 'waving' },
      ],
      end: [{ ms: 280, holdMs: 650, face: 'proud', particles: 1 }],
    },
    rollerCoaster: {
      pose: { rush: 1, zoom: 0.92, spread: 0.7 },
      start: [{ ms: 160, holdMs: 500, face: 'thrilled', hands: 'raised' }],
      end: [
        { ms: 220, face: 'giggling', lean: 5 },
        { ms: 220, holdMs: 500 },
      ],
    },
  },
  bump: {
    hopOut: {
      start: [
        {
          ms: 50,
          holdMs: 270,
          face: 'beaming',
          sink: -0.9,
          lift: 8,
          hands: [92, 150],
          sparkles: 1,
          dust: 1,
        },
        { ms: 150, sparkles: 1 },
        { ms: 200, holdMs: 600, face: 'giggling' },
      ],
    },
    bounceAndRock: {
      start: [
        {
          ms: 50,
          holdMs: 240,
          face: 'jolted',
          lift: 26,
          stretch: 1.06,
          sparkles: 1,
          dust: 1,
        },
        { ms: 160, face: 'laughing', lean: -4, stretch: 0.95, sparkles: 1 },
        { ms: 160, holdMs: 650, face: 'giggling' },
      ],
    },
    flutterDown: {
      start: [
        {
          ms: 50,
          holdMs: 220,
          face: 'amazed',
          sink: -0.85,
          lift: 8,
          hands: [88, 150],
          sparkles: 1,
          dust: 1,
        },
        { ms: 120, sink: -0.7, hands: [88, 214], particles: 1 },
        {
          ms: 120,
          face: 'laughing',
          sink: -0.6,
          hands: [88, 160],
          particles: 1,
        },
        { ms: 120, sink: -0.3, hands: [88, 226], particles: 1 },
        { ms: 200, holdMs: 450, face: 'cheeky' },
      ],
    },
  },
};
