// Motion samples from react-native-sensors, in the same units, signs and time
// scale on both platforms.

import { Platform } from 'react-native';
import {
  accelerometer,
  gyroscope,
  isAvailable,
  setUpdateIntervalForType,
  type SensorData,
} from 'react-native-sensors';

import { MAX_MOTION_SAMPLE_AGE_MS } from '../../config/native';
import { GRAVITY_MPS2 } from '../../config/units';
import type { Clock } from '../clock';
import type { MotionSensor, MotionSubscriber, Vector3 } from '../motion';
import type { Unsubscribe } from '../subscription';

/** Android reports m/s². iOS reports g, with all three signs reversed. */
function convertAcceleration({ x, y, z }: SensorData): Vector3 {
  const factor = Platform.OS === 'ios' ? -1 : 1 / GRAVITY_MPS2;
  return { x: x * factor, y: y * factor, z: z * factor };
}

/** Keeps the sensor's spacing when a busy JavaScript thread gets a burst. */
function convertTimestamp(epochMs: number, clock: Clock): number {
  const ageMs = clock.getEpochMs() - epochMs;
  const isPlausible = ageMs >= 0 && ageMs <= MAX_MOTION_SAMPLE_AGE_MS;
  return clock.getMonotonicMs() - (isPlausible ? ageMs : 0);
}

function startSensors(subscriber: MotionSubscriber, clock: Clock): Unsubscribe {
  let rotationRadPerSec: Vector3 | null = null;
  // Android reads the interval only when a sensor starts.
  setUpdateIntervalForType('gyroscope', subscriber.intervalMs);
  setUpdateIntervalForType('accelerometer', subscriber.intervalMs);
  const gyroscopeSubscription = gyroscope.subscribe({
    next: ({ x, y, z }) => (rotationRadPerSec = { x, y, z }),
    error: () => (rotationRadPerSec = null),
  });
  const accelerometerSubscription = accelerometer.subscribe({
    next: reading =>
      subscriber.onSample({
        timeMs: convertTimestamp(reading.timestamp, clock),
        accelerationG: convertAcceleration(reading),
        rotationRadPerSec,
      }),
    error: (message: string) => subscriber.onError(new Error(message)),
  });
  return () => {
    accelerometerSubscription.unsubscribe();
    gyroscopeSubscription.unsubscribe();
  };
}

export function createNativeMotion(clock: Clock): MotionSensor {
  const subscribers = new Set<MotionSubscriber>();
  let stopSensors: Unsubscribe | null = null;

  /** A sensor has one rate, so it runs at the fastest that is requested. */
  function restartSensors() {
    stopSensors?.();
    stopSensors = null;
    const recipients = [...subscribers];
    if (recipients.length === 0) return;
    stopSensors = startSensors(
      {
        intervalMs: Math.min(...recipients.map(({ intervalMs }) => intervalMs)),
        onSample: sample =>
          recipients.forEach(({ onSample }) => onSample(sample)),
        onError: error => recipients.forEach(({ onError }) => onError(error)),
      },
      clock
    );
  }

  return {
    async getCapabilities() {
      const [accelerometerResult, gyroscopeResult] = await Promise.allSettled([
        isAvailable('accelerometer'),
        isAvailable('gyroscope'),
      ]);
      return {
        hasAccelerometer: accelerometerResult.status === 'fulfilled',
        hasGyroscope: gyroscopeResult.status === 'fulfilled',
      };
    },
    subscribe(subscriber) {
      subscribers.add(subscriber);
      restartSensors();
      return () => {
        if (subscribers.delete(subscriber)) restartSensors();
      };
    },
  };
}
