// What the drive engine reports to the rest of the app.

import type { Vector3 } from '../../device/motion';

export type FixQuality = 'none' | 'weak' | 'good';
export type DriveEventKind = 'left' | 'right' | 'brake' | 'accel' | 'bump';
export type DriveEventLevel = 'gentle' | 'full';

export interface DriveEvent {
  kind: DriveEventKind;
  level: DriveEventLevel;
  /** Magnitude of the force when the event fired. */
  forceG: number;
  timeMs: number;
}

/** The car's own acceleration, along its own axes. */
export interface CarForce {
  /** Forward is positive. */
  longitudinalG: number;
  /** Left is positive. */
  lateralG: number;
  /** Up is positive, with gravity removed. */
  verticalG: number;
}

/** Continuous values at the sample rate. Never put in Redux or React state. */
export interface DriveTelemetry extends CarForce {
  /** Null while unknown, as in a tunnel. */
  speedMps: number | null;
  headingDeg: number | null;
}

/** Discrete values, reported when one of them changes. */
export interface DriveStatus {
  fix: FixQuality;
  drivingConfirmed: boolean;
  /** False while the car counts as stopped. */
  moving: boolean;
  /** The 60 s rule alone. The pet director decides where it applies. */
  dozing: boolean;
  locked: boolean;
  /** Whether holding "Stopped?" may release the lock. */
  canUnlock: boolean;
  /** Once location starts: true until a fix gives a speed, or for 3 s. */
  awaitingFix: boolean;
}

export const IDLE_TELEMETRY: DriveTelemetry = {
  longitudinalG: 0,
  lateralG: 0,
  verticalG: 0,
  speedMps: null,
  headingDeg: null,
};

export const IDLE_STATUS: DriveStatus = {
  fix: 'none',
  drivingConfirmed: false,
  moving: false,
  dozing: false,
  locked: false,
  canUnlock: false,
  awaitingFix: false,
};

/** What the current mode, permissions and lifecycle state allow. */
export interface DrivePlan {
  /** `off` ends any drive. The other two keep it while the sensors pause. */
  mode: 'off' | 'auto' | 'drive';
  location: boolean;
  motion: boolean;
}

/** The car's axes, as unit vectors in the phone's axes. */
export interface CarAxes {
  forward: Vector3;
  left: Vector3;
  up: Vector3;
}
