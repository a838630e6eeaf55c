// Decides what the simulated car does next: a route's segment, or the controls.

import {
  GRAVITY_MPS2,
  KMH_PER_MPS,
  SECOND_MS,
} from '@nodkin/mobile/src/config/units';
import { clamp } from '@nodkin/mobile/src/helpers/math';
import type { FixQuality } from '@nodkin/mobile/src/services/drive/types';

import type { VehicleDemand } from './vehicle';

const DEFAULT_ACCELERATION_G = 0.1;
/** Four times the vehicle's force response: critically damped. */
const SPEED_RESPONSE_SEC = 0.6;
const MAX_SPEED_KMH = 140;
const MAX_THROTTLE_G = 0.4;
const MAX_BRAKE_G = 0.55;
const MAX_STEER_G = 0.45;

export interface RouteSegment {
  durationSec: number;
  /** The speed to reach and hold. Negative reverses. Absent coasts. */
  speedKmh?: number;
  /** Magnitude of the force that changes the speed. */
  accelerationG?: number;
  /** Left is positive. */
  lateralG?: number;
  /** Peak of a vertical spike at the segment's start. */
  bumpG?: number;
  gradePercent?: number;
  /** Overrides the car's own reception and road surface. */
  signal?: FixQuality;
  vibrationG?: number;
}

export interface Route {
  label: string;
  segments: readonly RouteSegment[];
}

export interface CarControls {
  /** 0 to 1. */
  throttle: number;
  /** 0 to 1. Overrides the throttle. */
  brake: number;
  /** -1 (right) to 1 (left). */
  steer: number;
}

export const STOP_SEGMENT: RouteSegment = {
  durationSec: Infinity,
  speedKmh: 0,
  accelerationG: 0.27,
};

export function getRouteDurationMs(route: Pick<Route, 'segments'>): number {
  return route.segments.reduce(
    (totalMs, segment) => totalMs + segment.durationSec * SECOND_MS,
    0
  );
}

export function toSegment(controls: Partial<CarControls>): RouteSegment {
  const { throttle = 0, brake = 0, steer = 0 } = controls;
  return {
    durationSec: Infinity,
    speedKmh: brake > 0 ? 0 : MAX_SPEED_KMH,
    accelerationG: brake > 0 ? brake * MAX_BRAKE_G : throttle * MAX_THROTTLE_G,
    lateralG: steer * MAX_STEER_G,
  };
}

export function getDemand(
  segment: RouteSegment,
  speedMps: number
): VehicleDemand {
  const { speedKmh, accelerationG = DEFAULT_ACCELERATION_G } = segment;
  const errorMps =
    speedKmh === undefined ? 0 : speedKmh / KMH_PER_MPS - speedMps;
  const correctionG = errorMps / SPEED_RESPONSE_SEC / GRAVITY_MPS2;
  return {
    longitudinalG: clamp(correctionG, -accelerationG, accelerationG),
    lateralG: segment.lateralG ?? 0,
    gradePercent: segment.gradePercent ?? 0,
  };
}
