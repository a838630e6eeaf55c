// Speed has no sign, so reversing looks like driving ahead in a reversed mount.
// After each stop, this holds observations until the car is too fast for reverse.

import { CONFIRM_SPEED_KMH, DOZE_SPEED_KMH } from '../../../config/drive';
import type { Observation } from './observation';

const MAX_PENDING_COUNT = 3;

export function createReverseFilter() {
  let isDrivingAhead = false;
  let pending: Observation[] = [];

  return function releaseObservations(observation: Observation): Observation[] {
    const { source, endSpeedKmh } = observation;
    if (source !== 'moving') {
      isDrivingAhead = false;
      pending = [];
      return [observation];
    }
    const isReleased = isDrivingAhead || endSpeedKmh >= CONFIRM_SPEED_KMH;
    const hasStopped = endSpeedKmh < DOZE_SPEED_KMH;
    const observations = [...pending, observation];
    isDrivingAhead = isReleased && !hasStopped;
    pending =
      isReleased || hasStopped ? [] : observations.slice(-MAX_PENDING_COUNT);
    return isReleased ? observations : [];
  };
}
