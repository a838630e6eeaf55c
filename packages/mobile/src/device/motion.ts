// Accelerometer and gyroscope, in the phone's axes: x right, y toward the top
// edge, z out of the screen.

import type { Unsubscribe } from './subscription';

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  /** On the scale of Clock.getMonotonicMs. */
  timeMs: number;
  /** Includes gravity: z is +1 when the phone lies face up. */
  accelerationG: Vector3;
  /** Right-handed. Null on a phone without a gyroscope. */
  rotationRadPerSec: Vector3 | null;
}

export interface MotionCapabilities {
  hasAccelerometer: boolean;
  hasGyroscope: boolean;
}

export interface MotionSubscriber {
  intervalMs: number;
  onSample: (sample: MotionSample) => void;
  onError: (error: Error) => void;
}

export interface MotionSensor {
  getCapabilities(): Promise<MotionCapabilities>;
  subscribe(subscriber: MotionSubscriber): Unsubscribe;
}
