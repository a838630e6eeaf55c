// A Clock that moves only when a test advances it.

import { createClock } from '@sinonjs/fake-timers';

export function createManualClock(startEpochMs = Date.UTC(2027, 0, 8, 12)) {
  const timers = createClock(0, Infinity);
  let epochOffsetMs = startEpochMs;
  return {
    getMonotonicMs: () => timers.now,
    getEpochMs: () => timers.now + epochOffsetMs,
    setTimeout(callback, delayMs) {
      const timerId = timers.setTimeout(callback, delayMs);
      return () => timers.clearTimeout(timerId);
    },
    setInterval(callback, intervalMs) {
      const timerId = timers.setInterval(callback, intervalMs);
      return () => timers.clearInterval(timerId);
    },
    advanceTime: durationMs => timers.tick(durationMs),
    /** Also settles promises between timers. */
    advanceTimeAsync: durationMs => timers.tickAsync(durationMs),
    /** Changes the date alone, as a user or the network does. */
    shiftEpoch(offsetMs) {
      epochOffsetMs += offsetMs;
    },
    countTimers: () => timers.countTimers(),
  };
}
