// Made-up sessions, and the history services on a real SQLite.

import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { UNDO_DELETE_WINDOW_MS } from '../../packages/mobile/src/config/history';
import { createHistoryServices } from '../../packages/mobile/src/services/history/historyServices';
import { createManualClock } from './manualClock';
import { createTestSqlite } from './testSqlite';

export const START_MS = createManualClock().getEpochMs();

export function createSession(fields = {}) {
  return {
    id: 'session-1',
    agentKind: 'claude',
    project: 'garden',
    state: 'typing',
    tokPerSec: 41.5,
    startedAt: START_MS,
    updatedAt: START_MS,
    ageMs: 0,
    ...fields,
  };
}

export function createItem(seq, fields = {}) {
  return {
    id: `item-${seq}`,
    sessionId: 'session-1',
    seq,
    kind: 'reply',
    text: `Text ${seq}`,
    toolName: null,
    toolStatus: null,
    createdAt: START_MS,
    ...fields,
  };
}

export function createToolItem(seq, toolStatus, fields = {}) {
  return createItem(seq, {
    kind: 'tool',
    toolName: 'Bash',
    toolStatus,
    ...fields,
  });
}

export function createRequest(fields = {}) {
  return {
    id: 'request-1',
    sessionId: 'session-1',
    tool: 'Bash',
    summary: 'npm test',
    state: 'pending',
    createdAt: START_MS,
    decidedAt: null,
    ...fields,
  };
}

/** A done session with a prompt, a reply and an allowed request. */
export function createFinishedBatch(
  id,
  { project = 'garden', endedAt = START_MS } = {}
) {
  const common = { sessionId: id, createdAt: endedAt };
  return {
    hostId: 'host-1',
    sessions: [
      createSession({
        id,
        project,
        state: 'done',
        startedAt: endedAt,
        updatedAt: endedAt,
      }),
    ],
    items: [
      createItem(1, { ...common, kind: 'prompt', text: `Prompt of ${id}` }),
      createItem(2, { ...common, text: `Reply of ${id}` }),
    ],
    requests: [createRequest({ ...common, state: 'allowed' })],
  };
}

/** Pass an earlier result to relaunch on the same database, clock and cloud. */
export function createTestHistory({
  clock = createManualClock(),
  cloud = createMemoryCloud(),
  sqlite = createTestSqlite(),
} = {}) {
  const device = { clock, cloud, sqlite };
  return { ...device, ...createHistoryServices(device) };
}

export async function loadItemIds({ storage }, sessionId = 'session-1') {
  const { items } = await storage.loadItems(sessionId, { limit: 100_000 });
  return items.map(item => item.id);
}

/** Every row of every table, by table name. */
export async function dumpTables(sqlite) {
  const database = await sqlite.getRawDatabase();
  const selectRows = sql => database.exec(sql)[0]?.values ?? [];
  return Object.fromEntries(
    selectRows(`SELECT name FROM sqlite_master WHERE type = 'table'`).map(
      ([table]) => [table, selectRows(`SELECT * FROM ${table}`)]
    )
  );
}

/** The ids of the sessions in History, in the order shown. */
export async function listArchivedIds({ archive }) {
  const { projects } = await archive.loadPage({ projectLimit: 100 });
  return projects.flatMap(({ sessions }) => sessions.map(({ id }) => id));
}

/** Deletes a session as the user does, and lets the time to undo pass. */
export async function deletePermanently({ clock, deletes }, sessionId) {
  await deletes.deleteSession(sessionId);
  await clock.advanceTimeAsync(UNDO_DELETE_WINDOW_MS);
}

/** One more answer in a session that createFinishedBatch began. */
export function createLaterTurn(sessionId, seq, updatedAt, state = 'done') {
  return {
    hostId: 'host-1',
    sessions: [createSession({ id: sessionId, state, updatedAt })],
    items: [createItem(seq, { sessionId, createdAt: updatedAt })],
  };
}

/** Turns sync on for one run, and resolves to the status that it ended with. */
export async function syncOnce({ sync }) {
  let lastStatus;
  const unsubscribe = sync.subscribe(status => (lastStatus = status));
  await sync.setEnabled(true);
  unsubscribe();
  await sync.setEnabled(false);
  return lastStatus;
}
