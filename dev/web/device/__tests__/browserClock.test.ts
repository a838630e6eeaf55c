import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createBrowserClock } from '../browserClock';

let clock;
let firings;

function recordFiring(name) {
  return () => firings.push([name, clock.getMonotonicMs()]);
}

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  clock = createBrowserClock();
  firings = [];
});
afterEach(() => vi.useRealTimers());

it('fires skipped timers in order, each at its own time', () => {
  clock.setTimeout(recordFiring('timeout'), 1500);
  clock.setInterval(recordFiring('interval'), 1000);
  clock.skipAhead(2500);
  expect(firings).toEqual([
    ['interval', 1000],
    ['timeout', 1500],
    ['interval', 2000],
  ]);
});

it('fires a timer that is set during the skip', () => {
  clock.setTimeout(() => clock.setTimeout(recordFiring('nested'), 200), 100);
  clock.skipAhead(1000);
  expect(firings).toEqual([['nested', 300]]);
});

it('does not fire a timer that is cancelled during the skip', () => {
  const cancelTimer = clock.setTimeout(recordFiring('cancelled'), 200);
  clock.setTimeout(cancelTimer, 100);
  clock.skipAhead(1000);
  vi.advanceTimersByTime(1000);
  expect(firings).toEqual([]);
});

it('fires each timer once across a skip and real time', () => {
  clock.setTimeout(recordFiring('during'), 500);
  clock.setTimeout(recordFiring('after'), 1500);
  clock.skipAhead(1000);
  vi.advanceTimersByTime(5000);
  expect(firings).toEqual([
    ['during', 500],
    ['after', 1500],
  ]);
});

it('moves the date with a skip', () => {
  clock.skipAhead(60_000);
  vi.advanceTimersByTime(1000);
  expect(clock.getEpochMs()).toBe(61_000);
});

it('stops an interval that cancels itself', () => {
  const cancelTimer = clock.setInterval(() => {
    recordFiring('interval')();
    cancelTimer();
  }, 100);
  vi.advanceTimersByTime(1000);
  expect(firings).toEqual([['interval', 100]]);
});
