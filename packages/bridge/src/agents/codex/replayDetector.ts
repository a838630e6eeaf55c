// A fork or a sub-agent starts with its parent's lines under new timestamps.

import * as z from 'zod';

import type { CodexLine, SessionMeta } from './lineSchema';

const uuidV7Schema = z.uuidv7();

/** Version 7 UUIDs sort by creation time. */
function wasCreatedBefore(turnId: string, sessionId: string): boolean {
  const areSortable = [turnId, sessionId].every(
    id => uuidV7Schema.safeParse(id).success
  );
  return areSortable && turnId < sessionId;
}

/** Returns a predicate that must be called with every line, in order. */
export function createReplayDetector(session: SessionMeta) {
  let hasParent = session.forked_from_id !== undefined;
  let isReplayedTurn = false;

  return function isReplayedLine(line: CodexLine): boolean {
    if (line.type === 'session_meta') {
      hasParent ||= line.payload.id !== session.id;
    }
    if (line.type === 'event_msg' && line.payload.type === 'task_started') {
      isReplayedTurn =
        hasParent && wasCreatedBefore(line.payload.turn_id ?? '', session.id);
    }
    const firstOwnOrdinal = session.subagent_history_start_ordinal ?? 0;
    return isReplayedTurn || (line.ordinal ?? Infinity) < firstOwnOrdinal;
  };
}
