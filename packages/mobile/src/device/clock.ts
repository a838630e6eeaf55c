// Time source and timers. Timers keep firing while the screen is locked, for as
// long as the system lets the app run.

import type { Unsubscribe } from './subscription';

export interface Clock {
  /** For durations. Never decreases, and includes time spent suspended. */
  getMonotonicMs(): number;
  /** For dates. Jumps when the user or the network changes the time. */
  getEpochMs(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
