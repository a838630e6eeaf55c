// Maps forces and heading to the positions of the dashboard's parts.

import {
  BRAKE_LIGHT_FULL_G,
  BRAKE_LIGHT_START_G,
  DISC_LINEAR_RANGE_G,
  DISC_RANGE_G,
  MAX_STEERING_DEG,
  STEERING_SCALE_G,
  TILT_SCALE_G,
} from '../../config/dashboard';
import { smoothstep } from '../../helpers/math';

/** In screen axes: x to the right, y down. */
export interface Point {
  x: number;
  y: number;
}

export const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'north-east' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'south-east' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'south-west' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'north-west' },
];
export const COMPASS_SECTOR_DEG = 360 / COMPASS_POINTS.length;

/** The index of the nearest compass point. `headingDeg` may be unwrapped. */
export function getCompassIndex(headingDeg: number): number {
  'worklet';
  const pointCount = COMPASS_POINTS.length;
  const index = Math.round(headingDeg / COMPASS_SECTOR_DEG) % pointCount;
  return (index + pointCount) % pointCount;
}

/** The distance of a force from the disc's centre, where the rim is 1. */
export function getDiscRadius(forceG: number): number {
  'worklet';
  return (
    Math.asinh(Math.min(forceG, DISC_RANGE_G) / DISC_LINEAR_RANGE_G) /
    Math.asinh(DISC_RANGE_G / DISC_LINEAR_RANGE_G)
  );
}

/** The dot moves against the acceleration: right in a left turn, up under braking. */
export function getDotPosition(lateralG: number, longitudinalG: number): Point {
  'worklet';
  const forceG = Math.hypot(lateralG, longitudinalG);
  if (forceG === 0) return { x: 0, y: 0 };
  const scale = getDiscRadius(forceG) / forceG;
  return { x: lateralG * scale, y: longitudinalG * scale };
}

/** The shift of the car's body on its chassis, from -1 to 1, in the dot's direction. */
export function getBodyTilt(lateralG: number, longitudinalG: number): Point {
  'worklet';
  return {
    x: Math.tanh(lateralG / TILT_SCALE_G),
    y: Math.tanh(longitudinalG / TILT_SCALE_G),
  };
}

/** Clockwise, and exaggerated: true steering angles are too small to see. */
export function getSteeringDeg(lateralG: number): number {
  'worklet';
  return -MAX_STEERING_DEG * Math.tanh(lateralG / STEERING_SCALE_G);
}

export function getBrakeLightOpacity(longitudinalG: number): number {
  'worklet';
  return smoothstep(BRAKE_LIGHT_START_G, BRAKE_LIGHT_FULL_G, -longitudinalG);
}
