// A throttle on the device's clock. Library throttles use the global timers,
// which stop in the background on Android.

import type { Clock } from '../device/clock';
import { createRestartableTimer } from './restartableTimer';

export function createThrottle(
  clock: Clock,
  intervalMs: number,
  callback: () => void
) {
  let lastCallMs = -Infinity;
  const timer = createRestartableTimer(clock);

  function invokeCallback() {
    timer.cancel();
    lastCallMs = clock.getMonotonicMs();
    callback();
  }

  return {
    /** Calls at once, or when `gapMs` has passed since the last call. */
    scheduleCall(gapMs = intervalMs) {
      if (timer.isPending()) return;
      const delayMs = lastCallMs + gapMs - clock.getMonotonicMs();
      if (delayMs <= 0) invokeCallback();
      else timer.start(delayMs, invokeCallback);
    },
    flushCall() {
      if (timer.isPending()) invokeCallback();
    },
    cancelCall: timer.cancel,
  };
}
