// Limits and intervals for stored history, retention and sync.

import { DAY_MS, MINUTE_MS, SECOND_MS } from './units';

export const HISTORY_DATABASE_NAME = 'history.db';

/** A session with no event for this long is archived. */
export const SESSION_SILENCE_LIMIT_MS = 30 * MINUTE_MS;
export const ARCHIVE_CHECK_INTERVAL_MS = MINUTE_MS;
export const PURGE_INTERVAL_MS = DAY_MS;
export const UNDO_DELETE_WINDOW_MS = 6 * SECOND_MS;

/** Bulk work is split into transactions of this size, to free the JS thread. */
export const SESSIONS_PER_TRANSACTION = 100;

export const PROJECTS_PER_PAGE = 10;
export const INITIAL_SESSIONS_PER_PROJECT = 5;
export const SESSIONS_PER_PAGE = 20;
export const SESSION_TITLE_MAX_CHARS = 160;

export const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;
