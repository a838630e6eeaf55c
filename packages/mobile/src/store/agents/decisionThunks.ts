// The one place where a decision is sent, and so where the lock is enforced.

import type { Decision } from '@nodkin/shared';

import { selectIsLocked } from '../drive/driveSlice';
import { selectServicePlan } from '../modes/modeSelectors';
import type { AppThunk, RootState } from '../types';
import { markRequestDismissed } from './agentsSlice';

/** Just after a return to the app, the car may be moving with no fix yet. */
export const selectIsAwaitingFix = (state: RootState): boolean =>
  selectServicePlan(state).drive.mode === 'auto' && state.drive.awaitingFix;

/** Returns whether the decision was sent. */
export function sendDecision(
  requestKey: string,
  decision: Decision
): AppThunk<boolean> {
  return (_dispatch, getState, { services }) => {
    if (selectIsLocked(getState())) return false;
    if (decision === 'allow' && selectIsAwaitingFix(getState())) return false;
    return services.agents.sendDecision(requestKey, decision);
  };
}

/** Removes a request from the banner. Deny is the default if the user leaves. */
export function dismissRequest(requestKey: string): AppThunk {
  return (dispatch, getState) => {
    if (selectIsLocked(getState())) return;
    dispatch(sendDecision(requestKey, 'deny'));
    dispatch(markRequestDismissed(requestKey));
  };
}
