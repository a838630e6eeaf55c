// Speed, heading and accuracy. Coordinates never cross this interface.

import type { Unsubscribe } from './subscription';

/** A null field is unknown, which is different from zero. */
export interface LocationFix {
  /** Arrival time, on the scale of Clock.getMonotonicMs. */
  timeMs: number;
  speedMps: number | null;
  /** Clockwise from north. */
  headingDeg: number | null;
  accuracyM: number | null;
}

export type LocationErrorReason = 'denied' | 'unavailable';

export interface LocationSubscriber {
  onFix: (fix: LocationFix) => void;
  /** The subscription stays open, and resumes when location is available. */
  onError: (reason: LocationErrorReason) => void;
}

export interface LocationProvider {
  subscribe(subscriber: LocationSubscriber): Unsubscribe;
}
