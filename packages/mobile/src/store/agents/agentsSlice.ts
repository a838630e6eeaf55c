// The paired hosts, their live sessions and the pending requests.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DONE_BUBBLE_LIFETIME_MS,
  MAX_LIVE_OUTCOME_AGE_MS,
  MAX_UNFOLLOWED_SESSION_COUNT,
} from '../../config/agents';
import { SESSION_INACTIVITY_TIMEOUT_MS } from '../../config/history';
import { MINUTE_MS } from '../../config/units';
import type {
  Host,
  PendingRequest,
  SessionActivity,
} from '../../services/agents/types';

export interface LiveSession extends SessionActivity {
  /** Whole minutes since the last event. */
  ageMin: number;
  /** No current connection has reported it, so its state is the last known. */
  isStale: boolean;
}

interface AgentsState {
  hosts: Host[];
  areHostsLoaded: boolean;
  hasWifi: boolean;
  /** In order of first appearance, so that a bubble keeps its position. */
  sessions: LiveSession[];
  unfollowedSessionIds: string[];
  latestOutcome: { state: 'done' | 'error' } | null;
  requests: PendingRequest[];
  dismissedRequestKeys: string[];
  /** The conversation on screen, which pins its own requests. */
  openSessionId: string | null;
}

type SessionsAction = PayloadAction<{
  sessions: SessionActivity[];
  nowMs: number;
}>;

const initialState: AgentsState = {
  hosts: [],
  areHostsLoaded: false,
  hasWifi: true,
  sessions: [],
  unfollowedSessionIds: [],
  latestOutcome: null,
  requests: [],
  dismissedRequestKeys: [],
  openSessionId: null,
};

function isLive({ state, lastEventMs }: SessionActivity, nowMs: number) {
  const lifetimeMs =
    state === 'done' ? DONE_BUBBLE_LIFETIME_MS : SESSION_INACTIVITY_TIMEOUT_MS;
  return nowMs - lastEventMs < lifetimeMs;
}

function getAgeMin({ lastEventMs }: SessionActivity, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - lastEventMs) / MINUTE_MS));
}

function getLiveOutcome(
  { state, lastEventMs }: SessionActivity,
  previous: LiveSession | undefined,
  nowMs: number
): AgentsState['latestOutcome'] {
  if (state !== 'done' && state !== 'error') return null;
  const isRecent = nowMs - lastEventMs <= MAX_LIVE_OUTCOME_AGE_MS;
  return isRecent && state !== previous?.state ? { state } : null;
}

export const agentsSlice = createSlice({
  name: 'agents',
  initialState,
  reducers: {
    setHosts(state, { payload: hosts }: PayloadAction<Host[]>) {
      const getStatus = (list: Host[], hostId: string) =>
        list.find(host => host.id === hostId)?.status;
      state.sessions = state.sessions.filter(
        session => getStatus(hosts, session.hostId) !== undefined
      );
      for (const session of state.sessions) {
        const status = getStatus(hosts, session.hostId);
        const hasChanged = status !== getStatus(state.hosts, session.hostId);
        // A new connection reports again each session that still exists.
        if (hasChanged && status !== 'connecting') session.isStale = true;
      }
      state.hosts = hosts;
    },

    finishLoadingHosts(state) {
      state.areHostsLoaded = true;
    },

    setHasWifi(state, action: PayloadAction<boolean>) {
      state.hasWifi = action.payload;
    },

    updateSessions(state, { payload: { sessions, nowMs } }: SessionsAction) {
      const sessionsById = new Map(
        state.sessions.map(session => [session.id, session])
      );
      for (const session of sessions) {
        const previous = sessionsById.get(session.id);
        const outcome = getLiveOutcome(session, previous, nowMs);
        if (outcome && !state.unfollowedSessionIds.includes(session.id)) {
          state.latestOutcome = outcome;
        }
        if (isLive(session, nowMs)) {
          const ageMin = getAgeMin(session, nowMs);
          sessionsById.set(session.id, { ...session, ageMin, isStale: false });
        } else {
          sessionsById.delete(session.id);
        }
      }
      state.sessions = [...sessionsById.values()];
    },

    /** Adds the stored last state of sessions that no bridge has reported. */
    restoreSessions(state, { payload: { sessions, nowMs } }: SessionsAction) {
      for (const session of sessions) {
        const isReported = state.sessions.some(({ id }) => id === session.id);
        const isPaired = state.hosts.some(({ id }) => id === session.hostId);
        if (isReported || !isPaired) continue;
        const ageMin = getAgeMin(session, nowMs);
        state.sessions.push({ ...session, ageMin, isStale: true });
      }
    },

    ageSessions(state, { payload: nowMs }: PayloadAction<number>) {
      const remaining = state.sessions.filter(
        session =>
          isLive(session, nowMs) ||
          state.requests.some(request => request.sessionId === session.id)
      );
      if (remaining.length < state.sessions.length) state.sessions = remaining;
      for (const session of remaining) {
        session.ageMin = getAgeMin(session, nowMs);
      }
    },

    removeSession(state, { payload: sessionId }: PayloadAction<string>) {
      state.sessions = state.sessions.filter(({ id }) => id !== sessionId);
    },

    clearSessions(state) {
      state.sessions = [];
    },

    setUnfollowedSessionIds(state, action: PayloadAction<string[]>) {
      state.unfollowedSessionIds = action.payload.slice(
        -MAX_UNFOLLOWED_SESSION_COUNT
      );
    },

    setRequests(state, { payload: requests }: PayloadAction<PendingRequest[]>) {
      state.requests = requests;
      state.dismissedRequestKeys = state.dismissedRequestKeys.filter(key =>
        requests.some(request => request.key === key)
      );
    },

    markRequestDismissed(state, action: PayloadAction<string>) {
      state.dismissedRequestKeys.push(action.payload);
    },

    openConversation(state, action: PayloadAction<string>) {
      state.openSessionId = action.payload;
    },

    closeConversation(state, action: PayloadAction<string>) {
      if (state.openSessionId === action.payload) state.openSessionId = null;
    },
  },
});

export const {
  setHosts,
  finishLoadingHosts,
  setHasWifi,
  updateSessions,
  restoreSessions,
  ageSessions,
  removeSession,
  clearSessions,
  setUnfollowedSessionIds,
  setRequests,
  markRequestDismissed,
  openConversation,
  closeConversation,
} = agentsSlice.actions;
