// The agent monitor's timings and limits.

import { MINUTE_MS, SECOND_MS } from './units';

export const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
/** After a frame that took this long, the link yields the thread. */
export const LONG_TASK_MS = 4;
export const FIRST_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
export const OFFLINE_FAILURE_COUNT = 3;
/** Keeps a nearly full disk, where some writes succeed, from cycling the link. */
export const REFETCH_DELAY_MS = MINUTE_MS;

/** Session updates reach the store at most once in this interval. */
export const SESSION_UPDATE_INTERVAL_MS = 500;
export const SESSION_AGING_INTERVAL_MS = 5 * SECOND_MS;
export const DONE_BUBBLE_LIFETIME_MS = 10 * MINUTE_MS;
/** An older done or error state is a replay, which the pet does not act. */
export const MAX_LIVE_OUTCOME_AGE_MS = 10 * SECOND_MS;
export const MAX_UNFOLLOWED_SESSION_COUNT = 200;

export const ALLOW_GUARD_MS = 500;
/** Requests with less time than this between them share one alert. */
export const REQUEST_BURST_GAP_MS = 3 * SECOND_MS;

export const CONVERSATION_PAGE_ITEM_COUNT = 100;
/** While the list follows new items, older ones beyond this leave memory. */
export const CONVERSATION_WINDOW_ITEM_COUNT = 500;
export const CONVERSATION_UPDATE_INTERVAL_MS = 250;
/** During a catch-up or a flood, rendering every update would starve the link. */
export const BULK_UPDATE_ITEM_COUNT = 10;
export const BULK_UPDATE_INTERVAL_MS = 1500;

/** A long message becomes several list rows, so only the visible part renders. */
export const TARGET_CHUNK_LENGTH = 1500;
export const MAX_CHUNK_LENGTH = 6000;
/** iOS draws a text view that is several thousand points tall as blank. */
export const MAX_CHUNK_LINE_COUNT = 100;
/** A chunk beyond either limit is shown as plain text. */
export const MAX_MARKDOWN_DEPTH = 20;
export const MAX_MARKDOWN_TOKEN_COUNT = 2000;
