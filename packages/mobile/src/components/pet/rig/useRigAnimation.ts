// Runs the animator on the UI thread, and draws only frames that differ visibly.

import { useCallback, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import {
  advanceAnimator,
  createAnimator,
  type Animator,
} from '../../../animation/animator';
import {
  FRAME_MS,
  hasVisibleChange,
  markDrawn,
  skipUnchangedFrames,
} from '../../../animation/framePacing';
import type { AnimatorInput, Physique } from '../../../animation/types';
import { updateFaceValues } from './faceValues';
import { updateMotionNodes } from './rigNodes';
import { useFrameLoop } from './useFrameLoop';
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

/** Created and mutated on the UI thread only. */
interface LoopState {
  animator: Animator;
  /** On the animator's time. */
  drawnAtMs: number;
  cycleIntervalMs: number;
  /** How far the animator has run ahead of the display. */
  skippedMs: number;
}

/** Limits a 120 Hz display to 60 frames a second. */
const MIN_FRAME_INTERVAL_MS = 10;

export function useRigAnimation({ nodes, face }: Rig, options: Options): void {
  const { physique, seed, controls, isActive, isMotionReduced } = options;
  const motionNodes = useMemo(
    () => Object.values(nodes).flatMap(node => node.motionNodes),
    [nodes]
  );
  const loopState = useSharedValue<LoopState | null>(null);

  const handleFrame = useCallback(
    (elapsedMs: number | null) => {
      'worklet';
      const input = {
        sequence: controls.sequence.get(),
        forces: controls.forces.get(),
        mouthEnvelope: controls.mouthEnvelope.get(),
        pointer: controls.pointer.get(),
        isMotionReduced,
      };
      const state = loopState.get() ?? {
        animator: createAnimator(physique, input.sequence, seed),
        drawnAtMs: 0,
        cycleIntervalMs: 0,
        skippedMs: 0,
      };
      if (loopState.get() === null) loopState.set(state);
      const { animator } = state;
      advanceAnimator(animator, input, (elapsedMs ?? 0) - state.skippedMs);

      const { signals } = animator;
      const sinceDrawnMs = signals.timeMs - state.drawnAtMs;
      const isCycleDue = sinceDrawnMs > state.cycleIntervalMs - FRAME_MS / 2;
      const isDue =
        sinceDrawnMs >= MIN_FRAME_INTERVAL_MS &&
        (isCycleDue || hasVisibleChange(animator));
      if (isDue || elapsedMs === null) {
        markDrawn(animator);
        state.drawnAtMs = signals.timeMs;
        state.cycleIntervalMs = updateMotionNodes(motionNodes, signals);
        updateFaceValues(face, signals);
      }
      state.skippedMs = skipUnchangedFrames(animator, input);
      return state.skippedMs - FRAME_MS;
    },
    [loopState, physique, seed, controls, isMotionReduced, motionNodes, face]
  );

  useFrameLoop(handleFrame, isActive);
}
