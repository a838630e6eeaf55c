// Holds the sensor subscriptions. Setting a state that already holds does nothing.

import type { Device } from '../../device';
import type { LocationFix } from '../../device/location';
import type { MotionSample } from '../../device/motion';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';

/** Silence from the sensors matters too, so a timer runs beside location. */
const TICK_INTERVAL_MS = 250;

export type SensorName = 'motion' | 'location';

interface SensorHandlers {
  onSample: (sample: MotionSample) => void;
  onFix: (fix: LocationFix) => void;
  onTick: () => void;
  onError: (sensor: SensorName) => void;
}

export function createSensorSubscriptions(
  device: Pick<Device, 'clock' | 'location' | 'motion'>,
  { onSample, onFix, onTick, onError }: SensorHandlers
) {
  let stopLocation: Unsubscribe | null = null;
  let stopMotion: Unsubscribe | null = null;
  let currentIntervalMs: number | null = null;

  function setLocationEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      stopLocation ??= combineSubscriptions([
        device.clock.setInterval(onTick, TICK_INTERVAL_MS),
        device.location.subscribe({
          onFix,
          onError: () => onError('location'),
        }),
      ]);
    } else {
      stopLocation?.();
      stopLocation = null;
    }
  }

  /** Null stops the motion sensor. */
  function setSampleInterval(intervalMs: number | null): void {
    if (intervalMs === currentIntervalMs) return;
    currentIntervalMs = intervalMs;
    stopMotion?.();
    stopMotion =
      intervalMs === null
        ? null
        : device.motion.subscribe({
            intervalMs,
            onSample,
            onError: () => onError('motion'),
          });
  }

  return { setLocationEnabled, setSampleInterval };
}
