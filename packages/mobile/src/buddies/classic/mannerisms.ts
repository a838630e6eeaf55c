// How Classic fidgets, answers a touch and greets a drive.

import type { Mannerisms } from '../types';

export const mannerisms: Mannerisms = {
  fidgets: {
    wave: {
      start: [
        { ms: 280, face: 'happy', rightHand: 'raised', lean: -3 },
        { ms: 200, rightHand: 'waving', lean: -3 },
        { ms: 200, rightHand: 'raised', lean: -3 },
        { ms: 200, holdMs: 200, rightHand: 'waving', lean: -3 },
      ],
    },
    hum: {
      pose: { notes: 1 },
      start: [
        { ms: 500, face: 'content', lean: 5 },
        { ms: 600, lean: -5 },
        { ms: 600, lean: 5 },
        { ms: 600, lean: -4 },
      ],
    },
    admireAntenna: {
      start: [
        {
          ms: 350,
          holdMs: 500,
          face: 'curious',
          gazeY: -1,
          gazeX: 0.4,
          sway: 0.8,
        },
        {
          ms: 200,
          holdMs: 600,
          face: 'amazed',
          gazeY: -1,
          special: 1,
          stretch: 1.05,
        },
        { ms: 250, holdMs: 400, face: 'giggling', special: 1 },
      ],
    },
    bellyDrum: {
      start: [
        { ms: 300, face: 'pleased', hands: [150, 296], gazeY: 0.7 },
        {
          ms: 170,
          face: 'content',
          leftHand: 'chest',
          rightHand: [258, 284],
          stretch: 0.97,
        },
        { ms: 170, leftHand: [142, 284], rightHand: 'chest' },
        { ms: 170, leftHand: 'chest', rightHand: [258, 284], stretch: 0.97 },
        { ms: 170, holdMs: 450, face: 'giggling', hands: 'chest' },
      ],
    },
    jellyHop: {
      start: [
        { ms: 320, holdMs: 150, face: 'determined', stretch: 0.86 },
        {
          ms: 110,
          holdMs: 120,
          face: 'beaming',
          stretch: 1.08,
          lift: 22,
          hands: 'waving',
        },
        { ms: 130, stretch: 0.92 },
        { ms: 200, holdMs: 600, face: 'pleased' },
      ],
    },
  },
  taps: {
    giggle: {
      start: [
        { ms: 80, holdMs: 60, face: 'laughing', stretch: 0.86 },
        { ms: 150, holdMs: 600, face: 'beaming', hands: 'chest', special: 1 },
      ],
    },
    wink: {
      start: [
        { ms: 90, face: 'amazed', stretch: 1.08 },
        {
          ms: 200,
          holdMs: 650,
          face: 'winking',
          lean: 5,
          leftHand: 'raised',
          sparkles: 1,
        },
      ],
    },
    hooray: {
      start: [
        { ms: 90, face: 'content', stretch: 0.9 },
        { ms: 140, holdMs: 120, face: 'happy', lift: 16, hands: 'raised' },
        { ms: 180, holdMs: 450, hands: 'waving' },
      ],
    },
  },
  petted: {
    pose: { hearts: 1, hands: 'cheek' },
    start: [{ ms: 200, face: 'giggling', stretch: 0.94 }],
    loop: [
      { ms: 300, lean: 5, stretch: 0.95 },
      { ms: 300, lean: -5, stretch: 0.95 },
    ],
    end: [{ ms: 260, holdMs: 800, face: 'loving', stretch: 1.03, hearts: 1 }],
  },
  greeting: {
    start: [
      { ms: 200, holdMs: 300, face: 'expectant', gazeY: 0.8, stretch: 0.94 },
      {
        ms: 200,
        face: 'beaming',
        stretch: 1.06,
        rightHand: 'raised',
        special: 1,
      },
      { ms: 180, rightHand: 'waving', special: 1 },
      { ms: 180, holdMs: 150, rightHand: 'raised', special: 1 },
      { ms: 280, holdMs: 250, face: 'happy' },
    ],
  },
};
