// The motion that never stops: breath, blinks and darts of the gaze.

import { getSine, lerp, smoothstep } from '../helpers/math';
import type { Point } from './stage';
import type { ChannelStates, Physique } from './types';

const BLINK_CLOSE_MS = 90;
const BLINK_REOPEN_MS = 130;
const BLINK_DURATION_MS = 300;
const DOUBLE_BLINK_PROBABILITY = 0.2;
/** The vertical part of a dart starts late, which curves its path. */
const DART_VERTICAL_DELAY_MS = 60;

/** As factors of the waking breath. */
const SLEEP_BREATH = { rate: 0.6, depth: 1.15 };

export interface AmbientState {
  randomState: number;
  /** Runs slower than real time during sleep. */
  breathTimeMs: number;
  blinkStartMs: number;
  /** 0 is open and 1 is shut. */
  blink: number;
  dartStartMs: number;
  nextDartMs: number;
  dartX: number;
  dartY: number;
  nextDartY: number;
}

/** A linear congruential generator, since a worklet cannot call a library. */
function drawRandom(state: AmbientState, min: number, max: number): number {
  'worklet';
  state.randomState =
    (Math.imul(state.randomState, 1664525) + 1013904223) >>> 0;
  return lerp(min, max, state.randomState / 2 ** 32);
}

export function createAmbientState(seed: number): AmbientState {
  'worklet';
  const state = {
    randomState: seed,
    breathTimeMs: 0,
    blinkStartMs: 0,
    blink: 0,
    dartStartMs: 0,
    nextDartMs: 1000,
    dartX: 0,
    dartY: 0,
    nextDartY: 0,
  };
  state.blinkStartMs = drawRandom(state, 3000, 8000);
  return state;
}

function updateBlink(state: AmbientState, timeMs: number): void {
  'worklet';
  const blinkTimeMs = timeMs - state.blinkStartMs;
  state.blink =
    smoothstep(0, BLINK_CLOSE_MS, blinkTimeMs) -
    smoothstep(BLINK_REOPEN_MS, BLINK_DURATION_MS, blinkTimeMs);
  if (blinkTimeMs < BLINK_DURATION_MS) return;
  const isDouble = drawRandom(state, 0, 1) < DOUBLE_BLINK_PROBABILITY;
  state.blinkStartMs = timeMs + (isDouble ? 40 : drawRandom(state, 3000, 8000));
}

function updateDart(state: AmbientState, timeMs: number): void {
  'worklet';
  if (timeMs >= state.nextDartMs) {
    state.dartStartMs = timeMs;
    state.nextDartMs = timeMs + drawRandom(state, 1000, 2500);
    state.dartX = drawRandom(state, -0.3, 0.3);
    state.nextDartY = drawRandom(state, -0.22, 0.18);
  }
  if (timeMs >= state.dartStartMs + DART_VERTICAL_DELAY_MS) {
    state.dartY = state.nextDartY;
  }
}

export function applyAmbientMotion(
  state: AmbientState,
  channels: ChannelStates,
  { breath }: Physique,
  pointer: Point | null,
  timeMs: number,
  deltaMs: number
): void {
  'worklet';
  updateBlink(state, timeMs);
  updateDart(state, timeMs);

  const sleepDepth = channels.sleepDepth.value;
  state.breathTimeMs += deltaMs * lerp(1, SLEEP_BREATH.rate, sleepDepth);
  const inhale =
    getSine(state.breathTimeMs, breath.periodMs) *
    lerp(1, SLEEP_BREATH.depth, sleepDepth);
  const squash = state.blink * channels.eyeOpen.value;
  channels.stretch.offset += breath.stretch * (inhale - 1.5 * squash);
  channels.lift.offset += breath.lift * inhale;

  if (pointer === null) {
    channels.gazeX.offset += state.dartX * channels.gazeWander.value;
    channels.gazeY.offset += state.dartY * channels.gazeWander.value;
  } else {
    const attention = 1 - channels.sleepDepth.value;
    channels.gazeX.offset += pointer[0] * attention;
    channels.gazeY.offset += pointer[1] * attention;
    channels.lean.offset += 4 * pointer[0] * attention;
  }
}
