// What the pet, Home and the agent screens read from the agents slice.

import { isTurnRunning } from '@nodkin/shared';
import { createSelector } from 'reselect';

import type { PendingRequest } from '../../services/agents/types';
import { selectIsLockedOnDrive } from '../drive/driveSlice';
import { selectServicePlan } from '../modes/modeSelectors';
import type { RootState } from '../types';
import type { LiveSession } from './agentsSlice';

const WORK_STATES_BY_URGENCY = [
  'waiting_approval',
  'testing',
  'typing',
  'reading',
  'thinking',
] as const;

export type AgentWorkState = (typeof WORK_STATES_BY_URGENCY)[number];

export const selectHosts = (state: RootState) => state.agents.hosts;
export const selectRequests = (state: RootState) => state.agents.requests;

export const selectUnfollowedSessionIds = (state: RootState) =>
  state.agents.unfollowedSessionIds;

export const selectHost = (state: RootState, hostId: string) =>
  selectHosts(state).find(host => host.id === hostId);

export const selectHasConnectedHost = (state: RootState): boolean =>
  selectHosts(state).some(host => host.status === 'connected');

/** False in the modes that keep every socket closed. */
export const selectIsLinkEnabled = (state: RootState): boolean =>
  selectServicePlan(state).bridge;

/** A connection outranks the Wi-Fi report, which a hotspot or a VPN misleads. */
export const selectNeedsWifi = (state: RootState): boolean =>
  !state.agents.hasWifi && !selectHasConnectedHost(state);

export const selectPendingRequestCount = (state: RootState): number =>
  selectRequests(state).length;

/** A pending request outranks the state that the bridge last reported. */
export const selectSessions = createSelector(
  [(state: RootState) => state.agents.sessions, selectRequests],
  (sessions, requests) =>
    sessions.map((session): LiveSession =>
      requests.some(request => request.sessionId === session.id)
        ? { ...session, state: 'waiting_approval' }
        : session
    )
);

export const selectSession = (state: RootState, sessionId: string) =>
  selectSessions(state).find(session => session.id === sessionId);

export const selectFollowedSessions = createSelector(
  [selectSessions, selectUnfollowedSessionIds],
  (sessions, unfollowedIds) =>
    sessions.filter(session => !unfollowedIds.includes(session.id))
);

/**
 * The session that Home keeps in view: the first that needs input, or else the
 * newest that is working or ended within the last minute.
 */
export const selectFeaturedSessionId = createSelector(
  [selectFollowedSessions],
  (sessions): string | undefined => {
    const candidates = sessions.filter(
      ({ isStale, state, ageMin }) =>
        !isStale && (isTurnRunning(state) || ageMin === 0)
    );
    const waiting = candidates.find(
      ({ state }) => state === 'waiting_approval'
    );
    return (waiting ?? candidates.at(-1))?.id;
  }
);

export const selectHasActiveSession = (state: RootState): boolean =>
  selectPendingRequestCount(state) > 0 ||
  selectFollowedSessions(state).some(
    session => !session.isStale && session.state !== 'done'
  );

/** Of the followed live sessions. Any pending request counts as waiting. */
export function selectUrgentWorkState(state: RootState): AgentWorkState | null {
  if (selectPendingRequestCount(state) > 0) return 'waiting_approval';
  const sessions = selectFollowedSessions(state);
  const urgentState = WORK_STATES_BY_URGENCY.find(workState =>
    sessions.some(session => !session.isStale && session.state === workState)
  );
  return urgentState ?? null;
}

/** A new object each time a followed session becomes done or fails, live only. */
export const selectLatestOutcome = (state: RootState) =>
  state.agents.latestOutcome;

/** The banner shows the first of these. */
export const selectBannerRequests = createSelector(
  [
    selectRequests,
    (state: RootState) => state.agents.dismissedRequestKeys,
    (state: RootState) => state.agents.openSessionId,
  ],
  (requests, dismissedKeys, openSessionId): PendingRequest[] =>
    requests.filter(
      ({ key, sessionId }) =>
        sessionId !== openSessionId && !dismissedKeys.includes(key)
    )
);

/** On the move it would cover the speed, so the pet's caption replaces it. */
export const selectIsBannerShown = (state: RootState): boolean =>
  selectBannerRequests(state).length > 0 && !selectIsLockedOnDrive(state);
