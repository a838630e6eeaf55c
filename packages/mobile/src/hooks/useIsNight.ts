// Whether it is night by the phone's clock.

import { useCallback, useSyncExternalStore } from 'react';

import { NIGHT_CHECK_INTERVAL_MS } from '../config/display';
import { useRuntime } from '../context/RuntimeContext';
import { isNightTime } from '../services/display/stageBrightness';

/** Polls while `isActive`, because the time and the time zone can both jump. */
export function useIsNight(isActive: boolean): boolean {
  const { clock } = useRuntime().device;
  const subscribe = useCallback(
    (onChange: () => void) =>
      isActive
        ? clock.setInterval(onChange, NIGHT_CHECK_INTERVAL_MS)
        : () => {},
    [clock, isActive]
  );
  return useSyncExternalStore(subscribe, () => isNightTime(clock.getEpochMs()));
}
