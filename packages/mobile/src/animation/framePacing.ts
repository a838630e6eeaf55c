// Decides which frames are worth drawing.

import { lerp } from '../helpers/math';
import { advanceAnimator, type Animator } from './animator';
import type { AnimatorInput } from './types';

export const FRAME_MS = 1000 / 60;
/** The smallest movement worth a frame, in stage units. */
const VISIBLE_TRAVEL = { driving: 0.25, awake: 0.45, asleep: 0.7 };
/** The longest that a sleeping buddy takes to notice a new input. */
const MAX_LOOK_AHEAD_MS = 250;

/** Whether the pose has moved visibly since the last call to markDrawn. */
export function hasVisibleChange({ channelList, signals }: Animator): boolean {
  'worklet';
  const { driving, awake, asleep } = VISIBLE_TRAVEL;
  const threshold =
    signals.wheel > 0.5 ? driving : lerp(awake, asleep, signals.sleepDepth);
  return channelList.some(
    ({ name, drawnValue, travel }) =>
      Math.abs(signals[name] - drawnValue) * travel > threshold
  );
}

export function markDrawn({ channelList, signals }: Animator): void {
  'worklet';
  for (const channel of channelList) channel.drawnValue = signals[channel.name];
}

/**
 * Advances a sleeping buddy to its next visible change, and returns how far
 * ahead that is. An awake buddy must answer its input at once, so it gets 0.
 */
export function skipUnchangedFrames(
  animator: Animator,
  input: AnimatorInput
): number {
  'worklet';
  if (animator.channels.sleepDepth.keyedTo < 1) return 0;
  let skippedMs = 0;
  while (skippedMs < MAX_LOOK_AHEAD_MS && !hasVisibleChange(animator)) {
    advanceAnimator(animator, input, FRAME_MS);
    skippedMs += FRAME_MS;
  }
  return skippedMs;
}
