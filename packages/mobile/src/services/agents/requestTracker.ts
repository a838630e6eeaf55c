// The open permission requests of all hosts, oldest first.

import type { RequestEvent, ResolvedEvent, TimeoutEvent } from '@nodkin/shared';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Clock } from '../../device/clock';
import type { StoredRequest } from '../history/types';
import type { PendingRequest } from './types';

type RequestState = StoredRequest['state'];

const STATE_BY_OUTCOME = {
  allowed: 'allowed',
  denied: 'denied',
  // The bridge cannot see which answer was given at the terminal.
  answered_on_computer: 'expired',
} as const satisfies Record<ResolvedEvent['outcome'], RequestState>;

const getRequestKey = (hostId: string, requestId: string) =>
  JSON.stringify([hostId, requestId]);

/** Each method that changes a request's state returns the records to store. */
export function createRequestTracker(clock: Clock) {
  const requests = new Map<string, PendingRequest>();

  function createRecord(
    { id, sessionId, tool, summary, createdAt }: PendingRequest,
    state: RequestState
  ): StoredRequest {
    const decidedAt = state === 'pending' ? null : clock.getEpochMs();
    return { id, sessionId, tool, summary, createdAt, state, decidedAt };
  }

  function openRequest(hostId: string, event: RequestEvent): StoredRequest {
    const { id, sessionId, tool, summary, actionable, createdAt } = event;
    const key = getRequestKey(hostId, id);
    const request: PendingRequest = {
      key,
      id,
      hostId,
      sessionId,
      tool,
      summary,
      actionable,
      createdAt,
      deadlineMs:
        event.expiresInMs === null
          ? null
          : clock.getMonotonicMs() + event.expiresInMs,
      // A decision that crossed a hand-back to the computer was not applied.
      isSent: actionable && requests.get(key)?.isSent === true,
    };
    requests.set(key, request);
    return createRecord(request, 'pending');
  }

  function closeRequest(request: PendingRequest, state: RequestState) {
    requests.delete(request.key);
    return createRecord(request, state);
  }

  return {
    getRequest: (key: string) => requests.get(key),
    // A reconnection adds a host's requests again, so insertion order is not age.
    listRequests: () => sortBy([...requests.values()], ['createdAt']),

    applyEvent(
      hostId: string,
      event: RequestEvent | ResolvedEvent | TimeoutEvent
    ): StoredRequest[] {
      if (event.type === 'request') return [openRequest(hostId, event)];
      const request = requests.get(getRequestKey(hostId, event.requestId));
      if (request === undefined) return [];
      const state =
        event.type === 'timeout' ? 'expired' : STATE_BY_OUTCOME[event.outcome];
      return [closeRequest(request, state)];
    },

    markSent(request: PendingRequest) {
      requests.set(request.key, { ...request, isSent: true });
    },

    expireRequests: (isExpired: (request: PendingRequest) => boolean) =>
      [...requests.values()]
        .filter(isExpired)
        .map(request => closeRequest(request, 'expired')),
  };
}
