// The database schema, as the statements that lead to each version. Append a
// migration to change it: one that has been released is never edited.

export type Migration = readonly string[];

// Rows are changed by INSERT OR REPLACE, so each change gets a new `revision`.
// Sync marks rows by revision, and so never marks a change that it has not sent.
const VERSION_1: Migration = [
  `CREATE TABLE device (
    id TEXT NOT NULL,
    pushed_file_count INTEGER NOT NULL
  )`,
  'INSERT INTO device VALUES (lower(hex(randomblob(8))), 0)',

  `CREATE TABLE cursors (
    host_id TEXT NOT NULL PRIMARY KEY,
    cursor TEXT NOT NULL
  )`,

  `CREATE TABLE sessions (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    host_id TEXT NOT NULL,
    device_id TEXT NOT NULL,
    agent_kind TEXT NOT NULL,
    project TEXT NOT NULL,
    state TEXT NOT NULL,
    tok_per_sec REAL NOT NULL,
    started_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    last_event_at INTEGER NOT NULL,
    is_archived INTEGER NOT NULL,
    is_synced INTEGER NOT NULL
  )`,
  `CREATE INDEX sessions_by_project
    ON sessions (is_archived, project, updated_at, id)`,
  'CREATE INDEX sessions_by_age ON sessions (is_archived, updated_at)',
  'CREATE INDEX sessions_by_sync ON sessions (is_synced, is_archived)',

  `CREATE TABLE items (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    session_id TEXT NOT NULL,
    id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    kind TEXT NOT NULL,
    tool_name TEXT,
    tool_status TEXT,
    created_at INTEGER NOT NULL,
    is_synced INTEGER NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (session_id, id)
  )`,
  'CREATE INDEX items_by_seq ON items (session_id, seq, id)',

  `CREATE TABLE requests (
    session_id TEXT NOT NULL,
    id TEXT NOT NULL,
    tool TEXT NOT NULL,
    state TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    decided_at INTEGER,
    summary TEXT NOT NULL,
    PRIMARY KEY (session_id, id)
  )`,
  `CREATE INDEX pending_requests ON requests (state) WHERE state = 'pending'`,

  `CREATE TABLE cutoffs (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    session_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    seq INTEGER NOT NULL,
    is_synced INTEGER NOT NULL,
    UNIQUE (session_id, kind)
  )`,
  'CREATE INDEX cutoffs_by_sync ON cutoffs (is_synced, kind)',

  `CREATE TABLE pending_deletes (
    session_id TEXT NOT NULL PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    seq INTEGER NOT NULL
  )`,

  // After a delete, only a newer item puts the session back into History.
  `CREATE VIEW archived_sessions AS
    SELECT * FROM sessions
    WHERE is_archived = 1
    AND id NOT IN (SELECT session_id FROM pending_deletes)
    AND (
      NOT EXISTS (SELECT 1 FROM cutoffs WHERE session_id = sessions.id)
      OR EXISTS (SELECT 1 FROM items WHERE session_id = sessions.id)
    )`,

  // A summary of archived_sessions, so that History opens without grouping it.
  `CREATE TABLE projects (
    name TEXT NOT NULL PRIMARY KEY,
    session_count INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX projects_by_age ON projects (updated_at, name)',

  // The columns from session_id onward are null for a file of tombstones.
  `CREATE TABLE cloud_files (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    recorded_at INTEGER NOT NULL,
    session_id TEXT,
    first_seq INTEGER,
    last_seq INTEGER,
    oldest_at INTEGER,
    updated_at INTEGER,
    size_chars INTEGER
  )`,
  'CREATE INDEX cloud_files_by_session ON cloud_files (session_id)',
];

/** Index 0 leads to schema version 1. */
export const MIGRATIONS: readonly Migration[] = [VERSION_1];
