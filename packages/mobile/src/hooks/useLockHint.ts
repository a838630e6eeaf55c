// When the "Stopped?" hint and its explanation are on screen.

import { useEffect, useState } from 'react';

import { LOCK_HINT_TIMEOUT_MS } from '../config/movementLock';
import { useRuntime } from '../context/RuntimeContext';
import { useAppSelector } from './useStore';

export function useLockHint() {
  const { clock } = useRuntime().device;
  const hasNoFix = useAppSelector(state => state.drive.fix === 'none');
  // A new object for each touch, so that each one restarts the timeout.
  const [request, setRequest] = useState<{ hasExplanation: boolean } | null>(
    null
  );

  useEffect(() => {
    if (request === null) return undefined;
    return clock.setTimeout(() => setRequest(null), LOCK_HINT_TIMEOUT_MS);
  }, [clock, request]);

  const isExplanationVisible = request?.hasExplanation ?? false;
  return {
    isHintVisible: request !== null || hasNoFix,
    isExplanationVisible,
    showHint: () => setRequest({ hasExplanation: isExplanationVisible }),
    showExplanation: () => setRequest({ hasExplanation: true }),
  };
}
