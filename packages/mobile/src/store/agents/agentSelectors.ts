import type { RootState } from '../types';

// SCAFFOLD: the pet and Home depend on these names and types.

export type AgentWorkState =
  'waiting_approval' | 'testing' | 'typing' | 'reading' | 'thinking';

/** The most urgent state of the followed live sessions; any pending request counts as waiting. */
export const selectUrgentWorkState = (
  _state: RootState
): AgentWorkState | null => null;

/** A new object each time a followed session becomes done or fails, live only. */
export const selectLatestOutcome = (
  _state: RootState
): { state: 'done' | 'error' } | null => null;

export const selectHasActiveSession = (_state: RootState): boolean => false;
export const selectHasConnectedHost = (_state: RootState): boolean => false;
export const selectPendingRequestCount = (_state: RootState): number => 0;
