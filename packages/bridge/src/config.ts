// The bridge's own timings and limits. The link's are in @nodkin/shared.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// Sessions
export const ACTIVE_SESSION_WINDOW_MS = 30 * MINUTE_MS;
/** A turn can continue after its end marker, so `done` waits for this long. */
export const DONE_DELAY_MS = 1_000;
/** A reply with no end marker ends its turn after this much inactivity. */
export const UNMARKED_TURN_END_MS = MINUTE_MS;
export const MIN_RATE_SAMPLE_MS = 500;
export const MIN_RATE_SAMPLE_TOKENS = 20;
export const MAX_SESSIONS = 256;

// Transcripts
export const READ_CHUNK_BYTES = 128 * 1024;
export const MAX_LINE_MEGABYTES = 16;
/** Writes within this interval are read together. */
export const READ_INTERVAL_MS = 20;
export const POLL_INTERVAL_MS = 125;
export const MAX_POLLED_TRANSCRIPTS = 20;
export const RESCAN_INTERVAL_MS = 15_000;
export const MAX_FOLLOWED_TRANSCRIPTS = 64;
export const MAX_SEEN_LINE_IDS = 10_000;
export const MAX_OPEN_TOOL_CALLS = 256;
export const MAX_TOOL_SUMMARY_LENGTH = 500;

// Phones
export const NETWORK_CHECK_INTERVAL_MS = 5_000;
export const NEW_PHONE_HISTORY_MS = 24 * HOUR_MS;
/** How far a line's timestamp may lag behind its write without being missed. */
export const CURSOR_LAG_MS = HOUR_MS;
export const MAX_CURSOR_ENTRIES = 256;
export const MAX_PHONE_CONNECTIONS = 16;
export const MAX_HANDSHAKES = 64;
export const MAX_HANDSHAKES_PER_ADDRESS = 16;
/** Above this, items are no longer queued; they are read from disk later. */
export const CONGESTED_QUEUE_FRAMES = 16;
/** Above this, the connection is closed. */
export const MAX_QUEUE_FRAMES = 512;

// Permission requests
/** The hold for an agent that shows no prompt while its hook runs. */
export const HIDDEN_PROMPT_HOLD_MS = 25_000;
export const REQUEST_LIFETIME_MS = 30 * MINUTE_MS;
export const MAX_OPEN_REQUESTS = 32;
export const MAX_LOCAL_CONNECTIONS = 128;
