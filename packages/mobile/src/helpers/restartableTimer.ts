// A timeout that replaces its pending callback when it is started again.

import type { Clock } from '../device/clock';
import type { Unsubscribe } from '../device/subscription';

export function createRestartableTimer(clock: Clock) {
  let cancelTimeout: Unsubscribe | null = null;

  function cancel(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  return {
    cancel,
    start(delayMs: number, callback: () => void): void {
      cancel();
      cancelTimeout = clock.setTimeout(() => {
        cancelTimeout = null;
        callback();
      }, delayMs);
    },
    isPending: () => cancelTimeout !== null,
  };
}
