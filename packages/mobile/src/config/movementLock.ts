// The "Stopped?" hint of the movement lock.

import { SECOND_MS } from './units';

export const UNLOCK_HOLD_MS = 2 * SECOND_MS;
/** How long the hint and its explanation stay after the last touch. */
export const LOCK_HINT_TIMEOUT_MS = 10 * SECOND_MS;
