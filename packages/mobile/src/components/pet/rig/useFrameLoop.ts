// A frame loop on the UI thread that, unlike useFrameCallback, can skip frames.

import { useEffect } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

/**
 * `handleFrame` is a worklet. Its `elapsedMs` is null on the loop's first frame,
 * and it returns the time to wait before the next frame is requested.
 */
export function useFrameLoop(
  handleFrame: (elapsedMs: number | null) => number,
  isActive: boolean
): void {
  useEffect(() => {
    if (!isActive) return undefined;
    const isRunning = makeMutable(true);
    scheduleOnUI(() => {
      'worklet';
      let previousTimestamp: number | null = null;
      const runFrame = (timestamp: number) => {
        if (!isRunning.get()) return;
        const delayMs = handleFrame(
          previousTimestamp === null ? null : timestamp - previousTimestamp
        );
        previousTimestamp = timestamp;
        if (delayMs > 0)
          setTimeout(() => requestAnimationFrame(runFrame), delayMs);
        else requestAnimationFrame(runFrame);
      };
      requestAnimationFrame(runFrame);
    });
    return () => isRunning.set(false);
  }, [handleFrame, isActive]);
}
