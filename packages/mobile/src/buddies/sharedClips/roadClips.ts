// What a buddy does between reactions, unless it has a clip of its own.

import type { Clip } from '../clipTypes';

const LEFT_BEAT = { ms: 240, leftHand: [140, 296], lean: 3 } as const;
const RIGHT_BEAT = { ms: 240, rightHand: [260, 296], lean: -3 } as const;

/** Each lasts for as long as its state does. */
export const ROAD_CLIPS = {
  cruising: {
    start: [{ ms: 450, face: 'watchful', gazeWander: 0.6 }],
  },
  content: {
    pose: { gazeWander: 0.5 },
    start: [{ ms: 900, face: 'serene', stretch: 0.985 }],
    loop: [
      { ms: 2600, holdMs: 1500, face: 'serene', lean: 1.5, stretch: 0.985 },
      { ms: 2600, holdMs: 3500, face: 'pleased', lean: -1.5 },
    ],
  },
  rough: {
    pose: { stretch: 0.94, spread: 0.3, gazeWander: 0.6 },
    start: [{ ms: 350, face: 'tense' }],
    loop: [
      { ms: 500, holdMs: 2000, face: 'tense' },
      { ms: 500, holdMs: 1500, face: 'determined', mouthOpen: 0, gazeY: 0.4 },
    ],
  },
  stopped: {
    pose: { gazeWander: 0.6 },
    start: [{ ms: 500, holdMs: 1200, face: 'neutral' }],
    loop: [
      {
        ms: 450,
        holdMs: 1300,
        face: 'neutral',
        gazeX: -1,
        lean: -6,
        stretch: 1.03,
      },
      { ms: 650, holdMs: 900, face: 'curious', gazeX: 1, lean: 6 },
      { ms: 300, face: 'happy', gazeX: 1, lean: 3, rightHand: 'raised' },
      { ms: 240, gazeX: 1, lean: 3, rightHand: 'waving' },
      { ms: 240, holdMs: 250, gazeX: 1, lean: 3, rightHand: 'raised' },
      { ms: 450, holdMs: 2200, face: 'pleased' },
      { ms: 500, holdMs: 1600, face: 'expectant', gazeY: -1, stretch: 1.06 },
      { ms: 500, holdMs: 2000, face: 'neutral' },
      { ...LEFT_BEAT, face: 'content' },
      RIGHT_BEAT,
      LEFT_BEAT,
      RIGHT_BEAT,
      { ms: 300, holdMs: 600, face: 'winking' },
      { ms: 500, holdMs: 4200, face: 'neutral' },
    ],
  },
  tunnel: {
    start: [
      { ms: 900, holdMs: 900, face: 'amazed', gazeY: -0.9, question: 0.8 },
    ],
    loop: [
      { ms: 1300, holdMs: 700, gazeY: -0.8, gazeX: -0.7, lean: -2 },
      { ms: 1600, holdMs: 700, gazeY: -0.8, gazeX: 0.7, lean: 2 },
      { ms: 700, holdMs: 5000, face: 'curious', gazeWander: 0.7 },
    ],
  },
  expectant: {
    pose: { gazeWander: 0.8, hands: 'chest' },
    start: [{ ms: 350, face: 'expectant', stretch: 1.03, spread: -0.2 }],
    loop: [
      {
        ms: 600,
        holdMs: 1400,
        face: 'expectant',
        gazeX: 0.6,
        lean: 2,
        stretch: 1.03,
      },
      { ms: 600, holdMs: 1800, face: 'pleased', gazeX: -0.5, lean: -1.5 },
      { ms: 600, holdMs: 1600, face: 'neutral', stretch: 1.02, spread: -0.2 },
    ],
  },
  worriedOnRoad: {
    start: [{ ms: 350, face: 'worried', sweat: 0.8, gazeWander: 0.6 }],
  },
} as const satisfies Record<string, Clip>;

/** Small and silent, so that none draws the driver's eye. */
export const CRUISE_FIDGETS = {
  glanceAtDriver: {
    start: [
      { ms: 320, holdMs: 450, face: 'neutral', gazeX: -0.8, lean: -1.5 },
      { ms: 260, holdMs: 600, face: 'pleased', gazeX: -0.7, lean: -1.5 },
    ],
  },
  watchScenery: {
    start: [
      { ms: 300, holdMs: 200, face: 'expectant', gazeX: 0.2, gazeY: -0.3 },
      { ms: 1300, holdMs: 250, gazeX: 1, lean: 2.5 },
    ],
  },
  checkMirror: {
    start: [
      { ms: 280, holdMs: 650, face: 'focused', gazeX: 0.7, gazeY: -0.9 },
      { ms: 300, holdMs: 250, face: 'content', gazeY: 0.3 },
    ],
  },
  tapWheel: {
    start: [
      { ms: 260, face: 'pleased', rightHand: [254, 312] },
      { ms: 200 },
      { ms: 220, rightHand: [254, 312] },
      { ms: 200, holdMs: 300 },
    ],
  },
  nodAlong: {
    start: [
      { ms: 380, face: 'content', gazeY: 0.4, lean: 1.5 },
      { ms: 380, gazeY: -0.1 },
      { ms: 380, gazeY: 0.4, lean: -1.5 },
      { ms: 380, gazeY: -0.1 },
    ],
  },
  shiftInSeat: {
    start: [
      {
        ms: 450,
        holdMs: 200,
        face: 'proud',
        browWeight: 0,
        stretch: 1.04,
        lift: 3,
      },
      { ms: 450, holdMs: 400, face: 'serene', stretch: 0.98 },
    ],
  },
  checkDashboard: {
    start: [
      { ms: 320, holdMs: 800, face: 'reading', gazeY: 1, gazeX: -0.3 },
      { ms: 320, holdMs: 300, face: 'pleased' },
    ],
  },
} as const satisfies Record<string, Clip>;

export const ROAD_TRANSITIONS = {
  dizzy: {
    pose: { orbit: 1 },
    start: [
      { ms: 350, face: 'dizzy', lean: 5, sway: 0.5 },
      { ms: 550, lean: -5, sway: -0.5, stretch: 0.97 },
      { ms: 550, lean: 4, sway: 0.5 },
      { ms: 550, lean: -3, sway: -0.4, stretch: 0.97 },
    ],
    end: [
      { ms: 130, face: 'bracing', gazeX: 0.8 },
      { ms: 130, gazeX: -0.8 },
      { ms: 130, gazeX: 0.6 },
      { ms: 260, holdMs: 200, face: 'neutral' },
    ],
  },
  arriving: {
    start: [
      { ms: 350, holdMs: 250, face: 'content', gazeY: 0.6, stretch: 0.94 },
      {
        ms: 260,
        holdMs: 800,
        face: 'beaming',
        hands: 'raised',
        stretch: 1.05,
        sparkles: 1,
      },
      { ms: 400, holdMs: 700, face: 'pleased' },
    ],
  },
} as const satisfies Record<string, Clip>;
