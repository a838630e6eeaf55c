// Follows a value that has no change event, such as the simulated car's speed.

import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function startPolling(onPoll: () => void) {
  const timerId = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timerId);
}

export function usePolledValue<Value extends string | number | boolean | null>(
  getValue: () => Value
): Value {
  return useSyncExternalStore(startPolling, getValue);
}
