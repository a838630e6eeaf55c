// The only module that sends a decision, so it enforces the movement lock.

import type { Decision } from '@nodkin/shared';

import { selectIsLocked } from '../drive/driveSlice';
import { selectIsAwaitingFix } from '../modes/modeSelectors';
import type { AppThunk } from '../types';
import { markRequestDismissed } from './agentsSlice';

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
