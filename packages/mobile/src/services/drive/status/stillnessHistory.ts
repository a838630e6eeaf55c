// How long the phone has been still, or has sensed driving. Without samples it
// reports neither.

import { SECOND_MS } from '../../../config/units';
import { createConditionTimer } from '../conditionTimer';
import { MAX_SAMPLE_STEP_MS } from '../motion/motionPipeline';
import type { SensedMotion } from '../motion/sensedMotion';

/** Longer than a finger vibrates the phone while it holds "Stopped?". */
const DRIVING_START_MS = 5 * SECOND_MS;
const DRIVING_END_MS = 2 * SECOND_MS;

export function createStillnessHistory(startMs: number) {
  const stillTimer = createConditionTimer();
  const changeTimer = createConditionTimer();
  // A cached fix can arrive before the first sample, and must not lock a desk.
  let isStill = true;
  let lastSampleMs = startMs;
  let isDrivingSensed = true;

  const hasSamples = (nowMs: number) =>
    nowMs - lastSampleMs <= MAX_SAMPLE_STEP_MS;

  function addMotion(sensed: SensedMotion): void {
    const { timeMs, resemblesDriving } = sensed;
    if (!hasSamples(timeMs)) stillTimer.reset();
    lastSampleMs = timeMs;
    isStill = sensed.isStill;
    stillTimer.update(isStill, timeMs);

    changeTimer.update(resemblesDriving !== isDrivingSensed, timeMs);
    const delayMs = isDrivingSensed ? DRIVING_END_MS : DRIVING_START_MS;
    if (sensed.isPullingAway || changeTimer.hasHeldFor(delayMs, timeMs)) {
      isDrivingSensed = resemblesDriving;
      changeTimer.reset();
    }
  }

  return {
    addMotion,
    isStill: (nowMs: number) => hasSamples(nowMs) && isStill,
    hasBeenStillFor: (durationMs: number, nowMs: number) =>
      hasSamples(nowMs) && stillTimer.hasHeldFor(durationMs, nowMs),
    isDrivingSensed: (nowMs: number) => hasSamples(nowMs) && isDrivingSensed,
    isRestSensed: (nowMs: number) => hasSamples(nowMs) && !isDrivingSensed,
  };
}
