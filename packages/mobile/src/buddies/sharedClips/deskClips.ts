// How a buddy acts out a coding agent's state.

import type { Clip } from '../clipTypes';
import {
  BOOK,
  BROKEN_LAPTOP,
  CONFETTI,
  LAPTOP,
  QUESTION_SIGN,
  TEST_FLASK,
  THOUGHT_BUBBLE,
} from './deskProps';

const LEFT_KEYSTROKE = {
  ms: 140,
  leftHand: [126, 336],
  rightHand: [276, 312],
} as const;
const RIGHT_KEYSTROKE = {
  ms: 140,
  leftHand: [124, 312],
  rightHand: [274, 336],
} as const;

export const WORK_CLIPS = {
  thinking: {
    props: THOUGHT_BUBBLE,
    pose: { rightHand: 'chin' },
    start: [{ ms: 400, face: 'thinking', lean: -3 }],
    loop: [
      { ms: 260, rightHand: 'chest', lean: -3 },
      { ms: 260, holdMs: 1100, lean: -5, sway: -0.3 },
      { ms: 600, holdMs: 1200, gazeX: -0.6, lean: 2 },
      { ms: 600, holdMs: 300, lean: -3 },
    ],
  },
  typing: {
    props: LAPTOP,
    pose: { gazeY: 0.55, gazeWander: 0.7 },
    start: [{ ms: 300, face: 'focused', hands: [124, 322] }],
    loop: [
      LEFT_KEYSTROKE,
      RIGHT_KEYSTROKE,
      LEFT_KEYSTROKE,
      { ...RIGHT_KEYSTROKE, sway: 0.2 },
      LEFT_KEYSTROKE,
      { ...RIGHT_KEYSTROKE, holdMs: 200, stretch: 0.985 },
    ],
  },
  reading: {
    props: BOOK,
    pose: { hands: [122, 328] },
    start: [{ ms: 350, face: 'reading', gazeX: -0.5 }],
    loop: [
      { ms: 1400, gazeX: 0.5 },
      { ms: 250, gazeX: -0.5, gazeY: 0.8 },
      { ms: 1500, gazeX: 0.5, gazeY: 0.8 },
      { ms: 350, face: 'expectant', gazeY: 0.6, rightHand: [268, 292] },
      { ms: 500, face: 'reading', gazeX: -0.5 },
    ],
  },
  testing: {
    props: TEST_FLASK,
    pose: { sweat: 1, x: -14, gazeX: 0.8, gazeY: 0.4, spread: 0.4 },
    start: [{ ms: 300, face: 'worried', hands: 'chest', lean: -3 }],
    loop: [
      { ms: 200, hands: 'mouth', lean: -3 },
      { ms: 200, hands: 'chest', lean: -4 },
      { ms: 200, holdMs: 900, hands: 'mouth', lean: -3 },
      {
        ms: 350,
        holdMs: 900,
        face: 'peeking',
        wink: -1,
        hands: 'cheek',
        lean: -6,
        sink: 0.3,
      },
      { ms: 350, holdMs: 400, face: 'worried', hands: 'chest', lean: -3 },
    ],
  },
  waiting_approval: {
    props: QUESTION_SIGN,
    pose: { rightHand: [336, 262], leftHand: 'chest', spread: 0.35 },
    start: [{ ms: 260, holdMs: 600, face: 'worried', stretch: 1.03 }],
    loop: [
      { ms: 600, propMove: 1, lean: 1 },
      { ms: 600, propMove: -0.5, lean: -3 },
      { ms: 600, holdMs: 900, face: 'pleading', propMove: 1, lean: -2 },
      { ms: 600, face: 'worried', gazeX: 0.7, gazeY: -0.5 },
    ],
  },
} as const satisfies Record<string, Clip>;

/** Each plays once, for 4 to 5 s. */
export const OUTCOME_CLIPS = {
  error: {
    props: BROKEN_LAPTOP,
    start: [
      {
        ms: 120,
        holdMs: 900,
        face: 'startled',
        hands: 'waving',
        shock: 1,
        spread: -0.4,
      },
      {
        ms: 300,
        holdMs: 700,
        face: 'bracing',
        hands: 'cheek',
        sweat: 1,
        sink: 0.3,
      },
      {
        ms: 700,
        holdMs: 1700,
        face: 'sad',
        hands: [118, 330],
        stretch: 0.94,
        spread: 0.9,
      },
    ],
  },
  done: {
    props: CONFETTI,
    start: [
      { ms: 200, holdMs: 200, face: 'thrilled', hands: 'chest', stretch: 0.9 },
      {
        ms: 150,
        holdMs: 200,
        face: 'beaming',
        hands: 'raised',
        lift: 20,
        stretch: 1.05,
      },
      { ms: 200, holdMs: 100, hands: 'out', stretch: 0.94 },
      {
        ms: 150,
        holdMs: 200,
        face: 'laughing',
        hands: 'raised',
        lift: 20,
        stretch: 1.05,
      },
      {
        ms: 400,
        face: 'beaming',
        leftHand: 'raised',
        rightHand: 'out',
        lean: 6,
      },
      { ms: 450, leftHand: 'out', rightHand: 'raised', lean: -6 },
      { ms: 450, leftHand: 'raised', rightHand: 'out', lean: 6 },
      { ms: 400, holdMs: 1200, face: 'proud', stretch: 1.03, sparkles: 1 },
    ],
  },
} as const satisfies Record<string, Clip>;
