// How Neon fidgets, answers a touch and greets a drive.

import type { Mannerisms } from '../types';

export const mannerisms: Mannerisms = {
  fidgets: {
    scanRoom: {
      start: [
        { ms: 350, holdMs: 200, face: 'focused', gazeX: -1, sway: -0.5 },
        { ms: 1400, holdMs: 200, gazeX: 1, sway: 0.5 },
        { ms: 350, holdMs: 400, face: 'content' },
      ],
    },
    calibrateFins: {
      start: [
        { ms: 300, holdMs: 350, face: 'thinking', gazeX: -0.9, sway: -1 },
        { ms: 300, holdMs: 350, gazeX: 0.9, sway: 1 },
        { ms: 300, holdMs: 150, face: 'focused', spread: 0.9 },
        { ms: 250, holdMs: 400, face: 'pleased', spread: -0.3 },
      ],
    },
    meditate: {
      pose: { hands: 'out' },
      start: [
        {
          ms: 1100,
          holdMs: 1300,
          face: 'proud',
          browWeight: 0,
          mouthSlant: 0,
          lift: 24,
        },
        { ms: 900, face: 'serene' },
      ],
    },
    wipeScreen: {
      start: [
        {
          ms: 350,
          face: 'curious',
          gazeX: -0.7,
          gazeY: -0.8,
          leftHand: [104, 172],
        },
        { ms: 220, face: 'peeking', wink: -1, leftHand: [146, 152] },
        { ms: 220, wink: -1, leftHand: [108, 168] },
        { ms: 220, wink: -1, leftHand: [146, 152] },
        { ms: 350, holdMs: 600, face: 'pleased', sparkles: 0.8 },
      ],
    },
    testGimbal: {
      start: [
        { ms: 600, holdMs: 250, face: 'cool', lean: 10, gazeX: -0.5, lift: 6 },
        { ms: 900, holdMs: 250, lean: -10, gazeX: 0.5, lift: 6 },
        { ms: 500, holdMs: 200, face: 'content' },
      ],
    },
  },
  taps: {
    acknowledge: {
      start: [
        {
          ms: 130,
          holdMs: 150,
          face: 'surprised',
          browWeight: 0,
          spread: -0.5,
        },
        { ms: 240, holdMs: 550, face: 'content', rightHand: 'raised', lift: 8 },
      ],
    },
    wink: {
      start: [
        { ms: 180, holdMs: 100, face: 'cool', lean: -4 },
        { ms: 160, holdMs: 550, face: 'winking', lean: -5, particles: 1 },
      ],
    },
    query: {
      start: [
        { ms: 200, holdMs: 550, face: 'curious', lean: 7, question: 1 },
        { ms: 280, holdMs: 250, face: 'pleased' },
      ],
    },
  },
  petted: {
    pose: { spread: 0.5, mouthOpen: 0 },
    start: [{ ms: 300, face: 'loving', lift: 4 }],
    loop: [
      { ms: 800, lean: 3, lift: 10 },
      { ms: 800, lean: -3, lift: 4 },
    ],
    end: [{ ms: 350, holdMs: 700, face: 'content', blush: 1, hearts: 1 }],
  },
  greeting: {
    start: [
      { ms: 250, holdMs: 350, face: 'focused', gazeY: 0.8, spread: 0.6 },
      {
        ms: 260,
        holdMs: 350,
        face: 'cool',
        rightHand: [296, 158],
        spread: -0.4,
        lift: 8,
      },
      { ms: 160, holdMs: 150, face: 'winking', rightHand: 'raised', lift: 8 },
      { ms: 350, face: 'watchful' },
    ],
  },
};
