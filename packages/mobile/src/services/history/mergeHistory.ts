// The merge rules, shared by bridge events, deletes and sync. No rule reads a
// phone's clock, so devices agree whatever the order of delivery.

import type {
  ConversationItem,
  Cutoff,
  CutoffKind,
  SessionCutoff,
  SessionHistory,
  SessionRecord,
} from './types';

/** `failed` outranks `ok` only so that conflicting results merge one way. */
const TOOL_STATUS_ORDER = [null, 'running', 'ok', 'failed'] as const;

export function createSessionHistory(
  sessionId: string,
  parts: Partial<SessionHistory> = {}
): SessionHistory {
  return {
    sessionId,
    session: null,
    items: [],
    tombstone: null,
    purge: null,
    ...parts,
  };
}

export function createRemoval(
  kind: CutoffKind,
  { sessionId, updatedAt, seq }: SessionCutoff
): SessionHistory {
  return createSessionHistory(sessionId, { [kind]: { updatedAt, seq } });
}

function mergeCutoffs(stored: Cutoff | null, incoming: Cutoff | null) {
  if (stored === null || incoming === null) return stored ?? incoming;
  return {
    updatedAt: Math.max(stored.updatedAt, incoming.updatedAt),
    seq: Math.max(stored.seq, incoming.seq),
  };
}

function mergeItem(stored: ConversationItem, incoming: ConversationItem) {
  const isStatusAdvanced =
    TOOL_STATUS_ORDER.indexOf(incoming.toolStatus) >
    TOOL_STATUS_ORDER.indexOf(stored.toolStatus);
  return isStatusAdvanced
    ? { ...stored, text: incoming.text, toolStatus: incoming.toolStatus }
    : stored;
}

function deduplicateItems(items: readonly ConversationItem[]) {
  const itemsById = new Map<string, ConversationItem>();
  for (const item of items) {
    const earlier = itemsById.get(item.id);
    itemsById.set(item.id, earlier ? mergeItem(earlier, item) : item);
  }
  return [...itemsById.values()];
}

/** An arbitrary but fixed order for versions with equal `updatedAt`. */
function getTieBreaker(session: SessionRecord): string {
  const { state, deviceId, tokPerSec, project } = session;
  return [Number(state === 'done'), deviceId, state, tokPerSec, project].join();
}

function mergeSessions(
  stored: SessionRecord | null,
  incoming: SessionRecord | null
) {
  if (stored === null || incoming === null) return stored ?? incoming;
  if (stored.updatedAt !== incoming.updatedAt) {
    return incoming.updatedAt > stored.updatedAt ? incoming : stored;
  }
  // A live session can change twice within a millisecond, whereas a replay of
  // an archived session's last event must not reopen it.
  if (!stored.archived) return incoming;
  if (!incoming.archived) return stored;
  return getTieBreaker(incoming) > getTieBreaker(stored) ? incoming : stored;
}

/** A record of `stored` that did not change keeps its object identity. */
export function mergeHistory(
  stored: SessionHistory,
  incoming: SessionHistory
): SessionHistory {
  const tombstone = mergeCutoffs(stored.tombstone, incoming.tombstone);
  const purge = mergeCutoffs(stored.purge, incoming.purge);
  const cutoff = mergeCutoffs(tombstone, purge) ?? { updatedAt: -1, seq: -1 };
  const session = mergeSessions(stored.session, incoming.session);
  const items = deduplicateItems([...stored.items, ...incoming.items]);
  return {
    sessionId: stored.sessionId,
    session: session && session.updatedAt > cutoff.updatedAt ? session : null,
    items: items.filter(
      item => item.seq > cutoff.seq && item.createdAt > cutoff.updatedAt
    ),
    tombstone,
    purge,
  };
}
