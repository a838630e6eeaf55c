// How long the phone has been still, or has felt driving. Without samples it
// reports neither.

import { SECOND_MS } from '../../../config/units';
import { createConditionTimer } from '../conditionTimer';
import type { FeltMotion } from '../motion/feltMotion';
import { MAX_SAMPLE_STEP_MS } from '../motion/motionPipeline';

/** Longer than a finger shakes the phone while it holds "Stopped?". */
const DRIVING_START_MS = 5 * SECOND_MS;
const DRIVING_END_MS = 2 * SECOND_MS;

export function createStillnessHistory(startMs: number) {
  const stillTimer = createConditionTimer();
  const changeTimer = createConditionTimer();
  // A cached fix can arrive before the first sample, and must not lock a desk.
  let isStill = true;
  let lastSampleMs = startMs;
  let isDrivingFelt = true;

  const hasSamples = (nowMs: number) =>
    nowMs - lastSampleMs <= MAX_SAMPLE_STEP_MS;

  function addMotion(felt: FeltMotion): void {
    const { timeMs, resemblesDriving } = felt;
    if (!hasSamples(timeMs)) stillTimer.reset();
    lastSampleMs = timeMs;
    isStill = felt.isStill;
    stillTimer.update(isStill, timeMs);

    changeTimer.update(resemblesDriving !== isDrivingFelt, timeMs);
    const delayMs = isDrivingFelt ? DRIVING_END_MS : DRIVING_START_MS;
    if (felt.isPullingAway || changeTimer.hasHeldFor(delayMs, timeMs)) {
      isDrivingFelt = resemblesDriving;
      changeTimer.reset();
    }
  }

  return {
    addMotion,
    isStill: (nowMs: number) => hasSamples(nowMs) && isStill,
    hasBeenStillFor: (durationMs: number, nowMs: number) =>
      hasSamples(nowMs) && stillTimer.hasHeldFor(durationMs, nowMs),
    isDrivingFelt: (nowMs: number) => hasSamples(nowMs) && isDrivingFelt,
  };
}
