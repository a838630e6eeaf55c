// Bounds the wait for a promise, on the app's clock.

import type { Clock } from '../device/clock';

export function awaitWithTimeout<Value>(
  promise: Promise<Value>,
  clock: Clock,
  timeoutMs: number
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(
      () => reject(new Error(`Promise did not settle within ${timeoutMs} ms`)),
      timeoutMs
    );
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
