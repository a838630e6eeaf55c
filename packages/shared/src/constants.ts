// The numbers that both ends of the link must agree on.

/** Announced over mDNS as `_nodkin._tcp`. */
export const BRIDGE_SERVICE_TYPE = 'nodkin';
export const DEFAULT_BRIDGE_PORT = 47810;
export const PROTOCOL_VERSION = 1;

export const PAIRING_CODE_DIGITS = 6;
export const PAIRING_CODE_LIFETIME_MS = 5 * 60_000;
export const MAX_PAIRING_ATTEMPTS = 5;

export const HANDSHAKE_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 5_000;
/** Either end closes a connection that has been silent for this long. */
export const IDLE_TIMEOUT_MS = 15_000;

/** Largest item text or request summary, measured as UTF-8 encoded JSON. */
export const MAX_TEXT_BYTES = 64 * 1024;
/** Longest id, project name, tool name or device name. */
export const MAX_NAME_LENGTH = 200;
export const MAX_CURSOR_LENGTH = 8 * 1024;

/** The phone decrypts without a JIT, on the thread that reads the sensors. */
export const MAX_FRAME_PAYLOAD_BYTES = 8 * 1024;
/** Leaves room for the proof, which carries a cursor and a name. */
export const MAX_FRAME_BYTES = 12 * 1024;
/** A message that does not fit in one frame continues in the next. */
export const MAX_MESSAGE_LENGTH = 2 * MAX_TEXT_BYTES;
export const MAX_UNACKNOWLEDGED_FRAMES = 2;
