// Routes the bridges' events: all of them to SQLite, and sessions and requests
// to the store as well. Items never enter the store.

import {
  type BridgeEvent,
  isTurnRunning,
  type SessionEvent,
} from '@nodkin/shared';
import type { Emitter } from 'nanoevents';

import { SESSION_UPDATE_INTERVAL_MS } from '../../config/agents';
import type { Clock } from '../../device/clock';
import { createThrottle } from '../../helpers/throttle';
import type { SessionStorage } from '../history/sessionStorage';
import type { ConversationItem, StoredRequest } from '../history/types';
import { createRequestTracker } from './requestTracker';
import type { AgentEvents, PendingRequest, SessionActivity } from './types';

function getTokenRate({ state, tokPerSec }: SessionEvent): number | null {
  const hasRate = tokPerSec > 0 && isTurnRunning(state);
  return hasRate ? tokPerSec : null;
}

export type EventRouter = ReturnType<typeof createEventRouter>;

export function createEventRouter(
  clock: Clock,
  storage: SessionStorage,
  emitter: Emitter<AgentEvents>
) {
  const tracker = createRequestTracker(clock);
  const bufferedSessions = new Map<string, SessionActivity>();
  const sessionThrottle = createThrottle(
    clock,
    SESSION_UPDATE_INTERVAL_MS,
    () => {
      const sessions = [...bufferedSessions.values()];
      bufferedSessions.clear();
      emitter.emit('sessions', sessions);
    }
  );

  function bufferSession(hostId: string, event: SessionEvent) {
    const { id, project, agentKind, state, ageMs } = event;
    bufferedSessions.set(id, {
      id,
      hostId,
      project,
      agentKind,
      state,
      tokPerSec: getTokenRate(event),
      lastEventMs: clock.getMonotonicMs() - ageMs,
    });
  }

  function emitRequests() {
    // Sessions go first, so that the banner can name the request's project.
    sessionThrottle.flushCall();
    emitter.emit('requests', tracker.listRequests());
  }

  return {
    /** Resolves to whether the events were stored. */
    routeEvents(hostId: string, events: BridgeEvent[]): Promise<boolean> {
      const sessions: SessionEvent[] = [];
      const items: ConversationItem[] = [];
      const requests: StoredRequest[] = [];
      let cursor: string | undefined;
      for (const event of events) {
        if (event.type === 'item') items.push(event);
        else if (event.type === 'cursor') cursor = event.cursor;
        else if (event.type === 'session') sessions.push(event);
        else requests.push(...tracker.applyEvent(hostId, event));
      }
      // Queued first, so that a listener's query runs after this batch.
      const saveResult = storage.saveBatch({
        hostId,
        cursor,
        sessions,
        items,
        requests,
      });
      sessions.forEach(session => bufferSession(hostId, session));
      if (sessions.length > 0) sessionThrottle.scheduleCall();
      if (requests.length > 0) emitRequests();
      return saveResult;
    },

    getRequest: tracker.getRequest,

    markRequestSent(request: PendingRequest) {
      tracker.markSent(request);
      emitRequests();
    },

    expireRequests(hostId: string, scope: 'all' | 'sent') {
      const hasSentDecision = tracker
        .listRequests()
        .some(request => request.hostId === hostId && request.isSent);
      if (hasSentDecision) emitter.emit('unconfirmedDecision', hostId);
      const requests = tracker.expireRequests(
        request =>
          request.hostId === hostId && (scope === 'all' || request.isSent)
      );
      if (requests.length === 0) return;
      emitRequests();
      void storage.saveBatch({ hostId, requests });
    },

    flushSessions: () => sessionThrottle.flushCall(),
  };
}
