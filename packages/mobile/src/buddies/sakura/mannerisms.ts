// How Sakura fidgets, answers a touch and greets a drive.

import type { Mannerisms } from '../types';
import { LOWERED_EARS, PARTED_EARS } from './art';

export const mannerisms: Mannerisms = {
  fidgets: {
    listen: {
      start: [
        {
          ms: 110,
          holdMs: 600,
          face: 'curious',
          gazeX: -0.9,
          sway: -0.7,
          stretch: 1.04,
        },
        { ms: 160, holdMs: 600, gazeX: 0.9, sway: 0.7, stretch: 1.04 },
        { ms: 600, holdMs: 300, face: 'content' },
      ],
    },
    straightenBlossom: {
      start: [
        {
          ms: 450,
          face: 'curious',
          gazeX: 0.7,
          gazeY: -0.6,
          rightHand: [312, 192],
        },
        {
          ms: 250,
          gazeX: 0.7,
          gazeY: -0.6,
          rightHand: [300, 178],
          particles: 0.7,
        },
        {
          ms: 250,
          gazeX: 0.7,
          gazeY: -0.6,
          rightHand: [312, 192],
          particles: 0.7,
        },
        { ms: 450, holdMs: 600, face: 'pleased', lean: -4 },
      ],
    },
    washFace: {
      start: [
        { ms: 350, face: 'content', hands: 'cheek', spread: 0.3 },
        { ms: 230, hands: [142, 288], stretch: 0.96, spread: 0.5 },
        { ms: 230, hands: 'cheek', spread: 0.3 },
        { ms: 230, hands: [142, 288], stretch: 0.96, spread: 0.5 },
        { ms: 400, holdMs: 500, face: 'pleased', blush: 1 },
      ],
    },
    twiddlePaws: {
      start: [
        { ms: 450, face: 'shy', hands: [172, 304], lean: -3 },
        { ms: 260, hands: [184, 304], lean: -3 },
        { ms: 260, hands: [172, 304], lean: -3 },
        { ms: 260, holdMs: 500, hands: [184, 304], gazeX: 0, gazeY: 0 },
        { ms: 140, holdMs: 500, spread: 0.4, lean: -4 },
      ],
    },
    sneeze: {
      start: [
        {
          ms: 650,
          holdMs: 150,
          face: 'yawning',
          mouthOpen: 0.6,
          stretch: 1.06,
        },
        {
          ms: 70,
          holdMs: 260,
          face: 'bracing',
          stretch: 0.88,
          spread: 0.8,
          hands: 'mouth',
          particles: 1,
        },
        { ms: 500, holdMs: 600, face: 'shy', hands: 'mouth', particles: 1 },
      ],
    },
  },
  taps: {
    peekaboo: {
      start: [
        { ms: 130, holdMs: 380, face: 'bracing', special: 1, stretch: 0.94 },
        {
          ms: 420,
          holdMs: 450,
          face: 'pleased',
          ...PARTED_EARS,
          blush: 1,
        },
        { ms: 380, face: 'content' },
      ],
    },
    startle: {
      start: [
        {
          ms: 70,
          holdMs: 280,
          face: 'surprised',
          lift: 10,
          spread: -0.4,
          hands: 'mouth',
        },
        { ms: 450, holdMs: 500, face: 'giggling', hands: 'mouth' },
      ],
    },
    smallWave: {
      start: [
        { ms: 260, face: 'shy', rightHand: [318, 250], lean: -4 },
        { ms: 220, rightHand: [340, 262], lean: -4 },
        { ms: 220, face: 'pleased', rightHand: [318, 250], blush: 1 },
        { ms: 220, holdMs: 300, rightHand: [340, 262], blush: 1 },
      ],
    },
  },
  petted: {
    pose: { hands: 'cheek', spread: 0.7, hearts: 0.8 },
    start: [{ ms: 300, holdMs: 300, face: 'shy', gazeX: -1, lean: -4 }],
    loop: [
      { ms: 900, lean: -6, stretch: 0.96, gazeX: -1 },
      { ms: 900, lean: -2, gazeX: -0.5 },
    ],
    end: [{ ms: 600, holdMs: 700, face: 'content', blush: 1, hearts: 1 }],
  },
  greeting: {
    start: [
      { ms: 200, holdMs: 400, face: 'amazed', gazeY: 0.9, mouthOpen: 0.3 },
      {
        ms: 260,
        holdMs: 360,
        face: 'content',
        gazeY: 1,
        stretch: 0.9,
        ...LOWERED_EARS,
      },
      { ms: 420, holdMs: 350, face: 'pleased', stretch: 1.03, particles: 0.8 },
    ],
  },
};
