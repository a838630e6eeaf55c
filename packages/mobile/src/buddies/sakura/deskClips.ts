// Sakura at the desk: it types with one paw, and cannot watch the tests.

import type { Layer } from '../../animation/layer';
import type { StateClips } from '../sharedClips';
import { WORK_CLIPS } from '../sharedClips/deskClips';
import {
  BOOK,
  BROKEN_LAPTOP,
  CONFETTI,
  LAPTOP,
  TEST_FLASK,
} from '../sharedClips/deskProps';
import { PARTED_EARS } from './art';

const CLAP = [
  { ms: 170, hands: [156, 306], lift: 5 },
  { ms: 150, hands: [186, 306] },
] as const;

/** `propProgress` raises the book by as much as BEHIND_BOOK raises the hands. */
const RAISABLE_BOOK: Layer[] = [
  { motion: { y: { propProgress: -32 } }, children: BOOK },
];
const BEHIND_BOOK = {
  propProgress: 1,
  hands: [122, 296],
  stretch: 0.96,
  spread: 0.8,
} as const;

export const deskClips = {
  thinking: {
    ...WORK_CLIPS.thinking,
    pose: { ...WORK_CLIPS.thinking.pose, x: -14, sway: -0.7 },
  },
  typing: {
    props: LAPTOP,
    pose: { gazeY: 0.3, lift: 6, leftHand: [124, 334] },
    start: [{ ms: 300, face: 'reading', rightHand: [278, 314] }],
    loop: [
      { ms: 260, holdMs: 160, rightHand: [284, 308], gazeX: 0.5, sway: 0.2 },
      { ms: 130, rightHand: [274, 342], gazeX: 0.5 },
      { ms: 170, rightHand: [280, 314], gazeX: 0.3 },
      { ms: 130, rightHand: [274, 342], gazeX: 0.3 },
      {
        ms: 300,
        holdMs: 260,
        leftHand: [116, 308],
        rightHand: [276, 334],
        gazeX: -0.5,
        sway: -0.2,
      },
      {
        ms: 130,
        holdMs: 100,
        leftHand: [126, 342],
        rightHand: [276, 334],
        gazeX: -0.5,
      },
    ],
  },
  reading: {
    props: RAISABLE_BOOK,
    pose: { hands: [122, 328] },
    start: [{ ms: 350, face: 'reading', gazeX: -0.5 }],
    loop: [
      { ms: 900, gazeX: 0.3 },
      { ms: 130, holdMs: 350, face: 'alert', spread: -0.3 },
      { ...BEHIND_BOOK, ms: 170, holdMs: 600, face: 'shy', gazeY: 0 },
      { ...BEHIND_BOOK, ms: 500, holdMs: 100, gazeX: 0, gazeY: 0 },
      { ms: 750, face: 'pleased', gazeY: 0.5, blush: 1, rightHand: [272, 298] },
      { ms: 500, face: 'reading', gazeX: -0.5 },
      { ms: 1450, gazeX: 0.5, sway: 0.4 },
      { ms: 250, gazeX: -0.5 },
      { ms: 1450, gazeX: 0.5, sway: 0.8, spread: 0.3 },
      { ms: 350, face: 'pleased', gazeY: 0.5, rightHand: [272, 298] },
      { ms: 500, face: 'reading', gazeX: -0.5 },
    ],
  },
  testing: {
    props: TEST_FLASK,
    pose: { x: -14, gazeX: 0.7, gazeY: 0.3, hands: 'chest' },
    start: [{ ms: 300, face: 'worried', sweat: 1 }],
    loop: [
      { ms: 500, holdMs: 1300, face: 'worried', spread: 0.4, sweat: 1 },
      {
        ms: 180,
        holdMs: 1000,
        face: 'bracing',
        special: 1,
        gazeX: 0,
        stretch: 0.94,
        lean: -4,
      },
      {
        ...PARTED_EARS,
        ms: 700,
        holdMs: 1200,
        face: 'peeking',
        wink: -1,
        gazeX: 0.4,
        lean: 3,
      },
    ],
  },
  waiting_approval: {
    ...WORK_CLIPS.waiting_approval,
    pose: { ...WORK_CLIPS.waiting_approval.pose, spread: 0.25, sway: -0.7 },
  },
  error: {
    props: BROKEN_LAPTOP,
    pose: { lift: 6 },
    start: [
      {
        ms: 90,
        holdMs: 600,
        face: 'startled',
        hands: 'cheek',
        shock: 1,
        spread: -0.4,
      },
      { ms: 170, holdMs: 1200, face: 'bracing', special: 1, hands: 'cheek' },
      {
        ...PARTED_EARS,
        ms: 800,
        holdMs: 1600,
        face: 'pleading',
        hands: [118, 330],
      },
    ],
  },
  done: {
    props: CONFETTI,
    start: [
      { ms: 200, holdMs: 500, face: 'thrilled', hands: 'cheek', spread: -0.3 },
      { ms: 200, face: 'giggling', hands: [186, 306] },
      ...CLAP,
      ...CLAP,
      ...CLAP,
      { ms: 450, face: 'beaming', hands: 'out', lean: 5, sway: 0.6 },
      { ms: 550, hands: 'out', lean: -5, sway: -0.6 },
      { ms: 500, holdMs: 1000, face: 'shy', hands: 'cheek', spread: 0.4 },
    ],
  },
} satisfies Partial<StateClips>;
