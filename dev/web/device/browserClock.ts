// The browser's clock.

import type { Clock } from '@nodkin/mobile/src/device/clock';

export function createBrowserClock(): Clock {
  return {
    getMonotonicMs: () => performance.now(),
    getEpochMs: () => Date.now(),
    setTimeout(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
    setInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs);
      return () => clearInterval(timerId);
    },
  };
}
