// A throttle on the device's clock. Library throttles use the global timers,
// which stop in the background on Android.

import type { Clock } from '../../device/clock';
import type { Unsubscribe } from '../../device/subscription';

export function createThrottle(
  clock: Clock,
  intervalMs: number,
  callback: () => void
) {
  let lastCallMs = -Infinity;
  let cancelTimer: Unsubscribe | null = null;

  function cancelCall() {
    cancelTimer?.();
    cancelTimer = null;
  }

  function invokeCallback() {
    cancelCall();
    lastCallMs = clock.getMonotonicMs();
    callback();
  }

  return {
    /** Calls at once, or at the end of the interval that is running. */
    scheduleCall() {
      const delayMs = lastCallMs + intervalMs - clock.getMonotonicMs();
      if (delayMs <= 0) invokeCallback();
      else cancelTimer ??= clock.setTimeout(invokeCallback, delayMs);
    },
    flushCall() {
      if (cancelTimer !== null) invokeCallback();
    },
    cancelCall,
  };
}
