// Runs any number of deadlines on one short native timer at a time.

import { MAX_NATIVE_TIMER_DELAY_MS } from '../../config/native';
import type { Clock } from '../clock';
import type { Unsubscribe } from '../subscription';

export type TimeSource = Pick<Clock, 'getMonotonicMs' | 'setTimeout'>;

interface Timer {
  callback: () => void;
  deadlineMs: number;
  intervalMs: number | null;
}

export function createQueuedClock(source: TimeSource): Clock {
  const timers = new Set<Timer>();
  let wakeup: { timeMs: number; cancel: Unsubscribe } | null = null;

  function scheduleWakeup(deadlineMs: number, nowMs: number) {
    const timeMs = Math.min(deadlineMs, nowMs + MAX_NATIVE_TIMER_DELAY_MS);
    if (wakeup !== null && wakeup.timeMs <= timeMs) return;
    wakeup?.cancel();
    const delayMs = Math.max(0, Math.ceil(timeMs - nowMs));
    wakeup = { timeMs, cancel: source.setTimeout(handleWakeup, delayMs) };
  }

  function runDueTimers(nowMs: number) {
    const dueTimers = [...timers]
      .filter(timer => timer.deadlineMs <= nowMs)
      .sort((first, second) => first.deadlineMs - second.deadlineMs);
    for (const timer of dueTimers) {
      // An earlier callback may have cancelled this timer.
      if (!timers.has(timer)) continue;
      if (timer.intervalMs === null) timers.delete(timer);
      else timer.deadlineMs = nowMs + timer.intervalMs;
      timer.callback();
    }
  }

  function handleWakeup() {
    try {
      runDueTimers(source.getMonotonicMs());
    } finally {
      wakeup = null;
      const deadlinesMs = [...timers].map(timer => timer.deadlineMs);
      if (deadlinesMs.length > 0) {
        scheduleWakeup(Math.min(...deadlinesMs), source.getMonotonicMs());
      }
    }
  }

  function addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs: number | null
  ): Unsubscribe {
    const nowMs = source.getMonotonicMs();
    const timer = { callback, deadlineMs: nowMs + delayMs, intervalMs };
    timers.add(timer);
    scheduleWakeup(timer.deadlineMs, nowMs);
    return () => void timers.delete(timer);
  }

  return {
    getMonotonicMs: () => source.getMonotonicMs(),
    getEpochMs: () => Date.now(),
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) =>
      addTimer(callback, intervalMs, intervalMs),
  };
}
