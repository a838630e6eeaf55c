// Runs the animator on the UI thread, and draws only frames that differ visibly.

import { useCallback, useEffect, useMemo } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import {
  advanceAnimator,
  createAnimator,
  hasVisibleChange,
  markDrawn,
  type Animator,
} from '../../../animation/animator';
import type { AnimatorInput, Physique } from '../../../animation/types';
import { updateFaceValues } from './faceValues';
import { updateMotionNodes } from './rigNodes';
import type { Rig } from './useRig';

/** The animator's inputs that change without a render. */
export type RigControls = {
  [Name in Exclude<keyof AnimatorInput, 'isMotionReduced'>]: SharedValue<
    AnimatorInput[Name]
  >;
};

interface Options {
  physique: Physique;
  seed: number;
  controls: RigControls;
  isActive: boolean;
  isMotionReduced: boolean;
}

/** Limits a 120 Hz display to 60 frames a second. */
const MIN_FRAME_INTERVAL_MS = 10;
/** Half a frame, so that a deadline is met by the nearest frame. */
const DEADLINE_TOLERANCE_MS = 8;

export function useRigAnimation({ nodes, face }: Rig, options: Options): void {
  const { physique, seed, controls, isActive, isMotionReduced } = options;
  const motionNodes = useMemo(
    () => Object.values(nodes).flatMap(node => node.motionNodes),
    [nodes]
  );
  // Created and mutated on the UI thread only.
  const uiState = useSharedValue<{
    animator: Animator;
    drawnAtMs: number;
    cycleIntervalMs: number;
  } | null>(null);

  const handleFrame = useCallback(
    ({ timestamp, timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const state = uiState.get() ?? {
        animator: createAnimator(physique, controls.sequence.get(), seed),
        drawnAtMs: -Infinity,
        cycleIntervalMs: 0,
      };
      if (uiState.get() === null) uiState.set(state);
      const { animator } = state;
      const input = {
        sequence: controls.sequence.get(),
        forces: controls.forces.get(),
        mouthEnvelope: controls.mouthEnvelope.get(),
        pointer: controls.pointer.get(),
        isMotionReduced,
      };
      advanceAnimator(animator, input, timeSincePreviousFrame ?? 0);

      const sinceDrawnMs = timestamp - state.drawnAtMs;
      const isFirstFrame = timeSincePreviousFrame === null;
      const isCycleDue =
        sinceDrawnMs > state.cycleIntervalMs - DEADLINE_TOLERANCE_MS;
      const isDue =
        sinceDrawnMs >= MIN_FRAME_INTERVAL_MS &&
        (isCycleDue || hasVisibleChange(animator));
      if (!isFirstFrame && !isDue) return;
      markDrawn(animator);
      state.drawnAtMs = timestamp;
      state.cycleIntervalMs = updateMotionNodes(motionNodes, animator.signals);
      updateFaceValues(face, animator.signals);
    },
    [uiState, physique, seed, controls, isMotionReduced, motionNodes, face]
  );

  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
