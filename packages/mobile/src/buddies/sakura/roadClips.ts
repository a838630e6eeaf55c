// Sakura between reactions: it steals glances, and its ears do the talking.

import type { ClipSet } from '../clipTypes';
import type { StateClips } from '../sharedClips';
import { LOWERED_EARS } from './art';

export const roadClips = {
  rough: {
    pose: { ...LOWERED_EARS, stretch: 0.95 },
    start: [{ ms: 350, face: 'worried' }],
    loop: [
      { ms: 400, holdMs: 2200, face: 'worried', gazeWander: 0.6 },
      { ms: 300, holdMs: 1400, face: 'peeking' },
    ],
  },
  stopped: {
    pose: { gazeWander: 0.5 },
    start: [{ ms: 600, holdMs: 1200, face: 'neutral' }],
    loop: [
      {
        ms: 900,
        holdMs: 1200,
        face: 'neutral',
        gazeX: -1,
        lean: -5,
        sway: -0.5,
      },
      { ms: 1100, holdMs: 900, face: 'curious', gazeX: 1, lean: 6, sway: 0.5 },
      { ms: 110, holdMs: 300, face: 'alert', gazeX: 1, spread: -0.3 },
      {
        ms: 220,
        holdMs: 1200,
        face: 'shy',
        stretch: 0.91,
        lean: -4,
        spread: 0.8,
      },
      { ms: 800, face: 'pleased', gazeX: 0.8, blush: 1, rightHand: 'waving' },
      { ms: 260, gazeX: 0.8, blush: 1, rightHand: 'out' },
      { ms: 260, holdMs: 250, gazeX: 0.8, blush: 1, rightHand: 'waving' },
      { ms: 700, holdMs: 2400, face: 'neutral' },
      { ms: 700, holdMs: 1600, face: 'expectant', gazeY: -0.9, stretch: 1.04 },
      { ms: 800, face: 'content', lean: 3, sway: 0.4, notes: 0.8 },
      { ms: 900, lean: -3, sway: -0.4, notes: 0.8 },
      { ms: 900, lean: 2, sway: 0.3, notes: 0.8 },
      { ms: 600, holdMs: 3600, face: 'neutral' },
    ],
  },
  tunnel: {
    pose: { stretch: 0.96, spread: 0.7 },
    start: [
      {
        ms: 900,
        holdMs: 900,
        face: 'alert',
        gazeY: -0.9,
        spread: -0.2,
        question: 0.8,
      },
    ],
    loop: [
      { ms: 1300, holdMs: 900, face: 'pleading', gazeY: -0.6, gazeX: -0.7 },
      { ms: 1600, holdMs: 900, gazeY: -0.6, gazeX: 0.7 },
      { ms: 900, holdMs: 6000, face: 'curious', gazeWander: 0.7, spread: 0.3 },
    ],
  },
  arriving: {
    start: [
      {
        ms: 450,
        holdMs: 600,
        face: 'relieved',
        hands: 'chest',
        stretch: 0.95,
        spread: 0.5,
        puff: 1,
      },
      {
        ...LOWERED_EARS,
        ms: 350,
        holdMs: 400,
        face: 'content',
        gazeY: 1,
        stretch: 0.9,
      },
      { ms: 400, holdMs: 700, face: 'beaming', hands: 'cheek', particles: 1 },
    ],
  },
} satisfies Partial<StateClips>;

export const cruiseFidgets: ClipSet = {
  stealGlance: {
    start: [
      { ms: 700, holdMs: 600, face: 'neutral', gazeX: -0.9, lean: -2 },
      { ms: 180, holdMs: 800, face: 'shy', gazeX: 0.6, spread: 0.3 },
      { ms: 600, face: 'pleased' },
    ],
  },
  twitchEar: {
    start: [
      { ms: 160, face: 'watchful', sway: 0.35, spread: 0.15 },
      { ms: 220, holdMs: 200 },
      {
        ms: 160,
        holdMs: 500,
        face: 'curious',
        gazeX: 0.5,
        gazeY: -0.7,
        sway: 0.5,
        spread: 0.2,
      },
      { ms: 500, holdMs: 200, face: 'pleased' },
    ],
  },
  sniffAir: {
    pose: { gazeX: 0.4, mouthWidth: 0.7 },
    start: [
      { ms: 450, face: 'proud', browWeight: 0, stretch: 1.03 },
      { ms: 170, browWeight: 0, gazeY: -0.2, stretch: 1.02 },
      { ms: 170, holdMs: 250, browWeight: 0, gazeY: -0.9, stretch: 1.04 },
      { ms: 600, holdMs: 300, face: 'serene', mouthWidth: 1.1 },
    ],
  },
  patBlossom: {
    pose: { gazeX: 0.5, gazeY: -0.4 },
    start: [
      { ms: 600, face: 'neutral', rightHand: [308, 190] },
      { ms: 220, rightHand: [300, 180] },
      { ms: 220, holdMs: 150, face: 'content', rightHand: [308, 190] },
      { ms: 600, face: 'pleased', gazeX: 0, gazeY: 0 },
    ],
  },
};
