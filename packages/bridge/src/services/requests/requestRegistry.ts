// The open permission requests, and the hook processes that wait on them.

import { randomUUID } from 'node:crypto';

import type {
  Decision,
  RequestEvent,
  ResolvedEvent,
  TimeoutEvent,
} from '@nodkin/shared';
import { createNanoEvents } from 'nanoevents';

import { MAX_OPEN_REQUESTS, REQUEST_LIFETIME_MS } from '../../config';

export type RequestChange = RequestEvent | ResolvedEvent | TimeoutEvent;

export interface PermissionRequest {
  sessionId: string;
  /** Set for a sub-agent's request. */
  agentId: string | undefined;
  /** The call that is being asked about, if a PreToolUse hook announced it. */
  toolUseId: string | undefined;
  /** Identifies the call where toolUseId cannot. */
  inputSummary: string;
  tool: string;
  summary: string;
  createdAt: number;
}

/** A hook process that waits for the phone. */
export interface Hold {
  /** Null if the hook may wait for as long as the agent lets it. */
  durationMs: number | null;
  /** A null decision leaves the question to the computer. */
  release: (decision: Decision | null) => void;
}

interface Entry {
  id: string;
  request: PermissionRequest;
  hold: Hold | null;
  openedAtMs: number;
  timers: NodeJS.Timeout[];
}

function describeEntry({ id, request, hold, openedAtMs }: Entry): RequestEvent {
  const { sessionId, tool, summary, createdAt } = request;
  const expiresInMs = hold?.durationMs
    ? Math.max(0, openedAtMs + hold.durationMs - Date.now())
    : null;
  return {
    type: 'request',
    id,
    sessionId,
    tool,
    summary,
    actionable: hold !== null,
    createdAt,
    expiresInMs,
  };
}

export type RequestRegistry = ReturnType<typeof createRequestRegistry>;

export function createRequestRegistry() {
  const emitter = createNanoEvents<{
    change(event: RequestChange, sessionId: string): void;
  }>();
  const entries = new Map<string, Entry>();

  function closeRequest(
    event: ResolvedEvent | TimeoutEvent,
    decision: Decision | null = null
  ) {
    const entry = entries.get(event.requestId);
    if (entry === undefined) return;
    entries.delete(entry.id);
    entry.timers.forEach(clearTimeout);
    entry.hold?.release(decision);
    emitter.emit('change', event, entry.request.sessionId);
  }

  function expireRequest(requestId: string) {
    closeRequest({ type: 'timeout', requestId });
  }

  function releaseHold(entry: Entry) {
    if (entry.hold === null) return;
    entry.hold.release(null);
    entry.hold = null;
    emitter.emit('change', describeEntry(entry), entry.request.sessionId);
  }

  return {
    expireRequest,
    onChange: (listener: (event: RequestChange, sessionId: string) => void) =>
      emitter.on('change', listener),
    listOpenRequests: () => [...entries.values()].map(describeEntry),
    hasOpenRequest: (sessionId: string) =>
      [...entries.values()].some(
        entry => entry.request.sessionId === sessionId
      ),

    /** Returns the request's id. Without a hold it is not actionable. */
    openRequest(request: PermissionRequest, hold: Hold | null): string {
      const [oldestId] = entries.keys();
      if (oldestId && entries.size >= MAX_OPEN_REQUESTS) {
        expireRequest(oldestId);
      }
      const id = randomUUID();
      const timers = [setTimeout(expireRequest, REQUEST_LIFETIME_MS, id)];
      const entry = { id, request, hold, openedAtMs: Date.now(), timers };
      if (hold?.durationMs) {
        timers.push(setTimeout(releaseHold, hold.durationMs, entry));
      }
      entries.set(id, entry);
      emitter.emit('change', describeEntry(entry), request.sessionId);
      return id;
    },

    /** Ignored unless the request is open and its hook is still waiting. */
    decideRequest(requestId: string, decision: Decision) {
      if (!entries.get(requestId)?.hold) return;
      const outcome = decision === 'allow' ? 'allowed' : 'denied';
      closeRequest({ type: 'resolved', requestId, outcome }, decision);
    },

    /** Closes the session's requests that were answered on the computer. */
    withdrawRequests(
      sessionId: string,
      isAnswered: (request: PermissionRequest) => boolean
    ) {
      for (const { id: requestId, request } of entries.values()) {
        if (request.sessionId !== sessionId || !isAnswered(request)) continue;
        const outcome = 'answered_on_computer';
        closeRequest({ type: 'resolved', requestId, outcome });
      }
    },

    /** Returns every question to the computer. The requests stay listed. */
    releaseAllHolds: () => entries.forEach(releaseHold),
    expireAllRequests: () => [...entries.keys()].forEach(expireRequest),
  };
}
