// Neon between reactions: it scans, trims its fins and rides above rough roads.

import type { ClipSet } from '../clipTypes';
import type { StateClips } from '../sharedClips';

export const roadClips = {
  rough: {
    pose: { lift: 12, spread: 0.6 },
    start: [{ ms: 500, face: 'focused' }],
    loop: [
      { ms: 700, holdMs: 1500, face: 'focused', gazeY: 0.5 },
      { ms: 700, holdMs: 1500, face: 'tense' },
    ],
  },
  stopped: {
    pose: { gazeWander: 0.4 },
    start: [{ ms: 600, holdMs: 1200, face: 'neutral', lift: -4 }],
    loop: [
      { ms: 500, holdMs: 400, face: 'watchful', gazeX: -1, x: -8, sway: -0.7 },
      { ms: 2200, holdMs: 300, gazeX: 1, x: 8, sway: 0.7 },
      { ms: 260, holdMs: 1200, face: 'curious', gazeX: 0.8, lean: 8, x: 6 },
      { ms: 500, holdMs: 2000, face: 'neutral' },
      {
        ms: 900,
        holdMs: 1400,
        face: 'expectant',
        gazeY: -1,
        lift: 16,
        spread: -0.3,
      },
      { ms: 700, holdMs: 1800, face: 'watchful' },
      {
        ms: 900,
        holdMs: 2200,
        face: 'proud',
        browWeight: 0,
        hands: 'out',
        lift: 8,
        spread: 0.5,
      },
      {
        ms: 250,
        holdMs: 800,
        face: 'watchful',
        wink: 1,
        eyeArc: -0.8,
        gazeY: -0.7,
        hands: 'out',
        lift: 8,
      },
      { ms: 600, holdMs: 3600, face: 'neutral' },
    ],
  },
  tunnel: {
    start: [
      { ms: 900, holdMs: 900, face: 'curious', gazeY: -0.9, question: 0.8 },
    ],
    loop: [
      { ms: 1200, holdMs: 600, face: 'thinking', gazeX: -0.7, sway: -1 },
      { ms: 1600, holdMs: 600, gazeX: 0.7, sway: 1 },
      { ms: 700, holdMs: 6000, face: 'watchful', gazeWander: 0.7 },
    ],
  },
  arriving: {
    start: [
      {
        ms: 500,
        holdMs: 150,
        face: 'focused',
        gazeY: 0.9,
        lift: 16,
        hands: 'out',
        spread: 0.7,
      },
      { ms: 700, holdMs: 150, gazeY: 0.9, lift: -9, hands: 'out', spread: 0.7 },
      { ms: 300, holdMs: 900, face: 'winking', spread: -0.2, sparkles: 1 },
    ],
  },
} satisfies Partial<StateClips>;

export const cruiseFidgets: ClipSet = {
  scanLanes: {
    start: [
      { ms: 350, holdMs: 150, face: 'focused', lidTilt: 0, gazeX: -0.9 },
      { ms: 1300, holdMs: 150, lidTilt: 0, gazeX: 0.9 },
      { ms: 350, holdMs: 300, face: 'pleased' },
    ],
  },
  trimFins: {
    start: [
      {
        ms: 350,
        holdMs: 350,
        face: 'neutral',
        gazeX: -0.8,
        gazeY: -0.6,
        sway: -0.7,
      },
      { ms: 400, holdMs: 350, gazeX: 0.8, gazeY: -0.6, sway: 0.7 },
      { ms: 350, holdMs: 250, face: 'serene' },
    ],
  },
  steerOneHanded: {
    start: [
      {
        ms: 700,
        holdMs: 2200,
        face: 'cool',
        rightHand: 'rest',
        lean: 3,
        steer: 6,
      },
    ],
  },
  refocusEyes: {
    start: [
      { ms: 300, holdMs: 350, face: 'neutral', wink: 0.6, mouthWidth: 0.5 },
      { ms: 300, holdMs: 350, wink: -0.6, mouthWidth: 0.5 },
      { ms: 300, holdMs: 400, face: 'pleased', spread: -0.25 },
    ],
  },
};
