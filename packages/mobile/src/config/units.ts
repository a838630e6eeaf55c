// Unit conversion factors.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const KMH_PER_MPS = 3.6;
export const MPH_PER_MPS = 2.236936;
export const GRAVITY_MPS2 = 9.80665;
export const RADIANS_PER_DEGREE = Math.PI / 180;
