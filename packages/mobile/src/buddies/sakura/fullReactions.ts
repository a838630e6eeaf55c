// Sakura flinches quickly, holds on, and peeks back slowly.

import type { ReactionClips } from '../types';
import { LOWERED_EARS, PARTED_EARS } from './art';

const EARS_HELD_DOWN = { ...LOWERED_EARS, hands: [66, 244] } as const;

export const fullReactions: ReactionClips = {
  turn: {
    holdOn: {
      pose: { swooshLeft: 1, stretch: 0.94, sway: 0.6 },
      start: [{ ms: 90, holdMs: 450, face: 'bracing', lean: 5 }],
      loop: [
        { ms: 160, lean: 4 },
        { ms: 160, lean: 5.5 },
      ],
      end: [
        { ms: 420, holdMs: 380, face: 'peeking', stretch: 0.96 },
        { ms: 480, holdMs: 250, face: 'pleased' },
      ],
    },
    holdAnEar: {
      pose: { swooshLeft: 1, sway: 0.5, rightHand: [300, 182], particles: 1 },
      start: [{ ms: 130, holdMs: 500, face: 'worried', lean: 5 }],
      end: [
        {
          ms: 380,
          holdMs: 350,
          face: 'curious',
          gazeX: 0.8,
          gazeY: -0.8,
          rightHand: [312, 192],
        },
        { ms: 450, holdMs: 350, face: 'content' },
      ],
    },
    bravePeek: {
      pose: { swooshLeft: 1, sway: 0.7, lean: 5 },
      start: [
        { ms: 90, holdMs: 280, face: 'jolted', stretch: 0.93 },
        { ms: 380, holdMs: 200, face: 'peeking', stretch: 0.97 },
      ],
      end: [{ ms: 450, holdMs: 650, face: 'giggling', leftHand: 'mouth' }],
    },
  },
  brake: {
    hideBehindEars: {
      pose: { shock: 1, zoom: 1.04 },
      start: [
        { ms: 80, holdMs: 240, face: 'startled', spread: -0.4 },
        {
          ms: 170,
          holdMs: 300,
          face: 'bracing',
          special: 1,
          stretch: 0.95,
          sweat: 1,
        },
      ],
      end: [
        { ms: 520, holdMs: 450, face: 'pleading', ...PARTED_EARS },
        { ms: 480, holdMs: 300, face: 'relieved', spread: 0.3 },
      ],
    },
    freeze: {
      pose: { shock: 1, zoom: 1.04, sweat: 1, spread: -0.6 },
      start: [{ ms: 80, holdMs: 450, face: 'startled' }],
      loop: [
        { ms: 110, x: 1.5, mouthOpen: 0, mouthWave: 1, mouthWidth: 1.25 },
        { ms: 110, x: -1.5, mouthOpen: 0, mouthWave: 1, mouthWidth: 1.25 },
      ],
      end: [
        {
          ms: 520,
          holdMs: 500,
          face: 'relieved',
          stretch: 0.92,
          spread: 0.8,
          puff: 1,
          leftHand: 'chest',
        },
        { ms: 450, face: 'neutral' },
      ],
    },
    pullEarsDown: {
      pose: { shock: 1, zoom: 1.04, sweat: 1 },
      start: [
        { ms: 80, holdMs: 220, face: 'startled', spread: -0.5 },
        {
          ...EARS_HELD_DOWN,
          ms: 150,
          holdMs: 300,
          face: 'bracing',
          spread: 0.5,
          stretch: 0.96,
        },
      ],
      end: [
        { ...EARS_HELD_DOWN, ms: 480, holdMs: 400, face: 'peeking' },
        { ms: 480, holdMs: 300, face: 'shy' },
      ],
    },
  },
  accel: {
    earsStream: {
      pose: { rush: 1, zoom: 0.92, spread: 0.9 },
      start: [{ ms: 110, holdMs: 520, face: 'worried', stretch: 0.96 }],
      end: [
        { ms: 500, holdMs: 250, face: 'relieved', spread: 0.4 },
        { ms: 450, face: 'neutral' },
      ],
    },
    petalsFly: {
      pose: { rush: 1, zoom: 0.92, spread: 0.8, particles: 1 },
      start: [
        { ms: 100, holdMs: 250, face: 'bracing' },
        { ms: 380, holdMs: 200, face: 'amazed' },
      ],
      end: [{ ms: 480, holdMs: 550, face: 'giggling', particles: 0.6 }],
    },
    tinyCourage: {
      pose: { rush: 1, zoom: 0.91, spread: 1 },
      start: [{ ms: 110, holdMs: 520, face: 'tense', stretch: 0.93 }],
      end: [
        { ms: 400, holdMs: 350, face: 'proud', stretch: 1.03 },
        { ms: 400, holdMs: 300, face: 'shy' },
      ],
    },
  },
  bump: {
    hiccup: {
      start: [
        {
          ms: 50,
          holdMs: 200,
          face: 'jolted',
          lift: 22,
          stretch: 1.07,
          sparkles: 1,
          dust: 1,
        },
        { ms: 140, stretch: 0.94, sparkles: 1, dust: 1 },
        { ms: 200, holdMs: 380, face: 'surprised', hands: 'mouth' },
        { ms: 420, holdMs: 200, face: 'shy' },
      ],
    },
    earFlop: {
      start: [
        {
          ms: 50,
          holdMs: 200,
          face: 'surprised',
          lift: 24,
          stretch: 1.05,
          sparkles: 1,
          dust: 1,
        },
        {
          ms: 140,
          holdMs: 260,
          face: 'bracing',
          stretch: 0.91,
          spread: 1,
          sparkles: 1,
        },
        { ms: 380, holdMs: 150, face: 'peeking', spread: 0.4, sway: 0.9 },
        { ms: 380, face: 'neutral' },
      ],
    },
    petalShower: {
      start: [
        {
          ms: 50,
          holdMs: 200,
          face: 'jolted',
          lift: 22,
          stretch: 1.06,
          sparkles: 1,
          dust: 1,
        },
        { ms: 150, stretch: 0.93, particles: 1, dust: 1 },
        { ms: 320, holdMs: 380, face: 'amazed', gazeX: 0.6, particles: 1 },
        { ms: 380, holdMs: 200, face: 'content' },
      ],
    },
  },
};
