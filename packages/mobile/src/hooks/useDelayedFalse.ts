// Keeps a flag true for a while after it turns false, for an exit animation.

import { useEffect, useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';

export function useDelayedFalse(value: boolean, delayMs: number): boolean {
  const { clock } = useRuntime().device;
  const [delayedValue, setDelayedValue] = useState(value);
  if (value && !delayedValue) setDelayedValue(true);
  useEffect(() => {
    if (value || !delayedValue) return undefined;
    return clock.setTimeout(() => setDelayedValue(false), delayMs);
  }, [clock, delayMs, delayedValue, value]);
  return delayedValue;
}
