// The browser's clock, which the workbench and the scenes can skip ahead.

import type { Clock } from '@nodkin/mobile/src/device/clock';
import { minBy } from 'es-toolkit/array/minBy';

interface Timer {
  callback: () => void;
  dueMs: number;
  /** Null for a timeout. */
  intervalMs: number | null;
  nativeTimerId?: ReturnType<typeof setTimeout>;
}

export interface BrowserClock extends Clock {
  /** Fires every timer that falls due, in order, each at its own time. */
  skipAhead(durationMs: number): void;
}

export function createBrowserClock(): BrowserClock {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  /** The current time during a skip, when real time does not count. */
  let frozenTimeMs: number | null = null;

  const getMonotonicMs = () => frozenTimeMs ?? performance.now() + offsetMs;

  function scheduleTimer(timer: Timer): void {
    if (frozenTimeMs !== null) return;
    clearTimeout(timer.nativeTimerId);
    const delayMs = Math.max(0, Math.round(timer.dueMs - getMonotonicMs()));
    timer.nativeTimerId = setTimeout(() => fireTimer(timer), delayMs);
  }

  function removeTimer(timer: Timer): void {
    clearTimeout(timer.nativeTimerId);
    timers.delete(timer);
  }

  function fireTimer(timer: Timer): void {
    if (timer.intervalMs === null) {
      removeTimer(timer);
    } else {
      // Like a native interval, a late one drops the ticks that it missed.
      const lateMs = Math.max(0, getMonotonicMs() - timer.dueMs);
      const missedTickCount = Math.floor(lateMs / timer.intervalMs);
      timer.dueMs += (missedTickCount + 1) * timer.intervalMs;
      scheduleTimer(timer);
    }
    timer.callback();
  }

  function addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs: number | null
  ) {
    const timer = { callback, dueMs: getMonotonicMs() + delayMs, intervalMs };
    timers.add(timer);
    scheduleTimer(timer);
    return () => removeTimer(timer);
  }

  function findNextTimer(endMs: number): Timer | undefined {
    const dueTimers = [...timers].filter(timer => timer.dueMs <= endMs);
    return minBy(dueTimers, timer => timer.dueMs);
  }

  function skipAhead(durationMs: number): void {
    frozenTimeMs = getMonotonicMs();
    const endMs = frozenTimeMs + durationMs;
    try {
      let timer = findNextTimer(endMs);
      while (timer !== undefined) {
        frozenTimeMs = Math.max(frozenTimeMs, timer.dueMs);
        fireTimer(timer);
        timer = findNextTimer(endMs);
      }
    } finally {
      frozenTimeMs = null;
      offsetMs = endMs - performance.now();
      timers.forEach(scheduleTimer);
    }
  }

  return {
    getMonotonicMs,
    getEpochMs: () =>
      Date.now() + Math.round(getMonotonicMs() - performance.now()),
    setTimeout: (callback, delayMs) =>
      addTimer(callback, Math.ceil(delayMs), null),
    setInterval: (callback, intervalMs) =>
      addTimer(callback, intervalMs, intervalMs),
    skipAhead,
  };
}
