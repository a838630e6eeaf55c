// The rules that turn an agent's last activity into a session event.

import { win32 } from 'node:path';

import {
  type AgentState,
  isTurnRunning,
  type SessionEvent,
} from '@nodkin/shared';

import { UNMARKED_TURN_END_MS } from '../../config';
import { truncateName } from '../../helpers/text';

export interface Activity {
  state: AgentState;
  atMs: number;
  /** The activity is a reply that may be the unmarked end of its turn. */
  mayEndTurn: boolean;
}

export interface SessionSnapshot {
  id: string;
  project: string;
  agentKind: string;
  startedAt: number;
  activity: Activity;
  /** Later than the activity after a slash command that starts no turn. */
  lastItemMs: number;
  tokPerSec: number;
}

export function getProjectName(workingDirectory = ''): string {
  // The win32 variant accepts both kinds of separator.
  const name = win32.basename(workingDirectory) || workingDirectory;
  return truncateName(name || 'Unknown project');
}

export function getCurrentState(activity: Activity, nowMs: number): AgentState {
  const hasTurnTimedOut =
    activity.mayEndTurn && nowMs - activity.atMs >= UNMARKED_TURN_END_MS;
  return hasTurnTimedOut ? 'done' : activity.state;
}

export function createSessionEvent(
  session: SessionSnapshot,
  nowMs: number,
  state = getCurrentState(session.activity, nowMs)
): SessionEvent {
  const { id, project, agentKind, startedAt, activity } = session;
  return {
    type: 'session',
    id,
    project,
    agentKind,
    state,
    tokPerSec: isTurnRunning(state) ? session.tokPerSec : 0,
    startedAt,
    updatedAt: Math.max(activity.atMs, session.lastItemMs),
    ageMs: Math.max(0, nowMs - activity.atMs),
  };
}

export function isSameSessionEvent(
  previous: SessionEvent | undefined,
  next: SessionEvent
): boolean {
  return (
    previous?.state === next.state &&
    previous.updatedAt === next.updatedAt &&
    previous.tokPerSec === next.tokPerSec &&
    previous.project === next.project
  );
}
