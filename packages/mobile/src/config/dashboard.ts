// The scales and timings of the mini dashboard.

/** The force at the rim of the G disc. */
export const DISC_RANGE_G = 1.5;
/** The disc's scale is linear below this force, and logarithmic above it. */
export const DISC_LINEAR_RANGE_G = 0.12;
export const DISC_RINGS_G = [0.15, 0.5, DISC_RANGE_G] as const;

/** A smaller force in a standing car is engine vibration, and shows as zero. */
export const STANDING_DEADBAND_G = 0.04;

export const BRAKE_LIGHT_START_G = 0.06;
export const BRAKE_LIGHT_FULL_G = 0.12;
export const MAX_STEERING_DEG = 34;
/** The forces at which steering and tilt reach about 3/4 of their range. */
export const STEERING_SCALE_G = 0.2;
export const TILT_SCALE_G = 0.35;

export const FORCE_TIME_CONSTANT_MS = 110;
export const TRAIL_TIME_CONSTANT_MS = 600;
/** Slow enough that a rough road does not make the brake lights flash. */
export const BRAKE_LIGHT_TIME_CONSTANT_MS = 300;
export const SPEED_TIME_CONSTANT_MS = 280;
export const HEADING_TIME_CONSTANT_MS = 200;

/** The mean age of the latest fix's heading: the receiver's lag, and half a fix. */
export const HEADING_AGE_MS = 1100;
/** How fast the heading that is estimated from forces converges on the fixes. */
export const HEADING_CORRECTION_TIME_CONSTANT_MS = 900;
/** The turn rate fades out below this speed, where it would be mostly noise. */
export const MIN_TURN_SPEED_MPS = 2.5;

/** The G figure changes at most this often, so that it stays legible. */
export const FORCE_FIGURE_INTERVAL_MS = 150;
/** Every part is at rest this long after the last change of a reading. */
export const SETTLE_DURATION_MS = 7000;
export const SETTLE_CHECK_INTERVAL_MS = 1000;
/** Each update of the screen reader's label is a React commit. */
export const LABEL_INTERVAL_MS = 2000;
