// Loads, pairs and removes hosts, and chooses the sessions that Home follows.

import type { PairingFailure } from '../../services/agents/pairing';
import type { BridgeEndpoint } from '../../services/agents/types';
import { showError } from '../notices/noticesSlice';
import { requestPermission } from '../system/permissionThunks';
import type { AppThunk } from '../types';
import { selectUnfollowedSessionIds } from './agentSelectors';
import {
  finishLoadingHosts,
  restoreSessions,
  setUnfollowedSessionIds,
} from './agentsSlice';

function loadLastSessionStates(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, services }) => {
    const storedSessions = await services.history.storage.loadLiveSessions();
    const nowMs = device.clock.getMonotonicMs();
    const epochOffsetMs = device.clock.getEpochMs() - nowMs;
    const sessions = storedSessions.map(
      ({ id, hostId, project, agentKind, state, lastEventAt }) => ({
        id,
        hostId,
        project,
        agentKind,
        state,
        tokPerSec: null,
        lastEventMs: Math.min(nowMs, lastEventAt - epochOffsetMs),
      })
    );
    dispatch(restoreSessions({ sessions, nowMs }));
  };
}

export function loadHosts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { agents } }) => {
    try {
      const sessionIds = await agents.hostStorage.loadUnfollowedSessionIds();
      dispatch(setUnfollowedSessionIds(sessionIds));
      await agents.loadHosts();
    } catch {
      dispatch(showError('Your paired computers could not be loaded.'));
    }
    dispatch(finishLoadingHosts());
    if (getState().agents.hosts.length > 0) {
      await dispatch(loadLastSessionStates());
    }
  };
}

/** Resolves to null on success. */
export function pairHost(
  endpoint: BridgeEndpoint,
  code: string
): AppThunk<Promise<PairingFailure | null>> {
  return async (dispatch, getState, { services }) => {
    // On iOS, the connection attempt that raises this prompt can fail.
    const networkAccess = await dispatch(requestPermission('localNetwork'));
    if (networkAccess === 'denied') return 'permission_denied';
    if (getState().system.permissions.notifications === 'undetermined') {
      await dispatch(requestPermission('notifications'));
    }
    return services.agents.pairHost(endpoint, code);
  };
}

export function removeHost(hostId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.agents.removeHost(hostId);
    } catch {
      dispatch(showError('That computer could not be removed. Try again.'));
    }
  };
}

export function setSessionFollowed(
  sessionId: string,
  isFollowed: boolean
): AppThunk {
  return (dispatch, getState, { services }) => {
    const otherIds = selectUnfollowedSessionIds(getState()).filter(
      id => id !== sessionId
    );
    dispatch(
      setUnfollowedSessionIds(isFollowed ? otherIds : [...otherIds, sessionId])
    );
    services.agents.hostStorage
      .saveUnfollowedSessionIds(selectUnfollowedSessionIds(getState()))
      .catch(() => dispatch(showError('Your choice could not be saved.')));
  };
}
