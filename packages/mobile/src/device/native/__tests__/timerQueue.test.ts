import fc from 'fast-check';

import { createQueuedClock } from '../timerQueue';

jest.useFakeTimers();

function createClock() {
  jest.clearAllTimers();
  const startMs = Date.now();
  return createQueuedClock({
    getMonotonicMs: () => Date.now() - startMs,
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  });
}

it('fires each timeout once at its deadline, unless it was cancelled', () => {
  const timerArbitrary = fc.record({
    gapMs: fc.nat(1500),
    delayMs: fc.nat(5000),
    isCancelled: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(timerArbitrary), timers => {
      const clock = createClock();
      const results = timers.map(({ gapMs, delayMs, isCancelled }) => {
        jest.advanceTimersByTime(gapMs);
        const actual = [];
        const cancel = clock.setTimeout(
          () => actual.push(clock.getMonotonicMs()),
          delayMs
        );
        if (isCancelled) cancel();
        return {
          actual,
          expected: isCancelled ? [] : [clock.getMonotonicMs() + delayMs],
        };
      });
      jest.advanceTimersByTime(10_000);
      results.forEach(({ actual, expected }) =>
        expect(actual).toEqual(expected)
      );
    }),
    { seed: 1 }
  );
});

it('repeats an interval until its own callback cancels it', () => {
  const clock = createClock();
  const timesMs = [];
  const cancel = clock.setInterval(() => {
    if (timesMs.push(clock.getMonotonicMs()) === 3) cancel();
  }, 1500);
  jest.advanceTimersByTime(10_000);
  expect(timesMs).toEqual([1500, 3000, 4500]);
});

it('runs a timeout that a callback has set', () => {
  const clock = createClock();
  const callback = jest.fn();
  clock.setTimeout(() => clock.setTimeout(callback, 10), 10);
  jest.advanceTimersByTime(20);
  expect(callback).toHaveBeenCalledTimes(1);
});

it('skips a due timeout that an earlier callback has cancelled', () => {
  const clock = createClock();
  const callback = jest.fn();
  clock.setTimeout(() => cancel(), 10);
  const cancel = clock.setTimeout(callback, 10);
  jest.advanceTimersByTime(10);
  expect(callback).not.toHaveBeenCalled();
});

it('keeps running after a callback throws', () => {
  const clock = createClock();
  const callback = jest.fn();
  clock.setTimeout(() => {
    throw new Error('Callback failed');
  }, 10);
  clock.setTimeout(callback, 20);
  expect(() => jest.advanceTimersByTime(20)).toThrow('Callback failed');
  expect(callback).toHaveBeenCalledTimes(1);
});

it('holds no native timer once the queue is empty', () => {
  createClock().setInterval(jest.fn(), 60_000)();
  jest.advanceTimersByTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});
