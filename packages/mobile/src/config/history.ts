// Limits and intervals for stored history, retention and sync.

import { DAY_MS, MINUTE_MS, SECOND_MS } from './units';

export const HISTORY_DATABASE_NAME = 'history.db';

/** A session with no event for this long is archived. */
export const SESSION_INACTIVITY_TIMEOUT_MS = 30 * MINUTE_MS;
export const ARCHIVE_CHECK_INTERVAL_MS = MINUTE_MS;
export const PURGE_INTERVAL_MS = DAY_MS;
export const UNDO_DELETE_WINDOW_MS = 6 * SECOND_MS;

/** Bulk work is split into transactions of this size, to free the JS thread. */
export const SESSIONS_PER_TRANSACTION = 100;

export const PROJECTS_PER_PAGE = 10;
export const INITIAL_SESSIONS_PER_PROJECT = 5;
export const SESSIONS_PER_PAGE = 20;
export const SESSION_TITLE_MAX_CHARS = 160;
/** A sync changes the archive many times a second. */
export const HISTORY_RELOAD_INTERVAL_MS = 500;

export const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;
export const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
/** How long a purge that is due waits for a sync to end. */
export const PURGE_SYNC_TIMEOUT_MS = 5 * MINUTE_MS;
/** From a local change to the sync that pushes it. */
export const SYNC_DELAY_MS = 10 * SECOND_MS;

/** A change file takes items until their text and overhead reach this size. */
export const CHANGE_FILE_TARGET_CHARS = 128 * 1024;
export const ITEM_OVERHEAD_CHARS = 512;
/** JSON escapes can make text six times longer. A larger file is not parsed. */
export const MAX_CHANGE_FILE_CHARS = 16 * CHANGE_FILE_TARGET_CHARS;
export const FILE_IDS_PER_QUERY = 1000;
