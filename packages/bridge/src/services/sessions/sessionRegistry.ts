// The current state of each session, merged from its transcript and its hooks.

import {
  type AgentState,
  isTurnRunning,
  type SessionEvent,
} from '@nodkin/shared';
import { createNanoEvents } from 'nanoevents';

import {
  ACTIVE_SESSION_WINDOW_MS,
  DONE_DELAY_MS,
  MAX_SESSIONS,
  UNMARKED_TURN_END_MS,
} from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import {
  createSessionEvent,
  getCurrentState,
  type SessionSnapshot,
} from './sessionState';

export type SessionIdentity = Pick<
  SessionSnapshot,
  'id' | 'project' | 'agentKind'
>;

interface SessionRecord {
  session: SessionSnapshot;
  /** When the current activity began, never later than the bridge's clock. */
  activityStartMs: number;
  lastHookMs: number;
  timer?: NodeJS.Timeout;
}

export type SessionRegistry = ReturnType<typeof createSessionRegistry>;

export function createSessionRegistry(
  hasOpenRequest: (sessionId: string) => boolean
) {
  const emitter = createNanoEvents<{ change(event: SessionEvent): void }>();
  const records = createBoundedMap<SessionRecord>(MAX_SESSIONS);

  /** The time until the record's state changes by itself, if positive. */
  function getTransitionDelayMs(record: SessionRecord): number {
    const { state, mayEndTurn, atMs } = record.session.activity;
    if (state === 'done') {
      return record.activityStartMs + DONE_DELAY_MS - Date.now();
    }
    if (!mayEndTurn) return 0;
    return UNMARKED_TURN_END_MS - Math.max(0, Date.now() - atMs);
  }

  function getReportedState(record: SessionRecord): AgentState {
    const { id, activity } = record.session;
    if (hasOpenRequest(id)) return 'waiting_approval';
    const isDoneUnconfirmed =
      activity.state === 'done' && getTransitionDelayMs(record) > 0;
    return isDoneUnconfirmed ? 'typing' : getCurrentState(activity, Date.now());
  }

  function describeRecord(record: SessionRecord): SessionEvent {
    const state = getReportedState(record);
    return createSessionEvent(record.session, Date.now(), state);
  }

  function isCurrentSession({ id, ageMs }: SessionEvent): boolean {
    return ageMs < ACTIVE_SESSION_WINDOW_MS || hasOpenRequest(id);
  }

  function publishSession(sessionId: string) {
    const record = records.peek(sessionId);
    if (record === undefined) return;
    clearTimeout(record.timer);
    const delayMs = getTransitionDelayMs(record);
    if (delayMs > 0) {
      record.timer = setTimeout(publishSession, delayMs, sessionId).unref();
    }
    const event = describeRecord(record);
    if (isCurrentSession(event)) emitter.emit('change', event);
  }

  function storeSession(session: SessionSnapshot, lastHookMs: number) {
    const previous = records.get(session.id);
    const activityStartMs =
      previous?.session.activity === session.activity
        ? previous.activityStartMs
        : Math.min(session.activity.atMs, Date.now());
    const record = { ...previous, session, activityStartMs, lastHookMs };
    records.set(session.id, record);
    publishSession(session.id);
  }

  return {
    publishSession,
    onChange: (listener: (event: SessionEvent) => void) =>
      emitter.on('change', listener),

    listCurrentSessions: () =>
      [...records.values()]
        .map(describeRecord)
        .filter(isCurrentSession)
        .sort((first, second) => first.startedAt - second.startedAt),

    /** Prefers the registry's own state, which may be newer than session. */
    describeSession(session: SessionSnapshot): SessionEvent {
      const record = records.peek(session.id);
      return record
        ? describeRecord(record)
        : createSessionEvent(session, Date.now());
    },

    hasRunningTurn(sessionId: string): boolean {
      const activity = records.peek(sessionId)?.session.activity;
      if (activity === undefined) return false;
      return isTurnRunning(getCurrentState(activity, Date.now()));
    },

    applyTranscript(session: SessionSnapshot) {
      const record = records.get(session.id);
      // Lines reach the disk late, and must not undo a hook that came after.
      const activity =
        record && session.activity.atMs < record.lastHookMs
          ? record.session.activity
          : session.activity;
      storeSession({ ...session, activity }, record?.lastHookMs ?? 0);
    },

    applyHook(identity: SessionIdentity, state: AgentState, atMs: number) {
      const previous = records.get(identity.id)?.session;
      if (previous && atMs < Math.min(previous.activity.atMs, Date.now())) {
        return;
      }
      const session = previous ?? {
        ...identity,
        startedAt: atMs,
        lastItemMs: 0,
        tokPerSec: 0,
      };
      const activity = { state, atMs, mayEndTurn: false };
      storeSession({ ...session, activity }, atMs);
    },
  };
}
