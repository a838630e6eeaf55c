// Turns the car's true motion into a phone's late, noisy 1 Hz fixes.

import { SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { LocationFix } from '@nodkin/mobile/src/device/location';
import { wrapHeadingDeg } from '@nodkin/mobile/src/services/drive/scalar';
import type { FixQuality } from '@nodkin/mobile/src/services/drive/types';

import { createNoise } from './noise';
import type { VehicleState } from './vehicle';

const FIX_INTERVAL_MS = SECOND_MS;
const MIN_HEADING_SPEED_MPS = 1;
const RECEPTION = {
  good: { accuracyM: 6, speedNoiseMps: 0.1, headingNoiseDeg: 0.5 },
  weak: { accuracyM: 45, speedNoiseMps: 0.3, headingNoiseDeg: 2 },
} as const;

export function createLocationModel(seed: number, lagMs: number) {
  const noise = createNoise(`location-${seed}`);
  let pendingFixes: LocationFix[] = [];
  let nextMeasurementMs: number | null = null;

  function measureFix(
    vehicle: VehicleState,
    signal: keyof typeof RECEPTION,
    timeMs: number
  ): LocationFix {
    const { accuracyM, speedNoiseMps, headingNoiseDeg } = RECEPTION[signal];
    const speedMps = Math.abs(vehicle.speedMps);
    const courseDeg = vehicle.headingDeg + (vehicle.speedMps < 0 ? 180 : 0);
    return {
      timeMs: timeMs + lagMs,
      speedMps: Math.max(0, speedMps + noise.getScalar(speedNoiseMps)),
      headingDeg:
        speedMps < MIN_HEADING_SPEED_MPS
          ? null
          : wrapHeadingDeg(courseDeg + noise.getScalar(headingNoiseDeg)),
      accuracyM: accuracyM * (1 + noise.getScalar(0.1)),
    };
  }

  /** Returns the fix that arrives at `timeMs`, if one does. */
  function readFix(
    vehicle: VehicleState,
    signal: FixQuality,
    timeMs: number
  ): LocationFix | null {
    nextMeasurementMs ??= timeMs;
    if (timeMs >= nextMeasurementMs) {
      nextMeasurementMs += FIX_INTERVAL_MS;
      if (signal !== 'none') {
        pendingFixes.push(measureFix(vehicle, signal, timeMs));
      }
    }
    const [oldestFix] = pendingFixes;
    if (oldestFix === undefined || oldestFix.timeMs > timeMs) return null;
    pendingFixes.shift();
    return { ...oldestFix, timeMs };
  }

  function discardPendingFixes(): void {
    pendingFixes = [];
    nextMeasurementMs = null;
  }

  return { readFix, discardPendingFixes };
}
