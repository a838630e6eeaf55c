// Limits on what the first screen waits for.

import { SECOND_MS } from './units';

/** A settings, permission or sensor query that takes longer counts as failed. */
export const STARTUP_QUERY_TIMEOUT_MS = 5 * SECOND_MS;
